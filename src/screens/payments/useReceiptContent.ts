import {useTranslation} from 'react-i18next';
import {formatMoney} from '../../../domain/money';
import type {Payment} from '../../../domain/payments/schemas';
import {useDateFormat} from '../../language/useLanguage';
import {getDisplayStatus} from './PaymentStatusChip';

interface StatusMessage {
  tone: 'info' | 'good' | 'warning';
  text: string;
}

const CREDIT_TONES = {
  pending: 'info',
  credited: 'good',
  rejected: 'warning',
} as const;

/** The localised content of a receipt, shared by the screen and the plain-text version. */
export const useReceiptContent = (payment: Payment) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {status, credit, paidAt, refundedAt} = payment;
  const amount = formatMoney(payment.amountFen);

  const messages: StatusMessage[] = [];
  if (status === 'created') {
    messages.push({tone: 'info', text: t('payments.receipt.unconfirmed')});
  }
  if (status === 'failed' || status === 'closed') {
    messages.push({tone: 'info', text: t('payments.notCharged')});
  }
  if (credit) {
    messages.push({
      tone: CREDIT_TONES[credit.status],
      text: t(`payments.receipt.credit.${credit.status}`),
    });
  }
  if (payment.refundPending) {
    messages.push({tone: 'info', text: t('payments.refund.pending', {amount})});
  }
  if (status === 'refunded') {
    messages.push({
      tone: 'good',
      text: t('payments.refund.refunded', {amount}),
    });
  }

  const timestamps = [
    ['createdAt', paidAt ? undefined : payment.createdAt],
    ['paidAt', paidAt],
    ['creditedAt', credit?.creditedAt],
    ['refundedAt', refundedAt],
  ] as const;
  const fields = [
    ...timestamps.flatMap(([name, timestamp]) =>
      timestamp
        ? {
            label: t(`payments.receipt.${name}`),
            value: formatDate(timestamp, 'fullMoment'),
          }
        : [],
    ),
    {label: t('payments.receipt.number'), value: payment.receiptNo},
  ];

  const plainText = [
    t('payments.receipt.shareHeading'),
    payment.title,
    payment.detail,
    ...[
      {label: t('payments.receipt.amount'), value: amount},
      {
        label: t('payments.receipt.status'),
        value: t(`payments.status.${getDisplayStatus(payment)}`),
      },
      ...fields,
    ].map(field => t('payments.receipt.shareLine', field)),
    ...messages.map(({text}) => text),
  ].join('\n');

  return {amount, messages, fields, plainText};
};
