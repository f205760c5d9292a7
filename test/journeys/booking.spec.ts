import {bankBackOffice} from '../../dev/payments/backOffice';
import {generateIdNumber, generatePhone} from '../../dev/samples/people';
import {formatDate} from '../../domain/dateFormats';
import {DAY, MINUTE} from '../../domain/time';
import {expect, test} from '../support/browser';

const openPicker = async (app, department = 'General Practice') => {
  await app.tapRow('First People’s Hospital');
  await app.tapRow(department);
  await app.tapControl('See all doctors’ times');
};

/** A fee that no sample clinic charges marks the slot's row. */
const confirmOwnSlot = async ({app, page, stack}, feeFen, daysAhead = 3) => {
  const resident = await stack.createResident();
  const slot = await stack.createSlot({feeFen, daysAhead});
  await app.openSignedIn(resident);
  await app.tapRow('Book a doctor');
  await openPicker(app);
  await app.tapControl(
    new RegExp(`^${formatDate(slot.date, 'day', 'en')}`),
    'radio',
  );
  const book = page.getByRole('button', {name: /^Book /});
  await page
    .locator('div', {hasText: `¥${feeFen / 100}.00`, has: book})
    .last()
    .locator(book)
    .click();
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
  await openPicker(app, 'Cardiology');
  await app.tapControl(/left$/, 'radio');
  await app.tapControl(/^Book /);

  await app.getField('Full name').fill('Chen Jing');
  await app.getField('ID number').fill(generateIdNumber());
  await app.tapControl(/I agree to a face check/, 'checkbox');
  await app.tapControl('Start face check');
  await app.webView.getByRole('button', {name: 'Face matches'}).click();
  await app.tapControl('Continue');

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
  ).toEqual({
    chargedFen: 1500,
    refundedFen: 1500,
  });
});

test('acceptance check 2: an ID number whose check digit is wrong is rejected inline', async ({
  app,
}) => {
  const right = generateIdNumber();
  await app.openSignedIn({phone: generatePhone()});
  await app.tapRow('Identity not verified');
  await app
    .getField('ID number')
    .fill(right.slice(0, 17) + (right.endsWith('1') ? '2' : '1'));
  await app.expectText('The check digit doesn’t match');
  await app.getField('ID number').fill(right);
  await expect(app.getText('The check digit doesn’t match')).toBeHidden();
});

test('losing the last place returns to the picker with "slot taken"', async ({
  app,
  page,
  stack,
}) => {
  const {slot} = await confirmOwnSlot({app, page, stack}, 7100);
  await stack.createHold(await stack.createResident(), slot);
  await app.tapControl(/^Confirm and pay/);
  await app.expectText('slot taken');
  await expect(app.getControl('Day', 'radiogroup')).toBeVisible();
});

test('a hold that lapses on Pay is booked again in one tap', async ({
  app,
  page,
  stack,
}) => {
  const {resident} = await confirmOwnSlot({app, page, stack}, 7200);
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
  const {resident} = await confirmOwnSlot({app, page, stack}, 7300);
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

test('a visit that can no longer be cancelled says so first, and then has no Cancel', async ({
  app,
  page,
  stack,
}) => {
  await confirmOwnSlot({app, page, stack}, 7400, 0);
  await app.expectText('can’t be cancelled or refunded');
  await app.tapControl(/^Confirm and pay/);
  await app.payAtBank();
  await app.expectText('Cancellation closed');
  await expect(app.getControl('Cancel')).toBeHidden();
});

test('a session that ends in mid-form leads to Sign-in and back to the same input', async ({
  app,
  stack,
}) => {
  const resident = await stack.createResident();
  await app.openSignedIn(resident);
  await app.tapControl('Profile');
  await app.tapRow('Saved patients');
  await app.tapControl('Add a patient');
  await app.getField('Full name').fill('刘䶮');
  await app.getField('ID number').fill(generateIdNumber());
  await stack.advanceClock(7 * DAY);
  await app.tapControl('Save');
  await app.signIn(resident.phone);
  await expect(app.getField('Full name')).toHaveValue('刘䶮');
  await app.tapControl('Save');
  await app.expectText(/刘䶮 \(/);
});
