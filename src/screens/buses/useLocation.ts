import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useRef} from 'react';
import {getDistanceMeters} from '../../../domain/buses/geo';
import {MINUTE} from '../../../domain/time';
import {BUS_REFRESH_INTERVAL} from '../../network/buses';
import {PRIVACY_NOTICE} from '../../routes/privacy';
import {useRouter} from '../../routes/useRouter';
import {useDevices} from '../../shared/services/devices';
import type {LocationFix} from '../../shared/services/geolocation';
import {useHasAgreedToPrivacyNotice} from '../../shared/utils/useHasAgreedToPrivacyNotice';

/** Smaller changes are sensor noise, and would reorder the list and add requests. */
const MIN_CHANGE_METERS = 25;

/** How long the last fix substitutes for a failed one. */
const MAX_FIX_AGE = 2 * MINUTE;

const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: 0,
  gcTime: 0,
} as const;

export type LocationStatus =
  'notRequested' | 'denied' | 'locating' | 'noFix' | 'located';

const isEquivalentFix = (a: LocationFix, b: LocationFix) =>
  getDistanceMeters(a, b) < MIN_CHANGE_METERS &&
  Math.abs(a.accuracyMeters - b.accuracyMeters) < MIN_CHANGE_METERS;

const useFixQuery = (enabled: boolean) => {
  const {geolocation} = useDevices();
  const last = useRef<{fix: LocationFix; receivedAt: number}>(undefined);

  const readFix = async () => {
    const newFix = await geolocation.getFix();
    const previous = last.current;
    if (!newFix) {
      return previous && Date.now() - previous.receivedAt < MAX_FIX_AGE
        ? previous.fix
        : null;
    }
    const fix =
      previous && isEquivalentFix(previous.fix, newFix) ? previous.fix : newFix;
    last.current = {fix, receivedAt: Date.now()};
    return fix;
  };

  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['locationFix'],
    queryFn: readFix,
    enabled,
    refetchInterval: ({state}) => (state.data ? BUS_REFRESH_INTERVAL : false),
  });
};

/** Tracks the position while the screen is focused. Only `requestPermission` shows the system prompt. */
export const useLocation = () => {
  const {geolocation} = useDevices();
  const router = useRouter();
  const hasConsent = useHasAgreedToPrivacyNotice();
  const isActive = useIsFocused() && hasConsent;

  // It refetches when the app returns to the foreground, which detects a change in Settings.
  const permission = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['locationPermission'],
    queryFn: () => geolocation.checkPermission(),
    enabled: isActive,
  });
  const permissionRequest = useMutation({
    mutationFn: () => geolocation.requestPermission(),
    onSettled: () => permission.refetch(),
  });
  const fixQuery = useFixQuery(isActive && permission.data === 'granted');

  const getStatus = (): LocationStatus => {
    if (!hasConsent) {
      return 'notRequested';
    }
    if (permission.isPending) {
      return 'locating';
    }
    if (permission.data !== 'granted') {
      return permission.data === 'blocked' || permissionRequest.isSuccess
        ? 'denied'
        : 'notRequested';
    }
    if (fixQuery.data) {
      return 'located';
    }
    return fixQuery.isPending || fixQuery.isFetching ? 'locating' : 'noFix';
  };
  const status = getStatus();

  return {
    status,
    fix: (status === 'located' && fixQuery.data) || undefined,
    requestPermission: () =>
      hasConsent ? permissionRequest.mutate() : router.open(PRIVACY_NOTICE),
    openSettings: () => geolocation.openSettings(),
    refreshFix() {
      if (status === 'located' || status === 'noFix') {
        void fixQuery.refetch();
      }
    },
  };
};

export type LocationState = ReturnType<typeof useLocation>;
