import {z} from 'zod';
import {formatMoney} from '../../domain/money';
import {defineBackOfficeEndpoint} from '../backOffice/endpoint';
import type {FakePartnerPage} from '../backOffice/partnerPage';

export interface Charge {
  chargedFen: number;
  refundedFen: number;
}

export const bankBackOffice = {
  charge: defineBackOfficeEndpoint<Charge>(
    'post',
    '/charges/:paymentId',
  )({
    paymentId: z.string(),
    outcome: z.enum(['paid', 'failed']),
    notices: z.int().min(0).max(100).default(1),
    late: z.boolean().default(false),
  }),
  charged: defineBackOfficeEndpoint<Charge>(
    'get',
    '/charges/:paymentId',
  )({paymentId: z.string()}),
};

export const cashierPage = (
  amountFen: number,
  charge: (outcome: 'paid' | 'failed') => unknown,
): FakePartnerPage => {
  const amount = formatMoney(amountFen);
  return {
    heading: {en: 'Bank of Qinghe', zh: '清河银行'},
    lines: [
      {
        en: 'This stand-in moves no real money.',
        zh: '这是模拟页面，不会真实扣款。',
      },
    ],
    choices: [
      {
        label: {en: `Pay ${amount}`, zh: `支付 ${amount}`},
        choose: () => charge('paid'),
      },
      {
        label: {en: 'Decline the card', zh: '模拟支付失败'},
        choose: () => charge('failed'),
      },
      {
        label: {en: 'Leave without an answer', zh: '不支付，直接返回'},
        choose: () => {},
      },
    ],
  };
};
