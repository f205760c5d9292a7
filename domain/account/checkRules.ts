import {z} from 'zod';
import {AppError} from '../errors';
import type {Language, LocalizedText} from '../language';
import {addMilliseconds, DAY, instant, MINUTE, toRegionalDate} from '../time';
import type {IdentityStatus} from './schemas';

const CHECK_LIFETIME = 30 * MINUTE;
const MAX_FAILURES_PER_DAY = 3;

const FAILURE_REASONS = {
  face_mismatch: {
    en: 'The face did not match the photo on the ID card.',
    zh: '人脸与身份证照片不一致。',
  },
  name_mismatch: {
    en: 'The name and ID number do not match.',
    zh: '姓名与身份证号不一致。',
  },
  move_refused: {
    en: 'This ID number belongs to an account whose owner refused to move it.',
    zh: '该身份证号已绑定其他账号，且对方拒绝了换绑。',
  },
} satisfies Record<string, LocalizedText>;
export type CheckFailure = keyof typeof FAILURE_REASONS;

export type CheckState = 'open' | 'passed' | 'failed' | 'moving' | 'cancelled';

export interface IdentityCheck {
  state: CheckState;
  openedAt: Date;
  failure?: CheckFailure;
  movesAt?: Date;
}

/** The identity provider's response to a query about one check. */
export const checkResult = z.discriminatedUnion('state', [
  z.object({state: z.literal('open')}),
  z.object({
    state: z.literal('passed'),
    by: z.enum(['face', 'counter']),
    at: instant,
  }),
  z.object({
    state: z.literal('failed'),
    failure: z.enum(['face_mismatch', 'name_mismatch']),
    at: instant,
  }),
]);
export type CheckResult = z.infer<typeof checkResult>;

const isOpenAt = ({state, openedAt}: IdentityCheck, time: Date) =>
  state === 'open' && time < addMilliseconds(openedAt, CHECK_LIFETIME);

/** The service counter can still complete a check that has failed or expired. */
export const canCheckPass = ({state, failure}: IdentityCheck): boolean =>
  state === 'open' || (state === 'failed' && failure !== 'move_refused');

/** Whether `result` changes `check`. A face result counts once, and only before the check expires. */
export const isResultApplicable = (
  check: IdentityCheck,
  result: CheckResult,
): boolean => {
  if (result.state === 'open') {
    return false;
  }
  return result.state === 'passed' && result.by === 'counter'
    ? canCheckPass(check)
    : isOpenAt(check, new Date(result.at));
};

/** The status of an unverified account whose latest check is `check`. */
export const getCheckStatus = (
  check: IdentityCheck | undefined,
  now: Date,
  language: Language,
): IdentityStatus => {
  if (check?.state === 'moving') {
    return {status: 'pending', movesAt: check.movesAt?.toISOString()};
  }
  if (check?.state === 'failed' && check.failure) {
    return {status: 'failed', reason: FAILURE_REASONS[check.failure][language]};
  }
  return {status: check && isOpenAt(check, now) ? 'pending' : 'none'};
};

/** Throws 423 for 24 hours after the third failure in one regional day. */
export const requireUnlocked = (failureTimes: Date[], now: Date): void => {
  const latestFailure = new Date(Math.max(0, ...failureTimes.map(Number)));
  const sameDayFailures = failureTimes.filter(
    time => toRegionalDate(time) === toRegionalDate(latestFailure),
  );
  const unlockAt = addMilliseconds(latestFailure, DAY);
  if (sameDayFailures.length >= MAX_FAILURES_PER_DAY && now < unlockAt) {
    throw new AppError(
      423,
      'verification_locked',
      {
        en: 'Verification is locked for 24 hours after 3 failures in a day.',
        zh: '一天内认证失败 3 次，实名认证已锁定 24 小时。',
      },
      {unlockAt},
    );
  }
};

export const createAlreadyVerifiedError = () =>
  new AppError(409, 'already_verified', {
    en: 'This account is already verified.',
    zh: '该账号已完成实名认证。',
  });
