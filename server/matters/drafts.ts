import {requireFound} from '../../domain/errors';
import {
  serializeApplicationDetail,
  type AttachmentRecord,
} from '../../domain/matters/applicationRecord';
import {matterEndpoints as endpoints} from '../../domain/matters/endpoints';
import type {Answers} from '../../domain/matters/formSchema';
import {
  selectListedAttachments,
  selectReusedAttachments,
} from '../../domain/matters/reuse';
import {requireDraftCapacity, requireStatus} from '../../domain/matters/rules';
import type {Db} from '../db/connect';
import {deriveUuid, prepareStatement} from '../db/statements';
import type {RequestContext} from '../http/api';
import type {Services} from '../services';
import {
  findPublishedVersion,
  requirePublishedVersion,
  type MatterVersion,
} from './catalogue';
import type {ApplicationRepository} from './repository';

interface DraftKey {
  id: string;
  user_id: string;
}

const insertAttachmentCopy = prepareStatement<
  never,
  {id: string; draftId: string; sourceId: string}
>(`
  insert into attachments (id, application_id, material_id, size_bytes, image_encrypted, thumbnail_encrypted)
  select :id, :draftId, material_id, size_bytes, image_encrypted, thumbnail_encrypted
  from attachments where id = :sourceId
  on conflict do nothing`);

/** Idempotent: the id of a copy is derived from its draft and its source. */
const copyAttachments = async (
  trx: Db,
  draftId: string,
  attachments: AttachmentRecord[],
) => {
  for (const {id: sourceId} of attachments) {
    const id = deriveUuid(draftId, sourceId);
    await insertAttachmentCopy(trx, {id, draftId, sourceId});
  }
};

/** Serializes a resident's draft creations, so that concurrent requests cannot exceed the limit. */
const lockResident = (trx: Db, userId: string) =>
  trx('users').where({id: userId}).forNoKeyUpdate().select('id');

export const mountDrafts = (
  {api, db, clock}: Services,
  repository: ApplicationRepository,
) => {
  const readDetail = async (
    trx: Db,
    key: DraftKey,
    {language}: RequestContext,
  ) =>
    serializeApplicationDetail(await repository.getRecord(trx, key), language);

  const insertDraft = async (
    trx: Db,
    key: DraftKey,
    version: MatterVersion,
    answers: Answers,
  ) => {
    const draftIds = await trx('applications')
      .where({user_id: key.user_id, status: 'draft'})
      .pluck('id');
    requireDraftCapacity(draftIds.length);
    // An id that belongs to another resident inserts nothing, and the read that follows answers 404.
    await trx('applications')
      .insert({
        ...key,
        matter_id: version.definition.id,
        matter_version_id: version.id,
        status: 'draft',
        answers_encrypted: repository.encryptJson(answers),
        timeline_encrypted: repository.encryptJson([]),
        updated_at: clock.now(),
      })
      .onConflict()
      .ignore();
  };

  const updateDraft = async (trx: Db, key: DraftKey, answers?: Answers) => {
    requireStatus(await repository.lockRecord(trx, key), 'draft');
    await trx('applications')
      .where(key)
      .update({
        answers_encrypted: answers && repository.encryptJson(answers),
        updated_at: clock.now(),
      });
  };

  api.addRoute(endpoints.createDraft, ({id, matterId, formData}, context) =>
    db.transaction(async trx => {
      const key = {id: id ?? context.requestId, user_id: context.resident.id};
      await lockResident(trx, key.user_id);
      if (await trx('applications').where(key).first('id')) {
        await updateDraft(trx, key, formData);
      } else {
        const version = requireFound(await findPublishedVersion(trx, matterId));
        await insertDraft(trx, key, version, formData ?? {});
      }
      return readDetail(trx, key, context);
    }),
  );

  api.addRoute(endpoints.updateDraft, ({id, formData}, context) =>
    db.transaction(async trx => {
      const key = {id, user_id: context.resident.id};
      await updateDraft(trx, key, formData);
      return readDetail(trx, key, context);
    }),
  );

  api.addRoute(endpoints.deleteDraft, ({id}, {resident}) =>
    db.transaction(async trx => {
      const key = {id, user_id: resident.id};
      requireStatus(await repository.lockRecord(trx, key), 'draft');
      await trx('applications').where(key).delete();
    }),
  );

  api.addRoute(endpoints.copyApplication, ({id}, context) =>
    db.transaction(async trx => {
      const key = {id: context.requestId, user_id: context.resident.id};
      const source = await repository.getRecord(trx, {...key, id});
      requireStatus(source, 'rejected', 'withdrawn');
      const version = await requirePublishedVersion(trx, source.matter.id);
      await lockResident(trx, key.user_id);
      await insertDraft(trx, key, version, source.answers);
      await copyAttachments(
        trx,
        key.id,
        selectListedAttachments(source, version.definition),
      );
      return readDetail(trx, key, context);
    }),
  );

  api.addRoute(
    endpoints.reuseMaterial,
    ({id, materialId, sourceApplicationId}, context) =>
      db.transaction(async trx => {
        const key = {id, user_id: context.resident.id};
        const draft = await repository.lockRecord(trx, key);
        const source = await repository.getRecord(trx, {
          ...key,
          id: sourceApplicationId,
        });
        await copyAttachments(
          trx,
          id,
          selectReusedAttachments(draft, source, materialId),
        );
        return readDetail(trx, key, context);
      }),
  );
};
