import {requireFound} from '../../domain/errors';
import {getReferenceNumber} from '../../domain/matters/applicationRecord';
import {getSubmissions, OPEN_STATUSES} from '../../domain/matters/timeline';
import {addMilliseconds, HOUR, SECOND} from '../../domain/time';
import type {Services} from '../services';
import type {ApplicationRepository, ApplicationRow} from './repository';
import type {TimelineWriter} from './timelineWriter';

export const STATUS_POLL_INTERVAL = 6 * HOUR;

/** One run stops uploading after this long and is rescheduled, so that it ends within its lease. */
const UPLOAD_TIME_BUDGET = 8 * SECOND;

/** The jobs that send applications to the portal and poll it for changes whose webhook was lost. */
export const definePortalJobs = (
  {db, clock, jobs, upstream, vault}: Services,
  repository: ApplicationRepository,
  {applyStatusChanges}: TimelineWriter,
) => {
  /** Returns false if files remain when the time budget ends. */
  const deliverFiles = async (applicationId: string) => {
    const deadline = addMilliseconds(clock.now(), UPLOAD_TIME_BUDGET);
    while (clock.now() < deadline) {
      const file:
        {id: string; material_id: string; image_encrypted: Buffer} | undefined =
        await db('attachments')
          .where({
            application_id: applicationId,
            submitted: true,
            delivered: false,
          })
          .orderBy('sequence')
          .first('id', 'material_id', 'image_encrypted');
      if (!file) {
        return true;
      }
      await upstream.portal.uploadFile({
        applicationId,
        fileId: file.id,
        materialId: file.material_id,
        jpegBase64: vault.decryptBytes(file.image_encrypted).toString('base64'),
      });
      await db('attachments').where({id: file.id}).update({delivered: true});
    }
    return false;
  };

  const deliverSubmission = async (row: ApplicationRow) => {
    const record = repository.toRecord(row);
    const submissions = getSubmissions(record.timeline);
    const latestSubmission = submissions.at(-1);
    if (!latestSubmission || row.delivered_round >= submissions.length) {
      return;
    }
    const {changes} = await upstream.portal.submitApplication({
      applicationId: row.id,
      round: submissions.length,
      answeredSequence: latestSubmission.sequence,
      referenceNo: requireFound(getReferenceNumber(record)),
      matterId: record.matter.id,
      applicant: JSON.parse(
        vault.decrypt(requireFound(row.applicant_encrypted)),
      ),
      formData: record.answers,
      fileIds: record.attachments
        .filter(({submitted}) => submitted)
        .map(({id}) => id),
      submittedAt: latestSubmission.at,
    });
    await applyStatusChanges(row.id, changes);
    await db('applications')
      .where({id: row.id})
      .update({delivered_round: submissions.length});
  };

  const deliverFeeReport = async (row: ApplicationRow) => {
    if (row.fee_report_pending && row.payment_id) {
      await upstream.portal.reportFeePayment({
        applicationId: row.id,
        paymentId: row.payment_id,
        amountFen: row.matter.feeFen,
      });
      await db('applications')
        .where({id: row.id})
        .update({fee_report_pending: false});
    }
  };

  const delivery = jobs.define('deliver_application', async id => {
    const [row] = await repository
      .queryRows(db)
      .where({id})
      .whereNotIn('status', ['rejected', 'withdrawn']);
    if (!row) {
      return;
    }
    if (!(await deliverFiles(id))) {
      return clock.now();
    }
    await deliverSubmission(row);
    await deliverFeeReport(row);
  });

  const statusPoll = jobs.define('poll_application_status', async id => {
    const isOpen = await db('applications')
      .where({id})
      .whereIn('status', OPEN_STATUSES)
      .first('id');
    if (!isOpen) {
      return;
    }
    const {changes} = await upstream.portal.queryApplication({
      applicationId: id,
    });
    await applyStatusChanges(id, changes);
    return addMilliseconds(clock.now(), STATUS_POLL_INTERVAL);
  });

  return {delivery, statusPoll};
};

export type PortalJobs = ReturnType<typeof definePortalJobs>;
