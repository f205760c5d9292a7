import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {Page} from '../../domain/endpoint';
import type {WaitlistEntry} from '../../domain/hospitals/schemas';
import {SECOND} from '../../domain/time';
import {useAppSelector} from '../shared/redux/hooks';
import {selectAccess} from '../shared/redux/session';
import {useApi, useIdempotentMutation} from './hooks';

const POLL_INTERVAL = 30 * SECOND;

const sortOffersFirst = ({items}: Page<WaitlistEntry>) => [
  ...items.filter(({status}) => status === 'offered'),
  ...items.filter(({status}) => status === 'waiting'),
];

export const useWaitlistEntries = ({background = false} = {}) => {
  const api = useApi();
  const isVerified = useAppSelector(selectAccess) === 'verified';
  return useQuery({
    meta: {background},
    enabled: isVerified || !background,
    queryKey: ['waitlist'],
    queryFn: () => api.hospitals.listWaitlistEntries({}),
    select: sortOffersFirst,
    refetchInterval: ({state}) =>
      Boolean(state.data?.items.length) && POLL_INTERVAL,
  });
};

const useMutationCallbacks = () => {
  const queryClient = useQueryClient();
  const refetchEntries = () =>
    queryClient.invalidateQueries({queryKey: ['waitlist']});
  return {
    onSuccess: refetchEntries,
    // Not awaited, so that the error is displayed without waiting for a second timeout.
    onError: () => {
      void refetchEntries();
    },
  };
};

export const useJoinWaitlist = () =>
  useIdempotentMutation(
    useApi().hospitals.joinWaitlist,
    useMutationCallbacks(),
  );

export const useLeaveWaitlist = () =>
  useIdempotentMutation(
    useApi().hospitals.leaveWaitlist,
    useMutationCallbacks(),
  );
