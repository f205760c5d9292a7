import {BILL_TITLES} from '../../domain/bills/descriptions';
import {formatYuan} from '../../domain/money';
import type {PaymentCredit} from '../../domain/payments/schemas';
import type {Db} from '../db/connect';
import type {Payments} from '../payments';
import type {PaidPayment} from '../payments/payable';
import type {Services} from '../services';
import {createCreditNotification} from './notifications';
import {queryBillPayments, type BillPaymentRow} from './rows';

type PendingCredit = BillPaymentRow &
  Pick<PaidPayment, 'amount_fen' | 'paid_at'>;

const selectPendingCredit = (db: Db, paymentId: string) =>
  queryBillPayments(db).where({
    payment_id: paymentId,
    credit_status: 'pending',
  });

/** Posts each accepted bill payment to its utility, and refunds it if the utility rejects it. */
export const createCredits = (
  {db, clock, vault, jobs, upstream, notifier, privacy}: Services,
  payments: Payments,
) => {
  const recordResult = (
    {payment_id: id, user_id: userId, type, amount_fen}: PendingCredit,
    status: 'credited' | 'rejected',
  ) =>
    db.transaction(async trx => {
      const updatedCount = await selectPendingCredit(trx, id).update({
        credit_status: status,
        credited_at: status === 'credited' ? clock.now() : null,
      });
      if (updatedCount === 0) {
        return;
      }
      if (status === 'rejected') {
        await payments.release(trx, id);
      }
      await privacy.logAccess(trx, userId, 'data_sent', {
        en: `${BILL_TITLES[type].en}: account number and amount sent to the provider`,
        zh: `${BILL_TITLES[type].zh}：向收费单位提供号码和金额`,
      });
      await notifier.notify(
        trx,
        createCreditNotification(status, type, amount_fen),
        {userId, subject: {type: 'payment', id}},
      );
    });

  // After a timeout the utility may have credited the account, so only an explicit rejection refunds.
  const creditJob = jobs.define('credit_bill', async paymentId => {
    const credit: PendingCredit | undefined = await selectPendingCredit(
      db,
      paymentId,
    )
      .join('payments', 'payments.id', 'payment_id')
      .first('bill_payments.*', 'amount_fen', 'paid_at');
    if (!credit) {
      return;
    }
    const {state} = await upstream.utilities[credit.type].creditAccount({
      paymentNo: paymentId,
      accountNo: vault.decrypt(credit.account_no_encrypted),
      amount: formatYuan(credit.amount_fen),
      paidAt: credit.paid_at.toISOString(),
    });
    if (state === 'processing') {
      throw new Error('bill.credit returned state "processing"');
    }
    await recordResult(credit, state);
  });

  return {
    enqueueCredit: creditJob.enqueue,

    async getCredits(paymentIds: string[]) {
      const rows = await queryBillPayments(db)
        .whereIn('payment_id', paymentIds)
        .select('payment_id', 'credit_status', 'credited_at');
      const credits = new Map<string, PaymentCredit>();
      for (const row of rows) {
        if (row.credit_status) {
          credits.set(row.payment_id, {
            status: row.credit_status,
            creditedAt: row.credited_at?.toISOString(),
          });
        }
      }
      return credits;
    },
  };
};
