import {Logger, run} from 'graphile-worker';
import {addMilliseconds, MINUTE, SECOND, type Clock} from '../../domain/time';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';
import type {Log} from '../log';
import {runNextJob, type JobDefinition, type JobHandler} from './runner';

const WORKERS_PER_KIND = 4;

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
 * Work that must happen even if this process dies. It is recorded in the commit that makes it
 * necessary, a job does it at once, and a sweep each second catches whatever is left.
 */
export const createJobs = (dependencies: {db: Db; clock: Clock; log: Log}) => {
  const {db, clock, log} = dependencies;
  const definitions = new Map<string, JobDefinition>();
  const periodicKinds: string[] = [];
  const sweeps = new Map<string, () => Promise<void>>();
  const running = new Map<string, Promise<void>>();
  let stopping = false;

  const runExclusive = (name: string, task: () => Promise<void>) => {
    if (!running.has(name) && !stopping) {
      running.set(
        name,
        task()
          .catch(error => log.error({error, name}, 'sweep failed'))
          .finally(() => running.delete(name)),
      );
    }
  };

  // Each kind has its own lanes, so a slow partner holds up only its own work.
  sweeps.set('owed work', async () => {
    const kinds = [...definitions.keys()];
    for (const {kind} of await selectDueKinds(db, {kinds, now: clock.now()})) {
      const job = definitions.get(kind);
      for (
        let workerIndex = 0;
        job && workerIndex < WORKERS_PER_KIND;
        workerIndex++
      ) {
        runExclusive(`${kind} ${workerIndex}`, async () => {
          while (!stopping && (await runNextJob(dependencies, job))) {}
        });
      }
    }
  });

  const define = (
    kind: string,
    handle: JobHandler,
    leaseDuration = 30 * SECOND,
  ) => {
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
          await task();
          return addMilliseconds(clock.now(), period);
        },
        10 * MINUTE,
      );
    },

    /** Runs in every process, for rows that carry their own due time. */
    definePoller(name: string, sweep: () => Promise<void>) {
      sweeps.set(name, sweep);
    },

    /** Resolves to the function that stops them, which waits for work in hand. */
    async start(databaseUrl: string) {
      await db('pending_jobs')
        .insert(
          periodicKinds.map(kind => ({
            kind,
            subject_id: '',
            due_at: addMilliseconds(clock.now(), MINUTE),
          })),
        )
        .onConflict()
        .ignore();
      const runner = await run({
        connectionString: databaseUrl,
        concurrency: WORKERS_PER_KIND,
        maxPoolSize: WORKERS_PER_KIND + 1,
        noHandleSignals: true,
        parsedCronItems: [],
        logger: new Logger(() => (level, message) => {
          if (level === 'error') {
            log.error(message);
          }
        }),
        taskList: Object.fromEntries(
          [...definitions.values()].map(job => [
            job.kind,
            async (subjectId: unknown) => {
              await runNextJob(dependencies, job, String(subjectId));
            },
          ]),
        ),
      });
      const timer = setInterval(
        () => sweeps.forEach((sweep, name) => runExclusive(name, sweep)),
        SECOND,
      );
      return async () => {
        stopping = true;
        clearInterval(timer);
        await Promise.all([runner.stop(), ...running.values()]);
      };
    },
  };
};

export type Jobs = ReturnType<typeof createJobs>;
