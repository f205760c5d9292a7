import {randomUUID} from 'node:crypto';
import {maskMobile} from '../../domain/account/mobile';
import {
  alreadyVerified,
  CHECK_LIFETIME,
  requireUnlocked,
} from '../../domain/account/rules';
import {identityClaim, type IdentityClaim} from '../../domain/account/schemas';
import type {Language} from '../../domain/language';
import {
  addMilliseconds,
  subtractMilliseconds,
  DAY,
  HOUR,
  toRegionalDate,
} from '../../domain/time';
import {parseInput} from '../../domain/validation';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import type {Db} from '../db/connect';
import {finishedUrl} from '../http/pages';
import type {CheckResult} from '../upstream/identityProvider';
import type {Moves} from './moves';
import {
  checks,
  latestCheck,
  storedIdNumber,
  users,
  type CheckRow,
  type UserRow,
} from './rows';
import type {Resident} from './sessions';

type OnVerified = (
  trx: Db,
  person: {userId: string; name: string; idNumber: string},
) => Promise<void>;

const OPENED_CHECKS: RateLimit = {
  name: 'opened checks',
  max: 20,
  period: DAY,
  reason: {
    en: 'You can start 20 identity checks a day.',
    zh: '每天最多发起 20 次实名认证。',
  },
};

/** A check that failed or lapsed can still be completed at the service counter. */
const mayStillPass = (check: CheckRow | undefined): check is CheckRow =>
  check?.state === 'open' ||
  (check?.state === 'failed' && check.failure !== 'move_refused');

export const createIdentity = (services: Services, moves: Moves) => {
  const {db, clock, vault, jobs, upstream, privacy, rateLimiter, settings} =
    services;
  const listeners: OnVerified[] = [];

  // A check holds a name and ID number, possibly a stranger's, that nothing needs for long.
  jobs.definePeriodic(HOUR, 'purge_identity_checks', () =>
    checks(db)
      .whereNot({state: 'moving'})
      .where('opened_at', '<', subtractMilliseconds(clock.now(), 30 * DAY))
      .delete(),
  );

  const pass = async (trx: Db, check: CheckRow, user: UserRow) => {
    await trx.raw("select pg_advisory_xact_lock(hashtext(encode(?, 'hex')))", [
      check.id_hash,
    ]);
    const owner = await users(trx)
      .where({id_hash: check.id_hash})
      .forUpdate()
      .first();
    if (owner) {
      return moves.begin(trx, check, user, owner);
    }
    await checks(trx).where({id: check.id}).update({state: 'passed'});
    await users(trx).where({id: user.id}).update({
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

  const apply = (
    asked: CheckRow,
    result: Exclude<CheckResult, {state: 'open'}>,
  ) =>
    db.transaction(async trx => {
      const user = await users(trx)
        .where({id: asked.user_id})
        .forUpdate()
        .first();
      const check = await latestCheck(trx, asked.user_id);
      if (
        !user ||
        user.verified_at ||
        !mayStillPass(check) ||
        check.id !== asked.id
      ) {
        return;
      }
      const at = new Date(result.at);
      const inTime = at < addMilliseconds(check.opened_at, CHECK_LIFETIME);
      if (result.state === 'passed' && (inTime || result.by === 'counter')) {
        await pass(trx, check, user);
      } else if (
        result.state === 'failed' &&
        inTime &&
        check.state === 'open'
      ) {
        await checks(trx)
          .where({id: check.id})
          .update({state: 'failed', failure: result.failure, failed_at: at});
      }
    });

  /** The only way to the verified state: the server's own query to the provider. */
  const ask = async (check: CheckRow | undefined) => {
    if (mayStillPass(check)) {
      const result = await upstream.identity.checkResult({checkId: check.id});
      if (result.state !== 'open') {
        await apply(check, result);
      }
    }
  };

  const refresh = async (userId: string) => ask(await latestCheck(db, userId));

  const requireNotLocked = async (userId: string) => {
    const failures: Date[] = await db('identity_checks')
      .where({user_id: userId})
      .where('failed_at', '>', subtractMilliseconds(clock.now(), 2 * DAY))
      .pluck('failed_at');
    requireUnlocked(failures, clock.now());
  };

  return {
    refresh,
    requireNotLocked,

    onVerified(listener: OnVerified) {
      listeners.push(listener);
    },

    async checkChanged(checkId: string) {
      await ask(await checks(db).where({id: checkId}).first());
    },

    async open(resident: Resident, claim: IdentityClaim, language: Language) {
      if (resident.access === 'verified') {
        throw alreadyVerified();
      }
      parseInput(identityClaim(toRegionalDate(clock.now())), claim);
      // An unreported failure must count before another try is allowed.
      await refresh(resident.id);
      await requireNotLocked(resident.id);
      await rateLimiter.consume(OPENED_CHECKS, resident.id);

      const checkId = randomUUID();
      const page = await upstream.identity.openCheck({
        ...claim,
        checkId,
        language,
        phoneMasked: maskMobile(resident.phone),
        returnUrl: finishedUrl(settings, language),
      });
      await db.transaction(async trx => {
        const user = await users(trx)
          .where({id: resident.id})
          .forUpdate()
          .first();
        if (!user || user.verified_at) {
          throw alreadyVerified();
        }
        await checks(trx)
          .where({user_id: user.id, state: 'moving'})
          .update({state: 'dropped'});
        await checks(trx).insert({
          ...storedIdNumber(vault, claim.idNumber),
          id: checkId,
          user_id: user.id,
          full_name: claim.fullName,
          state: 'open',
          opened_at: clock.now(),
        });
        await privacy.recordConsent(trx, user.id, 'face_check');
      });
      return page;
    },
  };
};
