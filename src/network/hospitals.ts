import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {EarliestSlotsRequest} from '../../domain/hospitals/schemas';
import {MINUTE, SECOND} from '../../domain/time';
import {getItems, useApi} from './hooks';

const DIRECTORY_STALE_TIME = 10 * MINUTE;

export const useHospitals = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['hospitals'],
    queryFn: () => api.hospitals.listHospitals({}),
    select: getItems,
    staleTime: DIRECTORY_STALE_TIME,
  });
};

export const useDepartments = (id: string) => {
  const api = useApi();
  return useQuery({
    queryKey: ['departments', id],
    queryFn: () => api.hospitals.listDepartments({id}),
    select: getItems,
    staleTime: DIRECTORY_STALE_TIME,
  });
};

export const useDoctors = (id: string) => {
  const api = useApi();
  return useQuery({
    queryKey: ['doctors', id],
    queryFn: () => api.hospitals.listDoctors({id}),
    select: getItems,
    staleTime: DIRECTORY_STALE_TIME,
  });
};

export const useSlots = (id: string, {isPolling = false} = {}) => {
  const api = useApi();
  return useQuery({
    queryKey: ['slots', id],
    queryFn: () => api.hospitals.listSlots({id}),
    staleTime: 2 * SECOND,
    refetchInterval: isPolling && 20 * SECOND,
  });
};

export const useSpecialties = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['specialties'],
    queryFn: () => api.hospitals.listSpecialties({}),
    select: getItems,
    staleTime: DIRECTORY_STALE_TIME,
  });
};

export const useEarliestSlots = (request: Partial<EarliestSlotsRequest>) => {
  const api = useApi();
  return useQuery({
    queryKey: ['slots', 'earliest', request],
    queryFn: () => api.hospitals.listEarliestSlots(request),
    placeholderData: keepPreviousData,
  });
};
