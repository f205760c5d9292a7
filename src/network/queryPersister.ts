import type {DehydratedState} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../shared/services/devices';
import {createChunkedStorage} from './chunkedStorage';

type DehydratedQuery = DehydratedState['queries'][number];

const OWNER_KEY = 'owner';
const STARTUP_PREFIX = 'startup:';
const ON_DEMAND_PREFIX = 'onDemand:';

const getEntryKey = ({meta, queryHash}: DehydratedQuery) =>
  (meta?.restoreOnDemand ? ON_DEMAND_PREFIX : STARTUP_PREFIX) + queryHash;

/** A failed refresh is not persisted with the data, because it says nothing about the next start. */
const serializeQuery = (query: DehydratedQuery) =>
  JSON.stringify({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  });

/**
 * A React Query persister with one storage entry per query. Only changed queries are written, and
 * those marked `restoreOnDemand` are not read at startup.
 */
export const createQueryPersister = (
  deviceStorage: KeyValueStorage,
  getOwnerId: () => string,
) => {
  const storage = createChunkedStorage(deviceStorage, 'linban.cache');
  const storedStates = new Map<string, DehydratedQuery['state']>();
  let pendingQueries: DehydratedQuery[] | undefined;
  let verifiedOwnerId: string | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  const clearEntries = async () => {
    verifiedOwnerId = undefined;
    storedStates.clear();
    await storage.clear();
  };

  /** Clears another user's entries, which remain if the app was killed during a wipe. */
  const verifyOwner = async () => {
    const ownerId = getOwnerId();
    if (ownerId === verifiedOwnerId) {
      return;
    }
    if ((await storage.getItem(OWNER_KEY)) !== ownerId) {
      await clearEntries();
      await storage.setItem(OWNER_KEY, ownerId);
    }
    verifiedOwnerId = ownerId;
  };

  /** Android runs AsyncStorage calls on a thread pool, so an unqueued write could finish after a wipe. */
  const enqueue = <Result>(operation: () => Promise<Result>) => {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  };

  const writePendingQueries = async () => {
    await verifyOwner();
    const queries = pendingQueries;
    pendingQueries = undefined;
    if (!queries) {
      return;
    }
    const currentKeys = new Set(queries.map(getEntryKey));
    for (const key of storedStates.keys()) {
      if (!currentKeys.has(key)) {
        await storage.removeItem(key);
        storedStates.delete(key);
      }
    }
    for (const query of queries) {
      const key = getEntryKey(query);
      const storedState = storedStates.get(key);
      if (
        storedState?.dataUpdatedAt !== query.state.dataUpdatedAt ||
        storedState.data !== query.state.data
      ) {
        // Recorded first, so that an entry too large for a full disk does not block the others.
        storedStates.set(key, query.state);
        await storage.setItem(key, serializeQuery(query));
      }
    }
  };

  /** Resolves to undefined if the entry is missing or its owner signed out during the read. */
  const readQuery = async (key: string) => {
    const json = await storage.getItem(key);
    if (json === null || getOwnerId() !== verifiedOwnerId) {
      return undefined;
    }
    const query: DehydratedQuery = JSON.parse(json);
    storedStates.set(key, query.state);
    // A snapshot taken before this query is hydrated must not count as its removal.
    pendingQueries?.unshift(query);
    return query;
  };

  return {
    persistClient({clientState}: PersistedClient) {
      pendingQueries = clientState.queries;
      return enqueue(writePendingQueries);
    },

    restoreClient: () =>
      enqueue(async (): Promise<PersistedClient> => {
        await verifyOwner();
        const keys = await storage.getAllKeys();
        const queries = await Promise.all(
          keys.filter(key => key.startsWith(STARTUP_PREFIX)).map(readQuery),
        );
        return {
          timestamp: Date.now(),
          buster: '',
          clientState: {
            mutations: [],
            queries: queries.filter(query => query !== undefined),
          },
        };
      }),

    restoreQuery: (queryHash: string) =>
      enqueue(async () => {
        await verifyOwner();
        return readQuery(ON_DEMAND_PREFIX + queryHash);
      }),

    removeClient() {
      pendingQueries = undefined;
      return enqueue(clearEntries);
    },
  };
};
