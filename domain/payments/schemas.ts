import {z} from 'zod';
import {pageRequest, rowId} from '../endpoint';
import {fen} from '../money';
import {instant} from '../time';

export const paymentPurpose = z.enum(['bill', 'appointment', 'matter_fee']);
export type PaymentPurpose = z.infer<typeof paymentPurpose>;

export const paymentStatus = z.enum([
  'created',
  'paid',
  'failed',
  'refunded',
  'closed',
]);
export type PaymentStatus = z.infer<typeof paymentStatus>;

export const paymentRequest = z.object({
  purpose: paymentPurpose,
  refId: rowId,
  /** The amount that the resident was shown, or the top-up chosen. */
  amountFen: fen.optional(),
});
export type PaymentRequest = z.infer<typeof paymentRequest>;

export const historyRequest = pageRequest.extend({
  purpose: paymentPurpose.optional(),
  status: paymentStatus.optional(),
});
export type HistoryRequest = z.output<typeof historyRequest>;

/** Whether the payee has posted a paid amount to the customer's account. */
export const paymentCredit = z.object({
  status: z.enum(['pending', 'credited', 'rejected']),
  creditedAt: instant.optional(),
});
export type PaymentCredit = z.infer<typeof paymentCredit>;

export const payment = z.object({
  id: rowId,
  userId: rowId,
  purpose: paymentPurpose,
  refId: rowId,
  /** The number that a resident quotes to the hotline. */
  receiptNo: z.string(),
  /** The goods or service paid for. */
  title: z.string(),
  /** The beneficiary, masked. */
  detail: z.string(),
  amountFen: fen,
  status: paymentStatus,
  refundPending: z.boolean(),
  /** Present on bill payments from the moment the charge is accepted. */
  credit: paymentCredit.optional(),
  sheetUrl: z.url().optional(),
  createdAt: instant,
  expiresAt: instant,
  paidAt: instant.optional(),
  refundedAt: instant.optional(),
});
export type Payment = z.infer<typeof payment>;
