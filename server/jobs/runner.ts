import {addMilliseconds, MINUTE, SECOND, type Clock} from '../../domain/time';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import {redactPersonalData, type Log} from '../log';
import {jobDuration} from '../metrics';

/** Processes one subject and must be idempotent. A returned time reschedules the job. */
export type JobHandler = (subjectId: string) => Promise<Date | void>;

export interface JobDefinition {
  kind: string;
  handle: JobHandler;
  /** How long a claim lasts before another process may take the job over. */
  leaseDuration: number;
}

export interface JobDependencies {
  db: Db;
  clock: Clock;
  log: Log;
}

interface Claim {
  subject_id: string;
  revision: number;
  failures: number;
  leased_until: Date;
}

const claimOldest = prepareStatement<
  Claim,
  {kind: string; now: Date; leasedUntil: Date}
>(`
  update pending_jobs set leased_until = :leasedUntil
  where kind = :kind and subject_id = (
    select subject_id from pending_jobs
    where kind = :kind and due_at <= :now and leased_until <= :now
    order by due_at limit 1 for update skip locked)
  returning subject_id, revision, failures, leased_until`);

const getRetryDelay = (failureCount: number) =>
  Math.min(2 ** failureCount * SECOND, MINUTE);

const describeFailure = (error: unknown): string => {
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause
    ? `${error.message}: ${describeFailure(error.cause)}`
    : error.message;
};

/** New jobs are due at `-infinity`, so they are claimed before any backlog of retries. */
export const claimNextJob = async (
  {db, clock}: JobDependencies,
  {kind, leaseDuration}: JobDefinition,
): Promise<Claim | undefined> => {
  const now = clock.now();
  const leasedUntil = addMilliseconds(now, leaseDuration);
  const [claim] = await claimOldest(db, {kind, now, leasedUntil});
  return claim;
};

/** Runs a claimed job, then deletes it, reschedules it or records its failure. */
export const executeJob = async (
  {db, clock, log}: JobDependencies,
  {kind, handle}: JobDefinition,
  {subject_id: subjectId, revision, failures, leased_until}: Claim,
) => {
  // `leased_until` identifies this claim. After a takeover the row can be a newer job with the same revision.
  const queryJob = () =>
    db('pending_jobs').where({kind, subject_id: subjectId, leased_until});
  const released = {leased_until: '-infinity', failures: 0, last_failure: null};
  const stopTimer = jobDuration.startTimer({kind});
  try {
    const nextRunAt = await handle(subjectId);
    // A job that was enqueued again while it ran has a newer revision and stays due.
    const unchangedJob = queryJob().where({revision});
    const rowCount = await (nextRunAt
      ? unchangedJob.update({...released, due_at: nextRunAt})
      : unchangedJob.delete());
    if (rowCount === 0) {
      await queryJob().update(released);
    }
    stopTimer({outcome: 'ok'});
  } catch (error) {
    stopTimer({outcome: 'error'});
    log.warn({error, kind, subjectId}, 'job failed');
    await queryJob().update({
      ...released,
      due_at: addMilliseconds(clock.now(), getRetryDelay(failures)),
      failures: failures + 1,
      last_failure: redactPersonalData(describeFailure(error)),
    });
  }
};
