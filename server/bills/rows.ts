import type {BillType} from '../../domain/bills/schemas';
import type {PaymentCredit} from '../../domain/payments/schemas';
import type {Db} from '../db/connect';
import {queryPayments} from '../payments/rows';

/** Identifies a utility account across all residents. */
interface AccountColumns {
  type: BillType;
  account_hash: Buffer;
  account_no_encrypted: Buffer;
}

export interface BillAccountRow extends AccountColumns {
  id: string;
  sequence: number;
  user_id: string;
  label: string;
}

/** Copies the account columns, so that removing a saved account cannot lose a credit. */
export interface BillPaymentRow extends AccountColumns {
  payment_id: string;
  user_id: string;
  /** One more than the version of the account's last accepted payment when this one was quoted. */
  account_version: number;
  /** Null until the charge is accepted. */
  credit_status: PaymentCredit['status'] | null;
  credited_at: Date | null;
}

export const queryBillAccounts = (db: Db) =>
  db<BillAccountRow>('bill_accounts');

export const queryBillPayments = (db: Db) =>
  db<BillPaymentRow>('bill_payments');

export const findLastAcceptedPayment = (db: Db, accountHash: Buffer) =>
  queryBillPayments(db)
    .where('account_hash', accountHash)
    .whereIn('credit_status', ['pending', 'credited'])
    .orderBy('account_version', 'desc')
    .first('account_version', 'credit_status');

export const lockPaymentInProgress = (trx: Db, subjectKey: string) =>
  queryPayments(trx)
    .where({purpose: 'bill', subject_key: subjectKey, status: 'created'})
    .forNoKeyUpdate();
