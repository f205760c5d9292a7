import {localizeText, type Language} from '../language';
import {toRegionalDate} from '../time';
import type {
  Application,
  ApplicationDetail,
  ApplicationStatus,
  Attachment,
  FeeStatus,
} from './applicationSchemas';
import type {Answers} from './formSchema';
import {
  localizeMaterial,
  localizeMatter,
  localizeOptionalText,
} from './localization';
import type {MaterialDefinition, MatterDefinition} from './matterSchemas';
import {
  canWithdraw,
  getDueDate,
  getStatus,
  OPEN_STATUSES,
  type Timeline,
} from './timeline';

export type AttachmentRecord = Omit<Attachment, 'materialName'>;

/** An application independent of storage and language. */
export interface ApplicationRecord {
  id: string;
  sequence: number;
  userId: string;
  matter: MatterDefinition;
  answers: Answers;
  timeline: Timeline;
  attachments: AttachmentRecord[];
  /** The payment that settled the fee or, until one has, the latest attempt. */
  paymentId?: string;
  paymentState?: 'paid' | 'refund_pending' | 'refunded';
  updatedAt: Date;
}

export const FEE_DUE_STATUSES: ApplicationStatus[] = [
  ...OPEN_STATUSES,
  'approved',
];

/** Receives uploads when a supplement request names no material. */
const OTHER_MATERIAL: MaterialDefinition = {
  id: 'other',
  name: {zh: '其他材料', en: 'Other material'},
};

/** The matter's materials, followed by those that supplement requests added. */
export const getMaterials = ({
  matter,
  timeline,
}: ApplicationRecord): MaterialDefinition[] =>
  [
    ...matter.materials,
    ...timeline
      .filter(({status}) => status === 'supplement_requested')
      .flatMap(({requestedMaterials}) =>
        requestedMaterials?.length ? requestedMaterials : [OTHER_MATERIAL],
      ),
  ].filter(
    ({id}, index, materials) =>
      materials.findIndex(material => material.id === id) === index,
  );

export const getRequestedMaterials = ({timeline}: ApplicationRecord) =>
  getStatus(timeline) === 'supplement_requested'
    ? (timeline.at(-1)?.requestedMaterials ?? [])
    : [];

export const getFeeStatus = (record: ApplicationRecord): FeeStatus => {
  const isDue =
    record.matter.feeFen > 0 &&
    FEE_DUE_STATUSES.includes(getStatus(record.timeline));
  return record.paymentState ?? (isDue ? 'unpaid' : 'not_due');
};

/** The year and month of submission, then a serial number: `2701-04821`. */
export const getReferenceNumber = ({
  timeline: [submission],
  sequence,
}: ApplicationRecord): string | undefined => {
  if (!submission) {
    return undefined;
  }
  const date = toRegionalDate(new Date(submission.at));
  return `${date.slice(2, 4)}${date.slice(5, 7)}-${String(sequence).padStart(5, '0')}`;
};

/** Omits a draft's attachments for a material that the portal has since removed from the matter. */
export const serializeAttachments = (
  record: ApplicationRecord,
  language: Language,
): Attachment[] => {
  const materials = getMaterials(record);
  return record.attachments.flatMap(attachment => {
    const material = materials.find(({id}) => id === attachment.materialId);
    return material
      ? {...attachment, materialName: localizeText(material.name, language)}
      : [];
  });
};

export const serializeApplication = (
  record: ApplicationRecord,
  language: Language,
): Application => {
  const {matter, timeline} = record;
  const latestChange = timeline
    .filter(({status}) => status !== 'submitted')
    .at(-1);
  return {
    id: record.id,
    userId: record.userId,
    matterId: matter.id,
    matterName: localizeText(matter.name, language),
    department: localizeText(matter.department.name, language),
    category: matter.category,
    referenceNo: getReferenceNumber(record),
    formData: record.answers,
    attachments: serializeAttachments(record, language),
    status: getStatus(timeline),
    comments: localizeOptionalText(latestChange?.comments, language),
    dueDate: getDueDate(timeline),
    feeFen: matter.feeFen,
    feeStatus: getFeeStatus(record),
    paymentId: record.paymentId,
    submittedAt: timeline[0]?.at,
    updatedAt: record.updatedAt.toISOString(),
  };
};

export const serializeApplicationDetail = (
  record: ApplicationRecord,
  language: Language,
): ApplicationDetail => {
  const requestedIds = getRequestedMaterials(record).map(({id}) => id);
  const result = record.timeline.at(-1)?.result;
  return {
    ...serializeApplication(record, language),
    matter: localizeMatter(record.matter, language),
    timeline: record.timeline.map(({status, at, comments}) => ({
      status,
      at,
      comments: localizeOptionalText(comments, language),
    })),
    materials: getMaterials(record)
      .map(material => ({
        ...localizeMaterial(material, language),
        requested: requestedIds.includes(material.id),
      }))
      .sort((a, b) => Number(b.requested) - Number(a.requested)),
    canWithdraw: canWithdraw(record.timeline),
    result: result && {
      title: localizeText(result.title, language),
      collection: localizeText(result.collection, language),
    },
  };
};
