import {useQuery} from '@tanstack/react-query';
import {MINUTE, SECOND} from '../../domain/time';
import {getItems, useApi} from './hooks';

const DIRECTORY_FRESHNESS = 10 * MINUTE;

export const useHospitals = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['hospitals'],
    queryFn: () => api.hospitals.listHospitals({}),
    select: getItems,
    staleTime: DIRECTORY_FRESHNESS,
  });
};

export const useDepartments = (id: string) => {
  const api = useApi();
  return useQuery({
    queryKey: ['departments', id],
    queryFn: () => api.hospitals.listDepartments({id}),
    select: getItems,
    staleTime: DIRECTORY_FRESHNESS,
  });
};

export const useDoctors = (id: string) => {
  const api = useApi();
  return useQuery({
    queryKey: ['doctors', id],
    queryFn: () => api.hospitals.listDoctors({id}),
    select: getItems,
    staleTime: DIRECTORY_FRESHNESS,
  });
};

export const useSlots = (id: string, {watch = false} = {}) => {
  const api = useApi();
  return useQuery({
    queryKey: ['slots', id],
    queryFn: () => api.hospitals.listSlots({id}),
    staleTime: 2 * SECOND,
    refetchInterval: watch && 20 * SECOND,
  });
};
