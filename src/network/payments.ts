import {useQuery, useQueryClient} from '@tanstack/react-query';
import {RESULT_POLL_INTERVAL} from '../../domain/payments/rules';
import type {Payment} from '../../domain/payments/schemas';
import {refusalOf} from './apiError';
import {useApi, useChange} from './hooks';

const useShowChange = () => {
  const queries = useQueryClient();
  return {
    onSuccess: (payment: Payment) => {
      queries.setQueryData(['payment', payment.id], payment);
    },
  };
};

export const useOpenPayment = () => useChange(useApi().payments.open, useShowChange());

export const useClosePayment = () => useChange(useApi().payments.close, useShowChange());

export const usePayment = (id: string, {watch}: {watch: boolean}) => {
  const api = useApi();
  return useQuery({
    queryKey: ['payment', id],
    queryFn: () => api.payments.payment({id}),
    refetchInterval: ({state}) =>
      watch && state.data?.status === 'created' && !refusalOf(state.error) && RESULT_POLL_INTERVAL,
  });
};
