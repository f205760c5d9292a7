import {
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {MAX_PAGE_ROWS, type Page} from '../../domain/endpoint';
import type {Appointment, SlotWeek} from '../../domain/hospitals/schemas';
import {RESULT_POLL_INTERVAL} from '../../domain/payments/rules';
import {useAppSelector} from '../shared/redux/hooks';
import {selectAccess} from '../shared/redux/session';
import {useApi, useIdempotentMutation, usePaginatedQuery} from './hooks';
import {PERSISTED} from './queryClient';

const UPCOMING = ['appointments', 'upcoming'];

const soonestFirst = ({items}: Page<Appointment>) =>
  [...items].sort((a, b) => a.slot.startsAt.localeCompare(b.slot.startsAt));

const isSettling = (appointment?: Appointment) =>
  appointment?.status === 'pending_payment' ||
  appointment?.refund === 'pending';

/** Shows a change everywhere at once, without waiting to read it back. */
const showChange = (queryClient: QueryClient) => (appointment: Appointment) => {
  const {slot} = appointment;
  queryClient.setQueryData(['appointment', appointment.id], appointment);
  queryClient.setQueryData<SlotWeek>(
    ['slots', slot.departmentId],
    week =>
      week && {
        ...week,
        items: week.items.map(each => (each.id === slot.id ? slot : each)),
      },
  );
  void queryClient.invalidateQueries({queryKey: ['appointments']});
};

/** Home reads it in the background, which keeps every check-in code on the phone. */
export const useUpcomingAppointments = ({background = false} = {}) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const isVerified = useAppSelector(selectAccess) === 'verified';
  return useQuery({
    ...PERSISTED,
    meta: {...PERSISTED.meta, background},
    enabled: isVerified || !background,
    queryKey: UPCOMING,
    queryFn: async () => {
      const page = await api.hospitals.listAppointments({
        when: 'upcoming',
        limit: MAX_PAGE_ROWS,
      });
      // Otherwise an older copy could show offline a code that is no longer good.
      queryClient.removeQueries({queryKey: ['appointment'], type: 'inactive'});
      return page;
    },
    select: soonestFirst,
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
  const upcoming = queryClient.getQueryState<Page<Appointment>>(UPCOMING);
  return useQuery({
    ...PERSISTED,
    queryKey,
    queryFn: async () => {
      const appointment = await api.hospitals.getAppointment({id});
      if (
        appointment.status !==
        queryClient.getQueryData<Appointment>(queryKey)?.status
      ) {
        showChange(queryClient)(appointment);
      }
      return appointment;
    },
    initialData: () => upcoming?.data?.items.find(each => each.id === id),
    initialDataUpdatedAt: upcoming?.dataUpdatedAt,
    refetchInterval: ({state}) =>
      isSettling(state.data) && !state.error && RESULT_POLL_INTERVAL,
  });
};

export const useBook = () => {
  const queryClient = useQueryClient();
  return useIdempotentMutation(useApi().hospitals.createAppointment, {
    onSuccess: showChange(queryClient),
    onError: () => {
      void queryClient.invalidateQueries({queryKey: ['slots']});
    },
  });
};

export const useCancelAppointment = () =>
  useIdempotentMutation(useApi().hospitals.cancelAppointment, {
    onSuccess: showChange(useQueryClient()),
  });
