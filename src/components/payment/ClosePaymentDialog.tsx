import {useTranslation} from 'react-i18next';
import {useClosePayment} from '../../network/payments';
import ConfirmDialog from '../ConfirmDialog';

interface Props {
  paymentId: string;
  onDismiss(): void;
}

const ClosePaymentDialog = ({paymentId, onDismiss}: Props) => {
  const {t} = useTranslation();
  const closePayment = useClosePayment();
  return (
    <ConfirmDialog
      title={t('payments.closeQuestion')}
      text={t('payments.closeEffect')}
      keepLabel={t('payments.keepPaying')}
      confirmLabel={t('payments.close')}
      onConfirm={() => closePayment.mutateAsync({id: paymentId})}
      onClose={onDismiss}
    />
  );
};

export default ClosePaymentDialog;
