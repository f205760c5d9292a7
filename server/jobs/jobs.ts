import {Logger, run} from 'graphile-worker';
import {after, MINUTE, SECOND, type Clock} from '../../domain/time';
import type {Db} from '../db/connect';
import {statement} from '../db/statements';
import type {Log} from '../log';
import {workOffOne, type Duty, type Perform} from './owedWork';

const LANES_PER_KIND = 4;

const recordOwed = statement<
  never,
  {kind: string; subjectIds: string[]; dueAt: Date | null}
>('select owe(:kind, id, :dueAt) from unnest(cast(:subjectIds as text[])) id');

const dueKinds = statement<{kind: string}, {kinds: string[]; now: Date}>(`
  select kind from unnest(cast(:kinds as text[])) as known (kind)
  where exists (
    select from owed_work
    where kind = known.kind and due_at <= :now and leased_until <= :now)`);

/**
 * Work that must happen even if this process dies. It is recorded in the commit that makes it
 * necessary, a job does it at once, and a sweep each second catches whatever is left.
 */
export const createJobs = (needs: {db: Db; clock: Clock; log: Log}) => {
  const {db, clock, log} = needs;
  const duties = new Map<string, Duty>();
  const periodicKinds: string[] = [];
  const sweeps = new Map<string, () => Promise<void>>();
  const running = new Map<string, Promise<void>>();
  let stopping = false;

  const runAlone = (name: string, task: () => Promise<void>) => {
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
    const kinds = [...duties.keys()];
    for (const {kind} of await dueKinds(db, {kinds, now: clock.now()})) {
      const duty = duties.get(kind);
      for (let lane = 0; duty && lane < LANES_PER_KIND; lane++) {
        runAlone(`${kind} ${lane}`, async () => {
          while (!stopping && (await workOffOne(needs, duty))) {}
        });
      }
    }
  });

  const define = (kind: string, perform: Perform, lease = 30 * SECOND) => {
    duties.set(kind, {kind, perform, lease});
    return {
      kind,
      async owe(trx: Db, subjects: string | string[], dueAt?: Date) {
        const subjectIds = [subjects].flat();
        if (subjectIds.length > 0) {
          await recordOwed(trx, {kind, subjectIds, dueAt: dueAt ?? null});
        }
      },
    };
  };

  return {
    define,

    /** Runs in one process at a time. */
    every(period: number, kind: string, task: () => PromiseLike<unknown>) {
      periodicKinds.push(kind);
      define(
        kind,
        async () => {
          await task();
          return after(clock.now(), period);
        },
        10 * MINUTE,
      );
    },

    /** Runs in every process, for rows that carry their own due time. */
    eachSecond(name: string, sweep: () => Promise<void>) {
      sweeps.set(name, sweep);
    },

    /** Resolves to the function that stops them, which waits for work in hand. */
    async start(databaseUrl: string) {
      await db('owed_work')
        .insert(
          periodicKinds.map(kind => ({
            kind,
            subject_id: '',
            due_at: after(clock.now(), MINUTE),
          })),
        )
        .onConflict()
        .ignore();
      const runner = await run({
        connectionString: databaseUrl,
        concurrency: LANES_PER_KIND,
        maxPoolSize: LANES_PER_KIND + 1,
        noHandleSignals: true,
        parsedCronItems: [],
        logger: new Logger(() => (level, message) => {
          if (level === 'error') {
            log.error(message);
          }
        }),
        taskList: Object.fromEntries(
          [...duties.values()].map(duty => [
            duty.kind,
            async (subjectId: unknown) => {
              await workOffOne(needs, duty, String(subjectId));
            },
          ]),
        ),
      });
      const timer = setInterval(
        () => sweeps.forEach((sweep, name) => runAlone(name, sweep)),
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
