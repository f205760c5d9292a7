import {useOpenPayment, type OpenPaymentRequest} from '../../network/payments';
import {PAY} from '../../routes/payments';
import {useRouter} from '../../routes/useRouter';

/** Creates or resumes a payment and navigates to its sheet. Errors stay on the calling screen. */
export const useStartPayment = (onError?: (error: Error) => void) => {
  const router = useRouter();
  const {mutate, error, isPending} = useOpenPayment();
  const start = (request: OpenPaymentRequest) =>
    mutate(request, {
      onSuccess: payment => router.open(PAY, {payment}),
      onError,
    });
  return {start, error, isPending};
};
