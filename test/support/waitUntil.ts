import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 75;

/** Retries `assertion` until it stops throwing. After `timeoutMs` its last error is rethrown. */
export const waitUntil = async (assertion, timeoutMs = 20_000) => {
  const deadline = Date.now() + timeoutMs;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
};
