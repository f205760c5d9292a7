export const MAX_CALLS_IN_FLIGHT = 512;
const MAX_BYTES_IN_FLIGHT = 32 * 1024 * 1024;

/** Caps the sockets and memory that calls to one slow partner can hold. Further calls fail at once. */
export const createBulkhead = () => {
  let callCount = 0;
  let byteCount = 0;

  return async <Result>(
    bodyByteCount: number,
    call: () => Promise<Result>,
  ): Promise<Result> => {
    if (callCount >= MAX_CALLS_IN_FLIGHT || byteCount >= MAX_BYTES_IN_FLIGHT) {
      throw new Error(
        `Not sent: ${callCount} calls with ${byteCount} bytes are in flight`,
      );
    }
    callCount += 1;
    byteCount += bodyByteCount;
    try {
      return await call();
    } finally {
      callCount -= 1;
      byteCount -= bodyByteCount;
    }
  };
};

export type Bulkhead = ReturnType<typeof createBulkhead>;
