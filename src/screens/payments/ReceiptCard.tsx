import {View} from 'react-native';
import type {Payment} from '../../../domain/payments/schemas';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Banner from '../../components/Banner';
import Inset from '../../components/Inset';
import LabeledValue from '../../components/LabeledValue';
import PaymentStatusChip, {getDisplayStatus} from './PaymentStatusChip';
import {useReceiptContent} from './useReceiptContent';

const STATUS_ICONS = {
  created: 'timer-sand',
  paid: 'receipt-text-check-outline',
  failed: 'credit-card-off-outline',
  closed: 'credit-card-off-outline',
  refunding: 'cash-refund',
  refunded: 'cash-refund',
} as const;

const ReceiptCard = ({payment}: {payment: Payment}) => {
  const {amount, messages, fields} = useReceiptContent(payment);
  return (
    <BadgeCard icon={STATUS_ICONS[getDisplayStatus(payment)]}>
      <PaymentStatusChip centered payment={payment} />
      <View>
        <AppText kind="heading" align="center">
          {payment.title}
        </AppText>
        <AppText kind="caption" align="center">
          {payment.detail}
        </AppText>
      </View>
      <Inset>
        <AppText kind="figure" align="center">
          {amount}
        </AppText>
      </Inset>
      {messages.map(message => (
        <Banner key={message.text} {...message} />
      ))}
      {fields.map(field => (
        <LabeledValue key={field.label} {...field} />
      ))}
    </BadgeCard>
  );
};

export default ReceiptCard;
