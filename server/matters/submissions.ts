import {localizeText} from '../../domain/language';
import {
  serializeApplicationDetail,
  type ApplicationRecord,
} from '../../domain/matters/applicationRecord';
import {matterEndpoints as endpoints} from '../../domain/matters/endpoints';
import {
  requireStatus,
  requireWithdrawable,
  validateSubmission,
  validateSupplement,
} from '../../domain/matters/rules';
import {appendSubmission, getStatus} from '../../domain/matters/timeline';
import {addMilliseconds, toRegionalDate} from '../../domain/time';
import type {Db} from '../db/connect';
import type {RequestContext} from '../http/api';
import type {Services} from '../services';
import type {Applicant} from '../upstream/portal';
import {UPSTREAM_TIMEOUT, UpstreamError} from '../upstream/upstreamError';
import {requirePublishedVersion} from './catalogue';
import {STATUS_POLL_INTERVAL, type PortalJobs} from './portalJobs';
import type {ApplicationRepository} from './repository';
import type {TimelineWriter} from './timelineWriter';

/** A request can take effect and still fail to store its response, so the row identifies its retry. */
const isRetry = async (db: Db, id: string, requestId: string) =>
  Boolean(
    await db('applications')
      .where({id, last_request_id: requestId})
      .first('id'),
  );

/** The status changes that a resident makes: submit, supplement and withdraw. */
export const mountSubmissions = (
  {api, db, clock, privacy, upstream, vault}: Services,
  repository: ApplicationRepository,
  timelineWriter: TimelineWriter,
  portalJobs: PortalJobs,
) => {
  const recordSubmission = async (
    trx: Db,
    record: ApplicationRecord,
    requestId: string,
    columns?: object,
  ) => {
    const {id, matter} = record;
    const now = clock.now();
    const timeline = appendSubmission(record.timeline, now);
    await timelineWriter.saveTimeline(trx, record, timeline, {
      ...columns,
      last_request_id: requestId,
    });
    await trx('attachments')
      .where({application_id: id, submitted: false})
      .update({submitted: true});
    await portalJobs.delivery.enqueue(trx, id);
    await portalJobs.statusPoll.enqueue(
      trx,
      id,
      addMilliseconds(now, STATUS_POLL_INTERVAL),
    );
    await privacy.logAccess(trx, record.userId, 'data_sent', {
      en: `Your application “${localizeText(matter.name, 'en')}” was sent to ${localizeText(matter.department.name, 'en')}`,
      zh: `“${matter.name.zh}”的申请信息已发送至${matter.department.name.zh}`,
    });
  };

  const submitDraft = async (
    trx: Db,
    draft: ApplicationRecord,
    {resident, requestId}: RequestContext,
  ) => {
    requireStatus(draft, 'draft');
    const version = await requirePublishedVersion(trx, draft.matter.id);
    const record = {...draft, matter: version.definition};
    const answers = validateSubmission(record, toRegionalDate(clock.now()));
    const applicant: Applicant = {
      name: resident.realName,
      idNumber: vault.decrypt(resident.idEncrypted),
      phone: resident.phone,
    };
    // The portal may have removed a material from the matter since its upload.
    await trx('attachments')
      .where({application_id: draft.id})
      .whereNotIn(
        'material_id',
        record.matter.materials.map(material => material.id),
      )
      .delete();
    await recordSubmission(trx, record, requestId, {
      matter_version_id: version.id,
      answers_encrypted: repository.encryptJson(answers),
      applicant_encrypted: repository.encryptJson(applicant),
      fee_unpaid: record.matter.feeFen > 0,
    });
  };

  const submitSupplement: typeof submitDraft = (trx, record, {requestId}) => {
    validateSupplement(record);
    return recordSubmission(trx, record, requestId);
  };

  const createSubmitHandler =
    (submit: typeof submitDraft) =>
    ({id}: {id: string}, context: RequestContext) =>
      db.transaction(async trx => {
        const key = {id, user_id: context.resident.id};
        const record = await repository.lockRecord(trx, key);
        if (!(await isRetry(trx, id, context.requestId))) {
          await submit(trx, record, context);
        }
        return serializeApplicationDetail(
          await repository.getRecord(trx, key),
          context.language,
        );
      });

  api.addRoute(endpoints.submitApplication, createSubmitHandler(submitDraft));
  api.addRoute(
    endpoints.supplementApplication,
    createSubmitHandler(submitSupplement),
  );

  // The portal arbitrates between a withdrawal and a concurrent acceptance.
  api.addRoute(
    endpoints.withdrawApplication,
    async ({id}, {resident, language, requestId}) => {
      const key = {id, user_id: resident.id};
      const initialRecord = await repository.getRecord(db, key);
      if (
        getStatus(initialRecord.timeline) === 'withdrawn' &&
        (await isRetry(db, id, requestId))
      ) {
        return serializeApplicationDetail(initialRecord, language);
      }
      requireWithdrawable(initialRecord);
      await db('applications').where(key).update({last_request_id: requestId});
      // If the reply is lost or this process dies, the poll fetches the outcome.
      await portalJobs.statusPoll.enqueue(
        db,
        id,
        addMilliseconds(clock.now(), 2 * UPSTREAM_TIMEOUT),
      );
      const {changes} = await upstream.portal.withdrawApplication({
        applicationId: id,
      });
      await timelineWriter.applyStatusChanges(id, changes);

      const record = await repository.getRecord(db, key);
      if (getStatus(record.timeline) === 'withdrawn') {
        return serializeApplicationDetail(record, language);
      }
      requireWithdrawable(record);
      throw new UpstreamError(
        'portal',
        new Error('application.withdraw returned no withdrawal or acceptance'),
      );
    },
  );
};
