import type {
  LocalNotification,
  LocalNotifications,
  NotificationPress,
  ScheduledNotification,
} from '../../../src/shared/services/localNotifications';

/** An in-memory notification centre. Its extra members let a test or the back office inspect and control it. */
export const createFakeLocalNotifications = () => {
  let pressListener: ((press: NotificationPress) => void) | undefined;
  let launchPress: NotificationPress | undefined;

  const fake = {
    displayed: [] as LocalNotification[],
    scheduled: [] as ScheduledNotification[],
    /** `requestPermission` changes `undetermined` to `granted`. */
    permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
    systemSettingsOpenCount: 0,

    /** With no subscriber, the press is delivered on the next subscription, as on a cold start. */
    pressNotification({id, subject}: NotificationPress) {
      void fake.cancelDisplayed([id]);
      if (pressListener) {
        pressListener({id, subject});
      } else {
        launchPress = {id, subject};
      }
    },

    async triggerScheduled(notification: ScheduledNotification) {
      fake.scheduled = fake.scheduled.filter(({id}) => id !== notification.id);
      await fake.displayNotification(notification);
    },

    async hasPermission(): Promise<boolean> {
      return fake.permission === 'granted';
    },

    async requestPermission(): Promise<boolean> {
      if (fake.permission === 'undetermined') {
        fake.permission = 'granted';
      }
      return fake.hasPermission();
    },

    async openSystemSettings() {
      fake.systemSettingsOpenCount += 1;
    },

    async displayNotification(notification: LocalNotification) {
      if (fake.permission === 'granted') {
        const others = fake.displayed.filter(({id}) => id !== notification.id);
        fake.displayed = [notification, ...others];
      }
    },

    async replaceScheduled(notifications: ScheduledNotification[]) {
      fake.scheduled = notifications.filter(
        ({triggerAt}) => triggerAt > Date.now(),
      );
    },

    async cancelDisplayed(ids: string[]) {
      fake.displayed = fake.displayed.filter(({id}) => !ids.includes(id));
    },

    async cancelAll() {
      fake.displayed = [];
      fake.scheduled = [];
    },

    subscribeToPresses(listener: (press: NotificationPress) => void) {
      pressListener = listener;
      if (launchPress) {
        listener(launchPress);
        launchPress = undefined;
      }
      return () => {
        pressListener = undefined;
      };
    },
  };
  return fake satisfies LocalNotifications;
};

export const localNotifications = createFakeLocalNotifications();
