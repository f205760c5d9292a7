import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {generateIdNumber} from '../../../dev/samples/people';
import {addDays, HOUR} from '../../../domain/time';
import {joinWaitlist, setCapacity} from '../../support/hospitals';
import {
  generateUniqueFee,
  matchDayButton,
  matchSlotButton,
} from '../../support/hospitalScreens';
import {
  advanceTimers,
  renderApp,
  tapControl,
  typeText,
} from '../../support/renderApp';

/** Signs in at 09:00 with a paid morning visit 3 days ahead. */
const renderWithBooking = async (options?) => {
  const app = await renderApp(options);
  const resident = await app.createResident();
  const slot = await app.createSlot({feeFen: generateUniqueFee()});
  await app.createPaidBooking(resident, slot);
  await app.signInFromHome(resident.phone);
  await tapControl(/General Practice, for/);
  return {app, resident, slot};
};

const getHoursUntilReminders = app =>
  app.phone.devices.localNotifications.scheduled.map(({triggerAt}) =>
    Math.round((triggerAt - Date.now()) / HOUR),
  );

const chooseNewSlot = async slot => {
  await tapControl('Change time');
  await tapControl(matchDayButton(slot), 'radio');
  await tapControl(matchSlotButton('Choose', slot));
};

describe('reminders', () => {
  test('follow the server’s clock and move with the booking', async () => {
    const {app, slot} = await renderWithBooking();
    expect(getHoursUntilReminders(app)).toEqual([54, 70]);

    await chooseNewSlot(
      await app.createSlot({feeFen: slot.feeFen, daysAhead: 4}),
    );
    await tapControl('Yes, move it');
    await advanceTimers(100);

    expect(getHoursUntilReminders(app)).toEqual([78, 94]);
  });

  test('remain after a cold start without a session', async () => {
    const {app} = await renderWithBooking();

    await app.restartApp();
    await advanceTimers(100);

    expect(getHoursUntilReminders(app)).toEqual([54, 70]);
  });

  test('are removed on cancellation even if the list cannot be refetched', async () => {
    let isListAvailable = true;
    const {app} = await renderWithBooking({
      decorateApi: api => ({
        ...api,
        hospitals: {
          ...api.hospitals,
          listAppointments: (...args) =>
            isListAvailable
              ? api.hospitals.listAppointments(...args)
              : Promise.reject(new Error('timeout')),
        },
      }),
    });
    isListAvailable = false;

    await tapControl('Cancel');
    await tapControl('Yes, cancel');
    await advanceTimers(100);

    expect(getHoursUntilReminders(app)).toEqual([]);
  });
});

test('losing the new place says that the booking is unchanged', async () => {
  const {app, slot} = await renderWithBooking();
  const newSlot = await app.createSlot({feeFen: slot.feeFen, daysAhead: 4});
  await chooseNewSlot(newSlot);

  await app.createHold(await app.createResident(), newSlot);
  await tapControl('Yes, move it');

  expect(
    await screen.findByText(/slot taken\sYour booking hasn’t changed/),
  ).toBeVisible();
});

test('the phone row dials the hospital', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderWithBooking();

  await tapControl(/Hospital enquiries/);

  expect(openUrl).toHaveBeenCalledWith('tel:050087001000');
});

const renderWithOffer = async (options?) => {
  const app = await renderApp(options);
  const resident = await app.createResident();
  const slot = await app.createSlot({remaining: 0});
  await joinWaitlist(resident, slot);
  await setCapacity(app, slot, 1);
  await app.signInFromHome(resident.phone);
  await tapControl(/A place is kept for you until/);
};

test('an accepted offer whose reply is lost reaches payment on retry', async () => {
  const deliverReply = jest
    .fn(async reply => reply)
    .mockRejectedValueOnce(new Error('timeout'));
  await renderWithOffer({
    decorateApi: api => ({
      ...api,
      hospitals: {
        ...api.hospitals,
        createAppointment: (...args) =>
          api.hospitals.createAppointment(...args).then(deliverReply),
      },
    }),
  });

  await tapControl(/^Accept and pay/);
  await advanceTimers(100);
  await tapControl('Retry');

  expect(await screen.findByText(/left to pay/)).toBeVisible();
});

test('an offer can be declined', async () => {
  await renderWithOffer();

  await tapControl('Decline');
  await tapControl('Yes, decline');

  expect(await screen.findByText('You aren’t on any waitlist')).toBeVisible();
});

test('a child under 14 is saved only with a guardian’s consent', async () => {
  const app = await renderApp();
  await app.signInFromHome((await app.createResident()).phone);
  await tapControl('Profile');
  await tapControl(/Saved patients/);
  await tapControl('Add a patient');
  await typeText('Full name', '陈小雨');
  await typeText(
    'ID number',
    generateIdNumber(addDays(await app.getToday(), -1000)),
  );

  await tapControl('Save');
  expect(await screen.findByText(/needs a guardian’s consent/)).toBeVisible();

  await tapControl(/I am this child’s guardian/, 'checkbox');
  await tapControl('Save');
  expect(await screen.findByText(/陈小雨 \(/)).toBeVisible();
});
