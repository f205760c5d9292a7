import {prepareStatement} from '../db/statements';
import type {Services} from '../services';
import {CLOSE_BATCH_SIZE} from '../upstream/bank';
import {ignoreUpstreamError} from '../upstream/upstreamError';
import type {Ledger} from './ledger';
import type {PaymentRow} from './rows';

type ExpiredPayment = Pick<PaymentRow, 'id' | 'amount_fen'>;

const HAS_OPEN_ORDER = "(status = 'created' or is_retryable)";

const selectExpiredPayments = prepareStatement<
  ExpiredPayment,
  {now: Date; offset: number}
>(`
  select id, amount_fen from payments where ${HAS_OPEN_ORDER} and expires_at <= :now
  order by expires_at limit ${CLOSE_BATCH_SIZE} offset :offset`);

// Waiting for a row that a charge has locked could deadlock, so the next pass takes it.
const markOrdersClosed = prepareStatement<{id: string}, {orders: string}>(`
  with locked as (
    select id, state from payments
    join jsonb_to_recordset(:orders) as orders ("orderNo" uuid, state text) on id = "orderNo"
    where ${HAS_OPEN_ORDER} for no key update of payments skip locked)
  update payments
  set status = case when status = 'created' then state else status end, is_retryable = false
  from locked where payments.id = locked.id
  returning payments.id`);

/**
 * Closes expired orders in batches, because the holds made at a slot release all expire together.
 * An order that a batch fails to close is left to its own job, which reports the failure.
 */
export const scheduleExpiry = (
  {db, clock, jobs, upstream}: Services,
  ledger: Ledger,
) => {
  /** Resolves to the number of `payments` whose order is no longer open. */
  const closeBatch = async (payments: ExpiredPayment[]) => {
    const amountsById = new Map(payments.map(row => [row.id, row.amount_fen]));
    const reply = await upstream.bank.closeOrders({
      orderNos: [...amountsById.keys()],
    });
    const orders = reply.orders.filter(
      ({orderNo, amountFen}) => amountsById.get(orderNo) === amountFen,
    );
    const closedRows = await markOrdersClosed(db, {
      orders: JSON.stringify(
        orders.filter(({state}) => state === 'closed' || state === 'failed'),
      ),
    });
    const paidOrders = orders.filter(({state}) => state === 'paid');
    for (const order of paidOrders) {
      await ledger.recordOrder(order);
    }
    return closedRows.length + paidOrders.length;
  };

  const closeExpiredOrders = async () => {
    const now = clock.now();
    let offset = 0;
    let payments: ExpiredPayment[];
    do {
      payments = await selectExpiredPayments(db, {now, offset});
      if (payments.length > 0) {
        offset += payments.length - (await closeBatch(payments));
      }
    } while (payments.length === CLOSE_BATCH_SIZE);
  };

  jobs.definePoller('close_expired_orders', () =>
    closeExpiredOrders().catch(ignoreUpstreamError),
  );
};
