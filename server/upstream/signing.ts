import {randomUUID} from 'node:crypto';
import type {Request} from 'express';
import {Webhook} from 'standardwebhooks';

export const createSignedHeaders = (keys: string[], body: string) => {
  const id = randomUUID();
  // Real time, not the handed clock: the receiver compares it with its own.
  const sentAt = new Date();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': keys
      .map(key => new Webhook(key).sign(id, sentAt, body))
      .join(' '),
  };
};

/** The parsed body, if one of the keys signed it in the last five minutes. */
export const verifySignedBody = (keys: string[], req: Request): unknown => {
  const headers = Object.fromEntries(
    ['webhook-id', 'webhook-timestamp', 'webhook-signature'].map(name => [
      name,
      req.get(name) ?? '',
    ]),
  );
  for (const key of keys) {
    try {
      return new Webhook(key).verify(req.body, headers);
    } catch {
      continue;
    }
  }
  return undefined;
};
