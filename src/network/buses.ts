import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {Position} from '../../domain/buses/geo';
import {NEARBY_RADIUS_METERS} from '../../domain/buses/nearby';
import {MINUTE, SECOND} from '../../domain/time';
import {useApi} from './hooks';

export const BUS_REFRESH_INTERVAL = 30 * SECOND;

const ARRIVALS_KEY = 'busArrivals';

/** React Query also pauses the interval while the app is in the background, and refetches on return. */
const usePollingOptions = () => ({
  enabled: useIsFocused(),
  staleTime: 0,
  refetchInterval: BUS_REFRESH_INTERVAL,
});

/** Four decimal places are about 10 m. The server needs no more. */
const roundCoordinate = (degrees: number) => Number(degrees.toFixed(4));

export const useNearbyStops = (position: Position | undefined) => {
  const api = useApi();
  const request = position && {
    lat: roundCoordinate(position.lat),
    lng: roundCoordinate(position.lng),
    radius: NEARBY_RADIUS_METERS,
  };
  return useQuery({
    ...usePollingOptions(),
    queryKey: [ARRIVALS_KEY, 'nearby', request],
    queryFn: request ? () => api.buses.listNearbyStops(request) : skipToken,
    placeholderData: request && keepPreviousData,
  });
};

export const useBusStop = (id: string | undefined) => {
  const api = useApi();
  return useQuery({
    ...usePollingOptions(),
    queryKey: [ARRIVALS_KEY, 'stop', id],
    queryFn: id ? () => api.buses.getStop({id}) : skipToken,
    meta: {background: true},
  });
};

export const useBusLine = (id: string) => {
  const api = useApi();
  return useQuery({
    ...usePollingOptions(),
    queryKey: [ARRIVALS_KEY, 'line', id],
    queryFn: () => api.buses.getLine({id}),
  });
};

export const useRefetchArrivals = () => {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({queryKey: [ARRIVALS_KEY], type: 'active'});
};

export const useBusSearch = (q: string) => {
  const api = useApi();
  return useQuery({
    queryKey: ['busSearch', q],
    queryFn: q ? () => api.buses.searchLinesAndStops({q}) : skipToken,
    placeholderData: q ? keepPreviousData : undefined,
    staleTime: 10 * MINUTE,
  });
};
