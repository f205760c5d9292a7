import {AppError, createValidationError, requireFound} from '../errors';
import {localizeText, type LocalizedText} from '../language';
import {DAY, type LocalDate} from '../time';
import {
  getFeeStatus,
  getMaterials,
  getReferenceNumber,
  getRequestedMaterials,
  type ApplicationRecord,
  type AttachmentRecord,
} from './applicationRecord';
import type {ApplicationStatus} from './applicationSchemas';
import type {Answers} from './formSchema';
import {validateAnswers} from './formValidation';
import type {MaterialDefinition} from './matterSchemas';
import {
  canWithdraw,
  EDITABLE_STATUSES,
  getStatus,
  OPEN_STATUSES,
} from './timeline';

const MAX_DRAFTS = 50;
export const MAX_ATTACHMENTS = 30;
export const ATTACHMENT_RETENTION = 365 * DAY;

const createStatusChangedError = () =>
  new AppError(409, 'status_changed', {
    en: 'This application’s status has changed, so that can’t be done now.',
    zh: '该申请的状态已变化，暂时无法进行此操作。',
  });

export const requireStatus = (
  {timeline}: ApplicationRecord,
  ...allowedStatuses: ApplicationStatus[]
): void => {
  if (!allowedStatuses.includes(getStatus(timeline))) {
    throw createStatusChangedError();
  }
};

export const requireWithdrawable = (record: ApplicationRecord): void => {
  requireStatus(record, ...OPEN_STATUSES);
  if (!canWithdraw(record.timeline)) {
    throw new AppError(409, 'already_accepted', {
      en: 'The office has already accepted this application, so it can’t be withdrawn.',
      zh: '该申请已被受理，无法撤回。',
    });
  }
};

export const requireDraftCapacity = (draftCount: number): void => {
  if (draftCount >= MAX_DRAFTS) {
    throw new AppError(422, 'draft_limit', {
      en: `You can keep ${MAX_DRAFTS} drafts. Delete one to save another.`,
      zh: `最多保存 ${MAX_DRAFTS} 份草稿，请先删除一份。`,
    });
  }
};

export const requireAttachmentCapacity = (
  {attachments}: ApplicationRecord,
  addedCount: number,
): void => {
  if (attachments.length + addedCount > MAX_ATTACHMENTS) {
    throw new AppError(422, 'attachment_limit', {
      en: `An application can have ${MAX_ATTACHMENTS} photos. Remove one to add another.`,
      zh: `每份申请最多 ${MAX_ATTACHMENTS} 张照片，请先删除一张。`,
    });
  }
};

/** Checks that `record` accepts one more image, and resolves `materialName` in either language. */
export const resolveUploadMaterial = (
  record: ApplicationRecord,
  materialName: string,
): MaterialDefinition => {
  requireStatus(record, ...EDITABLE_STATUSES);
  // A requested material comes first, in case its name duplicates one of the matter's.
  const material = [
    ...getRequestedMaterials(record),
    ...getMaterials(record),
  ].find(({name}) => [name.zh.trim(), name.en?.trim()].includes(materialName));
  if (!material) {
    throw createValidationError({
      materialName: {
        en: 'This application doesn’t ask for that material.',
        zh: '该申请不需要此项材料。',
      },
    });
  }
  requireAttachmentCapacity(record, 1);
  return material;
};

/** A submitted image is removable only at the limit, where a supplement would otherwise be impossible. */
export const canRemoveAttachment = (
  {submitted}: AttachmentRecord,
  attachmentCount: number,
): boolean => !submitted || attachmentCount >= MAX_ATTACHMENTS;

export const requireRemovableAttachment = (
  record: ApplicationRecord,
  attachmentId: string,
): void => {
  const attachment = requireFound(
    record.attachments.find(({id}) => id === attachmentId),
  );
  requireStatus(record, ...EDITABLE_STATUSES);
  if (!canRemoveAttachment(attachment, record.attachments.length)) {
    throw new AppError(409, 'attachment_submitted', {
      en: 'This photo has already been sent to the office.',
      zh: '该照片已提交，无法删除。',
    });
  }
};

/** The `materials` that have no unsubmitted image. */
export const findMissingMaterials = <Item extends {id: string}>(
  materials: Item[],
  attachments: AttachmentRecord[],
): Item[] =>
  materials.filter(
    ({id}) =>
      !attachments.some(
        ({materialId, submitted}) => materialId === id && !submitted,
      ),
  );

const getMaterialErrors = (
  materials: MaterialDefinition[],
  attachments: AttachmentRecord[],
): Record<string, LocalizedText> =>
  Object.fromEntries(
    findMissingMaterials(materials, attachments).map(({id, name}) => [
      `materials.${id}`,
      {
        en: `Add a photo for “${localizeText(name, 'en')}”.`,
        zh: `请上传“${name.zh}”的照片。`,
      },
    ]),
  );

const requireNoErrors = (errors: Record<string, LocalizedText>) => {
  if (Object.keys(errors).length > 0) {
    throw createValidationError(errors);
  }
};

/** Checks that `record` is a complete draft, and returns its normalized answers. */
export const validateSubmission = (
  record: ApplicationRecord,
  today: LocalDate,
): Answers => {
  requireStatus(record, 'draft');
  const {matter, answers, attachments} = record;
  const {values, errors} = validateAnswers(
    matter.formSchema.fields,
    answers,
    today,
  );
  requireNoErrors({
    ...errors,
    ...getMaterialErrors(matter.materials, attachments),
  });
  return values;
};

export const validateSupplement = (record: ApplicationRecord): void => {
  requireStatus(record, 'supplement_requested');
  requireNoErrors(
    getMaterialErrors(getRequestedMaterials(record), record.attachments),
  );
};

export const requireUnpaidFee = (record: ApplicationRecord): void => {
  if (getFeeStatus(record) !== 'unpaid') {
    throw new AppError(409, 'no_fee_due', {
      en: 'There is nothing to pay for this application.',
      zh: '该申请当前没有待缴费用。',
    });
  }
};

export const getFeeQuote = (record: ApplicationRecord) => {
  requireUnpaidFee(record);
  const {name, feeFen} = record.matter;
  const referenceNo = getReferenceNumber(record);
  return {
    amountFen: feeFen,
    subjectKey: record.id,
    title: {en: localizeText(name, 'en'), zh: name.zh},
    detail: {en: `Application ${referenceNo}`, zh: `申请编号 ${referenceNo}`},
  };
};
