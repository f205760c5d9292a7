import {requireFound} from '../../domain/errors';
import type {
  ApplicationRecord,
  AttachmentRecord,
} from '../../domain/matters/applicationRecord';
import type {StatusChange} from '../../domain/matters/applicationSchemas';
import type {MatterDefinition} from '../../domain/matters/matterSchemas';
import {requireDraftCapacity} from '../../domain/matters/rules';
import {
  getStatus,
  insertStatusChange,
  isUnsuccessful,
  type Timeline,
} from '../../domain/matters/timeline';
import {createStatusNotification} from '../../server/matters/notifications';
import type {Memory, MemoryUser} from '../memory/memory';
import type {MemoryPayments} from '../payments/memory';

/** The in-memory Api's applications. */
export const createApplicationStore = (
  memory: Memory,
  payments: MemoryPayments,
) => {
  const records = new Map<string, ApplicationRecord>();
  let lastSequence = 0;

  /** Newest first. */
  const listRecords = (user: MemoryUser) =>
    [...records.values()].filter(({userId}) => userId === user.id).reverse();

  const saveTimeline = (record: ApplicationRecord, timeline: Timeline) => {
    const latestEvent = timeline.at(-1);
    if (!latestEvent || timeline === record.timeline) {
      return;
    }
    Object.assign(record, {timeline, updatedAt: memory.clock.now()});
    memory.notify(createStatusNotification(record, latestEvent), {
      userId: record.userId,
      subject: {type: 'application', id: record.id},
    });
    if (isUnsuccessful(latestEvent.status)) {
      payments.release(({refId}) => refId === record.id);
      record.paymentState &&= 'refunded';
    }
  };

  return {
    records,
    listRecords,
    saveTimeline,

    getRecord: (id: string, user: MemoryUser) =>
      requireFound(listRecords(user).find(record => record.id === id)),

    insertDraft(id: string, user: MemoryUser, matter: MatterDefinition) {
      requireDraftCapacity(
        listRecords(user).filter(
          ({timeline}) => getStatus(timeline) === 'draft',
        ).length,
      );
      const record: ApplicationRecord = {
        id,
        sequence: ++lastSequence,
        userId: user.id,
        matter,
        answers: {},
        timeline: [],
        attachments: [],
        updatedAt: memory.clock.now(),
      };
      records.set(id, record);
      return record;
    },

    addAttachments(
      record: ApplicationRecord,
      attachments: Omit<AttachmentRecord, 'id' | 'submitted'>[],
    ) {
      for (const attachment of attachments) {
        record.attachments.push({
          ...attachment,
          id: memory.generateId(),
          submitted: false,
        });
      }
    },

    applyStatusChanges(record: ApplicationRecord, changes: StatusChange[]) {
      saveTimeline(record, changes.reduce(insertStatusChange, record.timeline));
    },
  };
};
