import {createCheckout} from '../../../server/payments/checkout';
import {matchApiError} from '../../support/apiDriver';
import {getOutcome} from '../../support/hospitals';
import {waitUntil} from '../../support/waitUntil';
import {setUpServerWithProxy} from './partnerProxy';
import {createPaymentDriver, DUE_FEN, waitForPaymentRow} from './paymentDriver';

const {stack, proxy} = setUpServerWithProxy('bank');
const {createPayer, chargePayment, getCharge, getCredit} =
  createPaymentDriver(stack);

let payer;

beforeEach(async () => {
  payer = await createPayer();
});

const declinePayment = payment => chargePayment(payment, {outcome: 'failed'});

test('a declined order cannot be charged after its hold is cancelled', async () => {
  const hold = await stack.createHold(payer, await stack.createSlot());
  const payment = await payer.api.payments.createPayment({
    purpose: 'appointment',
    refId: hold.id,
  });
  await declinePayment(payment);

  await payer.api.hospitals.cancelAppointment({id: hold.id});
  await payer.getPayment(payment);

  expect(await chargePayment(payment)).toMatchObject({chargedFen: 0});
});

test('a charge on a released payment is refunded although its order was still open', async () => {
  const payment = await payer.createPayment();
  proxy.intercept('order.close', () => Promise.reject(new Error('Dropped')));
  await payer.api.bills.removeAccount({id: payer.account.id});

  await chargePayment(payment);

  await waitForPaymentRow(stack, payment, {status: 'refunded'});
  expect(await getCredit(payment)).toEqual({creditedFen: 0});
});

test('a quote of zero opens no order', async () => {
  const bank = {openOrder: jest.fn()};
  const payable = {getQuote: async () => ({amountFen: 0})};
  const openPayment = createCheckout(
    {upstream: {bank}},
    new Map([['matter_fee', payable]]),
  );

  await expect(openPayment({purpose: 'matter_fee'}, {})).rejects.toMatchObject({
    code: 'nothing_to_pay',
  });
  expect(bank.openOrder).not.toHaveBeenCalled();
});

describe('deleting an account with a declined order', () => {
  let payment;

  beforeEach(async () => {
    payment = await payer.createPayment();
    await declinePayment(payment);
  });

  const deleteAccount = () => payer.api.privacy.deleteAccount({});

  test('refunds a later charge', async () => {
    await deleteAccount();

    await chargePayment(payment);

    await waitForPaymentRow(stack, payment, {status: 'refunded'});
  });

  test('credits or refunds a concurrent charge', async () => {
    await Promise.all([getOutcome(deleteAccount()), chargePayment(payment)]);

    await waitUntil(async () => {
      const {creditedFen} = await getCredit(payment);
      const {refundedFen} = await getCharge(payment);
      expect(creditedFen + refundedFen).toBe(DUE_FEN);
    });
  });

  test('is rejected without waiting while a charge has locked the payment', async () => {
    await stack.db.transaction(async trx => {
      await trx('payments').where({id: payment.id}).forNoKeyUpdate();

      await expect(deleteAccount()).rejects.toMatchObject({status: 409});
    });
  });
});

describe('a resident who keeps reopening a payment for another’s account', () => {
  const reopenPayment = async unpaidCount => {
    const otherPayer = await createPayer(payer.account);
    for (let index = 0; index < unpaidCount; index++) {
      await otherPayer.closePayment(await otherPayer.createPayment());
    }
    return otherPayer.createPayment();
  };

  test('blocks it with the third payment', async () => {
    await reopenPayment(2);

    await expect(payer.createPayment()).rejects.toMatchObject(
      matchApiError(409, 'payment_in_progress'),
    );
  });

  test('has the fourth payment closed by the next checkout', async () => {
    const blockingPayment = await reopenPayment(3);

    expect(await payer.createPayment()).toMatchObject({status: 'created'});
    expect(await chargePayment(blockingPayment)).toMatchObject({chargedFen: 0});
  });
});
