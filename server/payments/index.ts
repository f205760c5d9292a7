import {requireFound} from '../../domain/errors';
import {paymentEndpoints as endpoints} from '../../domain/payments/endpoints';
import type {PaymentPurpose} from '../../domain/payments/schemas';
import {paginateNewestFirst} from '../db/pagination';
import type {RequestContext} from '../http/api';
import type {Services} from '../services';
import {fromBank} from '../upstream/bank';
import {ignoreUpstreamError} from '../upstream/upstreamError';
import {createCheckout} from './checkout';
import {scheduleExpiry} from './expiry';
import {createLedger} from './ledger';
import type {Payable, Payables} from './payable';
import {createPaymentDataHandler} from './personalData';
import {scheduleReconciliation} from './reconciliation';
import {createRefunds} from './refunds';
import {queryPayments, toPayment, type PaymentRow} from './rows';
import {serveSheet} from './sheet';

export const mountPayments = (services: Services) => {
  const {api, db, upstream, privacy} = services;
  const payables: Payables = new Map();
  const refunds = createRefunds(services);
  const ledger = createLedger(services, payables, refunds);
  const openPayment = createCheckout(services, payables, ledger);
  const getSheetUrl = serveSheet(services);

  const getCredits = async (rows: PaymentRow[]) => {
    const creditMaps = await Promise.all(
      [...payables].map(([purpose, payable]) => {
        const paidIds = rows
          .filter(row => row.purpose === purpose && row.paid_at)
          .map(({id}) => id);
        return paidIds.length > 0 ? payable.getCredits?.(paidIds) : undefined;
      }),
    );
    return new Map(creditMaps.flatMap(credits => [...(credits ?? [])]));
  };

  const toResponses = async (
    rows: PaymentRow[],
    {language}: RequestContext,
  ) => {
    const credits = await getCredits(rows);
    return rows.map(row => ({
      ...toPayment(row, language),
      credit: credits.get(row.id),
      sheetUrl: getSheetUrl(row, language),
    }));
  };
  const toResponse = async (row: PaymentRow, context: RequestContext) =>
    requireFound((await toResponses([row], context))[0]);

  const selectResidentPayments = ({resident}: RequestContext) =>
    queryPayments(db).where({user_id: resident.id});
  const getResidentPayment = async (id: string, context: RequestContext) =>
    requireFound(await selectResidentPayments(context).where({id}).first());

  api.addRoute(endpoints.createPayment, async (request, context) =>
    toResponse(await openPayment(request, context), context),
  );

  api.addRoute(endpoints.getPayment, async ({id}, context) => {
    const stored = await getResidentPayment(id, context);
    const refreshed = await ledger
      .refreshPayment(stored)
      .catch(ignoreUpstreamError);
    return toResponse(refreshed ?? stored, context);
  });

  api.addRoute(
    endpoints.listPayments,
    async ({purpose, status, ...pageRequest}, context) => {
      const page = await paginateNewestFirst(
        selectResidentPayments(context).where({
          ...(purpose && {purpose}),
          ...(status && {status}),
        }),
        pageRequest,
        (row: PaymentRow) => row,
      );
      return {...page, items: await toResponses(page.items, context)};
    },
  );

  api.addRoute(endpoints.closePayment, async ({id}, context) => {
    const payment = await getResidentPayment(id, context);
    return toResponse(
      payment.status === 'created'
        ? await ledger.closePayment(payment)
        : payment,
      context,
    );
  });

  upstream.webhooks.on(
    upstream.partners.bank,
    fromBank.orderChanged,
    async order => {
      await ledger.recordOrder(order);
      return {};
    },
  );

  privacy.registerHandler(createPaymentDataHandler(db));
  scheduleExpiry(services, ledger);
  scheduleReconciliation(services, ledger, refunds);

  return {
    registerPayable(purpose: PaymentPurpose, payable: Payable) {
      payables.set(purpose, payable);
    },
    release: ledger.releasePayment,
    onPaymentAccepted: ledger.onPaymentAccepted,
  };
};

export type Payments = ReturnType<typeof mountPayments>;
