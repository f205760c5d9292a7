import {useQuery, useQueryClient} from '@tanstack/react-query';
import {getItems, useApi, useIdempotentMutation} from './hooks';

const useRefresh = () => {
  const queryClient = useQueryClient();
  return {
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['patients']}),
  };
};

export const usePatients = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['patients'],
    queryFn: () => api.patients.listPatients({}),
    select: getItems,
  });
};

export const useAddPatient = () =>
  useIdempotentMutation(useApi().patients.addPatient, useRefresh());

export const useRemovePatient = () =>
  useIdempotentMutation(useApi().patients.removePatient, useRefresh());

export const useCarers = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['patients', 'carers'],
    queryFn: () => api.patients.listCarers({}),
    select: getItems,
  });
};

export const useBlockCarer = () =>
  useIdempotentMutation(useApi().patients.blockCarer, useRefresh());

export const useAllowCarer = () =>
  useIdempotentMutation(useApi().patients.allowCarer, useRefresh());
