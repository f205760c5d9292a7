import {EventEmitter} from 'node:events';
import {Logger, run, type Runner, type WorkerEvents} from 'graphile-worker';
import pg from 'pg';
import {getConnectionConfig} from '../db/connect';
import type {Log} from '../log';

/** Receives the `dispatch` task that `enqueue_job` adds, so one process starts each job right after its commit. */
export const createDispatcher = (
  databaseUrl: string,
  log: Log,
  onJobEnqueued: (kind: string) => void,
) => {
  const logError = (error: unknown) => log.warn({error}, 'dispatcher error');
  const pgPool = new pg.Pool({...getConnectionConfig(databaseUrl), max: 3})
    .on('error', logError)
    .on('connect', client => client.on('error', logError));

  const startRunner = async (events: WorkerEvents) =>
    run({
      pgPool,
      events,
      concurrency: 1,
      noHandleSignals: true,
      parsedCronItems: [],
      // Without batching, a connection error while completing a task is an unhandled rejection.
      preset: {worker: {completeJobBatchDelay: 50, failJobBatchDelay: 50}},
      logger: new Logger(() => (level, message) => {
        if (level === 'error') {
          log.warn(message);
        }
      }),
      taskList: {dispatch: kind => onJobEnqueued(String(kind))},
    });

  let current: {runner?: Runner; hasFailed: boolean} = {hasFailed: false};

  return {
    /** After a database error a graphile-worker runner can stop taking tasks for good, so it is replaced. */
    async ensureRunning() {
      if (current.runner && !current.hasFailed) {
        return;
      }
      // Not awaited: the shutdown of a failed runner may never finish.
      current.runner?.stop().catch(logError);

      const next: typeof current = {hasFailed: false};
      current = next;
      const markFailed = () => {
        next.hasFailed = true;
      };
      const events: WorkerEvents = new EventEmitter();
      events.on('pool:gracefulShutdown', markFailed);
      events.on('worker:getJob:error', markFailed);
      next.runner = await startRunner(events);
    },

    async stop() {
      await current.runner?.stop().catch(logError);
      await pgPool.end();
    },
  };
};
