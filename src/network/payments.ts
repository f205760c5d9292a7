import {useQuery, useQueryClient} from '@tanstack/react-query';
import {RESULT_POLL_INTERVAL} from '../../domain/payments/rules';
import type {Payment} from '../../domain/payments/schemas';
import {getClientError} from './apiError';
import {useApi, useIdempotentMutation} from './hooks';

const useShowChange = () => {
  const queryClient = useQueryClient();
  return {
    onSuccess: (payment: Payment) => {
      queryClient.setQueryData(['payment', payment.id], payment);
    },
  };
};

export const useOpenPayment = () =>
  useIdempotentMutation(useApi().payments.createPayment, useShowChange());

export const useClosePayment = () =>
  useIdempotentMutation(useApi().payments.closePayment, useShowChange());

export const usePayment = (id: string, {watch}: {watch: boolean}) => {
  const api = useApi();
  return useQuery({
    queryKey: ['payment', id],
    queryFn: () => api.payments.getPayment({id}),
    refetchInterval: ({state}) =>
      watch &&
      state.data?.status === 'created' &&
      !getClientError(state.error) &&
      RESULT_POLL_INTERVAL,
  });
};
