import {z} from 'zod';
import {formatMoney} from '../../domain/money';
import {officeCall} from '../office/call';
import type {StandInPage} from '../office/partnerPage';

export interface Charge {
  chargedFen: number;
  refundedFen: number;
}

export const bankOffice = {
  charge: officeCall<Charge>('post', '/charges/:paymentId')({
    paymentId: z.string(),
    outcome: z.enum(['paid', 'failed']),
    notices: z.int().min(0).max(100).default(1),
    late: z.boolean().default(false),
  }),
  charged: officeCall<Charge>('get', '/charges/:paymentId')({paymentId: z.string()}),
};

export const cashierPage = (
  amountFen: number,
  charge: (outcome: 'paid' | 'failed') => unknown,
): StandInPage => {
  const amount = formatMoney(amountFen);
  return {
    heading: {en: 'Bank of Qinghe', zh: '清河银行'},
    lines: [{en: 'This stand-in moves no real money.', zh: '这是模拟页面，不会真实扣款。'}],
    choices: [
      {label: {en: `Pay ${amount}`, zh: `支付 ${amount}`}, choose: () => charge('paid')},
      {label: {en: 'Decline the card', zh: '模拟支付失败'}, choose: () => charge('failed')},
      {label: {en: 'Leave without an answer', zh: '不支付，直接返回'}, choose: () => {}},
    ],
  };
};
