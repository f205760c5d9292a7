import {requireFound} from '../../domain/errors';
import {fromBank, toBank, type BankOrder} from '../../server/upstream/bank';
import type {FakeServer} from '../fakeServer/fakeServer';
import {bankBackOffice, cashierPage, type Charge} from './backOffice';

interface Entry {
  order: BankOrder;
  expiresAt: string;
  returnUrl: string;
  /** By refund number, so that a server which changed it would be seen to refund twice. */
  refunds: Record<string, {amountFen: number; at: string}>;
}

export const mountFakeBank = (fakeServer: FakeServer) => {
  const bank = fakeServer.createPartner('bank', 'bank');
  const server = bank.createClient(fromBank);
  const entries = fakeServer.createPersistentMap<Entry>('bank orders');
  const now = () => fakeServer.clock.now().toISOString();
  const entryOf = (orderNo: string) => requireFound(entries.get(orderNo));

  const save = (order: BankOrder) => {
    entries.set(order.orderNo, {...entryOf(order.orderNo), order});
    return order;
  };

  const orderOf = (orderNo: string): BankOrder => {
    const {order, expiresAt} = entryOf(orderNo);
    return order.state === 'open' && now() >= expiresAt
      ? {...order, state: 'closed'}
      : order;
  };

  const chargeOf = (orderNo: string): Charge => {
    const {order, refunds} = entryOf(orderNo);
    return {
      chargedFen: order.state === 'paid' ? order.amountFen : 0,
      refundedFen: Object.values(refunds).reduce(
        (sum, {amountFen}) => sum + amountFen,
        0,
      ),
    };
  };

  const charge = async (
    orderNo: string,
    outcome: 'paid' | 'failed',
    {notices = 1, late = false} = {},
  ) => {
    const order = orderOf(orderNo);
    const result: BankOrder =
      outcome === 'paid'
        ? {paidAt: now(), ...order, state: 'paid'}
        : {...order, state: 'failed'};
    // A payer whose card was declined can try another until the order expires.
    const isPayable =
      order.state !== 'closed' && now() < entryOf(orderNo).expiresAt;
    if (order.state !== 'paid' && (isPayable || late)) {
      save(result);
    }
    for (let sent = 0; sent < notices; sent++) {
      // A failure can be told after the money was taken, as a notice out of order would.
      await server.orderChanged(
        outcome === 'failed' ? result : orderOf(orderNo),
      );
    }
    return chargeOf(orderNo);
  };

  bank.handleMessage(
    toBank.openOrder,
    ({orderNo, amountFen, expiresAt, returnUrl, language}, {shouldReject}) => {
      const order: BankOrder = {
        orderNo,
        amountFen,
        state: shouldReject ? 'failed' : 'open',
      };
      entries.set(orderNo, {order, expiresAt, returnUrl, refunds: {}});
      return {
        cashierUrl: `${fakeServer.url}/cashier/${orderNo}?lang=${language}`,
      };
    },
  );
  bank.handleMessage(toBank.queryOrder, ({orderNo}) => orderOf(orderNo));
  bank.handleMessage(toBank.closeOrder, ({orderNo}) => {
    const order = orderOf(orderNo);
    return order.state === 'paid' ? order : save({...order, state: 'closed'});
  });
  bank.handleMessage(
    toBank.refund,
    ({orderNo, refundNo, amountFen}, {shouldReject}) => {
      const entry = entryOf(orderNo);
      if (shouldReject || entry.order.state !== 'paid') {
        return {state: 'refused' as const};
      }
      entries.set(orderNo, {
        ...entry,
        refunds: {[refundNo]: {amountFen, at: now()}, ...entry.refunds},
      });
      return {state: 'refunded' as const};
    },
  );

  fakeServer.servePage('/cashier', orderNo => {
    const {order, returnUrl} = entryOf(orderNo);
    return {
      returnUrl,
      ...cashierPage(order.amountFen, outcome => charge(orderNo, outcome)),
    };
  });

  fakeServer.addRoute(
    bankBackOffice.charge,
    ({paymentId, outcome, ...options}) => charge(paymentId, outcome, options),
  );
  fakeServer.addRoute(bankBackOffice.charged, ({paymentId}) =>
    chargeOf(paymentId),
  );
};
