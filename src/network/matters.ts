import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import type {CataloguePage} from '../../domain/matters/endpoints';
import {MINUTE} from '../../domain/time';
import {getItems, useApi} from './hooks';

const CATALOGUE_STALE_TIME = 10 * MINUTE;

const flattenPages = ({pages}: InfiniteData<CataloguePage>) => ({
  matters: pages.flatMap(getItems),
  departments: pages[0]?.departments ?? [],
});

export const useMatters = (filter: {q: string; departmentId?: string}) => {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['matters', filter],
    queryFn: ({pageParam}) =>
      api.matters.listMatters({...filter, cursor: pageParam}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    staleTime: CATALOGUE_STALE_TIME,
  });
};

export const useMatter = (id: string) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['matter', id],
    queryFn: () => api.matters.getMatter({id}),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<CataloguePage>>({queryKey: ['matters']})
        .flatMap(([, data]) => data?.pages.flatMap(getItems) ?? [])
        .find(matter => matter.id === id),
  });
};

export const useReusableInput = (matterId: string) => {
  const api = useApi();
  return useQuery({
    queryKey: ['reusableInput', matterId],
    queryFn: () => api.matters.getReusableInput({id: matterId}),
    gcTime: 0,
  });
};
