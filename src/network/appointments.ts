import {useQuery, useQueryClient, type QueryClient} from '@tanstack/react-query';
import {MAX_PAGE_ROWS, type Page} from '../../domain/call';
import type {Appointment, SlotWeek} from '../../domain/hospitals/schemas';
import {RESULT_POLL_INTERVAL} from '../../domain/payments/rules';
import {useStoreValue} from '../shared/redux/hooks';
import {selectAccess} from '../shared/redux/session';
import {useApi, useChange, usePages} from './hooks';
import {SAVED} from './queryClient';

const UPCOMING = ['appointments', 'upcoming'];

const soonestFirst = ({items}: Page<Appointment>) =>
  [...items].sort((a, b) => a.slot.startsAt.localeCompare(b.slot.startsAt));

const isSettling = (appointment?: Appointment) =>
  appointment?.status === 'pending_payment' || appointment?.refund === 'pending';

/** Shows a change everywhere at once, without waiting to read it back. */
const showChange = (queries: QueryClient) => (appointment: Appointment) => {
  const {slot} = appointment;
  queries.setQueryData(['appointment', appointment.id], appointment);
  queries.setQueryData<SlotWeek>(
    ['slots', slot.departmentId],
    week => week && {...week, items: week.items.map(each => (each.id === slot.id ? slot : each))},
  );
  void queries.invalidateQueries({queryKey: ['appointments']});
};

/** Home reads it in the background, which keeps every check-in code on the phone. */
export const useUpcomingAppointments = ({background = false} = {}) => {
  const api = useApi();
  const queries = useQueryClient();
  const isVerified = useStoreValue(selectAccess) === 'verified';
  return useQuery({
    ...SAVED,
    meta: {...SAVED.meta, background},
    enabled: isVerified || !background,
    queryKey: UPCOMING,
    queryFn: async () => {
      const page = await api.hospitals.appointments({when: 'upcoming', limit: MAX_PAGE_ROWS});
      // Otherwise an older copy could show offline a code that is no longer good.
      queries.removeQueries({queryKey: ['appointment'], type: 'inactive'});
      return page;
    },
    select: soonestFirst,
  });
};

export const usePastAppointments = () => {
  const api = useApi();
  return usePages(['appointments', 'past'], cursor =>
    api.hospitals.appointments({when: 'past', cursor}),
  );
};

export const useAppointment = (id: string) => {
  const api = useApi();
  const queries = useQueryClient();
  const queryKey = ['appointment', id];
  const upcoming = queries.getQueryState<Page<Appointment>>(UPCOMING);
  return useQuery({
    ...SAVED,
    queryKey,
    queryFn: async () => {
      const appointment = await api.hospitals.appointment({id});
      if (appointment.status !== queries.getQueryData<Appointment>(queryKey)?.status) {
        showChange(queries)(appointment);
      }
      return appointment;
    },
    initialData: () => upcoming?.data?.items.find(each => each.id === id),
    initialDataUpdatedAt: upcoming?.dataUpdatedAt,
    refetchInterval: ({state}) => isSettling(state.data) && !state.error && RESULT_POLL_INTERVAL,
  });
};

export const useBook = () => {
  const queries = useQueryClient();
  return useChange(useApi().hospitals.book, {
    onSuccess: showChange(queries),
    onError: () => {
      void queries.invalidateQueries({queryKey: ['slots']});
    },
  });
};

export const useCancelAppointment = () =>
  useChange(useApi().hospitals.cancel, {onSuccess: showChange(useQueryClient())});
