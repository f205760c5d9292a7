import {addMilliseconds, HOUR, MINUTE, SECOND} from '../../../domain/time';
import {createJobs} from '../../../server/jobs/jobs';
import {claimNextJob, executeJob} from '../../../server/jobs/runner';
import {listStuckJobs, retryStuckJobs} from '../../../server/jobs/stuckJobs';
import {waitUntil} from '../../support/waitUntil';
import {createDeferred, setUpCoreServices} from './coreServices';

const core = setUpCoreServices();
const selectJobs = () => core.db('pending_jobs');

beforeEach(() => selectJobs().delete());

describe('one attempt', () => {
  const defineJob = (handle = async () => {}, kind = 'deliver') => {
    const job = {kind, handle, leaseDuration: 30 * SECOND};
    const {enqueue} = createJobs(core).define(kind, handle);
    const claim = () => claimNextJob(core, job);
    const execute = claimed => executeJob(core, job, claimed);
    const runNext = async () => execute(await claim());
    return {enqueue, claim, execute, runNext};
  };

  const defineFailingJob = (kind?) =>
    defineJob(async () => {
      throw new Error('Rejected', {cause: new Error('no user 13800000001')});
    }, kind);

  test('a job enqueued in a transaction that rolls back does not exist', async () => {
    const trx = await core.db.transaction();
    await defineJob().enqueue(trx, 'a');
    await trx.rollback();

    expect(await selectJobs()).toEqual([]);
  });

  test('a scheduled job can be claimed only from its due time', async () => {
    const job = defineJob();
    await job.enqueue(core.db, 'a', addMilliseconds(core.clock.now(), HOUR));
    expect(await job.claim()).toBeUndefined();

    core.advanceClock(HOUR);

    expect(await job.claim()).toMatchObject({subject_id: 'a'});
  });

  test('the job of a crashed process is claimed again when its lease expires', async () => {
    const job = defineJob();
    await job.enqueue(core.db, 'a');
    await job.claim();
    expect(await job.claim()).toBeUndefined();

    core.advanceClock(30 * SECOND);

    expect(await job.claim()).toMatchObject({subject_id: 'a'});
  });

  test('an attempt whose lease was taken over does not delete a newer job', async () => {
    const job = defineJob();
    await job.enqueue(core.db, 'a');
    const expiredClaim = await job.claim();
    core.advanceClock(30 * SECOND);
    await job.runNext();
    await job.enqueue(core.db, 'a');

    await job.execute(expiredClaim);

    expect(await job.claim()).toMatchObject({subject_id: 'a'});
  });

  test('an attempt whose lease was taken over does not release the new lease', async () => {
    const job = defineFailingJob();
    await job.enqueue(core.db, 'a');
    const expiredClaim = await job.claim();
    core.advanceClock(30 * SECOND);
    await job.claim();

    await job.execute(expiredClaim);
    core.advanceClock(10 * SECOND);

    expect(await job.claim()).toBeUndefined();
  });

  test('a job enqueued again while it runs stays due', async () => {
    const job = defineJob(() => job.enqueue(core.db, 'a'));
    await job.enqueue(core.db, 'a');

    await job.runNext();

    expect(await job.claim()).toMatchObject({subject_id: 'a'});
  });

  test('the retry delay doubles up to one minute', async () => {
    const job = defineFailingJob();
    await job.enqueue(core.db, 'a');
    const delays = [];

    for (let attempt = 0; attempt < 8; attempt++) {
      await job.runNext();
      const {due_at: dueAt} = await selectJobs().first();
      delays.push((dueAt - core.clock.now()) / SECOND);
      core.advanceClock(MINUTE);
    }

    expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  });

  test('a failed job is listed as stuck, with its redacted cause', async () => {
    const job = defineFailingJob();
    await job.enqueue(core.db, 'a');

    await job.runNext();

    expect(await listStuckJobs(core.db, new Date(), {})).toMatchObject([
      {failures: 1, last_failure: 'Rejected: no user [redacted]'},
    ]);
  });

  test('a job that nothing runs is listed as stuck after five minutes', async () => {
    await defineJob().enqueue(core.db, 'a');
    const listAfter = delay =>
      listStuckJobs(core.db, addMilliseconds(new Date(), delay), {});

    expect(await listAfter(MINUTE)).toHaveLength(0);
    expect(await listAfter(6 * MINUTE)).toHaveLength(1);
  });

  test('retrying one kind leaves the other kinds waiting', async () => {
    const jobs = [defineFailingJob('refund'), defineFailingJob('credit')];
    for (const job of jobs) {
      await job.enqueue(core.db, 'a');
      await job.runNext();
    }

    await retryStuckJobs(core.db, new Date(), {kind: 'refund'});

    expect(await Promise.all(jobs.map(job => job.claim()))).toMatchObject([
      {subject_id: 'a'},
      undefined,
    ]);
  });
});

