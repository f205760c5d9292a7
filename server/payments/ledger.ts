import {requireFound, AppError} from '../../domain/errors';
import {addMilliseconds, MINUTE, SECOND} from '../../domain/time';
import type {Services} from '../services';
import type {Db} from '../db/connect';
import type {BankOrder} from '../upstream/bank';
import type {PaidPayment, Payables} from './payable';
import type {Refund} from './refunds';
import {paymentRows, type PaymentRow} from './rows';

const FIRST_LOOK = 10 * SECOND;
/** A bank can take money just as an order closes, so it is watched a while longer. */
const LAST_LOOK = 15 * MINUTE;

type PaymentListener = (trx: Db, payment: PaidPayment) => Promise<void>;

const wrongAmount = () =>
  new AppError(422, 'wrong_amount', {
    en: 'The bank’s amount differs from the order’s.',
    zh: '银行金额与订单金额不一致。',
  });

/** Brings each payment into line with what the bank says of it. */
export const createLedger = (
  {db, clock, jobs, upstream}: Services,
  payables: Payables,
  refund: Refund,
) => {
  const listeners: PaymentListener[] = [];

  const takeMoney = async (trx: Db, unpaid: PaymentRow, paidAt: Date) => {
    const change = {status: 'paid', paid_at: paidAt} as const;
    await paymentRows(trx).where({id: unpaid.id}).update(change);
    const payment = {...unpaid, ...change};
    const isAccepted =
      unpaid.status !== 'closed' &&
      unpaid.user_id !== null &&
      (await payables.get(unpaid.purpose)?.onPaid(trx, payment)) === 'accepted';
    if (!isAccepted) {
      return refund(trx, payment.id);
    }
    for (const listener of listeners) {
      await listener(trx, payment);
    }
  };

  /** Safe to repeat and in any order: once money is recorded, nothing the bank says undoes it. */
  const record = (order: BankOrder) =>
    db.transaction(async trx => {
      const row = () => paymentRows(trx).where({id: order.orderNo});
      const payment = requireFound(await row().forNoKeyUpdate().first());
      if (order.amountFen !== payment.amount_fen) {
        throw wrongAmount();
      }
      if (order.state === 'paid') {
        if (!payment.paid_at) {
          await takeMoney(trx, payment, new Date(order.paidAt));
        }
      } else if (order.state !== 'open' && payment.status === 'created') {
        await row().update({status: order.state});
      }
      return requireFound(await row().first());
    });

  const close = async ({id}: PaymentRow) =>
    record(await upstream.bank.closeOrder({orderNo: id}));

  /** Asks the bank about an unpaid payment, closing it if its time is up. */
  const refresh = async (payment: PaymentRow): Promise<PaymentRow> => {
    if (payment.paid_at) {
      return payment;
    }
    const isOver = payment.close_requested || clock.now() >= payment.expires_at;
    if (payment.status === 'created' && isOver) {
      return close(payment);
    }
    const order = await upstream.bank.queryOrder({orderNo: payment.id});
    return order.state === 'open' ? payment : record(order);
  };

  // Notices may never come, so the bank is also asked, less often as the payment ages.
  const watching = jobs.define('watch_payment', async id => {
    const payment = await refresh(
      requireFound(await paymentRows(db).where({id}).first()),
    );
    const now = clock.now();
    const lastLook = addMilliseconds(payment.expires_at, LAST_LOOK);
    if (payment.status !== 'created') {
      return payment.paid_at || now >= lastLook
        ? undefined
        : addMilliseconds(now, MINUTE);
    }
    const pause = Math.max(FIRST_LOOK, (+now - +payment.created_at) / 2);
    return new Date(
      Math.min(+addMilliseconds(now, pause), +payment.expires_at),
    );
  });

  return {
    record,
    refresh,
    close,

    onPaymentAccepted(listener: PaymentListener) {
      listeners.push(listener);
    },

    watch: (trx: Db, id: string, expiresAt: Date) =>
      watching.enqueue(
        trx,
        id,
        new Date(
          Math.min(+addMilliseconds(clock.now(), FIRST_LOOK), +expiresAt),
        ),
      ),

    /** For a subject that has ended: its payment is refunded if paid, and otherwise closed. */
    async release(trx: Db, paymentId: string) {
      await refund(trx, paymentId);
      // A locked row is being settled, and waiting for it could deadlock. Its money will be unwanted.
      const idle = paymentRows(trx)
        .where({id: paymentId, status: 'created'})
        .forNoKeyUpdate()
        .skipLocked()
        .select('id');
      if (
        await paymentRows(trx)
          .whereIn('id', idle)
          .update({close_requested: true})
      ) {
        await watching.enqueue(trx, paymentId);
      }
    },
  };
};

export type Ledger = ReturnType<typeof createLedger>;
