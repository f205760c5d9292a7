import {z} from 'zod';
import {
  createDocument,
  createSchema,
  type ZodOpenApiOperationObject,
} from 'zod-openapi';
import {version} from '../package.json';
import type {Message} from '../upstream/messages';
import {signatureHeaders} from '../upstream/signing';
import {describeError, DOCUMENT_OPTIONS, toJsonContent} from './common';

export interface PartnerContract {
  /** The `X` of an adapter's `toX` and `fromX` exports. */
  name: string;
  outbound: Message[];
  inbound: Message[];
}

const DESCRIPTION = `\`webhooks\` are the messages that Linban posts to the partner’s URL, and \`paths\` \
are those that the partner posts to Linban. docs/partners/README.md describes signing and retries.`;

const MESSAGE_GROUP_EXPORT = /^(to|from)([A-Z]\w*)$/;

const messageGroup = z.record(
  z.string(),
  z.object({
    type: z.string(),
    summary: z.string(),
    data: z.instanceof(z.ZodType),
    reply: z.instanceof(z.ZodType),
  }),
);

/** Groups the `toX` and `fromX` exports of the adapter modules by `X`. */
export const findPartnerContracts = (adapters: object[]): PartnerContract[] => {
  const contracts = new Map<string, PartnerContract>();
  for (const [exportName, value] of adapters.flatMap(Object.entries)) {
    const [, direction, name] = MESSAGE_GROUP_EXPORT.exec(exportName) ?? [];
    if (name && typeof value !== 'function') {
      const contract = contracts.get(name) ?? {name, outbound: [], inbound: []};
      contract[direction === 'to' ? 'outbound' : 'inbound'] = Object.values(
        messageGroup.parse(value),
      );
      contracts.set(name, contract);
    }
  }
  return [...contracts.values()];
};

const createEnvelopeSchema = ({type, summary, data}: Message) =>
  z
    .object({type: z.literal(type), data})
    .meta({title: type, description: summary});

// The receiver parses a reply, so its wire format is the schema's input: yuan text, not fen.
const createReplySchema = ({type, reply}: Message) => ({
  title: type,
  ...createSchema(reply, {io: 'input', opts: DOCUMENT_OPTIONS}).schema,
});

const describeOutbound = (message: Message): ZodOpenApiOperationObject => ({
  summary: message.summary,
  requestParams: {header: signatureHeaders},
  requestBody: {
    required: true,
    content: toJsonContent(createEnvelopeSchema(message)),
  },
  responses: {
    200: {
      description: 'Any other status or shape counts as an outage',
      content: toJsonContent(createReplySchema(message)),
    },
  },
});

const describeInbound = (messages: Message[]): ZodOpenApiOperationObject => ({
  summary: 'Send Linban a signed message',
  requestParams: {
    path: z.object({partnerId: z.string()}),
    header: signatureHeaders,
  },
  requestBody: {
    required: true,
    content: toJsonContent(z.union(messages.map(createEnvelopeSchema))),
  },
  responses: {
    200: {
      description: 'The reply whose title is the message’s type',
      content: toJsonContent({anyOf: messages.map(createReplySchema)}),
    },
    '4XX': describeError('The message was rejected and changed nothing'),
    '5XX': describeError('The outcome is unknown. Send the message again'),
  },
});

export const createPartnerDocument = ({
  name,
  outbound,
  inbound,
}: PartnerContract) =>
  createDocument(
    {
      openapi: '3.1.0',
      info: {
        title: `Linban partner contract: ${name}`,
        version,
        description: DESCRIPTION,
      },
      paths:
        inbound.length > 0
          ? {'/partners/{partnerId}': {post: describeInbound(inbound)}}
          : {},
      webhooks: Object.fromEntries(
        outbound.map(message => [
          message.type,
          {post: describeOutbound(message)},
        ]),
      ),
    },
    DOCUMENT_OPTIONS,
  );
