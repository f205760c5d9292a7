import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import type {PersistQueryClientProviderProps} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../shared/services/devices';

interface Meta extends Record<string, unknown> {
  /** Kept on the phone, to show at once and offline. */
  persisted?: boolean;
  /** Runs unasked, so a refusal must not send anyone to Sign-in or Verify. */
  background?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: Meta;
    mutationMeta: Meta;
  }
}

/** Spread into a query whose answer is kept on the phone. */
export const PERSISTED = {meta: {persisted: true}, gcTime: Infinity};

export const createQueryClient = (onRefused: (error: unknown) => void) =>
  new QueryClient({
    defaultOptions: {
      // A failure shows at once, with its own retry button.
      queries: {retry: false},
      // Offline, a change fails now instead of being sent unwatched later.
      mutations: {networkMode: 'always'},
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        // One answer can serve both a screen and Home's background reading.
        if (query.observers.some(({options}) => !options.meta?.background)) {
          onRefused(error);
        }
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, _input, _context, {meta}) => {
        if (!meta?.background) {
          onRefused(error);
        }
      },
    }),
  });

export const createPersistOptions = (
  storage: KeyValueStorage,
): PersistQueryClientProviderProps['persistOptions'] => ({
  persister: createAsyncStoragePersister({
    storage,
    key: 'linban.answers',
    throttleTime: 250,
  }),
  // Their age is judged by the session and the server's clock, not by the phone's.
  maxAge: Infinity,
  hydrateOptions: {defaultOptions: {queries: PERSISTED}},
  dehydrateOptions: {
    // A failed refresh must not drop the last good answer.
    shouldDehydrateQuery: ({meta, state}) =>
      Boolean(meta?.persisted) && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
});
