import {AppError, requireFound} from '../../domain/errors';
import {addMilliseconds, MINUTE, SECOND} from '../../domain/time';
import type {Db} from '../db/connect';
import type {Services} from '../services';
import type {BankOrder} from '../upstream/bank';
import {UpstreamError} from '../upstream/upstreamError';
import type {PaidPayment, Payables} from './payable';
import type {Refunds} from './refunds';
import {queryPayments, type PaymentRow} from './rows';

const MIN_POLL_INTERVAL = 10 * SECOND;
/** An expired order is normally closed in a batch. Its own job tries after this long. */
const EXPIRY_FALLBACK_DELAY = MINUTE;
/** A bank can charge an order as it closes, so polling continues this long after expiry. */
const LATE_CHARGE_WINDOW = 15 * MINUTE;

type PaymentListener = (trx: Db, payment: PaidPayment) => Promise<void>;

const createWrongAmountError = () =>
  new AppError(422, 'wrong_amount', {
    en: 'The bank’s amount differs from the order’s.',
    zh: '银行金额与订单金额不一致。',
  });

/** A reply about another order or amount is treated as a malformed reply. */
const requireMatchingOrder = (payment: PaymentRow, order: BankOrder) => {
  if (order.orderNo !== payment.id || order.amountFen !== payment.amount_fen) {
    throw new UpstreamError(
      'bank',
      new Error(
        `Expected order ${payment.id} for ${payment.amount_fen} fen, received ${order.orderNo} for ${order.amountFen} fen`,
      ),
    );
  }
  return order;
};

const hasOpenOrder = (payment: PaymentRow) =>
  payment.status === 'created' || payment.is_retryable;

/** Backs off with the payment's age. Returns undefined when polling can stop. */
const getNextPollTime = (payment: PaymentRow, now: Date) => {
  if (hasOpenOrder(payment)) {
    const age = +now - +payment.created_at;
    const interval = Math.max(MIN_POLL_INTERVAL, age / 2);
    const fallbackAt = +payment.expires_at + EXPIRY_FALLBACK_DELAY;
    return new Date(Math.min(+now + interval, fallbackAt));
  }
  const pollingEndsAt = addMilliseconds(payment.expires_at, LATE_CHARGE_WINDOW);
  return payment.paid_at || now >= pollingEndsAt
    ? undefined
    : addMilliseconds(now, MINUTE);
};

/** Synchronises payment rows with the bank's orders. */
export const createLedger = (
  {db, clock, jobs, upstream}: Services,
  payables: Payables,
  refunds: Refunds,
) => {
  const listeners: PaymentListener[] = [];

  const recordCharge = async (trx: Db, unpaid: PaymentRow, paidAt: Date) => {
    const change = {
      status: 'paid',
      paid_at: paidAt,
      is_retryable: false,
    } as const;
    await queryPayments(trx).where({id: unpaid.id}).update(change);
    const payment = {...unpaid, ...change};
    const isAccepted =
      unpaid.status !== 'closed' &&
      !unpaid.close_requested &&
      unpaid.user_id !== null &&
      (await payables.get(unpaid.purpose)?.onPaid(trx, payment)) === 'accepted';
    if (!isAccepted) {
      return refunds.requestRefund(trx, payment.id);
    }
    for (const listener of listeners) {
      await listener(trx, payment);
    }
  };

  /** Idempotent and independent of delivery order: no later state reverts a recorded charge. */
  const recordOrder = (order: BankOrder, {isCloseReply = false} = {}) =>
    db.transaction(async trx => {
      const selectRow = () => queryPayments(trx).where({id: order.orderNo});
      const payment = requireFound(await selectRow().forNoKeyUpdate().first());
      if (order.amountFen !== payment.amount_fen) {
        throw createWrongAmountError();
      }
      if (order.state === 'paid') {
        if (!payment.paid_at) {
          await recordCharge(trx, payment, new Date(order.paidAt));
        }
      } else if (order.state !== 'open' && hasOpenOrder(payment)) {
        await selectRow().update({
          status: payment.status === 'created' ? order.state : payment.status,
          is_retryable: order.state === 'failed' && !isCloseReply,
        });
      }
      return requireFound(await selectRow().first());
    });

  const closePayment = async (payment: PaymentRow) => {
    const order = await upstream.bank.closeOrder({orderNo: payment.id});
    return recordOrder(requireMatchingOrder(payment, order), {
      isCloseReply: true,
    });
  };

  /** Queries the bank for an unpaid payment, or closes it if it has expired or been released. */
  const refreshPayment = async (payment: PaymentRow): Promise<PaymentRow> => {
    if (payment.paid_at) {
      return payment;
    }
    const shouldClose =
      payment.close_requested || clock.now() >= payment.expires_at;
    if (hasOpenOrder(payment) && shouldClose) {
      return closePayment(payment);
    }
    const order = requireMatchingOrder(
      payment,
      await upstream.bank.queryOrder({orderNo: payment.id}),
    );
    return order.state === 'open' || order.state === payment.status
      ? payment
      : recordOrder(order);
  };

  // Notices can be lost, so every payment is also polled.
  const pollJob = jobs.define('watch_payment', async id => {
    const stored = requireFound(await queryPayments(db).where({id}).first());
    const payment = await refreshPayment(stored);
    const nextPollAt = getNextPollTime(payment, clock.now());
    // The lower bound prevents a busy loop if the bank leaves an expired order open.
    return nextPollAt && new Date(Math.max(+nextPollAt, +clock.now() + SECOND));
  });

  return {
    recordOrder,
    refreshPayment,
    closePayment,

    onPaymentAccepted(listener: PaymentListener) {
      listeners.push(listener);
    },

    startPolling: (trx: Db, payment: PaymentRow) =>
      pollJob.enqueue(trx, payment.id, getNextPollTime(payment, clock.now())),

    /** Refunds the payment if it is paid. Otherwise closes it, and refunds any later charge. */
    async releasePayment(trx: Db, paymentId: string) {
      // `recordOrder` locks the payment before its subject, so waiting for the row here could
      // deadlock. If the row is skipped, the subject's `onPaid` rejects the charge.
      const unlockedIds = queryPayments(trx)
        .where({id: paymentId})
        .whereIn('status', ['created', 'failed'])
        .forNoKeyUpdate()
        .skipLocked()
        .select('id');
      const updatedCount = await queryPayments(trx)
        .whereIn('id', unlockedIds)
        .update({close_requested: true});
      if (updatedCount > 0) {
        await pollJob.enqueue(trx, paymentId);
      } else {
        await refunds.requestRefund(trx, paymentId);
      }
    },
  };
};

export type Ledger = ReturnType<typeof createLedger>;
