import {z} from 'zod';
import {encryptedUrl, httpsUrl, text} from '../../settings/fields';
import {sendByKannel} from './kannel';
import {sendBySmpp} from './smpp';

export interface SmsSender {
  /** Resolves once the provider has taken the message for a mainland mobile number. */
  send(mobile: string, text: string): Promise<void>;
}

const login = {SMS_USER: text, SMS_PASSWORD: text, SMS_SENDER: text};

export const smsSettings = z
  .object(login)
  .and(
    z.discriminatedUnion(
      'SMS_PROVIDER',
      [
        z.object({
          SMS_PROVIDER: z.literal('smpp'),
          SMS_URL: encryptedUrl('smpp', 'ssmpp'),
        }),
        z.object({SMS_PROVIDER: z.literal('kannel'), SMS_URL: httpsUrl}),
      ],
      'must be smpp or kannel',
    ),
  )
  .transform(env => ({
    provider: env.SMS_PROVIDER,
    url: env.SMS_URL,
    user: env.SMS_USER,
    password: env.SMS_PASSWORD,
    sender: env.SMS_SENDER,
  }));

export type SmsAccount = z.output<typeof smsSettings>;

const PROVIDERS = {smpp: sendBySmpp, kannel: sendByKannel};

export const connectSms = (account: SmsAccount): SmsSender => ({
  send: (mobile, message) =>
    PROVIDERS[account.provider](account, `86${mobile}`, message),
});
