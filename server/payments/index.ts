import {paymentCalls as calls} from '../../domain/payments/calls';
import type {PaymentPurpose} from '../../domain/payments/schemas';
import {orNotFound} from '../../domain/refusal';
import type {Shared} from '../core';
import {newestFirst} from '../db/paging';
import type {Caller} from '../http/api';
import {fromBank} from '../upstream/bank';
import {unlessOutage} from '../upstream/outage';
import {paymentsKeeper} from './dataKeeper';
import {createLedger} from './ledger';
import {createOpening} from './opening';
import type {Payable, Payables} from './payable';
import {createRefunds} from './refunds';
import {paymentRows, presentPayment, type PaymentRow} from './rows';
import {serveSheet} from './sheet';

export const mountPayments = (shared: Shared) => {
  const {api, db, upstream, privacy} = shared;
  const payables: Payables = new Map();
  const ledger = createLedger(shared, payables, createRefunds(shared));
  const open = createOpening(shared, payables, ledger);
  const sheetUrl = serveSheet(shared);

  const present = (row: PaymentRow, {language}: Caller) => ({
    ...presentPayment(row, language),
    sheetUrl: row.status === 'created' ? sheetUrl(row.id, language) : undefined,
  });
  const paymentsOf = ({resident}: Caller) =>
    paymentRows(db).where({user_id: resident.id});
  const own = async (id: string, caller: Caller) =>
    orNotFound(await paymentsOf(caller).where({id}).first());

  api.serve(calls.open, async (request, caller) =>
    present(await open(request, caller), caller),
  );

  api.serve(calls.payment, async ({id}, caller) => {
    const known = await own(id, caller);
    const fresh = await ledger.refresh(known).catch(unlessOutage);
    return present(fresh ?? known, caller);
  });

  api.serve(calls.history, ({purpose, status, ...page}, caller) =>
    newestFirst(
      paymentsOf(caller).where({...(purpose && {purpose}), ...(status && {status})}),
      page,
      (row: PaymentRow) => present(row, caller),
    ),
  );

  api.serve(calls.close, async ({id}, caller) => {
    const payment = await own(id, caller);
    return present(
      payment.status === 'created' ? await ledger.close(payment) : payment,
      caller,
    );
  });

  upstream.inbox.on(upstream.partners.bank, fromBank.orderChanged, async order => {
    await ledger.record(order);
    return {};
  });

  privacy.addKeeper(paymentsKeeper(db));

  return {
    accept(purpose: PaymentPurpose, payable: Payable) {
      payables.set(purpose, payable);
    },
    release: ledger.release,
    onKept: ledger.onKept,
  };
};

export type Payments = ReturnType<typeof mountPayments>;
