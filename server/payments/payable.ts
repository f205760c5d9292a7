import type {LocalizedText} from '../../domain/language';
import type {
  PaymentCredit,
  PaymentPurpose,
  PaymentRequest,
} from '../../domain/payments/schemas';
import type {VerifiedResident} from '../account/sessions';
import type {Db} from '../db/connect';
import type {PaymentRow} from './rows';

export interface Quote {
  amountFen: number;
  /** Only one payment for a subject is in progress at a time, across all residents. */
  subjectKey: string;
  title: LocalizedText;
  detail: LocalizedText;
  /** Overrides the default expiry of 15 minutes after creation. */
  payBy?: Date;
  /** Runs in the transaction that inserts the payment. Throwing rolls it back. */
  onCreated?(trx: Db, paymentId: string): Promise<void>;
}

export type PaidPayment = PaymentRow & {paid_at: Date};

/** The callbacks that an area registers for one payment purpose. */
export interface Payable {
  getQuote(resident: VerifiedResident, request: PaymentRequest): Promise<Quote>;
  /** Runs in the transaction that records the charge. Returning `rejected` refunds it. */
  onPaid(trx: Db, payment: PaidPayment): Promise<'accepted' | 'rejected'>;
  /** For payees that post a charge asynchronously: the credit status by payment id. */
  getCredits?(paymentIds: string[]): Promise<Map<string, PaymentCredit>>;
}

export type Payables = Map<PaymentPurpose, Payable>;
