import type {LocalizedText} from '../../domain/language';
import {
  getReferenceNumber,
  type ApplicationRecord,
} from '../../domain/matters/applicationRecord';
import type {TimelineEvent} from '../../domain/matters/timeline';
import type {NotificationTemplate} from '../notifications/notifier';

const MESSAGES: Record<
  TimelineEvent['status'],
  {title: LocalizedText; outcome: LocalizedText}
> = {
  submitted: {
    title: {en: 'Application submitted', zh: '申请已提交'},
    outcome: {en: 'has been submitted.', zh: '已提交，请等待受理。'},
  },
  accepted: {
    title: {en: 'Application accepted', zh: '申请已受理'},
    outcome: {
      en: 'has been accepted and is being processed.',
      zh: '已受理，正在办理中。',
    },
  },
  supplement_requested: {
    title: {en: 'More material needed', zh: '需要补充材料'},
    outcome: {
      en: 'needs more material. Open Linban to add it.',
      zh: '需要补充材料，请打开邻办查看并补交。',
    },
  },
  approved: {
    title: {en: 'Application approved', zh: '申请已通过'},
    outcome: {
      en: 'has been approved. See how to collect the result.',
      zh: '已通过，请查看领取方式。',
    },
  },
  rejected: {
    title: {en: 'Application rejected', zh: '申请未通过'},
    outcome: {
      en: 'was not approved. See the office’s reason.',
      zh: '未通过，请查看原因。',
    },
  },
  withdrawn: {
    title: {en: 'Application withdrawn', zh: '申请已撤回'},
    outcome: {en: 'has been withdrawn.', zh: '已撤回。'},
  },
};

/** Identifies the application by number, because a matter's name can reveal a medical condition. */
export const createStatusNotification = (
  record: ApplicationRecord,
  {status}: TimelineEvent,
): NotificationTemplate => {
  const {title, outcome} = MESSAGES[status];
  const referenceNo = getReferenceNumber(record);
  return {
    kind: `application_${status}`,
    title,
    body: {
      en: `Application ${referenceNo} ${outcome.en}`,
      zh: `您的申请 ${referenceNo} ${outcome.zh}`,
    },
    bySms: status === 'supplement_requested',
  };
};
