import {MINUTE, SECOND} from '../../domain/time';

const MEGABYTE = 1024 * 1024;

const FEED_LIMITS = {
  timetable: {maxMegabytes: 200, timeoutMs: 5 * MINUTE},
  realtime: {maxMegabytes: 20, timeoutMs: 10 * SECOND},
};

export type FeedKind = keyof typeof FEED_LIMITS;

/** Error messages omit `url`, whose query can contain an API key. */
export const downloadFeed = async (
  kind: FeedKind,
  url: string,
  signal?: AbortSignal,
): Promise<Buffer> => {
  const {maxMegabytes, timeoutMs} = FEED_LIMITS[kind];
  const controller = new AbortController();
  const timer = setTimeout(
    () =>
      controller.abort(
        new Error(`The ${kind} feed timed out after ${timeoutMs} ms`),
      ),
    timeoutMs,
  );
  try {
    const response = await fetch(url, {
      signal: signal
        ? AbortSignal.any([signal, controller.signal])
        : controller.signal,
    });
    if (!response.ok || !response.body) {
      throw new Error(`The ${kind} feed returned HTTP ${response.status}`);
    }
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    const appendChunk = (chunk: Uint8Array) => {
      byteCount += chunk.length;
      if (byteCount > maxMegabytes * MEGABYTE) {
        throw new Error(
          `The ${kind} feed exceeds the limit of ${maxMegabytes} MB`,
        );
      }
      chunks.push(chunk);
    };
    await response.body.pipeTo(new WritableStream({write: appendChunk}));
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(timer);
    // Releases the connection of a response whose body was not read.
    controller.abort();
  }
};
