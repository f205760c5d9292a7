import type {Language, LocalizedText} from '../../domain/language';
import type {Subject} from '../../domain/notifications/schemas';
import type {CoreServices} from '../services';
import type {Db} from '../db/connect';
import {prepareStatement} from '../db/statements';

/** `title` and `body` can appear on a lock screen, so they must contain no medical or ID detail. */
export interface NotificationTemplate {
  kind: string;
  title: LocalizedText;
  body: LocalizedText;
  bySms?: boolean;
}

export interface Recipient {
  userId: string;
  subject: Subject;
}

/** Carriers deliver only messages that open with the sender's registered signature. */
export const formatSms = (body: LocalizedText, language: Language) =>
  `【邻办】${body[language]}`;

// `recipients` is one JSON parameter, since a statement can bind at most 65,535.
const insertNotifications = prepareStatement<
  {id: string},
  Omit<NotificationTemplate, 'bySms'> & {recipients: string; now: Date}
>(`
  insert into notifications (user_id, subject, kind, title, body, created_at)
  select "userId", subject, :kind, :title, :body, :now
  from jsonb_to_recordset(:recipients) as recipients ("userId" uuid, subject jsonb)
  returning id`);

export const createNotifier = ({db, clock, jobs, sms}: CoreServices) => {
  const smsJob = jobs.define('send_notification_sms', async id => {
    const row:
      {phone: string; language: Language; body: LocalizedText} | undefined =
      await db('notifications')
        .join('users', 'users.id', 'user_id')
        .where('notifications.id', id)
        .whereNotNull('phone')
        .first('phone', 'language', 'body');
    if (row) {
      await sms.send(row.phone, formatSms(row.body, row.language));
    }
  });

  return {
    /** `trx` must be the transaction that changes the status, so that both commit atomically. */
    async notify(
      trx: Db,
      {bySms, ...content}: NotificationTemplate,
      ...recipients: Recipient[]
    ) {
      if (recipients.length === 0) {
        return;
      }
      const rows = await insertNotifications(trx, {
        ...content,
        recipients: JSON.stringify(recipients),
        now: clock.now(),
      });
      if (bySms) {
        await smsJob.enqueue(
          trx,
          rows.map(({id}) => id),
        );
      }
    },
  };
};

export type Notifier = ReturnType<typeof createNotifier>;
