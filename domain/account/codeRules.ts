import {AppError, createRateLimitError} from '../errors';
import type {LocalizedText} from '../language';
import {
  addMilliseconds,
  endOfRegionalDay,
  getSecondsUntil,
  MINUTE,
  SECOND,
  startOfRegionalDay,
} from '../time';

const CODE_LIFETIME = 5 * MINUTE;
const RESEND_INTERVAL = MINUTE;
const MAX_ATTEMPTS = 5;
const MAX_UNUSED_CODES_PER_REQUESTER = 10;
const MAX_UNUSED_CODES = 30;

export const CODE_SENT_RESPONSE = {
  resendAfterSeconds: RESEND_INTERVAL / SECOND,
};

/** Both texts fit one 70-character SMS together with the sender's signature. */
export const formatSignInMessage = (code: string): LocalizedText => ({
  en: `Sign-in code ${code}. It lasts 5 minutes. Never share it.`,
  zh: `登录验证码 ${code}，5 分钟内有效，请勿告诉任何人。`,
});

export interface SentCode {
  sentAt: Date;
  requester: string;
  used: boolean;
  attemptCount: number;
}

const getResendTime = ({sentAt}: SentCode) =>
  addMilliseconds(sentAt, RESEND_INTERVAL);

/**
 * Throws 429 if the recipient of `sentCodes` may not be sent another code. Only unused codes
 * count, and one requester can use a third of the cap, so it cannot lock the recipient out.
 */
export const requireCodeAllowed = (
  sentCodes: SentCode[],
  requester: string,
  now: Date,
): void => {
  const recentCode = sentCodes.find(code => now < getResendTime(code));
  if (recentCode) {
    throw createRateLimitError(
      {
        en: 'A code was just sent. You can ask for one a minute.',
        zh: '验证码已发送，每分钟只能获取一次。',
      },
      getSecondsUntil(getResendTime(recentCode), now),
    );
  }
  const unusedCodes = sentCodes.filter(
    ({used, sentAt}) => !used && sentAt >= startOfRegionalDay(now),
  );
  const requesterCodes = unusedCodes.filter(
    code => code.requester === requester,
  );
  if (
    unusedCodes.length >= MAX_UNUSED_CODES ||
    requesterCodes.length >= MAX_UNUSED_CODES_PER_REQUESTER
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

const createCodeError = (errorCode: string, reason: LocalizedText) =>
  new AppError(400, errorCode, reason, {fields: {code: reason}});

export const createCodeExpiredError = () =>
  createCodeError('code_expired', {
    en: 'That code has expired. Ask for a new one.',
    zh: '验证码已失效，请重新获取。',
  });

/** `sentCode.attemptCount` must include the current attempt. */
export const requireCodeAccepted = (
  sentCode: SentCode,
  isMatch: boolean,
  now: Date,
): void => {
  if (sentCode.used || now >= addMilliseconds(sentCode.sentAt, CODE_LIFETIME)) {
    throw createCodeExpiredError();
  }
  if (sentCode.attemptCount > MAX_ATTEMPTS) {
    throw createRateLimitError(
      {
        en: `A code allows ${MAX_ATTEMPTS} tries. Ask for a new one.`,
        zh: `每个验证码最多可试 ${MAX_ATTEMPTS} 次，请重新获取。`,
      },
      Math.max(1, getSecondsUntil(getResendTime(sentCode), now)),
    );
  }
  if (!isMatch) {
    throw createCodeError('code_wrong', {
      en: 'That code is wrong. Check the message and try again.',
      zh: '验证码不正确，请核对后重试。',
    });
  }
};
