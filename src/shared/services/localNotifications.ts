import type {Subject} from '../../../domain/notifications/schemas';

export interface LocalNotification {
  /** Displaying or scheduling the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The entity that opens when the notification is pressed. */
  subject: Subject;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds on the phone's clock. */
  triggerAt: number;
}

export type NotificationPress = Pick<LocalNotification, 'id' | 'subject'>;

/** Calls take effect in call order, whether or not the caller awaits them. */
export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Replaces every scheduled notification with `notifications`. Those with a past `triggerAt` are skipped. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  cancelDisplayed(ids: string[]): Promise<void>;
  /** Cancels every displayed and scheduled notification. */
  cancelAll(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (press: NotificationPress) => void): () => void;
}
