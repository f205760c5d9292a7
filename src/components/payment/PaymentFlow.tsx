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
  /** The bank took the money, which may already be on its way back. */
  onPaid(payment: Payment): void;
}

/** A whole Pay screen, for any purpose. It opens or resumes the payment and sees it through. */
const PaymentFlow = ({purpose, refId, amountFen, onPaid}: Props) => {
  const {t} = useTranslation();
  const router = useRouter();
  const {mutate, data: payment, error} = useOpenPayment();
  const open = () => mutate({purpose, refId, amountFen});
  useEffect(open, [mutate, purpose, refId, amountFen]);

  if (payment) {
    return (
      <OpenPayment
        key={payment.id}
        opened={payment}
        onPaid={onPaid}
        onStartAgain={open}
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
              onRetry={open}
              text={t('payments.notCharged')}
            />
          ))}
      </Page>
    </Screen>
  );
};

export default PaymentFlow;
