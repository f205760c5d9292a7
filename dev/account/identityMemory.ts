import {
  canCheckPass,
  createAlreadyVerifiedError,
  getCheckStatus,
  isResultApplicable,
  requireUnlocked,
  type CheckResult,
  type IdentityCheck,
} from '../../domain/account/checkRules';
import type {accountEndpoints} from '../../domain/account/endpoints';
import {maskIdNumber} from '../../domain/account/idNumber';
import {maskMobile} from '../../domain/account/mobile';
import {
  createIdentityClaimSchema,
  type IdentityClaim,
} from '../../domain/account/schemas';
import {requireFound} from '../../domain/errors';
import {ACCESS_DESCRIPTIONS} from '../../domain/privacy/accessDescriptions';
import {toRegionalDate} from '../../domain/time';
import {parseInput} from '../../domain/validation';
import type {Handlers, Memory, MemoryUser} from '../memory/memory';
import {createPrivacyHistory} from '../privacy/history';
import {
  accountBackOffice,
  createFaceCheckPage,
  toCheckResult,
  type CheckOutcome,
} from './backOffice';

type Check = IdentityCheck & IdentityClaim & {id: string; user: MemoryUser};

type IdentityHandlers = Pick<
  Handlers<typeof accountEndpoints>,
  'openCheck' | 'getIdentityStatus'
>;

export const createMemoryIdentity = (memory: Memory) => {
  const {clock} = memory;
  const history = createPrivacyHistory(clock);
  const failureTimesByPhone = new Map<string, Date[]>();
  /** The latest check of each unverified user, newest first. */
  let checks: Check[] = [];

  const getFailureTimes = ({phone}: MemoryUser) =>
    failureTimesByPhone.get(phone) ?? [];

  const removeCheck = (user: MemoryUser) => {
    checks = checks.filter(check => check.user !== user);
  };

  const verifyUser = (user: MemoryUser, claim: IdentityClaim) => {
    removeCheck(user);
    user.verification = 'verified';
    user.verifiedAt = clock.now().toISOString();
    user.realName = claim.fullName;
    user.idNumber = claim.idNumber;
    user.idNumberMasked = maskIdNumber(claim.idNumber);
  };

  const applyResult = (check: Check, result: CheckResult) => {
    if (!checks.includes(check) || !isResultApplicable(check, result)) {
      return;
    }
    if (result.state === 'failed') {
      check.state = 'failed';
      check.failure = result.failure;
      const failureTimes = [...getFailureTimes(check.user), clock.now()];
      failureTimesByPhone.set(check.user.phone, failureTimes);
    } else {
      verifyUser(check.user, check);
    }
  };

  const finishCheck = (check: Check | undefined, outcome: CheckOutcome) =>
    applyResult(requireFound(check), toCheckResult(outcome, clock.now()));

  memory.onBeforeRequest(() => {
    for (const check of checks) {
      if (!check.user.consents.includes('face_check')) {
        check.state = 'cancelled';
      }
      check.user.verification = getCheckStatus(check, clock.now(), 'en').status;
    }
  });

  memory.addRoute(accountBackOffice.listFaceChecks, () => ({
    items: checks.filter(canCheckPass).map(({id, state, user, idNumber}) => ({
      checkId: id,
      state,
      phoneMasked: maskMobile(user.phone),
      idNumberMasked: maskIdNumber(idNumber),
    })),
  }));
  memory.addRoute(accountBackOffice.finishFaceCheck, ({idNumber, ...outcome}) =>
    finishCheck(
      checks.find(check => check.idNumber === idNumber),
      outcome,
    ),
  );
  memory.addRoute(
    accountBackOffice.finishFaceCheckById,
    ({checkId, ...outcome}) =>
      finishCheck(
        checks.find(({id}) => id === checkId),
        outcome,
      ),
  );

  const handlers: IdentityHandlers = {
    async openCheck(claim, {user, language}) {
      if (user.verification === 'verified') {
        throw createAlreadyVerifiedError();
      }
      parseInput(createIdentityClaimSchema(toRegionalDate(clock.now())), claim);
      requireUnlocked(getFailureTimes(user), clock.now());
      const {shouldReject} = await memory.applyFault('identity');

      const id = memory.generateId();
      const openedAt = clock.now();
      const check: Check = {...claim, id, user, openedAt, state: 'open'};
      removeCheck(user);
      checks.unshift(check);
      history.ensureConsent(user, 'face_check');
      history.logAccess(user, 'data_sent', ACCESS_DESCRIPTIONS.identityCheck);
      if (shouldReject) {
        const at = openedAt.toISOString();
        applyResult(check, {state: 'failed', failure: 'name_mismatch', at});
      }
      const page = createFaceCheckPage(maskMobile(user.phone), outcome =>
        finishCheck(check, outcome),
      );
      return {url: memory.addPage(page, language)};
    },

    getIdentityStatus(_, {user, language}) {
      if (user.verification === 'verified') {
        return {status: 'verified'};
      }
      requireUnlocked(getFailureTimes(user), clock.now());
      const latestCheck = checks.find(check => check.user === user);
      return getCheckStatus(latestCheck, clock.now(), language);
    },
  };

  return {handlers, verifyUser};
};
