import {setTimeout as sleep} from 'node:timers/promises';
import {dehydrate, hashKey, QueryClient} from '@tanstack/react-query';
import {MAX_CHUNK_LENGTH} from '../../../src/network/chunkedStorage';
import {createQueryPersister} from '../../../src/network/queryPersister';

const CURSOR_WINDOW_BYTES = 1024 * 1024;

/** Stores UTF-8 and, like Android, accepts a value that it then cannot read. */
const createAndroidStorage = () => {
  const rows = new Map();
  return {
    dump: () => [...rows.values()].join(''),
    getAllKeys: async () => [...rows.keys()],
    removeItem: async key => rows.delete(key),
    setItem: jest.fn(async (key, value) => {
      await sleep(1);
      rows.set(key, Buffer.from(value));
    }),
    getItem: jest.fn(async key => {
      if (rows.get(key)?.length > CURSOR_WINDOW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return rows.get(key)?.toString() ?? null;
    }),
  };
};

let storage;
let queryClient;
let persister;

const createPersister = (ownerId = 'first user') =>
  createQueryPersister(storage, () => ownerId);

const persistCache = () =>
  persister.persistClient({clientState: dehydrate(queryClient)});

const saveQuery = (name, data) => {
  queryClient.setQueryData([name], data);
  return persistCache();
};

const restoreRecord = async (ownerId?) => {
  const query = await createPersister(ownerId).restoreQuery(
    hashKey(['record']),
  );
  return query?.state.data;
};

beforeEach(() => {
  storage = createAndroidStorage();
  persister = createPersister();
  queryClient = new QueryClient();
  queryClient.setQueryDefaults(['record'], {meta: {restoreOnDemand: true}});
});

test('a record larger than the per-value limit is restored', async () => {
  const record = '医'.repeat(1_500_000);

  await saveQuery('record', record);

  expect((await restoreRecord()) === record).toBe(true);
});

test.each(['', 'x'])(
  'a surrogate pair at a chunk boundary is intact (padding %j)',
  async padding => {
    const record = padding + '𠮷'.repeat(MAX_CHUNK_LENGTH);

    await saveQuery('record', record);

    expect((await restoreRecord()) === record).toBe(true);
  },
);

test('startup does not read an on-demand record', async () => {
  await saveQuery('record', 'contributions');
  await saveQuery('appointments', 'check-in code');
  storage.getItem.mockClear();

  await createPersister().restoreClient();

  const values = await Promise.all(
    storage.getItem.mock.results.map(({value}) => value),
  );
  expect(values.join()).toContain('check-in code');
  expect(values.join()).not.toContain('contributions');
});

test('a change to one query does not rewrite another', async () => {
  await saveQuery('record', 'contributions');
  storage.setItem.mockClear();

  await saveQuery('appointments', 'check-in code');

  expect(storage.setItem.mock.calls.join()).toContain('check-in code');
  expect(storage.setItem.mock.calls.join()).not.toContain('contributions');
});

test('a record that was not opened since startup survives other writes', async () => {
  await saveQuery('record', 'contributions');
  queryClient = new QueryClient();
  persister = createPersister();
  await persister.restoreClient();

  await saveQuery('appointments', 'check-in code');

  expect(await restoreRecord()).toBe('contributions');
});

test('a replaced value leaves no chunks behind', async () => {
  await saveQuery('record', 'previous'.repeat(MAX_CHUNK_LENGTH));

  await saveQuery('record', 'current');

  expect(storage.dump().includes('previous')).toBe(false);
});

test('a query removed from the cache is removed from storage', async () => {
  await saveQuery('record', 'contributions');
  queryClient.removeQueries();

  await persistCache();

  expect(storage.dump()).not.toContain('contributions');
});

test('a failed write keeps the previous value', async () => {
  await saveQuery('record', 'previous');
  storage.setItem
    .mockImplementationOnce(storage.setItem.getMockImplementation())
    .mockRejectedValueOnce(new Error('disk is full'));

  await expect(
    saveQuery('record', 'x'.repeat(2 * MAX_CHUNK_LENGTH)),
  ).rejects.toThrow('disk is full');

  expect(await restoreRecord()).toBe('previous');
});

test('a wipe during a write leaves storage empty', async () => {
  const write = saveQuery('record', 'x'.repeat(20 * MAX_CHUNK_LENGTH));
  while (storage.setItem.mock.calls.length < 4) {
    await sleep(1);
  }

  await Promise.all([persister.removeClient(), write]);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('entries left by another user are deleted instead of restored', async () => {
  await saveQuery('record', 'contributions');

  expect(await restoreRecord('second user')).toBeUndefined();
  expect(storage.dump()).not.toContain('contributions');
});
