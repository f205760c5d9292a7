import type {LocalizedText} from '../../domain/language';
import type {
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
  /** Where the subject allows less than the usual 15 minutes. */
  payBy?: Date;
  /** Runs in the commit that opens the payment, and may still refuse it. */
  onCreated?(trx: Db, paymentId: string): Promise<void>;
}

export type PaidPayment = PaymentRow & {paid_at: Date};

/** What an area hands to the payment service so that its subjects can be paid for. */
export interface Payable {
  getQuote(resident: VerifiedResident, request: PaymentRequest): Promise<Quote>;
  /** Runs in the commit that records the money. Unwanted money is refunded. */
  onPaid(trx: Db, payment: PaidPayment): Promise<'accepted' | 'rejected'>;
}

export type Payables = Map<PaymentPurpose, Payable>;
