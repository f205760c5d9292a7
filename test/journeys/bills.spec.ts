import {createPaymentDriver} from '../server/payments/paymentDriver';
import {createApplicant, PAID_MATTER_ID} from '../support/applications';
import {expect, test} from '../support/browser';

const openSavedAccount = async (app, payer) => {
  await app.openSignedIn(payer);
  await app.tapRow('Pay Bills');
  await app.tapRow(payer.account.accountNo.slice(-4));
};

const listPayments = async payer =>
  (await payer.api.payments.listPayments({})).items;

test('acceptance check 8: a water account with 0 due has the Pay button disabled', async ({
  app,
  stack,
}) => {
  const {accountNo} = await createPaymentDriver(stack).setBill({dueFen: 0});
  await app.openSignedIn(await stack.createResident());
  await app.tapRow('Pay Bills');
  await app.tapRow('Water');
  await app.getField('Account number').fill(accountNo);
  await app.tapControl('Check bill');

  await app.expectText('no balance due');
  await expect(app.getControl('Pay')).toBeDisabled();
});

test('acceptance check 9: a mobile top-up of 50 shows a receipt and appears in history as paid', async ({
  app,
  stack,
}) => {
  await app.openSignedIn(await stack.createResident());
  await app.tapRow('Pay Bills');
  await app.tapRow('Mobile top-up');
  await app.getField('Number to top up').fill('+86 137 1234 5678');
  await app.tapControl('Check number');
  await app.tapControl('¥50.00', 'radio');
  await app.tapControl('Pay ¥50.00');
  await app.payAtBank();

  await expect(app.getControl('Receipt', 'heading')).toBeVisible();
  await app.tapRow('Payment history');
  await expect(
    app.getControl(/^Mobile top-up.*137\*{4}5678.*¥50\.00 Paid$/),
  ).toBeVisible();
});

test('closing the sheet and tapping Pay again resumes the payment', async ({
  app,
  stack,
}) => {
  const payer = await createPaymentDriver(stack).createPayer();
  await openSavedAccount(app, payer);
  await app.tapControl('Pay ¥19.90');
  await app.expectText('left to pay');
  await app.tapControl('Back');
  await app.expectText('isn’t finished');

  await app.tapControl('Pay ¥19.90');
  await app.payAtBank();

  await app.expectText('Receipt number');
  expect(await listPayments(payer)).toMatchObject([{status: 'paid'}]);
});

test('resuming a top-up that was charged in the meantime shows its receipt', async ({
  app,
  stack,
}) => {
  const {createTopUpPayer, chargePayment} = createPaymentDriver(stack);
  const payer = await createTopUpPayer();
  const payment = await payer.createPayment(5000);
  await openSavedAccount(app, payer);
  await app.expectText('isn’t finished');
  await chargePayment(payment);

  await app.tapControl('Pay ¥50.00');

  await app.expectText('Receipt number');
  expect(await listPayments(payer)).toHaveLength(1);
});

test('an amount that changes before payment must be confirmed again', async ({
  app,
  page,
  stack,
}) => {
  const {createPayer, setBill} = createPaymentDriver(stack);
  const payer = await createPayer();
  await openSavedAccount(app, payer);
  await page.route(
    '**/api/payments',
    async route => {
      await setBill({...payer.account, dueFen: 2500});
      await route.continue();
    },
    {times: 1},
  );

  await app.tapControl('Pay ¥19.90');

  await app.expectText('The amount due has changed to ¥25.00');
  await app.tapControl('Pay ¥25.00');
  await app.expectText('left to pay');
  expect(await listPayments(payer)).toMatchObject([{amountFen: 2500}]);
});

test('the receipt shows the refund when the utility rejects a paid bill', async ({
  app,
  stack,
}) => {
  await openSavedAccount(app, await createPaymentDriver(stack).createPayer());
  await stack.setFault('utilities', 'refuse');
  await app.tapControl('Pay ¥19.90');
  await app.payAtBank();

  await app.expectText('The provider didn’t accept this payment.');
  await app.expectText('¥19.90 has been refunded.');
});

test('the history filters visit fees and matter fees, and their receipts open the subject', async ({
  app,
  stack,
}) => {
  const resident = await createApplicant(stack);
  const applicationId = await resident.createApplication(
    'submitted',
    PAID_MATTER_ID,
  );
  await stack.completePayment(resident, 'matter_fee', applicationId);
  await stack.createPaidBooking(resident, await stack.createSlot());
  const [visitFee, matterFee] = await listPayments(resident);
  await app.openSignedIn(resident);
  await app.tapRow('Pay Bills');
  await app.tapRow('Payment history');

  await app.tapRow(visitFee.title);
  await app.tapRow('View appointment');
  await app.expectText('Show this at check-in');
  await app.tapControl('Back');
  await app.tapControl('Back');

  await app.tapControl('Services', 'radio');
  await app.expectText(matterFee.title);
  await expect(app.getText(visitFee.title)).toBeHidden();
  await app.tapRow(matterFee.title);
  await app.tapRow('View application');
  await app.expectText('Submitted');
});
