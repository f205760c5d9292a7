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

export interface LocalNotifications {
  /** Replaces every scheduled notification with `notifications`. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
}
