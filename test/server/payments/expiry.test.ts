import {MINUTE} from '../../../domain/time';
import {createMany} from '../../support/hospitals';
import {setUpServerWithProxy} from './partnerProxy';
import {createPaymentDriver, waitForPaymentRow} from './paymentDriver';

const {stack, proxy} = setUpServerWithProxy('bank');
const {createPayer, chargePayment} = createPaymentDriver(stack);

let payment;
let otherPayment;

const dropMessage = () => Promise.reject(new Error('Message dropped'));

beforeEach(async () => {
  [payment, otherPayment] = await createMany(2, async () =>
    (await createPayer()).createPayment(),
  );
  proxy.intercept('order.close', dropMessage);
});

const overrideClosedOrder = overrides =>
  proxy.intercept('orders.close', async forward => ({
    orders: (await forward()).orders.map(order =>
      order.orderNo === payment.id ? {...order, ...overrides} : order,
    ),
  }));

const expirePayments = async () => {
  await stack.advanceClock(15 * MINUTE);
  await waitForPaymentRow(stack, otherPayment, {status: 'closed'});
};

test('orders that expire together are closed with one message', async () => {
  await expirePayments();

  expect(proxy.getMessages('orders.close')).toContainEqual({
    orderNos: expect.arrayContaining([payment.id, otherPayment.id]),
  });
});

test('a charge that the batch finds is accepted', async () => {
  await chargePayment(payment, {notices: 0});

  await expirePayments();

  await waitForPaymentRow(stack, payment, {
    status: 'paid',
    refund_pending: false,
  });
});

test.each(['closed', 'failed'])(
  'a declined order is final once the batch reports it as %s',
  async state => {
    await chargePayment(payment, {outcome: 'failed'});
    await waitForPaymentRow(stack, payment, {is_retryable: true});
    overrideClosedOrder({state});

    await expirePayments();

    await waitForPaymentRow(stack, payment, {
      status: 'failed',
      is_retryable: false,
    });
  },
);

test.each([{amountFen: 1}, {state: 'open'}])(
  'an order reported with %j stays in progress',
  async overrides => {
    overrideClosedOrder(overrides);

    await expirePayments();

    await waitForPaymentRow(stack, payment, {status: 'created'});
  },
);

test('an order is closed individually if the batch fails', async () => {
  proxy.restore('order.close');
  proxy.intercept('orders.close', dropMessage);

  await stack.advanceClock(16 * MINUTE);

  await waitForPaymentRow(stack, payment, {status: 'closed'});
});
