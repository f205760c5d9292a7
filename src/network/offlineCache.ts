import {
  hashKey,
  hydrate,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import type {PersistQueryClientProviderProps} from '@tanstack/react-query-persist-client';
import {selectIsCacheExpired} from '../shared/redux/session';
import type {Store} from '../shared/redux/store';
import type {KeyValueStorage} from '../shared/services/devices';
import {ApiError} from './apiError';
import {PERSISTED, RESTORATION_KEY} from './queryClient';
import {createQueryPersister} from './queryPersister';

/** Not verified, not found and consent withdrawn: the user may no longer see the cached data. */
const ACCESS_REVOKED_STATUSES = [403, 404, 409];

const HYDRATE_OPTIONS = {defaultOptions: {queries: PERSISTED}};

const isPersisted = ({meta}: Pick<Query, 'meta'>) => Boolean(meta?.persisted);

const hasErrorStatus = (
  {state: {error}}: Pick<Query, 'state'>,
  statuses: number[],
) => error instanceof ApiError && statuses.includes(error.status);

/** Decides which queries are stored on the phone, for which user, and for how long. */
export const createOfflineCache = (
  queryClient: QueryClient,
  store: Store,
  storage: KeyValueStorage,
) => {
  const persister = createQueryPersister(
    storage,
    () => store.getState().resident.user?.id ?? 'guest',
  );
  let expiredSignInTime: number | undefined;

  const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
    persister,
    // `clearExpired` applies the age limit, by the server's clock.
    maxAge: Infinity,
    hydrateOptions: HYDRATE_OPTIONS,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        isPersisted(query) &&
        query.state.data !== undefined &&
        !hasErrorStatus(query, ACCESS_REVOKED_STATUSES),
      shouldDehydrateMutation: () => false,
    },
  };

  queryClient.setQueryDefaults([RESTORATION_KEY], {
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
    queryFn: async ({queryKey}) => {
      const query = await persister.restoreQuery(hashKey(queryKey.slice(1)));
      if (query) {
        const state = {...query.state, isInvalidated: true};
        hydrate(queryClient, {queries: [{...query, state}]}, HYDRATE_OPTIONS);
      }
      return Boolean(query);
    },
  });

  /** Unlike `clearAll`, this notifies mounted screens, which then refetch or show their empty state. */
  const resetPersisted = () => {
    void queryClient.resetQueries({predicate: isPersisted});
    return persister.removeClient();
  };

  return {
    persistOptions,
    resetPersisted,

    clearAll() {
      queryClient.clear();
      return persister.removeClient();
    },

    /** Clears once for each sign-in, so that repeated calls do not keep refetching public data. */
    async clearExpired() {
      const state = store.getState();
      const {signedInAt} = state.resident;
      if (selectIsCacheExpired(state) && signedInAt !== expiredSignInTime) {
        expiredSignInTime = signedInAt;
        await resetPersisted();
      }
    },

    /** After a cold start, a brief connection yields 401s, which would hide the cache offline too. */
    clearUnauthenticatedErrors() {
      const queries = queryClient.getQueryCache().findAll({
        predicate: query => isPersisted(query) && hasErrorStatus(query, [401]),
      });
      for (const {queryKey, state} of queries) {
        queryClient.setQueryData(queryKey, state.data, {
          updatedAt: state.dataUpdatedAt,
        });
      }
    },
  };
};
