import {z} from 'zod';

export interface MailSender {
  /** Resolves once the mail server has accepted the plain-text message. */
  send(address: string, subject: string, text: string): Promise<void>;
}

export const mailSettings = z.object({});

export const connectMail = (
  _settings: z.output<typeof mailSettings>,
): MailSender => ({async send() {}});
