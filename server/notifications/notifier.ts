import type {Language, LocalizedText} from '../../domain/language';
import type {Subject} from '../../domain/notifications/schemas';
import type {CoreServices} from '../services';
import type {Db} from '../db/connect';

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
      const rows: {id: string}[] = await trx('notifications').insert(
        recipients.map(({userId, subject}) => ({
          ...content,
          user_id: userId,
          subject,
          created_at: clock.now(),
        })),
        ['id'],
      );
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
