import {z} from 'zod';
import {rowId} from '../../domain/endpoint';
import {LANGUAGES} from '../../domain/language';
import {fen} from '../../domain/money';
import {instant, localDate} from '../../domain/time';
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

export const STATEMENT_PAGE_SIZE = 1000;
export const CLOSE_BATCH_SIZE = 1000;

const statementEntry = z.object({
  kind: z.enum(['charge', 'refund']),
  // Not `rowId`: a statement can list orders that this server never created.
  orderNo: z.string().regex(/^[\w-]{1,64}$/),
  amountFen: fen.positive(),
  postedAt: instant,
});
export type StatementEntry = z.infer<typeof statementEntry>;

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
    summary: 'Get the current state of an order',
    data: orderNumber,
    reply: bankOrder,
  },
  closeOrder: {
    type: 'order.close',
    summary: 'Close an order. One that was already paid stays paid',
    data: orderNumber,
    reply: bankOrder,
  },
  closeOrders: {
    type: 'orders.close',
    summary: 'Apply `order.close` to each order. The reply omits unknown ones',
    data: z.object({orderNos: z.array(rowId).max(CLOSE_BATCH_SIZE)}),
    reply: z.object({orders: z.array(bankOrder).max(CLOSE_BATCH_SIZE)}),
  },
  refund: {
    type: 'order.refund',
    summary: 'Refund an order. Repeats under one refund number refund once',
    data: order.extend({refundNo: z.string()}),
    reply: z.discriminatedUnion('state', [
      z.object({state: z.literal('refunded'), refundedAt: instant}),
      z.object({state: z.enum(['processing', 'refused'])}),
    ]),
  },
  getStatement: {
    type: 'statement.query',
    summary: 'Get one page of the charges and refunds posted on a regional day',
    data: z.object({date: localDate, cursor: z.string().optional()}),
    reply: z.object({
      entries: z.array(statementEntry).max(STATEMENT_PAGE_SIZE),
      nextCursor: z.string().optional(),
    }),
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
