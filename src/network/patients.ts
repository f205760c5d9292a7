import {useQuery, useQueryClient} from '@tanstack/react-query';
import {itemsOf, useApi, useChange} from './hooks';

const useRefresh = () => {
  const queries = useQueryClient();
  return {onSuccess: () => queries.invalidateQueries({queryKey: ['patients']})};
};

export const usePatients = () => {
  const api = useApi();
  return useQuery({queryKey: ['patients'], queryFn: () => api.patients.list({}), select: itemsOf});
};

export const useAddPatient = () => useChange(useApi().patients.add, useRefresh());

export const useRemovePatient = () => useChange(useApi().patients.remove, useRefresh());

export const useCarers = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['patients', 'carers'],
    queryFn: () => api.patients.carers({}),
    select: itemsOf,
  });
};

export const useBlockCarer = () => useChange(useApi().patients.blockCarer, useRefresh());

export const useAllowCarer = () => useChange(useApi().patients.allowCarer, useRefresh());
