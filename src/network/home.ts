import {useQuery} from '@tanstack/react-query';
import {HOUR} from '../../domain/time';
import {useApi} from './hooks';
import {SAVED} from './queryClient';

export const useRegion = () => {
  const api = useApi();
  return useQuery({
    ...SAVED,
    queryKey: ['region'],
    queryFn: () => api.home.region({}),
    staleTime: HOUR,
  });
};
