import {
  FEE_DUE_STATUSES,
  serializeApplication,
  serializeApplicationDetail,
} from '../../domain/matters/applicationRecord';
import {matterEndpoints as endpoints} from '../../domain/matters/endpoints';
import {
  findReusableInput,
  REUSE_HISTORY_SIZE,
} from '../../domain/matters/reuse';
import {paginateNewestFirst} from '../db/pagination';
import type {Payments} from '../payments';
import type {Services} from '../services';
import {fromPortal} from '../upstream/portal';
import {mountAttachments} from './attachments';
import {mountCatalogue} from './catalogue';
import {mountDrafts} from './drafts';
import {createMatterFeePayable} from './matterFee';
import {createApplicationDataHandler} from './personalData';
import {definePortalJobs} from './portalJobs';
import {createApplicationRepository, type ApplicationRow} from './repository';
import {mountSubmissions} from './submissions';
import {createTimelineWriter} from './timelineWriter';

export const mountMatters = (services: Services, payments: Payments) => {
  const {api, db, privacy, upstream} = services;
  const repository = createApplicationRepository(services);
  const timelineWriter = createTimelineWriter(services, repository, payments);
  const portalJobs = definePortalJobs(services, repository, timelineWriter);

  const loadCatalogue = mountCatalogue(services);
  mountDrafts(services, repository);
  mountAttachments(services, repository);
  mountSubmissions(services, repository, timelineWriter, portalJobs);

  api.addRoute(
    endpoints.listApplications,
    ({status, awaiting, ...page}, {resident, language}) => {
      const query = repository
        .queryRows(db)
        .where({user_id: resident.id, ...(status && {status})});
      if (awaiting) {
        query.whereRaw(
          "(status in ('draft', 'supplement_requested') or (fee_unpaid and status = any(?)))",
          [FEE_DUE_STATUSES],
        );
      }
      return paginateNewestFirst(query, page, (row: ApplicationRow) =>
        serializeApplication(repository.toRecord(row), language),
      );
    },
  );

  api.addRoute(endpoints.getApplication, async ({id}, {resident, language}) =>
    serializeApplicationDetail(
      await repository.getRecord(db, {id, user_id: resident.id}),
      language,
    ),
  );

  api.addRoute(
    endpoints.getReusableInput,
    async ({id}, {resident, language}) => {
      const [catalogue, rows] = await Promise.all([
        loadCatalogue(),
        repository
          .queryRows(db)
          .where({user_id: resident.id})
          .whereNot({status: 'draft'})
          .orderBy('sequence', 'desc')
          .limit(REUSE_HISTORY_SIZE),
      ]);
      const history = rows.map(repository.toRecord);
      return findReusableInput(catalogue.getMatter(id), history, language);
    },
  );

  upstream.webhooks.on(
    upstream.partners.portal,
    fromPortal.reportStatusChange,
    async ({applicationId, change}) => {
      await timelineWriter.applyStatusChanges(applicationId, [change]);
      return {};
    },
  );

  payments.registerPayable(
    'matter_fee',
    createMatterFeePayable(services, repository, portalJobs, payments),
  );
  privacy.registerHandler(createApplicationDataHandler(services, repository));
};
