import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {Payment, PaymentRequest} from '../../../domain/payments/schemas';
import {getClientError} from '../../network/apiError';
import {useOpenPayment} from '../../network/payments';
import {useRouter} from '../../routes/useRouter';
import {ErrorCard} from '../errorStates';
import Loading from '../Loading';
import Page from '../Page';
import Screen from '../Screen';
import StateCard from '../StateCard';
import OpenPayment from './OpenPayment';

interface Props extends PaymentRequest {
  /** Called once the bank has charged the payer. A refund may already be pending. */
  onPaid(payment: Payment): void;
}

/** A complete Pay screen for any purpose: creates or resumes the payment, then polls for its result. */
const PaymentFlow = ({purpose, refId, amountFen, onPaid}: Props) => {
  const {t} = useTranslation();
  const router = useRouter();
  const {mutate, data: payment, error} = useOpenPayment();
  const openPayment = () => mutate({purpose, refId, amountFen});
  useEffect(openPayment, [mutate, purpose, refId, amountFen]);

  if (payment) {
    return (
      <OpenPayment
        key={payment.id}
        initialPayment={payment}
        onPaid={onPaid}
        onRetry={openPayment}
      />
    );
  }
  const clientError = getClientError(error);
  return (
    <Screen title={t('payments.title')}>
      <Page>
        {!error && <Loading />}
        {error &&
          (clientError && clientError.code !== 'sign_in_required' ? (
            <StateCard
              icon="alert-circle-outline"
              color="warning"
              title={clientError.reason}
              action={{label: t('common.goBack'), onPress: router.back}}
            />
          ) : (
            <ErrorCard
              error={error}
              onRetry={openPayment}
              text={t('payments.notOpened')}
            />
          ))}
      </Page>
    </Screen>
  );
};

export default PaymentFlow;
