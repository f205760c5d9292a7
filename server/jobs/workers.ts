import {setTimeout as sleep} from 'node:timers/promises';
import {isDatabaseUnavailable} from '../db/errors';
import {
  claimNextJob,
  executeJob,
  type JobDefinition,
  type JobDependencies,
} from './runner';

export const WORKERS_PER_KIND = 4;

/**
 * A job that runs longer is waiting for a partner and holds no connection. Its worker moves on, so
 * one slow hospital does not block the other hospitals' jobs of the same kind.
 */
const SLOW_JOB_THRESHOLD_MS = 100;

/** The background tasks of one process. Each job kind has its own workers. */
export const createWorkers = (dependencies: JobDependencies) => {
  const {log} = dependencies;
  const activeTasks = new Set<Promise<void>>();
  const activeCounts = new Map<string, number>();
  let isStopping = false;

  const getActiveCount = (name: string) => activeCounts.get(name) ?? 0;

  const trackTask = (name: string, promise: Promise<void>) => {
    const task = promise
      .catch(error => {
        const level = isDatabaseUnavailable(error) ? 'warn' : 'error';
        log[level]({error, task: name}, 'background task failed');
      })
      .finally(() => activeTasks.delete(task));
    activeTasks.add(task);
    return task;
  };

  /** Does nothing if `maxConcurrency` tasks called `name` are already running. */
  const startTask = (
    name: string,
    run: () => Promise<void>,
    maxConcurrency = 1,
  ) => {
    if (!isStopping && getActiveCount(name) < maxConcurrency) {
      activeCounts.set(name, getActiveCount(name) + 1);
      trackTask(name, run()).then(() =>
        activeCounts.set(name, getActiveCount(name) - 1),
      );
    }
  };

  const runDueJobs = async (job: JobDefinition) => {
    while (!isStopping) {
      const claim = await claimNextJob(dependencies, job);
      if (!claim) {
        return;
      }
      await Promise.race([
        trackTask(job.kind, executeJob(dependencies, job, claim)),
        sleep(SLOW_JOB_THRESHOLD_MS),
      ]);
    }
  };

  return {
    startTask,

    startWorkers(job: JobDefinition, workerCount: number) {
      for (let index = 0; index < workerCount; index++) {
        startTask(job.kind, () => runDueJobs(job), WORKERS_PER_KIND);
      }
    },

    /** Resolves when every running task has finished. */
    async stop() {
      isStopping = true;
      while (activeTasks.size > 0) {
        await Promise.all(activeTasks);
      }
    },
  };
};
