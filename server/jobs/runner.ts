import {addMilliseconds, MINUTE, SECOND, type Clock} from '../../domain/time';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import type {Log} from '../log';

/** Does the work for one subject, and must be safe to repeat. Returning a time asks to run again then. */
export type JobHandler = (subjectId: string) => Promise<Date | void>;

export interface JobDefinition {
  kind: string;
  handle: JobHandler;
  /** How long a silent process keeps the work before another takes it. */
  leaseDuration: number;
}

interface Claim {
  subject_id: string;
  revision: number;
  failures: number;
}

const claimStatement = (subjects: string) =>
  prepareStatement<
    Claim,
    {kind: string; now: Date; until: Date; subjectId?: string}
  >(`
    update pending_jobs set leased_until = :until
    where kind = :kind and subject_id = (
      select subject_id from pending_jobs
      where kind = :kind and due_at <= :now and leased_until <= :now and ${subjects}
      order by due_at limit 1 for update skip locked)
    returning subject_id, revision, failures`);

const claimOldest = claimStatement('true');
const claimOne = claimStatement('subject_id = :subjectId');

const retryDelay = (failures: number) =>
  Math.min(2 ** failures * SECOND, MINUTE);

/** Claims one due row and does its work. False when nothing was due. */
export const runNextJob = async (
  {db, clock, log}: {db: Db; clock: Clock; log: Log},
  {kind, handle, leaseDuration}: JobDefinition,
  subjectId?: string,
): Promise<boolean> => {
  const now = clock.now();
  const values = {kind, now, until: addMilliseconds(now, leaseDuration)};
  const [claim] = await (subjectId === undefined
    ? claimOldest(db, values)
    : claimOne(db, {...values, subjectId}));
  if (!claim) {
    return false;
  }

  const row = () =>
    db('pending_jobs').where({kind, subject_id: claim.subject_id});
  const released = {leased_until: '-infinity', failures: 0, last_failure: null};
  try {
    const again = await handle(claim.subject_id);
    // Work that was owed anew meanwhile has a newer revision, and stays due.
    const unchanged = row().where({revision: claim.revision});
    const settled = await (again
      ? unchanged.update({...released, due_at: again})
      : unchanged.delete());
    if (!settled) {
      await row().update(released);
    }
  } catch (error) {
    log.warn({error, kind, subjectId: claim.subject_id}, 'owed work failed');
    await row().update({
      ...released,
      due_at: addMilliseconds(clock.now(), retryDelay(claim.failures)),
      failures: claim.failures + 1,
      last_failure: String(error),
    });
  }
  return true;
};
