import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {hospitalBackOffice} from '../../../dev/hospitals/backOffice';
import {MINUTE} from '../../../domain/time';
import {ApiError} from '../../../src/network/apiError';
import {advanceTimers, renderApp, tapControl} from '../../support/renderApp';

const ALERTS_SWITCH = /^Alerts on this phone/;

const returnToForeground = async () => {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'change')
    .map(([, listener]) => listener);
  for (const state of ['background', 'active']) {
    await act(async () => listeners.forEach(listener => listener(state)));
  }
  await advanceTimers(100);
};

/** Renders the app, signed out, for a resident who has one notification. `apiOverrides` can be filled in later. */
const setUpApp = async (apiOverrides = {}) => {
  AppState.addEventListener.mockClear();
  const app = await renderApp({
    decorateApi: api => ({
      ...api,
      notifications: Object.fromEntries(
        Object.entries(api.notifications).map(([name, send]) => [
          name,
          (...args) => (apiOverrides[name] ?? send)(...args),
        ]),
      ),
    }),
  });
  const resident = await app.createResident();
  const createBooking = async daysAhead =>
    app.createPaidBooking(resident, await app.createSlot({daysAhead}));
  await createBooking(3);
  return {
    app,
    resident,
    createBooking,
    device: app.phone.devices.localNotifications,
    signIn: async () => {
      await app.signInFromHome(resident.phone);
      await advanceTimers(100);
      // Ends the SMS resend interval, so that a test can sign in again.
      await app.advanceClock(MINUTE);
    },
  };
};

const signOut = async () => {
  await tapControl('Profile');
  await tapControl('Sign out');
  await tapControl('Sign out');
  await advanceTimers(500);
};

describe('delivery', () => {
  test('a guest triggers no request and no permission prompt', async () => {
    const listNotifications = jest.fn();
    const {device} = await setUpApp({listNotifications});

    await returnToForeground();

    expect(listNotifications).not.toHaveBeenCalled();
    expect(device.permission).toBe('undetermined');
  });

  test('sign-in displays the waiting notifications', async () => {
    const {device, signIn} = await setUpApp();

    await signIn();

    expect(device.displayed).toMatchObject([{title: 'Appointment booked'}]);
  });

  test('returning to the foreground displays only the new notification', async () => {
    const {device, signIn, createBooking} = await setUpApp();
    await signIn();
    device.displayed = [];
    const {id} = await createBooking(4);

    await returnToForeground();

    expect(device.displayed).toMatchObject([{subject: {id}}]);
  });

  test('a notification found by polling refreshes Up next', async () => {
    const {signIn, createBooking} = await setUpApp();
    await signIn();
    await createBooking(4);

    await advanceTimers(MINUTE);
    await advanceTimers(100);

    expect(screen.getAllByText(/General Practice/)).toHaveLength(2);
  });

  test('a notification refreshes its subject when that screen is open', async () => {
    const {app, resident, signIn} = await setUpApp();
    const {items} = await resident.api.hospitals.listAppointments({});
    await signIn();
    await tapControl(/General Practice/);
    await screen.findByLabelText('Check-in QR code');
    await advanceTimers(100);
    await app.callBackOffice(hospitalBackOffice.stopSlot, {
      id: items[0].slot.id,
    });

    await advanceTimers(MINUTE);
    await advanceTimers(100);

    expect(screen.queryByLabelText('Check-in QR code')).toBeNull();
  });

  test('a notification is not displayed again after signing out and in', async () => {
    const {device, signIn} = await setUpApp();
    await signIn();
    await signOut();

    await signIn();

    expect(device.displayed).toEqual([]);
  });

  test('a notification is not displayed again when its acknowledgement failed', async () => {
    const {app, device, signIn} = await setUpApp({
      markDelivered: () => Promise.reject(new Error('network error')),
    });
    await signIn();
    device.displayed = [];

    await app.restartApp();
    await signIn();

    expect(device.displayed).toEqual([]);
  });

  test('a 401 response does not open Sign-in', async () => {
    const apiOverrides = {};
    const {signIn} = await setUpApp(apiOverrides);
    await signIn();
    apiOverrides.listNotifications = () =>
      Promise.reject(new ApiError(401, {code: 'sign_in_required', reason: ''}));

    await returnToForeground();

    expect(
      screen.getByText('To book, apply, pay and see your records'),
    ).toBeVisible();
    expect(screen.queryByLabelText('Mobile number')).toBeNull();
  });

  test('sign-out cancels displayed and scheduled notifications', async () => {
    const {device, signIn} = await setUpApp();
    await signIn();
    device.scheduled = [
      {...device.displayed[0], id: 'reminder', triggerAt: Infinity},
    ];

    await signOut();

    expect(device).toMatchObject({displayed: [], scheduled: []});
  });
});

describe('pressing a notification', () => {
  test('opens its subject', async () => {
    const {device, signIn} = await setUpApp();
    await signIn();

    await act(async () => device.pressNotification(device.displayed[0]));

    expect(await screen.findByLabelText('Check-in QR code')).toBeVisible();
  });

  test('on a cold start opens its subject after sign-in and marks it read', async () => {
    const {app, resident, device, signIn} = await setUpApp();
    await signIn();
    // Unsubscribes the running app, so that the press is buffered as if the process had been killed.
    device.subscribeToPresses(() => {})();
    device.pressNotification(device.displayed[0]);

    await app.restartApp();
    await app.signIn(resident.phone);

    expect(await screen.findByLabelText('Check-in QR code')).toBeVisible();
    expect(
      await resident.api.notifications.listNotifications({}),
    ).toMatchObject({unreadCount: 0});
  });
});

describe('inbox', () => {
  test('opening a notification lowers the unread count', async () => {
    const {signIn, createBooking} = await setUpApp();
    await createBooking(4);
    await signIn();

    await tapControl('Notifications, 2 unread');
    await tapControl(/^Appointment booked/);
    await screen.findByLabelText('Check-in QR code');
    await tapControl('Back');
    await tapControl('Back');

    expect(
      await screen.findByLabelText('Notifications, 1 unread'),
    ).toBeVisible();
  });

  test('Mark all as read clears the inbox markers and the notification centre', async () => {
    const {device, signIn} = await setUpApp();
    await signIn();
    await tapControl('Notifications, 1 unread');
    await screen.findByText('New');

    await tapControl('Mark all as read');
    await advanceTimers(100);

    expect(screen.queryByText('New')).toBeNull();
    expect(device.displayed).toEqual([]);
  });
});

describe('settings', () => {
  test('with alerts off, a notification reaches only the inbox', async () => {
    const {device, signIn, createBooking} = await setUpApp();
    await signIn();
    await tapControl('Profile');
    await tapControl(ALERTS_SWITCH, 'switch');
    await tapControl('Back');
    device.displayed = [];
    await createBooking(4);

    await returnToForeground();

    expect(screen.getByLabelText('Notifications, 2 unread')).toBeVisible();
    expect(device.displayed).toEqual([]);
  });

  test('with permission denied, Allow alerts opens the system settings', async () => {
    const {device, signIn} = await setUpApp();
    device.permission = 'denied';
    await signIn();
    await tapControl('Profile');

    await tapControl('Allow alerts');
    await advanceTimers(100);

    expect(device.systemSettingsOpenCount).toBe(1);
  });
});
