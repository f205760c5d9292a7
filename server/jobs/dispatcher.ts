import {Logger, run, type Runner} from 'graphile-worker';
import type {Log} from '../log';

/** Receives the `dispatch` task that `enqueue_job` adds, so one process starts each job right after its commit. */
export const createDispatcher = (
  databaseUrl: string,
  log: Log,
  onJobEnqueued: (kind: string) => void,
) => {
  let runner: Runner | undefined;

  return {
    /** graphile-worker stops itself after some database errors, so this is called repeatedly. */
    async ensureRunning() {
      if (runner) {
        return;
      }
      runner = await run({
        connectionString: databaseUrl,
        concurrency: 1,
        maxPoolSize: 3,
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
      runner.events.once('stop', () => {
        runner = undefined;
      });
    },

    stop: async () => runner?.stop(),
  };
};
