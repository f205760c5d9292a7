import {paymentEndpoints as endpoints} from '../../domain/payments/endpoints';
import type {PaymentPurpose} from '../../domain/payments/schemas';
import {requireFound} from '../../domain/errors';
import type {Services} from '../services';
import {paginateNewestFirst} from '../db/pagination';
import type {RequestContext} from '../http/api';
import {fromBank} from '../upstream/bank';
import {ignoreUpstreamError} from '../upstream/upstreamError';
import {createPaymentDataHandler} from './personalData';
import {createLedger} from './ledger';
import {createOpening} from './opening';
import type {Payable, Payables} from './payable';
import {createRefunds} from './refunds';
import {paymentRows, presentPayment, type PaymentRow} from './rows';
import {serveSheet} from './sheet';

export const mountPayments = (services: Services) => {
  const {api, db, upstream, privacy} = services;
  const payables: Payables = new Map();
  const ledger = createLedger(services, payables, createRefunds(services));
  const open = createOpening(services, payables, ledger);
  const sheetUrl = serveSheet(services);

  const present = (row: PaymentRow, {language}: RequestContext) => ({
    ...presentPayment(row, language),
    sheetUrl: row.status === 'created' ? sheetUrl(row.id, language) : undefined,
  });
  const paymentsOf = ({resident}: RequestContext) =>
    paymentRows(db).where({user_id: resident.id});
  const own = async (id: string, context: RequestContext) =>
    requireFound(await paymentsOf(context).where({id}).first());

  api.addRoute(endpoints.createPayment, async (request, context) =>
    present(await open(request, context), context),
  );

  api.addRoute(endpoints.getPayment, async ({id}, context) => {
    const known = await own(id, context);
    const fresh = await ledger.refresh(known).catch(ignoreUpstreamError);
    return present(fresh ?? known, context);
  });

  api.addRoute(endpoints.listPayments, ({purpose, status, ...page}, context) =>
    paginateNewestFirst(
      paymentsOf(context).where({
        ...(purpose && {purpose}),
        ...(status && {status}),
      }),
      page,
      (row: PaymentRow) => present(row, context),
    ),
  );

  api.addRoute(endpoints.closePayment, async ({id}, context) => {
    const payment = await own(id, context);
    return present(
      payment.status === 'created' ? await ledger.close(payment) : payment,
      context,
    );
  });

  upstream.webhooks.on(
    upstream.partners.bank,
    fromBank.orderChanged,
    async order => {
      await ledger.record(order);
      return {};
    },
  );

  privacy.registerHandler(createPaymentDataHandler(db));

  return {
    registerPayable(purpose: PaymentPurpose, payable: Payable) {
      payables.set(purpose, payable);
    },
    release: ledger.release,
    onPaymentAccepted: ledger.onPaymentAccepted,
  };
};

export type Payments = ReturnType<typeof mountPayments>;
