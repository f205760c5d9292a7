import {useQuery} from '@tanstack/react-query';
import {HOUR} from '../../domain/time';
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
