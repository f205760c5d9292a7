import {
  createBulkhead,
  MAX_CALLS_IN_FLIGHT,
} from '../../../server/upstream/bulkhead';

const MEGABYTE = 1024 * 1024;

/** Starts `length` calls at once and returns how many of them were sent. */
const countSentCalls = async (runInBulkhead, length, bodyByteCount) => {
  const call = jest.fn().mockRejectedValue(new Error('timeout'));
  await Promise.allSettled(
    Array.from({length}, () => runInBulkhead(bodyByteCount, call)),
  );
  return call.mock.calls.length;
};

test('limits the number of calls in flight', async () => {
  expect(await countSentCalls(createBulkhead(), 600, 100)).toBe(
    MAX_CALLS_IN_FLIGHT,
  );
});

test('limits the bytes in flight', async () => {
  expect(await countSentCalls(createBulkhead(), 100, 4 * MEGABYTE)).toBe(8);
});

test('failed calls release their capacity', async () => {
  const runInBulkhead = createBulkhead();
  await countSentCalls(runInBulkhead, 100, 4 * MEGABYTE);

  expect(await countSentCalls(runInBulkhead, 100, 4 * MEGABYTE)).toBe(8);
});
