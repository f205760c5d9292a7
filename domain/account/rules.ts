import type {LocalizedText} from '../language';
import {AppError, createRateLimitError} from '../errors';
import {
  addMilliseconds,
  DAY,
  endOfRegionalDay,
  HOUR,
  MINUTE,
  toRegionalDate,
  getSecondsUntil,
  startOfRegionalDay,
} from '../time';

export const CODE_LIFETIME = 5 * MINUTE;
export const CODE_INTERVAL = MINUTE;
export const SESSION_LIFETIME = 7 * DAY;
export const CHECK_LIFETIME = 30 * MINUTE;
/** A passed check could be a forwarded link, so the old number gets time to refuse. */
export const MOVE_DELAY = 72 * HOUR;
/** Carriers reissue a number that has lain unused for this long. */
export const DORMANCY = 90 * DAY;

const CODE_TRIES = 5;
const UNUSED_CODES_PER_REQUESTER = 10;
const UNUSED_CODES_IN_ALL = 30;
const FAILURES_BEFORE_LOCK = 3;

export const codeMessage = (code: string): LocalizedText => ({
  en: `Your sign-in code is ${code}. It lasts 5 minutes. Never tell it to anyone.`,
  zh: `登录验证码 ${code}，5 分钟内有效，请勿告诉任何人。`,
});

export interface SentCode {
  sentAt: Date;
  requester: string;
  used: boolean;
  tries: number;
}

/** Only unused codes count, and one requester's share is small, so a stranger can't lock anyone out. */
export const requireCodeAllowed = (
  earlier: SentCode[],
  requester: string,
  now: Date,
): void => {
  const justSent = earlier.find(
    ({sentAt}) => now < addMilliseconds(sentAt, CODE_INTERVAL),
  );
  if (justSent) {
    throw createRateLimitError(
      {
        en: 'A code was just sent. You can ask for one a minute.',
        zh: '验证码已发送，每分钟只能获取一次。',
      },
      getSecondsUntil(addMilliseconds(justSent.sentAt, CODE_INTERVAL), now),
    );
  }
  const unused = earlier.filter(
    ({used, sentAt}) => !used && sentAt >= startOfRegionalDay(now),
  );
  const theirs = unused.filter(code => code.requester === requester);
  if (
    unused.length >= UNUSED_CODES_IN_ALL ||
    theirs.length >= UNUSED_CODES_PER_REQUESTER
  ) {
    throw createRateLimitError(
      {
        en: 'Too many codes went unused today. Please try again tomorrow.',
        zh: '今天未使用的验证码过多，请明天再试。',
      },
      getSecondsUntil(endOfRegionalDay(now), now),
    );
  }
};

const codeRefusal = (code: string, reason: LocalizedText) =>
  new AppError(400, code, reason, {fields: {code: reason}});

export const codeExpired = () =>
  codeRefusal('code_expired', {
    en: 'That code has expired. Ask for a new one.',
    zh: '验证码已失效，请重新获取。',
  });

/** `sent.tries` includes the try being judged. */
export const requireCodeAccepted = (
  sent: SentCode,
  matches: boolean,
  now: Date,
): void => {
  if (sent.used || now >= addMilliseconds(sent.sentAt, CODE_LIFETIME)) {
    throw codeExpired();
  }
  if (sent.tries > CODE_TRIES) {
    throw createRateLimitError(
      {
        en: `A code allows ${CODE_TRIES} tries. Ask for a new one.`,
        zh: `每个验证码最多可试 ${CODE_TRIES} 次，请重新获取。`,
      },
      Math.max(
        1,
        getSecondsUntil(addMilliseconds(sent.sentAt, CODE_INTERVAL), now),
      ),
    );
  }
  if (!matches) {
    throw codeRefusal('code_wrong', {
      en: 'That code is wrong. Check the message and try again.',
      zh: '验证码不正确，请核对后重试。',
    });
  }
};

/** The third failure in one day locks verification for 24 hours from then. */
export const requireUnlocked = (failures: Date[], now: Date): void => {
  const latest = new Date(Math.max(0, ...failures.map(Number)));
  const thatDay = failures.filter(
    failure => toRegionalDate(failure) === toRegionalDate(latest),
  );
  const unlockAt = addMilliseconds(latest, DAY);
  if (thatDay.length >= FAILURES_BEFORE_LOCK && now < unlockAt) {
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

export const alreadyVerified = () =>
  new AppError(409, 'already_verified', {
    en: 'This account is already verified.',
    zh: '该账号已完成实名认证。',
  });

export const CHECK_FAILURES = {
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
export type CheckFailure = keyof typeof CHECK_FAILURES;
