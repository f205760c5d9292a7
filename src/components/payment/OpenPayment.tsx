import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RESULT_TIMEOUT} from '../../../domain/payments/rules';
import type {Payment} from '../../../domain/payments/schemas';
import {useClosePayment, usePayment} from '../../network/payments';
import {HOME} from '../../routes/home';
import {useRouter} from '../../routes/useRouter';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ConfirmDialog from '../ConfirmDialog';
import Loading from '../Loading';
import Page from '../Page';
import PartnerPage from '../PartnerPage';
import Screen from '../Screen';
import StateCard from '../StateCard';
import Countdown from './Countdown';

interface Props {
  opened: Payment;
  onPaid(payment: Payment): void;
  onStartAgain(): void;
}

const OpenPayment = ({opened, onPaid, onStartAgain}: Props) => {
  const {t} = useTranslation();
  const router = useRouter();
  const [step, setStep] = useState<'sheet' | 'closing' | 'waiting' | 'unknown'>(
    'sheet',
  );
  const {data: payment = opened, refetch} = usePayment(opened.id, {
    watch: step !== 'unknown',
  });
  const close = useClosePayment();

  const reportPaid = useEffectEvent(() => onPaid(payment));
  useEffect(() => {
    if (payment.paidAt) {
      reportPaid();
    }
  }, [payment.paidAt]);

  useEffect(() => {
    if (step === 'waiting') {
      const timer = setTimeout(() => setStep('unknown'), RESULT_TIMEOUT);
      return () => clearTimeout(timer);
    }
  }, [step]);

  const awaitResult = () => {
    setStep('waiting');
    void refetch();
  };

  if (payment.sheetUrl && (step === 'sheet' || step === 'closing')) {
    return (
      <Screen
        title={t('payments.title')}
        footer={
          <ButtonRow>
            <Button
              kind="plain"
              label={t('payments.close')}
              onPress={() => setStep('closing')}
            />
            <Button
              kind="secondary"
              label={t('payments.havePaid')}
              onPress={awaitResult}
            />
          </ButtonRow>
        }>
        <Countdown edgeToEdge until={payment.expiresAt} />
        <PartnerPage
          url={payment.sheetUrl}
          title={t('payments.sheet')}
          onFinished={awaitResult}
        />
        {step === 'closing' && (
          <ConfirmDialog
            title={t('payments.closeQuestion')}
            text={t('payments.closeEffect')}
            keepLabel={t('payments.keepPaying')}
            confirmLabel={t('payments.close')}
            onConfirm={() => close.mutateAsync({id: payment.id})}
            onClose={() => setStep('sheet')}
          />
        )}
      </Screen>
    );
  }

  const result = () => {
    if (payment.status === 'failed' || payment.status === 'closed') {
      return (
        <StateCard
          icon="credit-card-off-outline"
          color="warning"
          title={t(`payments.ended.${payment.status}`)}
          text={t('payments.notCharged')}
          action={{label: t('payments.again'), onPress: onStartAgain}}
        />
      );
    }
    return step === 'unknown' ? (
      <StateCard
        icon="timer-sand"
        title={t('payments.processing')}
        text={t('payments.processingHelp')}
        action={{
          label: t('common.backHome'),
          onPress: () => router.finishAt(HOME),
        }}
      />
    ) : (
      <StateCard
        icon="bank-outline"
        title={t('payments.waiting')}
        text={t('payments.waitingHelp')}
        action={{
          kind: 'plain',
          label: t('payments.backToSheet'),
          onPress: () => setStep('sheet'),
        }}>
        <Loading />
      </StateCard>
    );
  };

  return (
    <Screen title={t('payments.title')}>
      <Page>{result()}</Page>
    </Screen>
  );
};

export default OpenPayment;
