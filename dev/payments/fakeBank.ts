import {requireFound} from '../../domain/errors';
import {toRegionalDate} from '../../domain/time';
import {
  fromBank,
  STATEMENT_PAGE_SIZE,
  toBank,
  type BankOrder,
  type StatementEntry,
} from '../../server/upstream/bank';
import type {FakeServer} from '../fakeServer/fakeServer';
import {bankBackOffice, cashierPage, type Charge} from './backOffice';

interface Entry {
  order: BankOrder;
  expiresAt: string;
  returnUrl: string;
  /** Keyed by refund number, so a retry under a different number shows as a double refund. */
  refunds: Record<string, {amountFen: number; refundedAt: string}>;
}

const toStatementEntries = ({order, refunds}: Entry): StatementEntry[] =>
  order.state === 'paid'
    ? [
        {
          kind: 'charge',
          orderNo: order.orderNo,
          amountFen: order.amountFen,
          postedAt: order.paidAt,
        },
        ...Object.values(refunds).map(({amountFen, refundedAt}) => ({
          kind: 'refund' as const,
          orderNo: order.orderNo,
          amountFen,
          postedAt: refundedAt,
        })),
      ]
    : [];

export const mountFakeBank = (fakeServer: FakeServer) => {
  const bank = fakeServer.createPartner('bank', 'bank');
  const server = bank.createClient(fromBank);
  const entries = fakeServer.createPersistentMap<Entry>('bank orders');
  const getTimestamp = () => fakeServer.clock.now().toISOString();
  const getEntry = (orderNo: string) => requireFound(entries.get(orderNo));

  const saveOrder = (order: BankOrder) => {
    entries.set(order.orderNo, {...getEntry(order.orderNo), order});
    return order;
  };

  const getOrder = (orderNo: string): BankOrder => {
    const {order, expiresAt} = getEntry(orderNo);
    return order.state === 'open' && getTimestamp() >= expiresAt
      ? {...order, state: 'closed'}
      : order;
  };

  const closeOrder = (orderNo: string) => {
    const order = getOrder(orderNo);
    return order.state === 'paid'
      ? order
      : saveOrder({...order, state: 'closed'});
  };

  const getCharge = (orderNo: string): Charge => {
    const {order, refunds} = getEntry(orderNo);
    return {
      chargedFen: order.state === 'paid' ? order.amountFen : 0,
      refundedFen: Object.values(refunds).reduce(
        (sum, {amountFen}) => sum + amountFen,
        0,
      ),
    };
  };

  const chargeOrder = async (
    orderNo: string,
    outcome: 'paid' | 'failed',
    {notices = 1, late = false} = {},
  ) => {
    const order = getOrder(orderNo);
    const result: BankOrder =
      outcome === 'paid'
        ? {paidAt: getTimestamp(), ...order, state: 'paid'}
        : {...order, state: 'failed'};
    // A payer whose card was declined can try another until the order expires.
    const isPayable =
      order.state !== 'closed' && getTimestamp() < getEntry(orderNo).expiresAt;
    if (order.state !== 'paid' && (isPayable || late)) {
      saveOrder(result);
    }
    for (let noticeIndex = 0; noticeIndex < notices; noticeIndex++) {
      // A `failed` notice after a successful charge simulates out-of-order delivery.
      await server.orderChanged(
        outcome === 'failed' ? result : getOrder(orderNo),
      );
    }
    return getCharge(orderNo);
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
  bank.handleMessage(toBank.queryOrder, ({orderNo}) => getOrder(orderNo));
  bank.handleMessage(toBank.closeOrder, ({orderNo}) => closeOrder(orderNo));
  bank.handleMessage(toBank.closeOrders, ({orderNos}) => ({
    orders: orderNos.filter(orderNo => entries.has(orderNo)).map(closeOrder),
  }));
  bank.handleMessage(
    toBank.refund,
    ({orderNo, refundNo, amountFen}, {shouldReject}) => {
      const entry = getEntry(orderNo);
      if (shouldReject || entry.order.state !== 'paid') {
        return {state: 'refused' as const};
      }
      const refund = entry.refunds[refundNo] ?? {
        amountFen,
        refundedAt: getTimestamp(),
      };
      entries.set(orderNo, {
        ...entry,
        refunds: {...entry.refunds, [refundNo]: refund},
      });
      return {state: 'refunded' as const, refundedAt: refund.refundedAt};
    },
  );
  bank.handleMessage(toBank.getStatement, ({date, cursor = '0'}) => {
    const statement = [...entries.values()]
      .flatMap(toStatementEntries)
      .filter(({postedAt}) => toRegionalDate(new Date(postedAt)) === date);
    const endIndex = Number(cursor) + STATEMENT_PAGE_SIZE;
    return {
      entries: statement.slice(Number(cursor), endIndex),
      nextCursor: endIndex < statement.length ? String(endIndex) : undefined,
    };
  });

  fakeServer.servePage('/cashier', orderNo => {
    const {order, returnUrl} = getEntry(orderNo);
    return {
      returnUrl,
      ...cashierPage(order.amountFen, outcome => chargeOrder(orderNo, outcome)),
    };
  });

  fakeServer.addRoute(
    bankBackOffice.charge,
    ({paymentId, outcome, ...options}) =>
      chargeOrder(paymentId, outcome, options),
  );
  fakeServer.addRoute(bankBackOffice.charged, ({paymentId}) =>
    getCharge(paymentId),
  );
};
