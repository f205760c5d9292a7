import {z} from 'zod';
import {encryptedUrl, httpsUrl, text} from '../../settings/fields';
import {createKannelSender} from './kannel';
import {createSmppSender} from './smpp';

export interface SmsSender {
  /** Resolves once the provider has accepted the message for a mainland mobile number. */
  send(mobile: string, text: string): Promise<void>;
}

const credentials = {SMS_USER: text, SMS_PASSWORD: text, SMS_SENDER: text};

export const smsSettings = z
  .object(credentials)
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

const SENDER_FACTORIES = {smpp: createSmppSender, kannel: createKannelSender};

export const connectSms = (account: SmsAccount): SmsSender =>
  SENDER_FACTORIES[account.provider](account);
