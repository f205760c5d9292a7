import {createNotFoundError} from '../errors';
import {localizeText, type Language} from '../language';
import type {ApplicationRecord, AttachmentRecord} from './applicationRecord';
import type {ReusableInput} from './applicationSchemas';
import type {Answers} from './formSchema';
import type {MatterDefinition} from './matterSchemas';
import {requireAttachmentCapacity, requireStatus} from './rules';

/** How many of a resident's latest applications are searched for reusable input. */
export const REUSE_HISTORY_SIZE = 20;

const getMaterialAttachments = (record: ApplicationRecord, id: string) =>
  record.attachments.filter(({materialId}) => materialId === id);

const getReusableKeys = ({formSchema}: MatterDefinition) =>
  formSchema.fields.filter(({reusable}) => reusable).map(({key}) => key);

/** The latest answer and images in `history` (submitted applications, newest first) that fit `matter`. */
export const findReusableInput = (
  matter: MatterDefinition,
  history: ApplicationRecord[],
  language: Language,
): ReusableInput => {
  const formData: Answers = {};
  for (const key of getReusableKeys(matter)) {
    const answer = history.find(
      record =>
        key in record.answers && getReusableKeys(record.matter).includes(key),
    )?.answers[key];
    if (answer !== undefined) {
      formData[key] = answer;
    }
  }

  const materials = matter.materials.flatMap(({id}) => {
    const source = history.find(
      record => getMaterialAttachments(record, id).length > 0,
    );
    const submission = source?.timeline[0];
    return source && submission
      ? {
          materialId: id,
          sourceApplicationId: source.id,
          matterName: localizeText(source.matter.name, language),
          submittedAt: submission.at,
          photoCount: getMaterialAttachments(source, id).length,
        }
      : [];
  });
  return {formData, materials};
};

/** The attachments of `source` to copy into `draft` for one material. */
export const selectReusedAttachments = (
  draft: ApplicationRecord,
  source: ApplicationRecord,
  materialId: string,
): AttachmentRecord[] => {
  requireStatus(draft, 'draft');
  const attachments = getMaterialAttachments(source, materialId);
  const isListed = draft.matter.materials.some(({id}) => id === materialId);
  if (!isListed || attachments.length === 0) {
    throw createNotFoundError();
  }
  requireAttachmentCapacity(draft, attachments.length);
  return attachments;
};

/** The attachments of `source` whose material `matter` lists. */
export const selectListedAttachments = (
  source: ApplicationRecord,
  matter: MatterDefinition,
): AttachmentRecord[] =>
  matter.materials.flatMap(({id}) => getMaterialAttachments(source, id));
