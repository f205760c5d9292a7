import {useIsRestoring, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Page} from '../../domain/endpoint';
import type {Vehicle, ViolationReport} from '../../domain/records/schemas';
import {MINUTE} from '../../domain/time';
import {getItems, useApi, useIdempotentMutation} from './hooks';
import {RESTORATION_KEY} from './queryClient';
import {useOnDemandQuery} from './useOnDemandQuery';

const VEHICLES_KEY = ['vehicles'];
const SOCIAL_KEY = ['records', 'social'];
const MEDICAL_KEY = ['records', 'medical'];
const FUND_KEY = ['records', 'fund'];
const VIOLATIONS_KEY = ['records', 'violations'];

/** Opening a record from the hub reuses the hub's response instead of querying the holder again. */
const RECORD_STALE_TIME = MINUTE;

interface RecordOptions {
  enabled: boolean;
}

const useRecord = <Data>(
  queryKey: string[],
  queryFn: () => Promise<Data>,
  options?: RecordOptions,
) =>
  useOnDemandQuery({
    queryKey,
    queryFn,
    staleTime: RECORD_STALE_TIME,
    ...options,
  });

export const useSocialInsurance = (options?: RecordOptions) => {
  const {getSocialInsurance} = useApi().records;
  return useRecord(SOCIAL_KEY, () => getSocialInsurance({}), options);
};

export const useMedicalInsurance = (options?: RecordOptions) => {
  const {getMedicalInsurance} = useApi().records;
  return useRecord(MEDICAL_KEY, () => getMedicalInsurance({}), options);
};

export const useSpendDetail = (id: string) => {
  const {getSpendDetail} = useApi().records;
  return useRecord([...MEDICAL_KEY, id], () => getSpendDetail({id}));
};

export const useProvidentFund = (options?: RecordOptions) => {
  const {getProvidentFund} = useApi().records;
  return useRecord(FUND_KEY, () => getProvidentFund({}), options);
};

export const useViolationReport = (options?: RecordOptions) => {
  const {getViolationReport} = useApi().records;
  return useRecord(VIOLATIONS_KEY, () => getViolationReport({}), options);
};

/** Reads the stored records after the caller's first render, so that the hub opens with its figures. */
export const useRecordRestoration = ({enabled}: RecordOptions) => {
  const queryClient = useQueryClient();
  const isRestoringStartupQueries = useIsRestoring();
  useEffect(() => {
    if (enabled && !isRestoringStartupQueries) {
      for (const key of [SOCIAL_KEY, MEDICAL_KEY, FUND_KEY, VIOLATIONS_KEY]) {
        void queryClient.prefetchQuery({queryKey: [RESTORATION_KEY, ...key]});
      }
    }
  }, [enabled, isRestoringStartupQueries, queryClient]);
};

export const useVehicles = () => {
  const api = useApi();
  return useQuery({
    queryKey: VEHICLES_KEY,
    queryFn: () => api.records.listVehicles({}),
    select: getItems,
  });
};

export const useAddVehicle = () => {
  const queryClient = useQueryClient();
  return useIdempotentMutation(useApi().records.addVehicle, {
    onSuccess: vehicle => {
      queryClient.setQueryData<Page<Vehicle>>(
        VEHICLES_KEY,
        page =>
          page && {
            items: [...page.items.filter(({id}) => id !== vehicle.id), vehicle],
          },
      );
      // The cached report omits the new vehicle, so it could wrongly read as "nothing to handle".
      void queryClient.resetQueries({queryKey: VIOLATIONS_KEY});
    },
  });
};

export const useRemoveVehicle = () => {
  const queryClient = useQueryClient();
  return useIdempotentMutation(useApi().records.removeVehicle, {
    onSuccess: (_, {id}) => {
      queryClient.setQueryData<Page<Vehicle>>(
        VEHICLES_KEY,
        page =>
          page && {items: page.items.filter(vehicle => vehicle.id !== id)},
      );
      queryClient.setQueryData<ViolationReport>(
        VIOLATIONS_KEY,
        report =>
          report && {
            ...report,
            items: report.items.filter(({vehicleId}) => vehicleId !== id),
          },
      );
    },
    // A failure may be a lost response, and a fetch in flight may still include the vehicle.
    onSettled: () => {
      void queryClient.invalidateQueries({queryKey: VEHICLES_KEY});
      void queryClient.invalidateQueries({queryKey: VIOLATIONS_KEY});
    },
  });
};
