import {formatMoney} from '../../../domain/money';
import type {Payment} from '../../../domain/payments/schemas';
import AppText from '../../components/AppText';
import Inline from '../../components/Inline';
import Row from '../../components/Row';
import {useDateFormat} from '../../language/useLanguage';
import {RECEIPT} from '../../routes/payments';
import {useRouter} from '../../routes/useRouter';
import PaymentStatusChip from './PaymentStatusChip';

const PURPOSE_ICONS = {
  bill: {icon: 'receipt-text-outline', tone: 'warning'},
  appointment: {icon: 'hospital-building', tone: 'bad'},
  matter_fee: {icon: 'storefront-outline', tone: 'action'},
} as const;

const PaymentRow = ({payment}: {payment: Payment}) => {
  const formatDate = useDateFormat();
  const router = useRouter();
  return (
    <Row
      {...PURPOSE_ICONS[payment.purpose]}
      title={payment.title}
      caption={payment.detail}
      onPress={() => router.open(RECEIPT, {id: payment.id})}>
      <AppText kind="caption">
        {formatDate(payment.createdAt, 'moment')}
      </AppText>
      <Inline>
        <AppText kind="heading" color={payment.paidAt ? 'text' : 'secondary'}>
          {formatMoney(payment.amountFen)}
        </AppText>
        <PaymentStatusChip payment={payment} />
      </Inline>
    </Row>
  );
};

export default PaymentRow;
