import type {mailEndpoints} from '../../domain/mail/endpoints';
import {formatConfirmationMail} from '../../domain/mail/messages';
import {createMemoryCodes} from '../account/codesMemory';
import type {Handlers, Memory} from '../memory/memory';

/** Confirms addresses. Only the server sends receipts. */
export const createMemoryMail = (
  memory: Memory,
): Handlers<typeof mailEndpoints> => {
  const codes = createMemoryCodes(memory);
  const addressesByUserId = new Map<string, string>();

  return {
    getEmailSettings: (_, {user}) => ({
      available: true,
      address: addressesByUserId.get(user.id),
    }),

    requestEmailCode: ({address}, {language}) =>
      codes.sendCode(
        address,
        code => formatConfirmationMail(code, language).text,
      ),

    confirmEmail({address, code}, {user}) {
      codes.redeemCode(address, code);
      addressesByUserId.set(user.id, address);
      return {available: true, address};
    },

    removeEmail(_, {user}) {
      addressesByUserId.delete(user.id);
      return {available: true};
    },
  };
};
