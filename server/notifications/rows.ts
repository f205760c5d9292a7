import {
  localizeText,
  type Language,
  type LocalizedText,
} from '../../domain/language';
import type {Notification, Subject} from '../../domain/notifications/schemas';
import type {Db} from '../db/connect';

export interface NotificationRow {
  id: string;
  sequence: number;
  user_id: string;
  kind: string;
  title: LocalizedText;
  body: LocalizedText;
  subject: Subject;
  read: boolean;
  delivered: boolean;
  created_at: Date;
}

export const queryUserNotifications = (db: Db, userId: string) =>
  db<NotificationRow>('notifications').where({user_id: userId});

export const toNotification = (
  row: NotificationRow,
  language: Language,
): Notification => ({
  id: row.id,
  kind: row.kind,
  title: localizeText(row.title, language),
  body: localizeText(row.body, language),
  subject: row.subject,
  read: row.read,
  delivered: row.delivered,
  createdAt: row.created_at.toISOString(),
});
