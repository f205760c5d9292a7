import {setImmediate as waitForNextIteration} from 'node:timers/promises';
import {createBatchedLookup} from '../../../server/db/batchedLookup';
import {setUpCoreServices} from './coreServices';

const core = setUpCoreServices();

const createLookup = (sql, type = 'integer') =>
  createBatchedLookup(core.db, {value: type}, sql);

const lookUpAll = async (lookUp, values) => {
  const rows = await Promise.all(values.map(value => lookUp({value})));
  return rows.map(row => row?.result);
};

const countQueries = async operation => {
  const onQuery = jest.fn();
  core.db.on('query', onQuery);
  await operation();
  core.db.off('query', onQuery);
  return onQuery.mock.calls.length;
};

test('each concurrent call gets its own row, or none', async () => {
  const lookUp = createLookup('select :value * 10 as result where :value > 0');

  expect(await lookUpAll(lookUp, [3, 0, 1, 3])).toEqual([
    30,
    undefined,
    10,
    30,
  ]);
});

test('concurrent calls share one query', async () => {
  const lookUp = createLookup('select :value as result');

  expect(await countQueries(() => lookUpAll(lookUp, [1, 2, 3]))).toBe(1);
});

test('a call does not join a query that has already started', async () => {
  const lookUp = createLookup('select :value as result');

  const queryCount = await countQueries(async () => {
    const firstCall = lookUp({value: 1});
    await waitForNextIteration();
    await Promise.all([firstCall, lookUp({value: 1})]);
  });

  expect(queryCount).toBe(2);
});

test('a failed query does not affect the next batch', async () => {
  const lookUp = createLookup('select 10 / :value as result');

  await expect(lookUp({value: 0})).rejects.toThrow('division by zero');

  expect(await lookUpAll(lookUp, [5])).toEqual([2]);
});

test('text values are passed as data', async () => {
  const values = ["'); select 1 --", '"\\?', ':value', '邻办'];
  const lookUp = createLookup('select :value as result', 'text');

  expect(await lookUpAll(lookUp, values)).toEqual(values);
});
