import {useTranslation} from 'react-i18next';
import type {Payment} from '../../../domain/payments/schemas';
import Chip from '../../components/Chip';
import type {Tone} from '../../styles/theme';

const STATUS_TONES = {
  created: 'warning',
  paid: 'good',
  failed: 'bad',
  closed: 'secondary',
  refunding: 'warning',
  refunded: 'info',
} satisfies Record<string, Tone>;

export const getDisplayStatus = ({status, refundPending}: Payment) =>
  refundPending ? 'refunding' : status;

interface Props {
  payment: Payment;
  centered?: boolean;
}

const PaymentStatusChip = ({payment, centered}: Props) => {
  const {t} = useTranslation();
  const status = getDisplayStatus(payment);
  return (
    <Chip
      centered={centered}
      tone={STATUS_TONES[status]}
      label={t(`payments.status.${status}`)}
    />
  );
};

export default PaymentStatusChip;
