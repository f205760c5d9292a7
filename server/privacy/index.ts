import {privacyEndpoints as endpoints} from '../../domain/privacy/endpoints';
import {paginateNewestFirst} from '../db/pagination';
import type {Services} from '../services';
import {exportData} from './dataExport';
import {deleteAccount, findDeletionBlockers} from './deletion';
import {
  listLatestConsents,
  queryAccessLog,
  toAccessLogEntry,
  type AccessLogRow,
} from './rows';

export const mountPrivacy = (services: Services) => {
  const {api, db, privacy} = services;

  const listConsents = async (userId: string) => ({
    items: await listLatestConsents(db, userId),
  });

  api.addRoute(endpoints.listConsents, (_, {resident}) =>
    listConsents(resident.id),
  );

  api.addRoute(endpoints.giveConsent, async ({kind}, {resident}) => {
    await db.transaction(trx => privacy.ensureConsent(trx, resident.id, kind));
    return listConsents(resident.id);
  });

  api.addRoute(endpoints.withdrawConsent, async ({kind}, {resident}) => {
    await db.transaction(trx => privacy.withdrawConsent(trx, resident, kind));
    return listConsents(resident.id);
  });

  api.addRoute(
    endpoints.listAccessLog,
    ({kind, ...page}, {resident, language}) =>
      paginateNewestFirst(
        queryAccessLog(db).where({user_id: resident.id, ...(kind && {kind})}),
        page,
        (row: AccessLogRow) => toAccessLogEntry(row, language),
      ),
  );

  api.addRoute(endpoints.exportData, (_, {resident, language}) =>
    exportData(services, resident, language),
  );

  api.addRoute(
    endpoints.listDeletionBlockers,
    async (_, {resident, language}) => {
      const blockers = await findDeletionBlockers(
        db,
        privacy.handlers,
        resident,
      );
      return {items: blockers.map(blocker => ({reason: blocker[language]}))};
    },
  );

  api.addRoute(endpoints.deleteAccount, (_, {resident}) =>
    deleteAccount(services, resident),
  );
};
