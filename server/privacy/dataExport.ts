import type {Language} from '../../domain/language';
import {ACCESS_DESCRIPTIONS} from '../../domain/privacy/accessDescriptions';
import type {DataExport} from '../../domain/privacy/schemas';
import {HOUR} from '../../domain/time';
import type {Resident} from '../account/sessions';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import {
  queryAccessLog,
  queryConsents,
  toAccessLogEntry,
  toConsent,
} from './rows';

const EXPORT_LIMIT: RateLimit = {
  name: 'data exports',
  max: 20,
  period: HOUR,
  reason: {
    en: 'You can export your data 20 times an hour.',
    zh: '每小时最多导出 20 次个人数据。',
  },
};

export const exportData = async (
  {db, clock, privacy, rateLimiter}: Services,
  resident: Resident,
  language: Language,
): Promise<DataExport> => {
  await rateLimiter.consume(EXPORT_LIMIT, resident.id);
  await privacy.logAccess(
    db,
    resident.id,
    'record_read',
    ACCESS_DESCRIPTIONS.dataExport,
  );

  const sections = {};
  // Sequential, so that one export cannot occupy the whole connection pool.
  for (const handler of privacy.handlers) {
    Object.assign(sections, await handler.export(resident, language));
  }
  const filter = {user_id: resident.id};
  const consents = await queryConsents(db).where(filter).orderBy('sequence');
  const accessLog = await queryAccessLog(db).where(filter).orderBy('sequence');

  return {
    exportedAt: clock.now().toISOString(),
    ...sections,
    consents: consents.map(toConsent),
    accessLog: accessLog.map(row => toAccessLogEntry(row, language)),
  };
};
