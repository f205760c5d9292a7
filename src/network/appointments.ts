import {
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {MAX_PAGE_ROWS, type Page} from '../../domain/endpoint';
import type {Appointment, SlotWeek} from '../../domain/hospitals/schemas';
import {RESULT_POLL_INTERVAL} from '../../domain/payments/rules';
import {SECOND} from '../../domain/time';
import {useAppSelector} from '../shared/redux/hooks';
import {selectAccess} from '../shared/redux/session';
import {useApi, useIdempotentMutation, usePaginatedQuery} from './hooks';
import {PERSISTED} from './queryClient';

const UPCOMING_KEY = ['appointments', 'upcoming'];
const HOLD_POLL_INTERVAL = 20 * SECOND;

const sortByStartTime = ({items}: Page<Appointment>) =>
  [...items].sort((a, b) => a.slot.startsAt.localeCompare(b.slot.startsAt));

const isHold = (appointment?: Appointment) =>
  appointment?.status === 'pending_payment';

const replaceItem = <Item extends {id: string}>(
  items: Item[],
  replacement: Item,
) => items.map(item => (item.id === replacement.id ? replacement : item));

/** Writes `appointment` to every cached copy, so none is stale if the refetch fails. */
const updateCache = (queryClient: QueryClient, appointment: Appointment) => {
  const {id, slot} = appointment;
  queryClient.setQueryData(['appointment', id], appointment);
  queryClient.setQueryData<Page<Appointment>>(UPCOMING_KEY, page => {
    const isListed = page?.items.some(item => item.id === id);
    if (page && isListed) {
      return {items: replaceItem(page.items, appointment)};
    }
    return page && isHold(appointment)
      ? {items: [appointment, ...page.items]}
      : undefined;
  });
  queryClient.setQueryData<SlotWeek>(
    ['slots', slot.departmentId],
    week => week && {...week, items: replaceItem(week.items, slot)},
  );
  void queryClient.invalidateQueries({queryKey: ['appointments']});
};

/** Home runs it in the background, which keeps every check-in code available offline. */
export const useUpcomingAppointments = ({background = false} = {}) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const isVerified = useAppSelector(selectAccess) === 'verified';
  return useQuery({
    ...PERSISTED,
    meta: {...PERSISTED.meta, background},
    enabled: isVerified || !background,
    queryKey: UPCOMING_KEY,
    queryFn: async () => {
      const page = await api.hospitals.listAppointments({
        when: 'upcoming',
        limit: MAX_PAGE_ROWS,
      });
      // A stale detail entry could otherwise show a cancelled check-in code offline.
      queryClient.removeQueries({queryKey: ['appointment'], type: 'inactive'});
      return page;
    },
    select: sortByStartTime,
    refetchInterval: ({state}) =>
      Boolean(state.data?.items.some(isHold)) && HOLD_POLL_INTERVAL,
  });
};

export const usePastAppointments = () => {
  const api = useApi();
  return usePaginatedQuery(['appointments', 'past'], cursor =>
    api.hospitals.listAppointments({when: 'past', cursor}),
  );
};

export const useAppointment = (id: string) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = ['appointment', id];
  const upcoming = queryClient.getQueryState<Page<Appointment>>(UPCOMING_KEY);
  return useQuery({
    ...PERSISTED,
    queryKey,
    queryFn: async () => {
      const appointment = await api.hospitals.getAppointment({id});
      const cached = queryClient.getQueryData<Appointment>(queryKey);
      if (
        appointment.status !== cached?.status ||
        appointment.slotId !== cached.slotId
      ) {
        updateCache(queryClient, appointment);
      }
      return appointment;
    },
    initialData: () => upcoming?.data?.items.find(item => item.id === id),
    initialDataUpdatedAt: upcoming?.dataUpdatedAt,
    refetchInterval: ({state: {data, error}}) =>
      (isHold(data) || data?.refund === 'pending') &&
      !error &&
      RESULT_POLL_INTERVAL,
  });
};

const useMutationCallbacks = () => {
  const queryClient = useQueryClient();
  return {
    onSuccess: (appointment: Appointment) =>
      updateCache(queryClient, appointment),
    onError: () => {
      // The slot may be full, or the request may have succeeded with its reply lost.
      for (const key of ['slots', 'appointments', 'appointment']) {
        void queryClient.invalidateQueries({queryKey: [key]});
      }
    },
    onSettled: () => {
      void queryClient.invalidateQueries({queryKey: ['waitlist']});
    },
  };
};

export const useCreateAppointment = () =>
  useIdempotentMutation(
    useApi().hospitals.createAppointment,
    useMutationCallbacks(),
  );

export const useRescheduleAppointment = () =>
  useIdempotentMutation(
    useApi().hospitals.rescheduleAppointment,
    useMutationCallbacks(),
  );

export const useCancelAppointment = () =>
  useIdempotentMutation(
    useApi().hospitals.cancelAppointment,
    useMutationCallbacks(),
  );
