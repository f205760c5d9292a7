import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Payment} from '../../../domain/payments/schemas';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import {ErrorBanner} from '../../components/errorStates';
import ClosePaymentDialog from '../../components/payment/ClosePaymentDialog';
import {useStartPayment} from '../../components/payment/useStartPayment';
import {useDevices} from '../../shared/services/devices';
import {useReceiptContent} from './useReceiptContent';

interface Props {
  payment: Payment;
}

const InProgressActions = ({payment}: Props) => {
  const {id, purpose, refId, amountFen} = payment;
  const {t} = useTranslation();
  const {start, error, isPending} = useStartPayment();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const resumePayment = () => start({resumeId: id, purpose, refId, amountFen});
  return (
    <>
      <ErrorBanner error={error} onRetry={resumePayment} />
      <ButtonRow>
        <Button
          kind="danger"
          label={t('payments.close')}
          onPress={() => setIsConfirmingClose(true)}
        />
        <Button
          label={t('payments.resume')}
          busy={isPending}
          onPress={resumePayment}
        />
      </ButtonRow>
      {isConfirmingClose && (
        <ClosePaymentDialog
          paymentId={id}
          onDismiss={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
};

const ShareAction = ({payment}: Props) => {
  const {t} = useTranslation();
  const {shareText} = useDevices();
  const {plainText} = useReceiptContent(payment);
  const [hasFailed, setHasFailed] = useState(false);
  const shareReceipt = () => {
    setHasFailed(false);
    shareText(plainText).catch(() => setHasFailed(true));
  };
  return (
    <>
      {hasFailed && (
        <Banner tone="warning" text={t('payments.receipt.shareFailed')} />
      )}
      <Button
        kind="secondary"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={shareReceipt}
      />
    </>
  );
};

const ReceiptActions = ({payment}: Props) =>
  payment.status === 'created' ? (
    <InProgressActions payment={payment} />
  ) : (
    <ShareAction payment={payment} />
  );

export default ReceiptActions;
