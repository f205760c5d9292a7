const NOTIFICATION = {
  id: 'notification-1',
  title: 'Appointment booked',
  body: 'Your check-in code is ready.',
  subject: {type: 'appointment', id: '0b1c5e0e-6f0a-4c53-9d55-3f4f6f1c2a01'},
};
const NATIVE_NOTIFICATION = {id: NOTIFICATION.id, data: NOTIFICATION.subject};
const EXPECTED_PRESS = {id: NOTIFICATION.id, subject: NOTIFICATION.subject};

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

/** Mocks only the native module, so that Notifee's own JavaScript validates every argument. */
const loadAdapter = os => {
  jest.resetModules();
  const reactNative = require('react-native');
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    isChannelBlocked: jest.fn(async () => false),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelTriggerNotifications: jest.fn(async () => {}),
    cancelAllNotifications: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    openNotificationSettings: jest.fn(),
  };
  reactNative.Platform.OS = os;
  reactNative.NativeModules.NotifeeApiModule = native;
  const notifee = require('@notifee/react-native');
  const {
    localNotifications,
  } = require('../../src/shared/services/phone/localNotifications');

  const emitEvent = (
    eventName,
    type = notifee.EventType.PRESS,
    notification = NATIVE_NOTIFICATION,
  ) =>
    reactNative.DeviceEventEmitter.emit(eventName, {
      type,
      detail: {notification},
    });

  return {adapter: localNotifications, native, notifee, reactNative, emitEvent};
};

const createScheduled = delayMs => ({
  ...NOTIFICATION,
  triggerAt: Date.now() + delayMs,
});

const expectCallOrder = (firstMock, secondMock) =>
  expect(firstMock.mock.invocationCallOrder[0]).toBeLessThan(
    secondMock.mock.invocationCallOrder[0],
  );

describe('displayNotification', () => {
  test('creates the Android channel before using it', async () => {
    const {adapter, native, notifee} = loadAdapter('android');

    await adapter.displayNotification(NOTIFICATION);

    expect(native.createChannel.mock.calls[0][0]).toMatchObject({
      id: native.displayNotification.mock.calls[0][0].android.channelId,
      importance: notifee.AndroidImportance.HIGH,
    });
    expectCallOrder(native.createChannel, native.displayNotification);
  });

  test('sets the small icon and the press action on Android', async () => {
    const {adapter, native} = loadAdapter('android');

    await adapter.displayNotification(NOTIFICATION);

    expect(native.displayNotification.mock.calls[0][0].android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: {id: 'default', launchActivity: 'default'},
    });
  });

  test('shows a banner on iOS while the app is in the foreground', async () => {
    const {adapter, native} = loadAdapter('ios');

    await adapter.displayNotification(NOTIFICATION);

    expect(native.displayNotification.mock.calls[0][0]).toMatchObject({
      ...NATIVE_NOTIFICATION,
      ios: {foregroundPresentationOptions: {banner: true}},
    });
  });

  test('waits for an open permission prompt', async () => {
    const {adapter, native} = loadAdapter('ios');
    native.requestPermission.mockReturnValue(new Promise(() => {}));

    adapter.requestPermission();
    adapter.displayNotification(NOTIFICATION);
    await new Promise(resolve => setImmediate(resolve));

    expect(native.displayNotification).not.toHaveBeenCalled();
  });
});

