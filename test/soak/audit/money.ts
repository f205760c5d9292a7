import {isReportedVisit} from './bookings';
import {checkEach, compareMaps, groupBy, sumValues} from './collections';

export const listCharges = ({partners}) =>
  [...partners.bankOrders.values()]
    .filter(({order}) => order.state === 'paid')
    .map(({order, refunds}) => {
      const refundedFen = sumValues(
        Object.values(refunds).map(({amountFen}) => amountFen),
      );
      return {
        id: order.orderNo,
        paidAt: new Date(order.paidAt),
        chargedFen: order.amountFen,
        refundedFen,
        retainedFen: order.amountFen - refundedFen,
      };
    });

/** What the client asked to pay for, by payment id. */
const indexPaymentRequests = ({getCalls}) =>
  new Map(getCalls('createPayment').map(({input, reply}) => [reply.id, input]));

/** `[subjectId, amountFen]` for everything that a partner delivered, by payment purpose. */
export const listDeliveries = ({database, partners}) => ({
  appointment: [...database.appointments.values()]
    .filter(
      row => partners.hospitalBookings.has(row.id) || isReportedVisit(row),
    )
    .map(row => [row.id, partners.hospitalSlots.get(row.slot_id).feeFen]),
  bill: [...partners.utilityCredits],
  matter_fee: [...partners.portalCases]
    .filter(([, {status}]) => status !== 'rejected' && status !== 'withdrawn')
    .map(([id, {paidFen}]) => [id, paidFen]),
});

const checkRetainedMoney = snapshot => {
  const requests = indexPaymentRequests(snapshot);
  const chargesBySubject = groupBy(listCharges(snapshot), ({id}) => {
    const {purpose, refId} = requests.get(id);
    return `${purpose} ${purpose === 'bill' ? id : refId}`;
  });
  const retained = Array.from(chargesBySubject, ([subject, charges]) => [
    subject,
    sumValues(charges.map(({retainedFen}) => retainedFen)),
  ]);
  const delivered = Object.entries(listDeliveries(snapshot)).flatMap(
    ([purpose, deliveries]) =>
      deliveries.map(([id, amountFen]) => [`${purpose} ${id}`, amountFen]),
  );
  const isNonZero = ([, amountFen]) => amountFen !== 0;
  return compareMaps({
    'bank retained': new Map(retained.filter(isNonZero)),
    'partner delivered': new Map(delivered.filter(isNonZero)),
  });
};

const checkLedger = snapshot =>
  compareMaps({
    bank: new Map(
      listCharges(snapshot).map(({id, chargedFen, refundedFen}) => [
        id,
        {chargedFen, refundedFen},
      ]),
    ),
    ledger: new Map(
      [...snapshot.database.payments.values()]
        .filter(({status}) => status === 'paid' || status === 'refunded')
        .map(({id, status, amount_fen: chargedFen}) => [
          id,
          {chargedFen, refundedFen: status === 'refunded' ? chargedFen : 0},
        ]),
    ),
  });

const checkPaymentsAreFinal = ({database}) =>
  checkEach(
    database.payments.values(),
    row =>
      (row.status === 'created' ||
        row.refund_pending ||
        row.credit_status === 'pending') &&
      JSON.stringify(row),
  );

/** Each account belongs to one scenario, whose residents intend to pay one amount once. */
const checkSingleCredit = ({partners, getCalls}) => {
  const getAccountKey = ({type, accountNo}) => `${type}:${accountNo}`;
  const keysBySavedId = new Map(
    getCalls('addAccount').map(({input, reply}) => [
      reply.id,
      getAccountKey(input),
    ]),
  );
  const intendedAmounts = new Map(
    getCalls('createPayment')
      .filter(({input}) => input.purpose === 'bill')
      .map(({input}) => [keysBySavedId.get(input.refId), input.amountFen]),
  );
  return checkEach(getCalls('setBill'), ({input}) => {
    const key = getAccountKey(input);
    const creditedFen = input.dueFen - partners.utilityAccounts.get(key).dueFen;
    const intendedFen = intendedAmounts.get(key);
    return (
      ![0, intendedFen].includes(creditedFen) &&
      `${key}: credited ${creditedFen} fen, intended ${intendedFen}`
    );
  });
};

const checkExpiredHolds = snapshot => {
  const {database, getCalls} = snapshot;
  const requests = indexPaymentRequests(snapshot);
  const closedIds = new Set(
    getCalls('closePayment')
      .filter(({reply}) => reply.status === 'closed')
      .map(({reply}) => reply.id),
  );
  const chargesByRefId = groupBy(
    listCharges(snapshot).filter(({id}) => !closedIds.has(id)),
    ({id}) => requests.get(id).refId,
  );
  return checkEach(
    [...database.appointments.values()].filter(row => row.status === 'expired'),
    ({id, hold_expires_at: deadline}) =>
      chargesByRefId.get(id)?.some(({paidAt}) => paidAt <= deadline) &&
      `${id}: expired although it was paid before its deadline`,
  );
};

const checkAcknowledgedPayments = ({partners, getCalls}) =>
  checkEach(
    getCalls('createPayment', 'getPayment', 'closePayment'),
    ({name, reply: {id, status, amountFen}}) => {
      const {order, refunds} = partners.bankOrders.get(id);
      const isConfirmed = {
        paid: order.state === 'paid',
        refunded: Object.keys(refunds).length > 0,
      };
      return (
        (amountFen !== order.amountFen || isConfirmed[status] === false) &&
        `${id}: ${name} replied ${status} for ${amountFen} fen, bank ${JSON.stringify(order)}`
      );
    },
  );

export const MONEY_CHECKS = {
  'every fen charged is a booking, a credit, a fee or a refund':
    checkRetainedMoney,
  'the ledger equals the bank’s charges and refunds': checkLedger,
  'no payment, refund or credit is left pending': checkPaymentsAreFinal,
  'no bill or top-up was credited twice': checkSingleCredit,
  'no hold that was paid in time expired': checkExpiredHolds,
  'every payment status sent to a client was true': checkAcknowledgedPayments,
};
