import {getCheckStatus} from '../../domain/account/checkRules';
import {maskIdNumber} from '../../domain/account/idNumber';
import type {IdentityStatus, User} from '../../domain/account/schemas';
import {requireFound} from '../../domain/errors';
import type {Language} from '../../domain/language';
import {getActiveConsentKinds} from '../../domain/privacy/rules';
import {listLatestConsents} from '../privacy/rows';
import type {CoreServices} from '../services';
import {findLatestCheck, queryUsers, toIdentityCheck} from './rows';

export const readProfile = async (
  {db, clock, vault}: CoreServices,
  userId: string,
  language: Language,
): Promise<{user: User; identityStatus: IdentityStatus}> => {
  const [check, consents] = await Promise.all([
    findLatestCheck(db, userId),
    listLatestConsents(db, userId),
  ]);
  // The user is read after the check, so a check that passes in between reads as verified.
  const row = requireFound(await queryUsers(db).where({id: userId}).first());
  const identityStatus: IdentityStatus = row.verified_at
    ? {status: 'verified'}
    : getCheckStatus(check && toIdentityCheck(check), clock.now(), language);
  return {
    identityStatus,
    user: {
      id: row.id,
      phone: row.phone ?? '',
      realName: row.real_name ?? undefined,
      idNumberMasked: row.id_encrypted
        ? maskIdNumber(vault.decrypt(row.id_encrypted))
        : '',
      verification: identityStatus.status,
      verifiedAt: row.verified_at?.toISOString(),
      consents: getActiveConsentKinds(consents),
    },
  };
};