describe('replaceScheduled', () => {
  test('uses an inexact alarm, which needs no exact-alarm permission', async () => {
    const {adapter, native, notifee} = loadAdapter('android');
    const scheduled = createScheduled(60_000);

    await adapter.replaceScheduled([scheduled]);

    expect(native.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      timestamp: scheduled.triggerAt,
      alarmManager: {type: notifee.AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  test('cancels the previous triggers first', async () => {
    const {adapter, native} = loadAdapter('android');

    await adapter.replaceScheduled([createScheduled(60_000)]);

    expectCallOrder(
      native.cancelTriggerNotifications,
      native.createTriggerNotification,
    );
  });

  test('skips a past triggerAt and schedules the rest', async () => {
    const {adapter, native} = loadAdapter('android');

    await adapter.replaceScheduled([
      createScheduled(-1),
      createScheduled(60_000),
    ]);

    expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
  });
});

describe('cancelAll', () => {
  test('runs after a replaceScheduled call that is in flight', async () => {
    const {adapter, native} = loadAdapter('android');

    await Promise.all([
      adapter.replaceScheduled([createScheduled(60_000)]),
      adapter.cancelAll(),
    ]);

    expectCallOrder(
      native.createTriggerNotification,
      native.cancelAllNotifications,
    );
  });

  test('runs after a previous call failed', async () => {
    const {adapter, native} = loadAdapter('ios');
    native.displayNotification.mockRejectedValue(new Error('not authorized'));

    await Promise.allSettled([
      adapter.displayNotification(NOTIFICATION),
      adapter.cancelAll(),
    ]);

    expect(native.cancelAllNotifications).toHaveBeenCalled();
  });
});

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('status %s resolves to %s', async (status, expected) => {
    const {adapter, native, notifee} = loadAdapter('ios');
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: notifee.AuthorizationStatus[status],
    });

    expect(await adapter.hasPermission()).toBe(expected);
  });

  test('a blocked Android channel counts as denied', async () => {
    const {adapter, native, notifee} = loadAdapter('android');
    native.requestPermission.mockResolvedValue({
      authorizationStatus: notifee.AuthorizationStatus.AUTHORIZED,
    });
    native.isChannelBlocked.mockResolvedValue(true);

    expect(await adapter.requestPermission()).toBe(false);
  });

  test('openSystemSettings opens the notification settings on Android', async () => {
    const {adapter, native} = loadAdapter('android');

    await adapter.openSystemSettings();

    expect(native.openNotificationSettings).toHaveBeenCalled();
  });

  test('openSystemSettings opens the app’s settings on iOS', async () => {
    const {adapter, reactNative} = loadAdapter('ios');

    await adapter.openSystemSettings();

    expect(reactNative.Linking.openSettings).toHaveBeenCalled();
  });
});

describe('subscribeToPresses', () => {
  test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
    'reports a press from %s',
    eventName => {
      const {adapter, emitEvent} = loadAdapter('ios');
      const listener = jest.fn();
      adapter.subscribeToPresses(listener);

      emitEvent(eventName);

      expect(listener.mock.calls).toEqual([[EXPECTED_PRESS]]);
    },
  );

  test('reports a press that was emitted before the subscription', () => {
    const {adapter, emitEvent} = loadAdapter('ios');
    const listener = jest.fn();
    emitEvent(FOREGROUND_EVENT);

    adapter.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[EXPECTED_PRESS]]);
  });

  test('reports the notification in Android’s launch intent', async () => {
    const {adapter, native} = loadAdapter('android');
    native.getInitialNotification.mockResolvedValue({
      notification: NATIVE_NOTIFICATION,
    });

    const press = await new Promise(resolve =>
      adapter.subscribeToPresses(resolve),
    );

    expect(press).toEqual(EXPECTED_PRESS);
  });

  test('ignores a dismissal', () => {
    const {adapter, notifee, emitEvent} = loadAdapter('ios');
    const listener = jest.fn();
    adapter.subscribeToPresses(listener);

    emitEvent(FOREGROUND_EVENT, notifee.EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a notification without a valid subject', () => {
    const {adapter, notifee, emitEvent} = loadAdapter('ios');
    const listener = jest.fn();
    adapter.subscribeToPresses(listener);

    emitEvent(FOREGROUND_EVENT, notifee.EventType.PRESS, {
      id: 'other',
      data: {type: 'unknown'},
    });

    expect(listener).not.toHaveBeenCalled();
  });
});
