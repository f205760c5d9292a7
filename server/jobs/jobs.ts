import {addMilliseconds, MINUTE, SECOND} from '../../domain/time';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import {createDispatcher} from './dispatcher';
import type {JobDefinition, JobDependencies, JobHandler} from './runner';
import {createWorkers, WORKERS_PER_KIND} from './workers';

const POLL_INTERVAL = SECOND;

const enqueueJobs = prepareStatement<
  never,
  {kind: string; subjectIds: string[]; dueAt: Date | null}
>(
  'select enqueue_job(:kind, id, :dueAt) from unnest(cast(:subjectIds as text[])) id',
);

const selectDueKinds = prepareStatement<
  {kind: string},
  {kinds: string[]; now: Date}
>(`
  select kind from unnest(cast(:kinds as text[])) as known (kind)
  where exists (
    select from pending_jobs
    where kind = known.kind and due_at <= :now and leased_until <= :now)`);

/**
 * Durable jobs. Each is inserted in the transaction that makes it necessary and dispatched on commit.
 * A sweep every second starts scheduled jobs, retries, and jobs whose process crashed.
 */
export const createJobs = (dependencies: JobDependencies) => {
  const {db, clock, log} = dependencies;
  const workers = createWorkers(dependencies);
  const definitions = new Map<string, JobDefinition>();
  const periodicKinds: string[] = [];
  const pollers = new Map<string, () => Promise<void>>();

  const startWorkers = (kind: string, workerCount = 1) => {
    const job = definitions.get(kind);
    if (job) {
      workers.startWorkers(job, workerCount);
    }
  };

  const sweepDueJobs = async () => {
    const kinds = [...definitions.keys()];
    for (const {kind} of await selectDueKinds(db, {kinds, now: clock.now()})) {
      startWorkers(kind, WORKERS_PER_KIND);
    }
  };

  const schedulePeriodicJobs = async () => {
    const firstRunAt = addMilliseconds(clock.now(), MINUTE);
    for (const kind of periodicKinds) {
      await db('pending_jobs')
        .insert({kind, subject_id: '', due_at: firstRunAt})
        .onConflict()
        .ignore();
    }
  };

  const define = (
    kind: string,
    handle: JobHandler,
    leaseDuration = 30 * SECOND,
  ) => {
    if (definitions.has(kind)) {
      throw new Error(`Job kind ${kind} is already defined`);
    }
    definitions.set(kind, {kind, handle, leaseDuration});
    return {
      kind,
      async enqueue(trx: Db, subjects: string | string[], dueAt?: Date) {
        const subjectIds = [subjects].flat();
        if (subjectIds.length > 0) {
          await enqueueJobs(trx, {kind, subjectIds, dueAt: dueAt ?? null});
        }
      },
    };
  };

  return {
    define,

    /** Runs in one process at a time. */
    definePeriodic(
      period: number,
      kind: string,
      task: () => PromiseLike<unknown>,
    ) {
      periodicKinds.push(kind);
      define(
        kind,
        async () => {
          const nextRunAt = addMilliseconds(clock.now(), period);
          await task();
          return nextRunAt;
        },
        10 * MINUTE,
      );
    },

    /** Runs every second in every process, for rows that carry their own due time. */
    definePoller(name: string, poll: () => Promise<void>) {
      pollers.set(name, poll);
    },

    /** Resolves to a stop function, which waits for running jobs. */
    async start(databaseUrl: string) {
      await schedulePeriodicJobs();
      const dispatcher = createDispatcher(databaseUrl, log, startWorkers);
      await dispatcher.ensureRunning();
      pollers.set('restart dispatcher', dispatcher.ensureRunning);
      pollers.set('sweep due jobs', sweepDueJobs);
      const timer = setInterval(
        () => pollers.forEach((poll, name) => workers.startTask(name, poll)),
        POLL_INTERVAL,
      );
      return async () => {
        clearInterval(timer);
        await workers.stop();
        await dispatcher.stop();
      };
    },
  };
};

export type Jobs = ReturnType<typeof createJobs>;
