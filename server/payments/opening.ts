import {randomUUID} from 'node:crypto';
import {
  alreadyPaid,
  PAYMENT_LIFETIME,
  paymentInProgress,
} from '../../domain/payments/rules';
import type {PaymentRequest} from '../../domain/payments/schemas';
import {requireFound} from '../../domain/errors';
import {addMilliseconds} from '../../domain/time';
import type {Services} from '../services';
import type {Db} from '../db/connect';
import type {RequestContext} from '../http/api';
import {finishedUrl} from '../http/pages';
import type {Ledger} from './ledger';
import type {Payables, Quote} from './payable';
import {paymentRows, type PaymentRow} from './rows';

export const createOpening = (
  {db, clock, upstream, settings}: Services,
  payables: Payables,
  ledger: Ledger,
) => {
  /** The order is opened first: one that the ledger never hears of has no sheet, so nobody can pay it. */
  const insert = async (
    {purpose, refId}: PaymentRequest,
    quote: Quote,
    {resident, language}: RequestContext,
  ) => {
    const id = randomUUID();
    const now = clock.now();
    const expiresAt = quote.payBy ?? addMilliseconds(now, PAYMENT_LIFETIME);
    const {cashierUrl} = await upstream.bank.openOrder({
      orderNo: id,
      amountFen: quote.amountFen,
      expiresAt: expiresAt.toISOString(),
      language,
      returnUrl: finishedUrl(settings, language),
    });
    return db.transaction(async (trx: Db) => {
      const [payment] = await paymentRows(trx)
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
        await ledger.watch(trx, id, expiresAt);
      }
      return payment;
    });
  };

  /** Opens a payment at the server's price, or resumes the caller's own that is in progress. */
  return async (
    request: PaymentRequest,
    context: RequestContext,
  ): Promise<PaymentRow> => {
    const {purpose} = request;
    const quote = await requireFound(payables.get(purpose)).getQuote(
      context.resident,
      request,
    );
    const inProgress = () =>
      paymentRows(db)
        .where({purpose, subject_key: quote.subjectKey, status: 'created'})
        .first();
    const isOwn = (payment: PaymentRow) =>
      payment.user_id === context.resident.id;
    const canResume = (payment: PaymentRow) =>
      isOwn(payment) && payment.amount_fen === quote.amountFen;

    const found = await inProgress();
    let earlier = found && (await ledger.refresh(found));
    if (earlier?.status === 'created') {
      if (canResume(earlier)) {
        return earlier;
      }
      if (!isOwn(earlier)) {
        throw paymentInProgress();
      }
      earlier = await ledger.close(earlier);
    }
    if (earlier?.paid_at) {
      if (canResume(earlier)) {
        return earlier;
      }
      throw alreadyPaid();
    }

    const payment =
      (await insert(request, quote, context)) ?? (await inProgress());
    if (!payment || !canResume(payment)) {
      throw paymentInProgress();
    }
    return payment;
  };
};
