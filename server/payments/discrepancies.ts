import {toRegionalDate, type LocalDate} from '../../domain/time';
import type {StatementEntry} from '../upstream/bank';
import type {PaymentRow} from './rows';

export const DISCREPANCY_DESCRIPTIONS = {
  unrecorded_charge: 'the bank charged an order that was unpaid in the ledger',
  unrecorded_refund: 'the bank paid a refund that was pending in the ledger',
  unknown_order: 'the order is not in the ledger',
  amount_mismatch: 'the bank and the ledger disagree on the amount',
  duplicate_charge: 'the bank charged the order more than once',
  duplicate_refund: 'the bank refunded the order more than once',
  unrequested_refund: 'the bank paid a refund that the ledger never requested',
  missing_charge: 'the ledger has a charge that is not on the statement',
  missing_refund: 'the ledger has a refund that is not on the statement',
};
export type DiscrepancyKind = keyof typeof DISCREPANCY_DESCRIPTIONS;

/** The ledger column that holds the bank's timestamp for each kind of statement entry. */
export const TIMESTAMP_COLUMNS = {
  charge: 'paid_at',
  refund: 'refunded_at',
} as const;

export const COMPARED_COLUMNS = [
  'id',
  'amount_fen',
  'refund_pending',
  'paid_at',
  'refunded_at',
] as const;
type ComparedPayment = Pick<PaymentRow, (typeof COMPARED_COLUMNS)[number]>;

/** Compares one statement entry with its ledger row. Returns undefined if they agree. */
export const findDiscrepancy = (
  entry: StatementEntry,
  payment: ComparedPayment | undefined,
  {date, isRepeated}: {date: LocalDate; isRepeated: boolean},
): DiscrepancyKind | undefined => {
  if (!payment) {
    return 'unknown_order';
  }
  if (entry.amountFen !== payment.amount_fen) {
    return 'amount_mismatch';
  }
  const recordedAt = payment[TIMESTAMP_COLUMNS[entry.kind]];
  if (isRepeated || (recordedAt && toRegionalDate(recordedAt) !== date)) {
    return `duplicate_${entry.kind}`;
  }
  if (recordedAt) {
    return undefined;
  }
  return entry.kind === 'refund' && !payment.refund_pending
    ? 'unrequested_refund'
    : `unrecorded_${entry.kind}`;
};
