import {createTransport} from 'nodemailer';
import {z} from 'zod';
import {UPSTREAM_TIMEOUT} from './upstreamError';

export interface MailSender {
  /** Resolves once the mail server has accepted the plain-text message. */
  send(address: string, subject: string, text: string): Promise<void>;
}

/** The mail server rejected the address permanently, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {}

const SENDER_NAME = '邻办 Linban';
const LOOPBACK_HOSTS = ['127.0.0.1', '[::1]', 'localhost'];

export const mailSettings = z
  .object({
    SMTP_URL: z
      .url({protocol: /^smtps?$/, error: 'must start with smtps:// or smtp://'})
      .optional(),
    MAIL_FROM: z.email().optional(),
  })
  .refine(env => Boolean(env.SMTP_URL) === Boolean(env.MAIL_FROM), {
    path: ['MAIL_FROM'],
    error: 'must be set together with SMTP_URL',
  })
  .transform(({SMTP_URL: url, MAIL_FROM: senderAddress}) =>
    url && senderAddress ? {url, senderAddress} : undefined,
  );

const smtpFailure = z.object({
  code: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().default(0),
});

/** Drops the original message, which can quote the recipient's address and would be logged. */
const toMailError = (error: unknown) => {
  const {code, command, responseCode} = smtpFailure.parse(error);
  const message = `SMTP ${command} failed with ${code}, response code ${responseCode}`;
  return command === 'RCPT TO' && responseCode >= 500
    ? new RecipientRejectedError(message)
    : new Error(message);
};

/** Returns undefined if the deployment has no mail server. */
export const connectMail = (
  settings: z.output<typeof mailSettings>,
): MailSender | undefined => {
  if (!settings) {
    return undefined;
  }
  const transport = createTransport({
    url: settings.url,
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(settings.url).hostname),
    dnsTimeout: UPSTREAM_TIMEOUT,
    connectionTimeout: UPSTREAM_TIMEOUT,
    greetingTimeout: UPSTREAM_TIMEOUT,
    socketTimeout: UPSTREAM_TIMEOUT,
  });
  const from = {name: SENDER_NAME, address: settings.senderAddress};
  return {
    async send(address, subject, text) {
      try {
        await transport.sendMail({from, to: address, subject, text});
      } catch (error) {
        throw toMailError(error);
      }
    },
  };
};
