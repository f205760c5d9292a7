import {formatMoney} from '../../domain/money';
import type {Services} from '../services';
import type {Db} from '../db/connect';
import type {NotificationTemplate} from '../notifications/notifier';
import {paymentRows} from './rows';

const refundedNotice = (amount: string): NotificationTemplate => ({
  kind: 'refunded',
  title: {en: 'Refund sent', zh: '退款已完成'},
  body: {
    en: `${amount} has gone back the way you paid.`,
    zh: `${amount} 已原路退回。`,
  },
});

export const createRefunds = ({
  db,
  clock,
  jobs,
  upstream,
  notifier,
}: Services) => {
  const refunding = jobs.define('refund', async id => {
    const owed = (on: Db) => paymentRows(on).where({id, refund_pending: true});
    const payment = await owed(db).first();
    if (!payment) {
      return;
    }
    const {state} = await upstream.bank.refund({
      orderNo: id,
      refundNo: `refund-${id}`,
      amountFen: payment.amount_fen,
    });
    if (state !== 'refunded') {
      throw new Error(`The bank says the refund is ${state}`);
    }
    await db.transaction(async trx => {
      const [refunded] = await owed(trx)
        .update({
          status: 'refunded',
          refund_pending: false,
          refunded_at: clock.now(),
        })
        .returning('user_id');
      if (refunded?.user_id) {
        await notifier.notify(
          trx,
          refundedNotice(formatMoney(payment.amount_fen)),
          {
            userId: refunded.user_id,
            subject: {type: 'payment', id},
          },
        );
      }
    });
  });

  /** Owes a paid payment back in full. It shows as `refunded` only once the bank confirms. */
  return async (trx: Db, paymentId: string) => {
    const owed = await paymentRows(trx)
      .where({id: paymentId, status: 'paid'})
      .update({refund_pending: true});
    if (owed) {
      await refunding.enqueue(trx, paymentId);
    }
  };
};

export type Refund = ReturnType<typeof createRefunds>;
