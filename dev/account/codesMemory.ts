import {
  CODE_SENT_RESPONSE,
  createCodeExpiredError,
  requireCodeAccepted,
  requireCodeAllowed,
  type SentCode,
} from '../../domain/account/codeRules';
import type {Memory} from '../memory/memory';

const REQUESTER = 'this device';

export const createMemoryCodes = ({clock, deliver}: Memory) => {
  const codesByRecipient = new Map<string, (SentCode & {code: string})[]>();

  return {
    async sendCode(recipient: string, formatMessage: (code: string) => string) {
      const sentAt = clock.now();
      const sentCodes = codesByRecipient.get(recipient) ?? [];
      requireCodeAllowed(sentCodes, REQUESTER, sentAt);
      const code = Math.random().toFixed(6).slice(2);
      await deliver(recipient, formatMessage(code));
      codesByRecipient.set(recipient, [
        {code, sentAt, requester: REQUESTER, used: false, attemptCount: 0},
        ...sentCodes,
      ]);
      return CODE_SENT_RESPONSE;
    },

    redeemCode(recipient: string, code: string) {
      const [sentCode] = codesByRecipient.get(recipient) ?? [];
      if (!sentCode) {
        throw createCodeExpiredError();
      }
      sentCode.attemptCount++;
      requireCodeAccepted(sentCode, sentCode.code === code, clock.now());
      sentCode.used = true;
    },
  };
};
