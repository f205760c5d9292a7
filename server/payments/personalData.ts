import type {Db} from '../db/connect';
import type {PersonalDataHandler} from '../privacy/privacy';
import {queryPayments, toPayment} from './rows';

export const createPaymentDataHandler = (db: Db): PersonalDataHandler => ({
  async export({id}, language) {
    const rows = await queryPayments(db)
      .where({user_id: id})
      .orderBy('sequence');
    return {payments: rows.map(row => toPayment(row, language))};
  },

  async findDeletionBlocker(trx, {id}) {
    const selectUnsettled = () =>
      queryPayments(trx)
        .where({user_id: id})
        .whereRaw('(paid_at is null or refund_pending)')
        .select('status', 'refund_pending');
    const rows = await selectUnsettled();
    // Any unpaid order can still be charged. The lock defers that until the account is gone, which refunds it.
    // A transaction that has locked a payment may be waiting for the user row, so waiting here could deadlock.
    const lockedRows = await selectUnsettled().forNoKeyUpdate().skipLocked();
    if (lockedRows.some(row => row.refund_pending)) {
      return {en: 'A refund is on its way.', zh: '有一笔退款正在处理。'};
    }
    if (
      lockedRows.length < rows.length ||
      lockedRows.some(row => row.status === 'created')
    ) {
      return {en: 'A payment is in progress.', zh: '有一笔支付尚未完成。'};
    }
  },

  /** Keeps the amounts for accounting and removes the payer and the description. */
  async erase(trx, {id}) {
    await queryPayments(trx)
      .where({user_id: id})
      .update({user_id: null, title: null, detail: null, subject_key: ''});
  },
});
