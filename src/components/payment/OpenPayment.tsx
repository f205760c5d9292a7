import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Payment} from '../../../domain/payments/schemas';
import {usePayment} from '../../network/payments';
import {PAYMENT_HISTORY} from '../../routes/payments';
import {useRouter} from '../../routes/useRouter';
import Loading from '../Loading';
import Page from '../Page';
import Screen from '../Screen';
import StateCard from '../StateCard';
import PaymentSheet from './PaymentSheet';
import {useResultTimeout} from './useResultTimeout';

interface Props {
  initialPayment: Payment;
  onPaid(payment: Payment): void;
  onRetry(): void;
}

/** Shows the sheet of an existing payment, then its result. */
const OpenPayment = ({initialPayment, onPaid, onRetry}: Props) => {
  const {t} = useTranslation();
  const router = useRouter();
  const [isSheetFinished, setIsSheetFinished] = useState(false);
  const hasTimedOut = useResultTimeout(isSheetFinished);
  const {data: payment = initialPayment, refetch} = usePayment(
    initialPayment.id,
    {watch: !hasTimedOut},
  );

  // The sheet can expire while the bank is unreachable, which also starts the timeout.
  if (!payment.sheetUrl && !isSheetFinished) {
    setIsSheetFinished(true);
  }

  const reportPaid = useEffectEvent(() => onPaid(payment));
  useEffect(() => {
    if (payment.paidAt) {
      reportPaid();
    }
  }, [payment.paidAt]);

  if (payment.sheetUrl && !isSheetFinished) {
    return (
      <PaymentSheet
        paymentId={payment.id}
        url={payment.sheetUrl}
        expiresAt={payment.expiresAt}
        onFinished={() => {
          setIsSheetFinished(true);
          void refetch();
        }}
      />
    );
  }

  const renderResult = () => {
    if (payment.status === 'failed' || payment.status === 'closed') {
      return (
        <StateCard
          icon="credit-card-off-outline"
          color="warning"
          title={t(`payments.ended.${payment.status}`)}
          text={t('payments.notCharged')}
          action={{label: t('payments.again'), onPress: onRetry}}
        />
      );
    }
    if (hasTimedOut) {
      return (
        <StateCard
          icon="timer-sand"
          title={t('payments.processing')}
          text={t('payments.processingHelp')}
          action={{
            label: t('payments.history.title'),
            onPress: () => router.finishAt(PAYMENT_HISTORY),
          }}
        />
      );
    }
    return (
      <StateCard
        icon="bank-outline"
        title={t('payments.waiting')}
        text={t('payments.waitingHelp')}
        action={
          payment.sheetUrl
            ? {
                kind: 'plain',
                label: t('payments.backToSheet'),
                onPress: () => setIsSheetFinished(false),
              }
            : undefined
        }>
        <Loading />
      </StateCard>
    );
  };

  return (
    <Screen title={t('payments.title')}>
      <Page>{renderResult()}</Page>
    </Screen>
  );
};

export default OpenPayment;
