import {setImmediate} from 'node:timers/promises';

const TIME_SLICE_MS = 4;

/** Runs `task` to completion, and releases the event loop after each time slice. */
export const runCooperatively = async <Result>(
  task: Generator<void, Result>,
  signal?: AbortSignal,
): Promise<Result> => {
  let sliceStart = performance.now();
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      await setImmediate(undefined, {signal});
      sliceStart = performance.now();
    }
    step = task.next();
  }
  return step.value;
};
