import type {Language, LocalizedText} from '../../domain/language';
import {formatReceiptNumber} from '../../domain/payments/rules';
import type {
  Payment,
  PaymentPurpose,
  PaymentStatus,
} from '../../domain/payments/schemas';
import type {Db} from '../db/connect';

export interface PaymentRow {
  id: string;
  sequence: number;
  /** `user_id`, `title` and `detail` are null once the account is deleted. */
  user_id: string | null;
  title: LocalizedText | null;
  detail: LocalizedText | null;
  purpose: PaymentPurpose;
  ref_id: string;
  subject_key: string;
  amount_fen: number;
  status: PaymentStatus;
  refund_pending: boolean;
  close_requested: boolean;
  /** The payment failed, but its order still accepts another card. */
  is_retryable: boolean;
  cashier_url: string;
  created_at: Date;
  expires_at: Date;
  paid_at: Date | null;
  refunded_at: Date | null;
}

export const queryPayments = (db: Db) => db<PaymentRow>('payments');

export const toPayment = (row: PaymentRow, language: Language): Payment => ({
  id: row.id,
  userId: row.user_id ?? '',
  purpose: row.purpose,
  refId: row.ref_id,
  receiptNo: formatReceiptNumber(row.created_at, row.sequence),
  title: row.title?.[language] ?? '',
  detail: row.detail?.[language] ?? '',
  amountFen: row.amount_fen,
  status: row.status,
  refundPending: row.refund_pending,
  createdAt: row.created_at.toISOString(),
  expiresAt: row.expires_at.toISOString(),
  paidAt: row.paid_at?.toISOString(),
  refundedAt: row.refunded_at?.toISOString(),
});
