import {describeBillPayment} from '../../domain/bills/descriptions';
import {getPayableAmount} from '../../domain/bills/rules';
import {createAlreadyPaidError} from '../../domain/payments/rules';
import type {Db} from '../db/connect';
import {isConstraintViolation} from '../db/statements';
import type {Payments} from '../payments';
import type {Payable} from '../payments/payable';
import type {Services} from '../services';
import {getSubjectKey, type BillAccounts} from './accounts';
import {createCredits} from './credits';
import {
  findLastAcceptedPayment,
  lockPaymentInProgress,
  queryBillPayments,
} from './rows';

/** Returns false if another payment with the same `account_version` was accepted first. */
const markCreditPending = async (trx: Db, paymentId: string) => {
  try {
    // The savepoint keeps `trx` usable after a constraint violation.
    const updatedCount = await trx.transaction(savepoint =>
      queryBillPayments(savepoint)
        .where({payment_id: paymentId})
        .update({credit_status: 'pending'}),
    );
    return updatedCount > 0;
  } catch (error) {
    if (isConstraintViolation(error, 'one_credit_per_account_version')) {
      return false;
    }
    throw error;
  }
};

export const createBillPayable = (
  services: Services,
  payments: Payments,
  accounts: BillAccounts,
): Payable => {
  const {db} = services;
  const {enqueueCredit, getCredits} = createCredits(services, payments);

  return {
    getCredits,

    async getQuote(resident, {refId, amountFen}) {
      const row = await accounts.getRow(resident.id, refId);
      // Read before querying the utility, so that `onCreated` detects a payment accepted in between.
      const lastAccepted = await findLastAcceptedPayment(db, row.account_hash);
      if (row.type !== 'mobile' && lastAccepted?.credit_status === 'pending') {
        throw createAlreadyPaidError();
      }
      const accountVersion = (lastAccepted?.account_version ?? 0) + 1;
      const bill = await accounts.fetchBill(row);

      return {
        ...describeBillPayment(accounts.toBillAccount(row), bill),
        amountFen: getPayableAmount(row.type, bill.dueFen, amountFen),
        subjectKey: getSubjectKey(row),
        async onCreated(trx, paymentId) {
          const current = await findLastAcceptedPayment(trx, row.account_hash);
          if (current && current.account_version >= accountVersion) {
            throw createAlreadyPaidError();
          }
          await queryBillPayments(trx).insert({
            payment_id: paymentId,
            user_id: resident.id,
            type: row.type,
            account_hash: row.account_hash,
            account_no_encrypted: row.account_no_encrypted,
            account_version: accountVersion,
          });
        },
      };
    },

    async onPaid(trx, payment) {
      if (!(await markCreditPending(trx, payment.id))) {
        return 'rejected';
      }
      await enqueueCredit(trx, payment.id);
      // An order reported as failed can be charged after its replacement was created.
      const replacement = await lockPaymentInProgress(trx, payment.subject_key)
        .skipLocked()
        .first('id');
      if (replacement) {
        await payments.release(trx, replacement.id);
      }
      return 'accepted';
    },
  };
};
