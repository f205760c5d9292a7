import {serializeApplicationDetail} from '../../domain/matters/applicationRecord';
import {OPEN_STATUSES} from '../../domain/matters/timeline';
import type {PersonalDataHandler} from '../privacy/privacy';
import type {Services} from '../services';
import type {ApplicationRepository} from './repository';
import {summarizeAnswers} from '../../domain/matters/answerSummary';

export const createApplicationDataHandler = (
  {db}: Services,
  repository: ApplicationRepository,
): PersonalDataHandler => ({
  async export({id}, language) {
    const rows = await repository
      .queryRows(db)
      .where({user_id: id})
      .orderBy('sequence');
    return {
      applications: rows.map(row => {
        const detail = serializeApplicationDetail(
          repository.toRecord(row),
          language,
        );
        return {
          id: detail.id,
          referenceNo: detail.referenceNo,
          matterName: detail.matterName,
          department: detail.department,
          status: detail.status,
          answers: summarizeAnswers(detail, language),
          attachments: detail.attachments,
          timeline: detail.timeline,
          result: detail.result,
        };
      }),
    };
  },

  async findDeletionBlocker(trx, {id}) {
    const openApplication = await trx('applications')
      .where({user_id: id})
      .whereIn('status', OPEN_STATUSES)
      .first('id');
    return (
      openApplication && {
        en: 'An application is still being processed.',
        zh: '还有正在办理的申请。',
      }
    );
  },
});
