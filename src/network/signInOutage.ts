import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {MINUTE, SECOND} from '../../domain/time';
import {useAppSelector} from '../shared/redux/hooks';
import {
  selectAccess,
  selectCanShowCache,
  signInOutageChanged,
} from '../shared/redux/session';
import type {Api} from './api';
import {getClientError} from './apiError';
import {useApi} from './hooks';

const OUTAGE_KEY = ['signInOutage'];

/** Much shorter than the request timeout, because the resident may be at a check-in desk. */
export const PROBE_TIMEOUT = 2 * SECOND;

/** Resolves to true if the server fails or does not respond within `PROBE_TIMEOUT`. */
const detectOutage = (api: Api) =>
  new Promise<boolean>(resolve => {
    const timer = setTimeout(() => resolve(true), PROBE_TIMEOUT);
    void api.home
      .getRegion({})
      .then(
        () => resolve(false),
        error => resolve(!getClientError(error)),
      )
      .finally(() => clearTimeout(timer));
  });

/** Probes the server while a sign-in guards cached data: a connected phone may still have no internet. */
export const useSignInOutageMonitor = () => {
  const api = useApi();
  const dispatch = useDispatch();
  const isCacheLocked = useAppSelector(
    state => selectAccess(state) === 'guest' && selectCanShowCache(state),
  );
  const {data: hasOutage = false} = useQuery({
    queryKey: OUTAGE_KEY,
    queryFn: () => detectOutage(api),
    enabled: isCacheLocked,
    refetchInterval: MINUTE,
  });

  useEffect(() => {
    dispatch(signInOutageChanged(isCacheLocked && hasOutage));
  }, [dispatch, isCacheLocked, hasOutage]);
};

/** Mutation callbacks that override the probe until its next run. The probe cannot detect an SMS outage. */
export const useSignInOutageReporting = () => {
  const queryClient = useQueryClient();
  return {
    onSettled: (_: unknown, error: Error | null) => {
      queryClient.setQueryData(
        OUTAGE_KEY,
        error !== null && !getClientError(error),
      );
    },
  };
};
