import type {Db} from '../db/connect';
import type {PersonalDataHandler} from '../privacy/privacy';
import {paymentRows, presentPayment} from './rows';

export const createPaymentDataHandler = (db: Db): PersonalDataHandler => ({
  async export({id}, language) {
    const rows = await paymentRows(db).where({user_id: id}).orderBy('sequence');
    return {payments: rows.map(row => presentPayment(row, language))};
  },

  async findDeletionBlocker(trx, {id}) {
    const open = await paymentRows(trx)
      .where({user_id: id})
      .whereRaw("(status = 'created' or refund_pending)")
      .first();
    return (
      open &&
      (open.refund_pending
        ? {en: 'A refund is on its way.', zh: '有一笔退款正在处理。'}
        : {en: 'A payment is in progress.', zh: '有一笔支付尚未完成。'})
    );
  },

  /** The ledger stays, without anything that says who paid or what for. */
  async erase(trx, {id}) {
    await paymentRows(trx)
      .where({user_id: id})
      .update({user_id: null, title: null, detail: null, subject_key: ''});
  },
});
