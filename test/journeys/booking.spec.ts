import {bankBackOffice} from '../../dev/payments/backOffice';
import {generateIdNumber, generatePhone} from '../../dev/samples/people';
import {formatDate} from '../../domain/dateFormats';
import {DAY, MINUTE} from '../../domain/time';
import {expect, test} from '../support/browser';

const openPicker = async (app, department = 'General Practice') => {
  await app.choose('First People’s Hospital');
  await app.choose(department);
  await app.tap('See all doctors’ times');
};

/** A fee that no sample clinic charges marks the slot's row. */
const confirmOwnSlot = async ({app, page, stack}, feeFen, daysAhead = 3) => {
  const resident = await stack.resident();
  const slot = await stack.slot({feeFen, daysAhead});
  await app.openAs(resident);
  await app.choose('Book a doctor');
  await openPicker(app);
  await app.tap(new RegExp(`^${formatDate(slot.date, 'day', 'en')}`), 'radio');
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
  await app.open();
  await app.choose('Book a doctor');
  await app.signIn(phone);
  await openPicker(app, 'Cardiology');
  await app.tap(/left$/, 'radio');
  await app.tap(/^Book /);

  await app.field('Full name').fill('Chen Jing');
  await app.field('ID number').fill(generateIdNumber());
  await app.tap(/I agree to a face check/, 'checkbox');
  await app.tap('Start face check');
  await app.webView.getByRole('button', {name: 'Face matches'}).click();
  await app.tap('Continue');

  await app.choose('Add a patient');
  await app.field('Full name').fill('Chen Guifang');
  await app.field('ID number').fill(generateIdNumber('1948-09-02', '126'));
  await app.tap('Save');
  await expect(app.control(/Chen Guifang \(mother\)/, 'radio')).toBeChecked();
  await app.tap('Confirm and pay ¥15.00');
  await app.sees(/1[45]:\d\d left to pay/);
  await app.payAtBank();

  await expect(page.getByRole('img', {name: 'Check-in QR code'})).toBeVisible();
  await app.sees('Chen Guifang (mother)');
  await app.tap('Cancel');
  await app.sees('¥15.00 is refunded');
  await app.tap('Yes, cancel');
  await app.sees('¥15.00 has been refunded.');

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
  await app.openAs({phone: generatePhone()});
  await app.choose('Identity not verified');
  await app
    .field('ID number')
    .fill(right.slice(0, 17) + (right.endsWith('1') ? '2' : '1'));
  await app.sees('The check digit doesn’t match');
  await app.field('ID number').fill(right);
  await expect(app.text('The check digit doesn’t match')).toBeHidden();
});

test('losing the last place returns to the picker with "slot taken"', async ({
  app,
  page,
  stack,
}) => {
  const {slot} = await confirmOwnSlot({app, page, stack}, 7100);
  await stack.hold(await stack.resident(), slot);
  await app.tap(/^Confirm and pay/);
  await app.sees('slot taken');
  await expect(app.control('Day', 'radiogroup')).toBeVisible();
});

test('a hold that lapses on Pay is booked again in one tap', async ({
  app,
  page,
  stack,
}) => {
  const {resident} = await confirmOwnSlot({app, page, stack}, 7200);
  await app.tap(/^Confirm and pay/);
  await app.sees('left to pay');
  await stack.advance(15 * MINUTE);
  await app.tap('Book again');
  await app.payAtBank();
  await app.sees('Show this at check-in');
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
  await app.tap(/^Confirm and pay/);
  await app.sees('Service temporarily unavailable');
  await app.tap('Retry');
  await app.sees('left to pay');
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
  await app.sees('can’t be cancelled or refunded');
  await app.tap(/^Confirm and pay/);
  await app.payAtBank();
  await app.sees('Cancellation closed');
  await expect(app.control('Cancel')).toBeHidden();
});

test('a session that ends in mid-form leads to Sign-in and back to the same input', async ({
  app,
  stack,
}) => {
  const resident = await stack.resident();
  await app.openAs(resident);
  await app.tap('Profile');
  await app.choose('Saved patients');
  await app.tap('Add a patient');
  await app.field('Full name').fill('刘䶮');
  await app.field('ID number').fill(generateIdNumber());
  await stack.advance(7 * DAY);
  await app.tap('Save');
  await app.signIn(resident.phone);
  await expect(app.field('Full name')).toHaveValue('刘䶮');
  await app.tap('Save');
  await app.sees(/刘䶮 \(/);
});
