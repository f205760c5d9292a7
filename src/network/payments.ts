import {
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {RESULT_POLL_INTERVAL} from '../../domain/payments/rules';
import type {
  HistoryRequest,
  Payment,
  PaymentRequest,
} from '../../domain/payments/schemas';
import {getClientError} from './apiError';
import {BILL_DUE_KEY} from './bills';
import {useRegion} from './home';
import {useApi, useIdempotentMutation, usePaginatedQuery} from './hooks';

export type HistoryFilter = Pick<HistoryRequest, 'purpose' | 'status'>;

const HISTORY_KEY = ['paymentHistory'];
const getPaymentKey = (id: string) => ['payment', id];

const isUnsettled = (payment?: Payment) =>
  payment?.status === 'created' ||
  payment?.refundPending === true ||
  payment?.credit?.status === 'pending';

/** Invalidates the history and the amount due if `payment` differs from its cached copy. */
const invalidateDependents = (queryClient: QueryClient, payment: Payment) => {
  const cached = queryClient.getQueryData<Payment>(getPaymentKey(payment.id));
  if (
    cached?.status !== payment.status ||
    cached.refundPending !== payment.refundPending ||
    cached.credit?.status !== payment.credit?.status
  ) {
    void queryClient.invalidateQueries({queryKey: HISTORY_KEY});
    void queryClient.invalidateQueries({
      queryKey: [...BILL_DUE_KEY, payment.refId],
    });
  }
};

const useCacheUpdate = () => {
  const queryClient = useQueryClient();
  return {
    onSuccess: (payment: Payment) => {
      invalidateDependents(queryClient, payment);
      queryClient.setQueryData(getPaymentKey(payment.id), payment);
    },
  };
};

export interface OpenPaymentRequest extends PaymentRequest {
  /** The payment displayed as in progress. If it has been paid since, it is returned and none is created. */
  resumeId?: string;
}

export const useOpenPayment = () => {
  const {payments} = useApi();
  // The sheet needs the region's allowed origins, so they load in parallel with the payment.
  useRegion();
  return useIdempotentMutation(
    async ({resumeId, ...request}: OpenPaymentRequest, options) => {
      const previousPayment = resumeId
        ? await payments.getPayment({id: resumeId})
        : undefined;
      return previousPayment?.paidAt
        ? previousPayment
        : payments.createPayment(request, options);
    },
    useCacheUpdate(),
  );
};

export const useClosePayment = () =>
  useIdempotentMutation(useApi().payments.closePayment, useCacheUpdate());

/** With `watch`, polls until the charge, the credit and any refund are final. */
export const usePayment = (id: string, {watch}: {watch: boolean}) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPaymentKey(id),
    queryFn: async () => {
      const payment = await api.payments.getPayment({id});
      invalidateDependents(queryClient, payment);
      return payment;
    },
    refetchInterval: ({state}) =>
      watch &&
      isUnsettled(state.data) &&
      !getClientError(state.error) &&
      RESULT_POLL_INTERVAL,
  });
};

export const usePaymentHistory = (filter: HistoryFilter) => {
  const api = useApi();
  return usePaginatedQuery([...HISTORY_KEY, filter], cursor =>
    api.payments.listPayments({...filter, cursor}),
  );
};
