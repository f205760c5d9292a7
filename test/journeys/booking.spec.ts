import {bankBackOffice} from '../../dev/payments/backOffice';
import {generateIdNumber, generatePhone} from '../../dev/samples/people';
import {MINUTE} from '../../domain/time';
import {expect, test} from '../support/browser';
import {
  generateUniqueFee,
  openSlotPicker,
  tapSlot,
} from '../support/hospitalScreens';

const openConfirmation = async (app, stack, daysAhead = 3) => {
  const resident = await stack.createResident();
  const slot = await stack.createSlot({feeFen: generateUniqueFee(), daysAhead});
  await app.openSignedIn(resident);
  await app.tapRow('Book a doctor');
  await openSlotPicker(app);
  await tapSlot(app, 'Book', slot);
  return {resident, slot};
};

test('a newcomer signs in, verifies, books for her mother, pays, shows the code, cancels and is refunded', async ({
  app,
  page,
  stack,
}) => {
  const phone = generatePhone();
  await app.openApp();
  await app.tapRow('Book a doctor');
  await app.signIn(phone);
  await openSlotPicker(app, 'Cardiology');
  await app.tapControl(/left$/, 'radio');
  await app.tapControl(/^Book .*¥15.00$/);

  await app.getField('Full name').fill('Chen Jing');
  await app.getField('ID number').fill(generateIdNumber());
  await app.tapControl(/I agree to a face check/, 'checkbox');
  await app.tapControl('Start face check');
  await app.webView.getByRole('button', {name: 'Face matches'}).click();
  await app.tapControl('Continue');
  await app.tapControl('Agree and continue');

  await app.tapRow('Add a patient');
  await app.getField('Full name').fill('Chen Guifang');
  await app.getField('ID number').fill(generateIdNumber('1948-09-02', '126'));
  await app.tapControl('Save');
  await expect(
    app.getControl(/Chen Guifang \(mother\)/, 'radio'),
  ).toBeChecked();
  await app.tapControl('Confirm and pay ¥15.00');
  await app.expectText(/1[45]:\d\d left to pay/);
  await app.payAtBank();

  await expect(page.getByRole('img', {name: 'Check-in QR code'})).toBeVisible();
  await app.expectText('Chen Guifang (mother)');
  await app.tapControl('Cancel');
  await app.expectText('¥15.00 is refunded');
  await app.tapControl('Yes, cancel');
  await app.expectText('¥15.00 has been refunded.');

  const payment = await stack
    .db('payments')
    .join('users', 'users.id', 'user_id')
    .where({phone})
    .first('payments.id');
  expect(
    await stack.callBackOffice(bankBackOffice.charged, {paymentId: payment.id}),
  ).toEqual({chargedFen: 1500, refundedFen: 1500});
});

test('losing the last place returns to the picker with "slot taken"', async ({
  app,
  stack,
}) => {
  const {slot} = await openConfirmation(app, stack);
  await stack.createHold(await stack.createResident(), slot);
  await app.tapControl(/^Confirm and pay/);
  await app.expectText('slot taken');
  await expect(app.getControl('Day', 'radiogroup')).toBeVisible();
});

test('a hold that expires on Pay is booked again in one tap', async ({
  app,
  stack,
}) => {
  const {resident} = await openConfirmation(app, stack);
  await app.tapControl(/^Confirm and pay/);
  await app.expectText('left to pay');
  await stack.advanceClock(15 * MINUTE);
  await app.tapControl('Book again');
  await app.payAtBank();
  await app.expectText('Show this at check-in');
  const {items} = await resident.api.hospitals.listAppointments({});
  expect(items.map(({status}) => status)).toEqual(['booked', 'expired']);
});

test('retrying after a lost reply books once', async ({app, page, stack}) => {
  const {resident} = await openConfirmation(app, stack);
  await page.route(
    '**/api/appointments',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await app.tapControl(/^Confirm and pay/);
  await app.expectText('Service temporarily unavailable');
  await app.tapControl('Retry');
  await app.expectText('left to pay');
  expect(
    (await resident.api.hospitals.listAppointments({})).items,
  ).toHaveLength(1);
});

test('a visit past its cancellation deadline warns before payment and has no Cancel button', async ({
  app,
  stack,
}) => {
  await openConfirmation(app, stack, 0);
  await app.expectText('can’t be cancelled or refunded');
  await app.tapControl(/^Confirm and pay/);
  await app.payAtBank();
  await app.expectText('Cancellation closed');
  await expect(app.getControl('Cancel')).toBeHidden();
});
