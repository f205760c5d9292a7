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
import type {Services} from '../services';
import type {Applicant} from '../upstream/portal';
import {UPSTREAM_TIMEOUT, UpstreamError} from '../upstream/upstreamError';
import {requirePublishedVersion} from './catalogue';
import {STATUS_POLL_INTERVAL, type PortalJobs} from './portalJobs';
import type {ApplicationRepository} from './repository';
import type {TimelineWriter} from './timelineWriter';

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
    columns?: object,
  ) => {
    const {id, matter} = record;
    const now = clock.now();
    const timeline = appendSubmission(record.timeline, now);
    await timelineWriter.saveTimeline(trx, record, timeline, columns);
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
    return repository.getRecord(trx, {id});
  };

  api.addRoute(endpoints.submitApplication, ({id}, {resident, language}) =>
    db.transaction(async trx => {
      const draft = await repository.lockRecord(trx, {
        id,
        user_id: resident.id,
      });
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
        .where({application_id: id})
        .whereNotIn(
          'material_id',
          record.matter.materials.map(material => material.id),
        )
        .delete();
      const submitted = await recordSubmission(trx, record, {
        matter_version_id: version.id,
        answers_encrypted: repository.encryptJson(answers),
        applicant_encrypted: repository.encryptJson(applicant),
        fee_unpaid: record.matter.feeFen > 0,
      });
      return serializeApplicationDetail(submitted, language);
    }),
  );

  api.addRoute(endpoints.supplementApplication, ({id}, {resident, language}) =>
    db.transaction(async trx => {
      const record = await repository.lockRecord(trx, {
        id,
        user_id: resident.id,
      });
      validateSupplement(record);
      const submitted = await recordSubmission(trx, record);
      return serializeApplicationDetail(submitted, language);
    }),
  );

  // The portal arbitrates between a withdrawal and a concurrent acceptance.
  api.addRoute(
    endpoints.withdrawApplication,
    async ({id}, {resident, language}) => {
      const key = {id, user_id: resident.id};
      requireWithdrawable(await repository.getRecord(db, key));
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
