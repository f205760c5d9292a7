import {createHmac, randomUUID, timingSafeEqual} from 'node:crypto';
import type {IncomingHttpHeaders} from 'node:http';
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

/** The Standard Webhooks signature. Its reference library hashes in JavaScript, which blocks the event loop on a large feed. */
const computeSignature = (
  key: string,
  headers: Omit<SignatureHeaders, 'webhook-signature'>,
  body: string | Buffer,
) => {
  const secret = Buffer.from(key.replace(/^whsec_/, ''), 'base64');
  const digest = createHmac('sha256', secret)
    .update(`${headers['webhook-id']}.${headers['webhook-timestamp']}.`)
    .update(body)
    .digest('base64');
  return `v1,${digest}`;
};

export const createSignedHeaders = (keys: string[], body: string) => {
  const headers = {
    'content-type': 'application/json',
    'webhook-id': randomUUID(),
    // System time, not the injected clock: the receiver compares it with its own.
    'webhook-timestamp': String(Math.floor(Date.now() / SECOND)),
  };
  const signatures = keys.map(key => computeSignature(key, headers, body));
  return {...headers, 'webhook-signature': signatures.join(' ')};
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

const isSignedWith = (key: string, headers: SignatureHeaders, body: Buffer) => {
  const expected = Buffer.from(computeSignature(key, headers, body));
  return headers['webhook-signature']
    .split(' ')
    .map(signature => Buffer.from(signature))
    .some(
      received =>
        received.length === expected.length &&
        timingSafeEqual(received, expected),
    );
};

/** Returns the parsed JSON of `body` if one of `keys` signed it. */
export const verifySignedBody = (
  keys: string[],
  headers: SignatureHeaders,
  body: Buffer,
): unknown => {
  if (!keys.some(key => isSignedWith(key, headers, body))) {
    throw createSignatureError();
  }
  try {
    return JSON.parse(body.toString());
  } catch {
    throw createValidationError({});
  }
};
