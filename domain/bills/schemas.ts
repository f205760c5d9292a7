import {z} from 'zod';
import {rowId} from '../endpoint';
import {fen} from '../money';
import {payment} from '../payments/schemas';
import {instant, localDate} from '../time';
import {createFieldSchema, createTextSchema} from '../validation';
import {parseAccountNumber} from './accountNumber';

export const billType = z.enum(['water', 'gas', 'cable', 'mobile']);
export type BillType = z.infer<typeof billType>;

export const accountLabel = createTextSchema(50, {allowEmpty: true});

/** The fields that a resident types. The valid `accountNo` values depend on `type`. */
export const createAccountFormSchema = (type: BillType) =>
  z.object({
    accountNo: createFieldSchema(rawText => parseAccountNumber(type, rawText)),
    label: accountLabel,
  });

export const newBillAccount = z.object({
  type: billType,
  accountNo: z.string(),
  label: accountLabel.default(''),
});
export type NewBillAccount = z.infer<typeof newBillAccount>;

export const billAccount = z.object({
  id: rowId,
  userId: rowId,
  type: billType,
  accountNo: z.string(),
  label: z.string(),
});
export type BillAccount = z.infer<typeof billAccount>;

export const billingPeriod = z.object({from: localDate, to: localDate});

export const recentPayment = payment.pick({
  id: true,
  amountFen: true,
  paidAt: true,
});
export type RecentPayment = z.infer<typeof recentPayment>;

export const billDue = z.object({
  /** Never negative: an account in credit has `prepaidFen` instead. */
  dueFen: fen,
  prepaidFen: fen,
  provider: z.string(),
  holderMasked: z.string(),
  addressMasked: z.string().optional(),
  period: billingPeriod.optional(),
  /** A resident has paid, and `dueFen` may not reflect that payment yet. */
  creditPending: z.boolean(),
  /** The caller's payment for this account that is in progress or was paid in the last 24 hours. */
  recentPayment: recentPayment.optional(),
  asOf: instant,
});
export type BillDue = z.infer<typeof billDue>;
