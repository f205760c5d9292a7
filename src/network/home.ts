import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {HOUR} from '../../domain/time';
import {useAppSelector} from '../shared/redux/hooks';
import {selectAccess} from '../shared/redux/session';
import {useApi} from './hooks';
import {PERSISTED} from './queryClient';

export const useRegion = () => {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: ['region'],
    queryFn: () => api.home.getRegion({}),
    staleTime: HOUR,
  });
};

export const useSearch = (query: string) => {
  const api = useApi();
  const access = useAppSelector(selectAccess);
  return useQuery({
    queryKey: ['search', access, query],
    queryFn: () => api.home.search({q: query}),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
};
