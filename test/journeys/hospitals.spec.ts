import {formatDate} from '../../domain/dateFormats';
import {formatMoney} from '../../domain/money';
import {expect, test} from '../support/browser';
import {
  addPatient,
  cancelAppointment,
  getAppointment,
  stopSlot,
} from '../support/hospitals';
import {
  generateUniqueFee,
  matchSlotButton,
  openSlotPicker,
  tapSlot,
} from '../support/hospitalScreens';

const createBooking = async (stack, daysAhead = 3) => {
  const resident = await stack.createResident();
  const mother = await addPatient(resident, {name: 'Chen Guifang'});
  const slot = await stack.createSlot({feeFen: generateUniqueFee(), daysAhead});
  const booking = await stack.createPaidBooking(resident, slot, mother.id);
  return {resident, slot, booking};
};

const openAppointment = async (app, resident) => {
  await app.openSignedIn(resident);
  await app.tapRow('for Chen Guifang');
};

test('the earliest slot is found by pinyin, filtered by district and day, and booked', async ({
  app,
  stack,
}) => {
  const slot = await stack.createSlot({
    feeFen: generateUniqueFee(),
    daysAhead: 6,
  });
  await app.openSignedIn(await stack.createResident());
  await app.tapRow('Book a doctor');
  await app.tapRow('Find the earliest slot');
  await app.getField('Specialty or doctor').fill('quanke');
  await app.expectText('Second People’s Hospital');

  await app.tapControl('All districts');
  await app.tapControl('Lakeside District', 'radio');
  await expect(app.getText('Second People’s Hospital')).toBeHidden();
  await app.tapControl('Any day');
  await app.tapControl(formatDate(slot.date, 'day', 'en'), 'radio');
  await app.tapControl(matchSlotButton('Book', slot));
  await app.tapControl(/^Confirm and pay/);
  await app.expectText('left to pay');
});

test('a resident joins a waitlist, is offered a cancelled place and pays for it', async ({
  app,
  stack,
}) => {
  const slot = await stack.createSlot({feeFen: generateUniqueFee()});
  const holder = await stack.createResident();
  const hold = await stack.createHold(holder, slot);
  await app.openSignedIn(await stack.createResident());
  await app.tapRow('Book a doctor');
  await openSlotPicker(app);
  await tapSlot(app, 'Join waitlist', slot);
  await app.tapControl('Join waitlist');
  await app.expectText('Number 1 in line');

  await cancelAppointment(holder, hold);
  for (let screenCount = 0; screenCount < 4; screenCount++) {
    await app.tapControl('Back');
  }
  await app.tapRow('My waitlists');
  await app.tapControl(/^Accept and pay/);
  await app.payAtBank();
  await app.expectText('Show this at check-in');
});

test('a booking moves to another day and keeps its payment', async ({
  app,
  stack,
}) => {
  const {resident, slot, booking} = await createBooking(stack);
  const newSlot = await stack.createSlot({feeFen: slot.feeFen, daysAhead: 5});
  await stack.createSlot({feeFen: generateUniqueFee()});
  await openAppointment(app, resident);

  await app.tapControl('Change time');
  await app.expectText('Different fee');
  await tapSlot(app, 'Choose', newSlot);
  await app.tapControl('Yes, move it');

  await app.expectText('Show this at check-in');
  await app.expectText(formatDate(newSlot.date, 'day', 'en'));
  expect(await getAppointment(resident, booking)).toMatchObject({
    slotId: newSlot.id,
    paymentId: booking.paymentId,
  });
});

test('a cancelled clinic shows its refund and leads to alternatives in one tap', async ({
  app,
  stack,
}) => {
  const {resident, slot} = await createBooking(stack, 0);
  await stopSlot(stack, slot);
  await openAppointment(app, resident);
  await app.expectText('Cancelled by the hospital');
  await app.expectText(`${formatMoney(slot.feeFen)} has been refunded.`);

  await app.tapControl('Find another time');

  await app.tapControl(/^Book .*¥/);
  await expect(app.getControl(/Chen Guifang/, 'radio')).toBeChecked();
});

test.describe('beside the back office', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test('reminders are scheduled for a booking and removed when it is cancelled', async ({
    app,
    page,
    stack,
  }) => {
    const {resident} = await createBooking(stack);
    await openAppointment(app, resident);
    const reminders = page.getByText(/Scheduled: You have an appointment/);
    await expect(reminders).toHaveText([/tomorrow/, /today/]);

    await app.tapControl('Cancel');
    await app.tapControl('Yes, cancel');

    await expect(reminders).toHaveCount(0);
  });

  test('stopping a clinic closes the payment sheet of its hold', async ({
    app,
    page,
    stack,
  }) => {
    const resident = await stack.createResident({fullName: 'Chen Guifang'});
    const slot = await stack.createSlot({
      feeFen: generateUniqueFee(),
      daysAhead: 2,
    });
    await stack.createHold(resident, slot);
    await openAppointment(app, resident);
    await app.tapControl(/^Pay ¥/);

    await page
      .getByRole('listitem')
      .filter({hasText: formatMoney(slot.feeFen)})
      .getByRole('button', {name: 'Stop', exact: true})
      .click();

    await app.expectText('Cancelled by the hospital');
  });
});

test('the detail shows the address, hours and phone, and shares them as text', async ({
  app,
  page,
  stack,
}) => {
  const {resident, booking} = await createBooking(stack, 0);
  const details = [
    '88 Jiefang Road',
    '08:00–12:00',
    '0500-8700 1000',
    booking.checkInCode.slice(4),
  ];
  let sharedText;
  page.on('dialog', dialog => {
    sharedText = dialog.message();
    return dialog.dismiss();
  });
  await openAppointment(app, resident);

  await app.tapControl('Share with a relative');

  for (const detail of details) {
    await app.expectText(detail);
    await expect.poll(() => sharedText).toContain(detail);
  }
});

test('"Book again" on a past visit reaches the payment sheet in 3 taps, for the same patient and doctor', async ({
  app,
  stack,
}) => {
  const {resident, slot, booking} = await createBooking(stack, 0);
  await stack.resetToNextMorning();
  await stack.createSlot();
  await app.openSignedIn(resident);
  await app.tapRow('Book a doctor');
  await app.tapRow('My appointments');
  await app.tapControl('Past', 'radio');
  await app.tapRow('for Chen Guifang');

  await app.tapControl('Book again');
  await app.tapControl(/^Book .*¥/);
  await app.tapControl(/^Confirm and pay/);

  await app.expectText('left to pay');
  const {items} = await resident.api.hospitals.listAppointments({
    when: 'upcoming',
  });
  expect(items).toMatchObject([
    {patientId: booking.patientId, slot: {doctorId: slot.doctorId}},
  ]);
});
