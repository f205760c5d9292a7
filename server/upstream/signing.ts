import {randomUUID} from 'node:crypto';
import type {IncomingHttpHeaders} from 'node:http';
import {Webhook, WebhookVerificationError} from 'standardwebhooks';
import {z} from 'zod';
import {AppError, createValidationError} from '../../domain/errors';
import {MINUTE, SECOND} from '../../domain/time';

const TIMESTAMP_TOLERANCE = 5 * MINUTE;

export const signatureHeaders = z.object({
  'webhook-id': z
    .string()
    .min(1)
    .max(200)
    .describe('Identifies the message. A retry may reuse it'),
  'webhook-timestamp': z
    .string()
    .regex(/^\d+$/)
    .describe('Unix time of this attempt in seconds, within five minutes'),
  'webhook-signature': z
    .string()
    .regex(/(^| )v1,[A-Za-z0-9+/]{43}=( |$)/)
    .describe('`v1,` and the base64 HMAC-SHA256, space-separated for each key'),
});
type SignatureHeaders = z.infer<typeof signatureHeaders>;

const createSignatureError = () =>
  new AppError(401, 'bad_signature', {
    en: 'The signature is wrong, or more than five minutes old.',
    zh: '签名不正确，或已超过五分钟。',
  });

export const createSignedHeaders = (keys: string[], body: string) => {
  const id = randomUUID();
  // System time, not the injected clock: the receiver compares it with its own.
  const sentAt = new Date();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
    'webhook-signature': keys
      .map(key => new Webhook(key).sign(id, sentAt, body))
      .join(' '),
  };
};

/** The checks that need no body: the headers are well formed and the timestamp is fresh. */
export const parseSignatureHeaders = (
  headers: IncomingHttpHeaders,
): SignatureHeaders => {
  const {data} = signatureHeaders.safeParse(headers);
  const age = Date.now() - Number(data?.['webhook-timestamp']) * SECOND;
  if (!data || Math.abs(age) > TIMESTAMP_TOLERANCE) {
    throw createSignatureError();
  }
  return data;
};

/** Returns the parsed JSON of `body` if one of `keys` signed it. */
export const verifySignedBody = (
  keys: string[],
  headers: SignatureHeaders,
  body: Buffer,
): unknown => {
  for (const key of keys) {
    try {
      return new Webhook(key).verify(body, headers);
    } catch (error) {
      if (!(error instanceof WebhookVerificationError)) {
        // The signature is valid, but the body is not JSON.
        throw createValidationError({});
      }
    }
  }
  throw createSignatureError();
};
