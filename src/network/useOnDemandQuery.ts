import {useQuery, type QueryKey} from '@tanstack/react-query';
import {PERSISTED, RESTORATION_KEY} from './queryClient';

interface Options<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
  staleTime?: number;
  enabled?: boolean;
}

/** A persisted query for large data: it is read from storage on first use, so it cannot slow startup. */
export const useOnDemandQuery = <Data>({
  enabled = true,
  ...options
}: Options<Data>) => {
  const restoration = useQuery({
    queryKey: [RESTORATION_KEY, ...options.queryKey],
    enabled,
  });
  const isRestoring = enabled && restoration.isPending;
  const {data, error, isFetching, refetch} = useQuery({
    ...PERSISTED,
    ...options,
    meta: {...PERSISTED.meta, restoreOnDemand: true},
    enabled: enabled && !isRestoring,
  });
  return {data, error, isFetching, refetch, isRestoring};
};

export type OnDemandQuery<Data> = ReturnType<typeof useOnDemandQuery<Data>>;
