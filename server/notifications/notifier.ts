import type {Language, LocalizedText} from '../../domain/language';
import type {Subject} from '../../domain/notifications/schemas';
import type {CoreServices} from '../services';
import type {Db} from '../db/connect';

/** It can show on a lock screen, so it holds no medical or ID detail. */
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
  const texting = jobs.define('text_notification', async id => {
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
    /** Call it in the transaction that makes the change, so that neither exists without the other. */
    async notify(
      trx: Db,
      {bySms, ...notice}: NotificationTemplate,
      ...to: Recipient[]
    ) {
      if (to.length === 0) {
        return;
      }
      const rows: {id: string}[] = await trx('notifications').insert(
        to.map(({userId, subject}) => ({
          ...notice,
          user_id: userId,
          subject,
          created_at: clock.now(),
        })),
        ['id'],
      );
      if (bySms) {
        await texting.enqueue(
          trx,
          rows.map(({id}) => id),
        );
      }
    },
  };
};

export type Notifier = ReturnType<typeof createNotifier>;
