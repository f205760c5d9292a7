import {MINUTE, subtractMilliseconds} from '../../domain/time';
import type {Db} from '../db/connect';

const OVERDUE_THRESHOLD = 5 * MINUTE;

export interface JobFilter {
  kind?: string;
  subjectId?: string;
}

export interface StuckJob {
  kind: string;
  subject_id: string;
  enqueued_at: Date;
  failures: number;
  last_failure: string | null;
}

interface JobCount {
  kind: string;
  pendingCount: number;
  stuckCount: number;
}

const buildStuckCondition = (db: Db, now: Date) =>
  db.raw('(failures > 0 or greatest(due_at, enqueued_at) < ?)', [
    subtractMilliseconds(now, OVERDUE_THRESHOLD),
  ]);

const queryStuckJobs = (db: Db, now: Date, {kind, subjectId}: JobFilter) =>
  db('pending_jobs')
    .where(buildStuckCondition(db, now))
    .where({...(kind && {kind}), ...(subjectId && {subject_id: subjectId})});

export const listStuckJobs = (db: Db, now: Date, filter: JobFilter) =>
  queryStuckJobs(db, now, filter)
    .orderBy(['kind', 'enqueued_at'])
    .select<StuckJob[]>('*');

/** Makes stuck jobs due and returns their count. A lease stays, so a running job is not started twice. */
export const retryStuckJobs = (
  db: Db,
  now: Date,
  filter: JobFilter,
): Promise<number> =>
  queryStuckJobs(db, now, filter).update({due_at: '-infinity'});

export const countJobsByKind = (db: Db, now: Date) =>
  db('pending_jobs')
    .groupBy('kind')
    .select<JobCount[]>(
      'kind',
      db.raw('count(*) as "pendingCount"'),
      db.raw('count(*) filter (where ?) as "stuckCount"', [
        buildStuckCondition(db, now),
      ]),
    );
