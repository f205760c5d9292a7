import {randomUUID} from 'node:crypto';
import {requireFound} from '../../domain/errors';
import {
  createAlreadyPaidError,
  createNothingToPayError,
  PAYMENT_LIFETIME,
  createPaymentInProgressError,
} from '../../domain/payments/rules';
import type {PaymentRequest} from '../../domain/payments/schemas';
import {addMilliseconds, DAY, subtractMilliseconds} from '../../domain/time';
import type {Db} from '../db/connect';
import type {RequestContext} from '../http/api';
import {buildReturnUrl} from '../http/pages';
import type {Services} from '../services';
import type {Ledger} from './ledger';
import type {Payables, Quote} from './payable';
import {queryPayments, type PaymentRow} from './rows';

/** After this many unpaid payments for one subject in a day, a resident's next one blocks nobody. */
const MAX_BLOCKING_PAYMENTS = 3;

/** Returns a function that creates a payment at the quoted amount, or resumes the caller's payment in progress. */
export const createCheckout = (
  {db, clock, upstream, settings}: Services,
  payables: Payables,
  ledger: Ledger,
) => {
  /** Returns undefined if a concurrent request inserted a payment for the same subject first. */
  const insertPayment = async (
    {purpose, refId}: PaymentRequest,
    quote: Quote,
    {resident, language}: RequestContext,
  ) => {
    const id = randomUUID();
    const now = clock.now();
    const expiresAt = quote.payBy ?? addMilliseconds(now, PAYMENT_LIFETIME);
    // The order precedes the row: an order without a row has no sheet, so it cannot be paid.
    const {cashierUrl} = await upstream.bank.openOrder({
      orderNo: id,
      amountFen: quote.amountFen,
      expiresAt: expiresAt.toISOString(),
      language,
      returnUrl: buildReturnUrl(settings, language),
    });
    return db.transaction(async (trx: Db) => {
      const [payment] = await queryPayments(trx)
        .insert({
          id,
          user_id: resident.id,
          purpose,
          ref_id: refId,
          subject_key: quote.subjectKey,
          amount_fen: quote.amountFen,
          status: 'created',
          title: quote.title,
          detail: quote.detail,
          cashier_url: cashierUrl,
          created_at: now,
          expires_at: expiresAt,
        })
        .onConflict()
        .ignore()
        .returning('*');
      if (payment) {
        await quote.onCreated?.(trx, id);
        await ledger.startPolling(trx, payment);
      }
      return payment;
    });
  };

  // Anyone can pay any utility account, so without a limit anyone could block it indefinitely.
  const canBlockOthers = async (payment: PaymentRow) => {
    const unpaidIds = await queryPayments(db)
      .where({user_id: payment.user_id, subject_key: payment.subject_key})
      .whereIn('status', ['failed', 'closed'])
      .where('created_at', '>', subtractMilliseconds(payment.created_at, DAY))
      .limit(MAX_BLOCKING_PAYMENTS)
      .pluck('id');
    return unpaidIds.length < MAX_BLOCKING_PAYMENTS;
  };

  return async (
    request: PaymentRequest,
    context: RequestContext,
  ): Promise<PaymentRow> => {
    const {purpose} = request;
    const quote = await requireFound(payables.get(purpose)).getQuote(
      context.resident,
      request,
    );
    if (quote.amountFen <= 0) {
      throw createNothingToPayError();
    }

    const findInProgress = () =>
      queryPayments(db)
        .where({purpose, subject_key: quote.subjectKey, status: 'created'})
        .first();
    const belongsToCaller = (payment: PaymentRow) =>
      payment.user_id === context.resident.id;
    const canResume = (payment: PaymentRow) =>
      belongsToCaller(payment) && payment.amount_fen === quote.amountFen;

    const inProgress = await findInProgress();
    let previous = inProgress && (await ledger.refreshPayment(inProgress));
    if (previous?.status === 'created') {
      if (canResume(previous)) {
        return previous;
      }
      if (!belongsToCaller(previous) && (await canBlockOthers(previous))) {
        throw createPaymentInProgressError();
      }
      previous = await ledger.closePayment(previous);
    }
    if (previous?.status === 'paid' && !previous.refund_pending) {
      if (canResume(previous)) {
        return previous;
      }
      throw createAlreadyPaidError();
    }

    const payment =
      (await insertPayment(request, quote, context)) ??
      (await findInProgress());
    if (!payment || !canResume(payment)) {
      throw createPaymentInProgressError();
    }
    return payment;
  };
};
