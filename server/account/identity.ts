import {randomUUID} from 'node:crypto';
import {
  canCheckPass,
  createAlreadyVerifiedError,
  isResultApplicable,
  type CheckResult,
} from '../../domain/account/checkRules';
import {maskMobile} from '../../domain/account/mobile';
import {
  createIdentityClaimSchema,
  type IdentityClaim,
} from '../../domain/account/schemas';
import type {Language} from '../../domain/language';
import {ACCESS_DESCRIPTIONS} from '../../domain/privacy/accessDescriptions';
import {
  DAY,
  HOUR,
  subtractMilliseconds,
  toRegionalDate,
} from '../../domain/time';
import {parseInput} from '../../domain/validation';
import type {Db} from '../db/connect';
import {buildReturnUrl} from '../http/pages';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import {ignoreUpstreamError} from '../upstream/upstreamError';
import type {Moves} from './moves';
import {
  findLatestCheck,
  hashPhone,
  lockUser,
  queryChecks,
  queryUsers,
  buildIdNumberColumns,
  toIdentityCheck,
  type CheckRow,
  type UserRow,
} from './rows';
import type {Resident} from './sessions';
import type {VerificationLock} from './verificationLock';

type VerifiedListener = (
  trx: Db,
  person: {userId: string; name: string; idNumber: string},
) => Promise<void>;

/** A check stores a name and an ID number that may not be the user's own. */
const CHECK_RETENTION = 30 * DAY;

const OPEN_CHECK_LIMIT: RateLimit = {
  name: 'opened checks',
  max: 20,
  period: DAY,
  reason: {
    en: 'You can start 20 identity checks a day.',
    zh: '每天最多发起 20 次实名认证。',
  },
};

export const createIdentity = (
  services: Services,
  moves: Moves,
  verificationLock: VerificationLock,
) => {
  const {db, clock, vault, jobs, upstream, privacy, rateLimiter, settings} =
    services;
  const listeners: VerifiedListener[] = [];

  jobs.definePeriodic(HOUR, 'purge_identity_checks', () =>
    queryChecks(db)
      .whereNot({state: 'moving'})
      .where(
        'opened_at',
        '<',
        subtractMilliseconds(clock.now(), CHECK_RETENTION),
      )
      .delete(),
  );

  const passCheck = async (trx: Db, check: CheckRow, user: UserRow) => {
    // Serialises accounts that pass with the same ID number at the same time.
    await trx.raw("select pg_advisory_xact_lock(hashtext(encode(?, 'hex')))", [
      check.id_hash,
    ]);
    const owner = await lockUser(trx, {id_hash: check.id_hash});
    if (owner) {
      return moves.requestMove(trx, check, user, owner);
    }
    await queryChecks(trx)
      .where({id: check.id})
      .update({state: 'passed', failure: null});
    await queryUsers(trx).where({id: user.id}).update({
      real_name: check.full_name,
      id_hash: check.id_hash,
      id_encrypted: check.id_encrypted,
      verified_at: clock.now(),
    });
    for (const listener of listeners) {
      await listener(trx, {
        userId: user.id,
        name: check.full_name,
        idNumber: vault.decrypt(check.id_encrypted),
      });
    }
  };

  const applyResult = ({id, user_id: userId}: CheckRow, result: CheckResult) =>
    db.transaction(async trx => {
      const user = await lockUser(trx, {id: userId, verified_at: null});
      const check = await findLatestCheck(trx, userId);
      if (
        !user ||
        check?.id !== id ||
        !isResultApplicable(toIdentityCheck(check), result)
      ) {
        return;
      }
      if (result.state === 'failed') {
        const failedAt = new Date(result.at);
        await verificationLock.failCheck(trx, check, result.failure, failedAt);
      } else if (result.state === 'passed') {
        await passCheck(trx, check, user);
      }
    });

  /** The only path to the verified state: webhooks and redirects just trigger this query. */
  const fetchResult = async (check: CheckRow | undefined) => {
    if (check && canCheckPass(toIdentityCheck(check))) {
      const result = await upstream.identity.checkResult({checkId: check.id});
      if (isResultApplicable(toIdentityCheck(check), result)) {
        await applyResult(check, result);
        await moves.warnOwner(check.id).catch(ignoreUpstreamError);
      }
    }
  };

  const refreshLatestCheck = async (userId: string) =>
    fetchResult(await findLatestCheck(db, userId));

  const insertCheck = (id: string, resident: Resident, claim: IdentityClaim) =>
    db.transaction(async trx => {
      if (!(await lockUser(trx, {id: resident.id, verified_at: null}))) {
        throw createAlreadyVerifiedError();
      }
      await queryChecks(trx)
        .where({user_id: resident.id, state: 'moving'})
        .update({state: 'cancelled'});
      await queryChecks(trx).insert({
        ...buildIdNumberColumns(vault, claim.idNumber),
        id,
        user_id: resident.id,
        phone_hash: hashPhone(vault, resident.phone),
        full_name: claim.fullName,
        state: 'open',
        opened_at: clock.now(),
      });
      await privacy.recordConsent(trx, resident.id, 'face_check');
      await privacy.logAccess(
        trx,
        resident.id,
        'data_sent',
        ACCESS_DESCRIPTIONS.identityCheck,
      );
    });

  return {
    refreshLatestCheck,

    onVerified(listener: VerifiedListener) {
      listeners.push(listener);
    },

    async refreshCheck(id: string) {
      await fetchResult(await queryChecks(db).where({id}).first());
    },

    async openCheck(
      resident: Resident,
      claim: IdentityClaim,
      language: Language,
    ) {
      if (resident.access === 'verified') {
        throw createAlreadyVerifiedError();
      }
      parseInput(createIdentityClaimSchema(toRegionalDate(clock.now())), claim);
      // A failure whose webhook was lost must count before another attempt is allowed.
      await refreshLatestCheck(resident.id);
      await verificationLock.requireUnlocked(resident.phone);
      await rateLimiter.consume(OPEN_CHECK_LIMIT, resident.phone);

      const checkId = randomUUID();
      const page = await upstream.identity.openCheck({
        ...claim,
        checkId,
        language,
        phoneMasked: maskMobile(resident.phone),
        returnUrl: buildReturnUrl(settings, language),
      });
      await insertCheck(checkId, resident, claim);
      return page;
    },
  };
};
