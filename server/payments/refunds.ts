import {formatMoney} from '../../domain/money';
import type {Db} from '../db/connect';
import type {NotificationTemplate} from '../notifications/notifier';
import type {Services} from '../services';
import {queryPayments} from './rows';

const createRefundNotification = (amount: string): NotificationTemplate => ({
  kind: 'refunded',
  title: {en: 'Refund sent', zh: '退款已完成'},
  body: {
    en: `${amount} has gone back the way you paid.`,
    zh: `${amount} 已原路退回。`,
  },
});

const selectPendingRefund = (db: Db, id: string) =>
  queryPayments(db).where({id, refund_pending: true});

export const createRefunds = ({db, jobs, upstream, notifier}: Services) => {
  /** Records the bank's confirmation. `refundedAt` is the bank's time, which determines the statement date. */
  const confirmRefund = (id: string, refundedAt: Date) =>
    db.transaction(async trx => {
      const [payment] = await selectPendingRefund(trx, id)
        .update({
          status: 'refunded',
          refund_pending: false,
          refunded_at: refundedAt,
        })
        .returning(['user_id', 'amount_fen']);
      if (payment?.user_id) {
        await notifier.notify(
          trx,
          createRefundNotification(formatMoney(payment.amount_fen)),
          {userId: payment.user_id, subject: {type: 'payment', id}},
        );
      }
    });

  const refundJob = jobs.define('refund', async id => {
    const payment = await selectPendingRefund(db, id).first();
    if (!payment) {
      return;
    }
    const result = await upstream.bank.refund({
      orderNo: id,
      refundNo: `refund-${id}`,
      amountFen: payment.amount_fen,
    });
    if (result.state !== 'refunded') {
      throw new Error(`order.refund returned state "${result.state}"`);
    }
    await confirmRefund(id, new Date(result.refundedAt));
  });

  return {
    confirmRefund,

    /** Starts a full refund if the payment is `paid`. Its status changes only in `confirmRefund`. */
    async requestRefund(trx: Db, paymentId: string) {
      const updatedCount = await queryPayments(trx)
        .where({id: paymentId, status: 'paid'})
        .update({refund_pending: true});
      if (updatedCount > 0) {
        await refundJob.enqueue(trx, paymentId);
      }
    },
  };
};

export type Refunds = ReturnType<typeof createRefunds>;