describe('running workers', () => {
  const stopFunctions = [];
  const createSubjectIds = (prefix, length) =>
    Array.from({length}, (_, index) => `${prefix}-${index}`);

  const startJobs = async defineJobs => {
    const jobs = createJobs(core);
    const queue = defineJobs(jobs);
    stopFunctions.push(await jobs.start(core.database.url));
    return queue;
  };
  const stopJobs = () =>
    Promise.all(stopFunctions.splice(0).map(stop => stop()));

  afterEach(stopJobs);

  test('two processes run each job once', async () => {
    const handle = jest.fn(async () => {});
    await startJobs(jobs => jobs.define('deliver', handle));
    const queue = await startJobs(jobs => jobs.define('deliver', handle));
    const subjectIds = createSubjectIds('subject', 50);

    await queue.enqueue(core.db, subjectIds);

    await waitUntil(async () => expect(await selectJobs()).toEqual([]));
    expect(handle.mock.calls.flat().sort()).toEqual(subjectIds.sort());
  });

  test('jobs waiting for one partner do not block a later job of the same kind', async () => {
    const slowReply = createDeferred();
    const handle = jest.fn(async id => {
      await (id !== 'fast' && slowReply.promise);
    });
    const queue = await startJobs(jobs => jobs.define('deliver', handle));
    await queue.enqueue(core.db, createSubjectIds('slow', 20));

    await queue.enqueue(core.db, 'fast');

    await waitUntil(() => expect(handle).toHaveBeenCalledWith('fast')).finally(
      slowReply.resolve,
    );
  });

  test('dispatching resumes after completing a task failed', async () => {
    const selectTasks = () => core.db('graphile_worker.jobs');
    const queue = await startJobs(jobs => jobs.define('deliver', jest.fn()));
    await waitUntil(async () => expect(await selectTasks()).toEqual([]));
    // A sequence is not rolled back, so only the first delete fails.
    await core.db.raw(`
      create sequence delete_count;
      create function fail_first_delete() returns trigger language plpgsql as $$
      begin
        if nextval('delete_count') = 1 then
          perform pg_sleep(0.2), pg_terminate_backend(pg_backend_pid());
        end if;
        return null;
      end $$;
      create trigger fail_first_delete before delete on graphile_worker._private_jobs
        execute function fail_first_delete()`);
    await queue.enqueue(core.db, createSubjectIds('subject', 400));

    await waitUntil(async () =>
      expect(await selectTasks().whereNull('locked_at')).toHaveLength(0),
    );
  });

  test('stopping waits for a running job', async () => {
    const handle = jest.fn(async () => {
      await core.db.raw('select pg_sleep(0.4)');
    });
    const queue = await startJobs(jobs => jobs.define('deliver', handle));
    await queue.enqueue(core.db, 'a');
    await waitUntil(() => expect(handle).toHaveBeenCalled());

    await stopJobs();

    expect(await selectJobs()).toEqual([]);
  });

  test('a periodic job runs in one of two processes and is rescheduled', async () => {
    const task = jest.fn(async () => {});
    await startJobs(jobs => jobs.definePeriodic(HOUR, 'purge', task));
    await startJobs(jobs => jobs.definePeriodic(HOUR, 'purge', task));

    core.advanceClock(MINUTE);

    await waitUntil(async () =>
      expect(await selectJobs()).toMatchObject([
        {due_at: addMilliseconds(core.clock.now(), HOUR)},
      ]),
    );
    expect(task).toHaveBeenCalledTimes(1);
  });
});
