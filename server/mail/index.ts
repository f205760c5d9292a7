import {CODE_SENT_RESPONSE} from '../../domain/account/codeRules';
import {AppError, createValidationError} from '../../domain/errors';
import {mailEndpoints as endpoints} from '../../domain/mail/endpoints';
import {
  formatConfirmationMail,
  type MailMessage,
} from '../../domain/mail/messages';
import {DAY} from '../../domain/time';
import type {Account} from '../account';
import type {Payments} from '../payments';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import {RecipientRejectedError, type MailSender} from '../upstream/mail';
import {findAddress, queryAddresses} from './addresses';
import {registerReceiptMail} from './receipts';

/** The code caps apply per address. This limit stops one account from mailing many addresses. */
const EMAIL_CODE_LIMIT: RateLimit = {
  name: 'email codes',
  max: 20,
  period: DAY,
  reason: {
    en: 'You can ask for 20 email codes a day.',
    zh: '每天最多获取 20 次邮箱验证码。',
  },
};

const createMailUnavailableError = () =>
  new AppError(409, 'mail_unavailable', {
    en: 'Email receipts aren’t offered in this region.',
    zh: '本地区暂未提供邮件收据。',
  });

const sendConfirmation = async (
  mail: MailSender,
  address: string,
  {subject, text}: MailMessage,
) => {
  try {
    await mail.send(address, subject, text);
  } catch (error) {
    throw error instanceof RecipientRejectedError
      ? createValidationError({
          address: {
            en: 'Mail can’t be delivered to this address. Check the spelling.',
            zh: '邮件无法送达该地址，请检查拼写。',
          },
        })
      : error;
  }
};

export const mountMail = (
  services: Services,
  {codes}: Account,
  payments: Payments,
) => {
  const {api, db, clock, vault, mail, privacy, rateLimiter} = services;
  const available = mail !== undefined;

  api.addRoute(endpoints.getEmailSettings, async (_, {resident}) => ({
    available,
    address: await findAddress(services, resident.id),
  }));

  api.addRoute(
    endpoints.requestEmailCode,
    async ({address}, {resident, language}) => {
      if (!mail) {
        throw createMailUnavailableError();
      }
      await rateLimiter.consume(EMAIL_CODE_LIMIT, resident.id);
      await codes.sendCode({recipient: address, requester: resident.id}, code =>
        sendConfirmation(mail, address, formatConfirmationMail(code, language)),
      );
      return CODE_SENT_RESPONSE;
    },
  );

  api.addRoute(endpoints.confirmEmail, async ({address, code}, {resident}) => {
    await codes.redeemCode({recipient: address, requester: resident.id}, code);
    await queryAddresses(db)
      .insert({
        user_id: resident.id,
        address_encrypted: vault.encrypt(address),
        confirmed_at: clock.now(),
      })
      .onConflict('user_id')
      .merge();
    return {available, address};
  });

  api.addRoute(endpoints.removeEmail, async (_, {resident}) => {
    await queryAddresses(db).where({user_id: resident.id}).delete();
    return {available};
  });

  privacy.registerHandler({
    export: async ({id}) => ({emailAddress: await findAddress(services, id)}),
  });

  if (mail) {
    registerReceiptMail(services, payments, mail);
  }
};
