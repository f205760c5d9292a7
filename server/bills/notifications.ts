import {BILL_TITLES} from '../../domain/bills/descriptions';
import type {BillType} from '../../domain/bills/schemas';
import {formatMoney} from '../../domain/money';
import type {NotificationTemplate} from '../notifications/notifier';

export const createCreditNotification = (
  status: 'credited' | 'rejected',
  type: BillType,
  amountFen: number,
): NotificationTemplate => {
  const {en, zh} = BILL_TITLES[type];
  const amount = formatMoney(amountFen);
  return status === 'credited'
    ? {
        kind: 'bill_credited',
        title: {en: `${en} credited`, zh: `${zh}已到账`},
        body: {
          en: `The provider has credited ${amount} to the account.`,
          zh: `收费单位已入账 ${amount}。`,
        },
      }
    : {
        kind: 'bill_rejected',
        bySms: true,
        title: {en: `${en} not credited`, zh: `${zh}未能到账`},
        body: {
          en: `${en}: the provider didn’t accept your payment, so ${amount} is being refunded. Please check the account.`,
          zh: `${zh}未能到账，${amount} 将原路退回，请重新查询账单。`,
        },
      };
};
