import type {z} from 'zod';
import type {Partner} from '../settings/partners';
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

const send = async (partner: Partner, message: Message, data: unknown) => {
  const body = JSON.stringify({type: message.type, data});
  try {
    const response = await fetch(partner.url, {
      method: 'POST',
      headers: createSignedHeaders(partner.keys, body),
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(UPSTREAM_TIMEOUT),
    });
    // A parser's own error would quote the reply, and with it personal data.
    const reply: unknown = await response.json().catch(() => undefined);
    if (!response.ok) {
      throw new Error(`${message.type} was answered with ${response.status}`);
    }
    return message.reply.parse(reply);
  } catch (error) {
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
      (data: unknown) => send(partner, message, data),
    ]),
  ) as PartnerClient<Group>;
