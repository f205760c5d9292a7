import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {subject} from '../../../../domain/notifications/schemas';
import * as en from '../../../language/en/notifications';
import * as zh from '../../../language/zh/notifications';
import {BRAND_COLOR} from '../../../styles/theme';
import {phoneLanguage} from '../../redux/preferences';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationPress,
} from '../localNotifications';

const CHANNEL_ID = 'updates';

/** Android's settings app shows the channel name, so it uses the phone's language. Idempotent. */
const createChannel = () =>
  notifee.createChannel({
    id: CHANNEL_ID,
    name: {en, zh}[phoneLanguage].notifications.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

const toNotifeeNotification = (local: LocalNotification): Notification => ({
  id: local.id,
  title: local.title,
  body: local.body,
  data: local.subject,
  android: {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    color: BRAND_COLOR,
    style: {type: AndroidStyle.BIGTEXT, text: local.body},
    // Without `pressAction`, a press does not open the app.
    pressAction: {id: 'default'},
  },
  ios: {sound: 'default'},
});

const isGranted = async ({authorizationStatus}: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(CHANNEL_ID));

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in call order, so that `cancelAll` also cancels the result of one still in flight. */
const enqueueOperation = <Result>(operation: () => Promise<Result>) => {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
};

let pressListener: ((press: NotificationPress) => void) | undefined;
let bufferedNotification: Notification | undefined;

const emitPress = (notification: Notification | undefined) => {
  const parsedSubject = subject.safeParse(notification?.data).data;
  if (notification?.id && parsedSubject) {
    pressListener?.({id: notification.id, subject: parsedSubject});
  }
};

const handleEvent = async ({type, detail}: Event) => {
  if (type !== EventType.PRESS) {
    return;
  }
  if (pressListener) {
    emitPress(detail.notification);
  } else {
    bufferedNotification = detail.notification;
  }
};

// Registered at import: on a cold start Notifee emits the press before React mounts.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

export const localNotifications: LocalNotifications = {
  hasPermission: async () => isGranted(await notifee.getNotificationSettings()),

  // Queued, since a notification displayed while the prompt is open would be dropped.
  requestPermission: () =>
    enqueueOperation(async () => isGranted(await notifee.requestPermission())),

  // `openNotificationSettings` is a no-op on iOS.
  openSystemSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  displayNotification: notification =>
    enqueueOperation(async () => {
      await createChannel();
      await notifee.displayNotification(toNotifeeNotification(notification));
    }),

  replaceScheduled: notifications =>
    enqueueOperation(async () => {
      await notifee.cancelTriggerNotifications();
      await createChannel();
      for (const notification of notifications) {
        // Notifee throws on a past timestamp.
        if (notification.triggerAt > Date.now()) {
          await notifee.createTriggerNotification(
            toNotifeeNotification(notification),
            {
              type: TriggerType.TIMESTAMP,
              timestamp: notification.triggerAt,
              // An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
              alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
            },
          );
        }
      }
    }),

  cancelDisplayed: ids =>
    enqueueOperation(() => notifee.cancelDisplayedNotifications(ids)),

  cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),

  subscribeToPresses(listener) {
    pressListener = listener;
    if (bufferedNotification) {
      emitPress(bufferedNotification);
      bufferedNotification = undefined;
    } else if (Platform.OS === 'android') {
      // iOS always reports the launching press as an event; Android also records it in the launch intent.
      void notifee
        .getInitialNotification()
        .then(initial => emitPress(initial?.notification));
    }
    return () => {
      pressListener = undefined;
    };
  },
};
