import type {ApplicationRecord} from '../../domain/matters/applicationRecord';
import type {StatusChange} from '../../domain/matters/applicationSchemas';
import {ATTACHMENT_RETENTION} from '../../domain/matters/rules';
import {
  getStatus,
  insertStatusChange,
  isFinal,
  isUnsuccessful,
  type Timeline,
} from '../../domain/matters/timeline';
import {addMilliseconds} from '../../domain/time';
import type {Db} from '../db/connect';
import type {Payments} from '../payments';
import type {Services} from '../services';
import {createStatusNotification} from './notifications';
import type {ApplicationRepository} from './repository';

/** The only code that changes an application's status. The side effects commit with the change. */
export const createTimelineWriter = (
  {db, clock, notifier}: Services,
  repository: ApplicationRepository,
  payments: Payments,
) => {
  /** `record` must be locked in `trx`. `columns` are updated in the same statement. */
  const saveTimeline = async (
    trx: Db,
    record: ApplicationRecord,
    timeline: Timeline,
    columns: object = {},
  ) => {
    const {id, userId, paymentId} = record;
    await trx('applications')
      .where({id})
      .update({
        ...columns,
        status: getStatus(timeline),
        timeline_encrypted: repository.encryptJson(timeline),
        updated_at: clock.now(),
      });

    const latestEvent = timeline.at(-1);
    if (!latestEvent || latestEvent === record.timeline.at(-1)) {
      return;
    }
    await notifier.notify(
      trx,
      createStatusNotification({...record, timeline}, latestEvent),
      {userId, subject: {type: 'application', id}},
    );
    if (isFinal(latestEvent.status)) {
      await trx('attachments')
        .where({application_id: id})
        .update({
          expires_at: addMilliseconds(clock.now(), ATTACHMENT_RETENTION),
        });
    }
    if (paymentId && isUnsuccessful(latestEvent.status)) {
      await payments.release(trx, paymentId);
    }
  };

  /** Idempotent, and independent of the order of `changes`. */
  const applyStatusChanges = async (id: string, changes: StatusChange[]) => {
    if (changes.length === 0) {
      return;
    }
    await db.transaction(async trx => {
      const record = await repository.lockRecord(trx, {id});
      const timeline = changes.reduce(insertStatusChange, record.timeline);
      if (timeline !== record.timeline) {
        await saveTimeline(trx, record, timeline);
      }
    });
  };

  return {saveTimeline, applyStatusChanges};
};

export type TimelineWriter = ReturnType<typeof createTimelineWriter>;
