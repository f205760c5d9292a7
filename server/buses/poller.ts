import type {Clock} from '../../domain/time';

const CLOCK_CHECK_INTERVAL_MS = 200;

interface PollerOptions {
  clock: Clock;
  getIntervalMs(): number;
  task(signal: AbortSignal): Promise<void>;
  onError(error: unknown): void;
}

/** Runs `task` once per interval of `clock`, never concurrently. A clock that steps backward triggers a run. */
export const startPoller = ({
  clock,
  getIntervalMs,
  task,
  onError,
}: PollerOptions) => {
  let lastStartTime = -Infinity;
  let activeRun: {controller: AbortController; done: Promise<void>} | undefined;

  /** Starts a run unless one is active, and resolves when that run ends. */
  const runNow = () => {
    if (!activeRun) {
      lastStartTime = clock.now().getTime();
      const controller = new AbortController();
      const done = task(controller.signal)
        .catch(error => {
          if (!controller.signal.aborted) {
            onError(error);
          }
        })
        .finally(() => {
          activeRun = undefined;
        });
      activeRun = {controller, done};
    }
    return activeRun.done;
  };

  const timer = setInterval(() => {
    const elapsedMs = clock.now().getTime() - lastStartTime;
    if (elapsedMs < 0 || elapsedMs >= getIntervalMs()) {
      void runNow();
    }
  }, CLOCK_CHECK_INTERVAL_MS);

  return {
    runNow,
    waitForActiveRun: async () => activeRun?.done,
    async stop() {
      clearInterval(timer);
      activeRun?.controller.abort();
      await activeRun?.done;
    },
  };
};
