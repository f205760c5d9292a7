import type {z} from 'zod';
import {partnerCallDuration} from '../metrics';
import type {Partner} from '../settings/partners';
import {createBulkhead, type Bulkhead} from './bulkhead';
import {UpstreamError, UPSTREAM_TIMEOUT} from './upstreamError';
import {createSignedHeaders} from './signing';

/**
 * One signed POST of `{type, data}`, in either direction. The type travels in the body because the
 * signature covers only that.
 */
export interface Message {
  type: string;
  summary: string;
  data: z.ZodType;
  reply: z.ZodType;
}

export type Messages = Record<string, Message>;

export type PartnerClient<Group extends Messages> = {
  [Name in keyof Group]: (
    data: z.input<Group[Name]['data']>,
  ) => Promise<z.output<Group[Name]['reply']>>;
};

const bulkheads = new WeakMap<Partner, Bulkhead>();

/** All clients of one partner share a bulkhead. */
const getBulkhead = (partner: Partner) => {
  const bulkhead = bulkheads.get(partner) ?? createBulkhead();
  bulkheads.set(partner, bulkhead);
  return bulkhead;
};

const postMessage = async (
  partner: Partner,
  message: Message,
  body: string,
) => {
  const response = await fetch(partner.url, {
    method: 'POST',
    headers: createSignedHeaders(partner.keys, body),
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(UPSTREAM_TIMEOUT),
  });
  // A JSON syntax error would quote the reply, which can contain personal data.
  const reply: unknown = await response.json().catch(() => undefined);
  if (!response.ok) {
    throw new Error(`${message.type} was answered with ${response.status}`);
  }
  return message.reply.parse(reply);
};

const sendMessage = async (
  partner: Partner,
  message: Message,
  data: unknown,
) => {
  const body = JSON.stringify({type: message.type, data});
  const runInBulkhead = getBulkhead(partner);
  const stopTimer = partnerCallDuration.startTimer({partner: partner.id});
  try {
    const reply = await runInBulkhead(Buffer.byteLength(body), () =>
      postMessage(partner, message, body),
    );
    stopTimer({outcome: 'ok'});
    return reply;
  } catch (error) {
    stopTimer({outcome: 'error'});
    throw new UpstreamError(partner.id, error);
  }
};

/** The real adapter for one partner. A reply that does not fit its schema counts as an outage. */
export const createPartnerClient = <Group extends Messages>(
  partner: Partner,
  messages: Group,
) =>
  Object.fromEntries(
    Object.entries(messages).map(([name, message]) => [
      name,
      (data: unknown) => sendMessage(partner, message, data),
    ]),
  ) as PartnerClient<Group>;
