import {z} from 'zod';
import {rowId} from '../../domain/endpoint';
import {LANGUAGES} from '../../domain/language';
import {fen} from '../../domain/money';
import {instant} from '../../domain/time';
import {httpsUrl} from '../settings/fields';
import type {Partners} from '../settings/partners';
import {
  createPartnerClient,
  type Messages,
  type PartnerClient,
} from './messages';

const orderNumber = z.object({orderNo: rowId});
const order = orderNumber.extend({amountFen: fen.positive()});

export const bankOrder = z.discriminatedUnion('state', [
  order.extend({state: z.enum(['open', 'failed', 'closed'])}),
  order.extend({state: z.literal('paid'), paidAt: instant}),
]);
export type BankOrder = z.infer<typeof bankOrder>;

export const toBank = {
  openOrder: {
    type: 'order.open',
    summary: 'Open an order that can be paid until it expires',
    data: order.extend({
      expiresAt: instant,
      language: z.enum(LANGUAGES),
      returnUrl: z.url(),
    }),
    reply: z.object({cashierUrl: httpsUrl}),
  },
  queryOrder: {
    type: 'order.query',
    summary: 'How an order stands',
    data: orderNumber,
    reply: bankOrder,
  },
  closeOrder: {
    type: 'order.close',
    summary: 'Close an order. One that was already paid stays paid',
    data: orderNumber,
    reply: bankOrder,
  },
  refund: {
    type: 'order.refund',
    summary: 'Refund an order. Repeats under one refund number refund once',
    data: order.extend({refundNo: z.string()}),
    reply: z.object({state: z.enum(['refunded', 'processing', 'refused'])}),
  },
} satisfies Messages;

export const fromBank = {
  orderChanged: {
    type: 'order.changed',
    summary: 'An order was paid or failed. It may repeat or come out of order',
    data: bankOrder,
    reply: z.object({}),
  },
} satisfies Messages;

export type Bank = PartnerClient<typeof toBank>;

export const connectBank = (partners: Partners): Bank =>
  createPartnerClient(partners.bank, toBank);
