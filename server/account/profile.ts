import {maskIdNumber} from '../../domain/account/idNumber';
import {CHECK_FAILURES, CHECK_LIFETIME} from '../../domain/account/rules';
import type {IdentityStatus, User} from '../../domain/account/schemas';
import type {Language} from '../../domain/language';
import {requireFound} from '../../domain/errors';
import {addMilliseconds} from '../../domain/time';
import type {CoreServices} from '../services';
import {latestCheck, users, type CheckRow} from './rows';

const statusOf = (
  check: CheckRow | undefined,
  now: Date,
  language: Language,
): IdentityStatus => {
  if (check?.state === 'moving') {
    return {status: 'pending', movesAt: check.moves_at?.toISOString()};
  }
  if (check?.state === 'failed' && check.failure) {
    return {status: 'failed', reason: CHECK_FAILURES[check.failure][language]};
  }
  const isOpen =
    check?.state === 'open' &&
    now < addMilliseconds(check.opened_at, CHECK_LIFETIME);
  return {status: isOpen ? 'pending' : 'none'};
};

/** An account and its identity check, as their owner sees them. */
export const readProfile = async (
  {db, clock, vault}: CoreServices,
  userId: string,
  language: Language,
): Promise<{user: User; identity: IdentityStatus}> => {
  // The check is read first, so that one passing meanwhile shows as verified.
  const check = await latestCheck(db, userId);
  const row = requireFound(await users(db).where({id: userId}).first());
  const identity: IdentityStatus = row.verified_at
    ? {status: 'verified'}
    : statusOf(check, clock.now(), language);
  return {
    identity,
    user: {
      id: row.id,
      phone: row.phone ?? '',
      realName: row.real_name ?? undefined,
      idNumberMasked: row.id_encrypted
        ? maskIdNumber(vault.decrypt(row.id_encrypted))
        : '',
      verification: identity.status,
      verifiedAt: row.verified_at?.toISOString(),
    },
  };
};
