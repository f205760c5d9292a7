import express from 'express';
import {z} from 'zod';
import {orNotFound, Refusal} from '../../domain/refusal';
import {parseInput} from '../../domain/validation';
import type {Partner} from '../settings/partners';
import type {Message} from './messages';
import {verifiedBody} from './signing';

const envelope = z.object({type: z.string(), data: z.unknown()});

const badSignature = () =>
  new Refusal(401, 'bad_signature', {
    en: 'The signature is wrong, or more than five minutes old.',
    zh: '签名不正确，或已超过五分钟。',
  });

interface Correspondent {
  partner: Partner;
  handlers: Map<string, (data: unknown) => Promise<unknown>>;
}

/** Takes signed messages at `/:partnerId`. A partner reaches only the handlers registered for it. */
export const createInbox = () => {
  const correspondents = new Map<string, Correspondent>();
  const router = express.Router();

  router.post(
    '/:partnerId',
    express.text({type: () => true, limit: '20mb'}),
    async (req, res) => {
      const {partner, handlers} = orNotFound(
        correspondents.get(req.params.partnerId),
      );
      const body = verifiedBody(partner.keys, req);
      if (body === undefined) {
        throw badSignature();
      }
      const {type, data} = parseInput(envelope, body);
      res.json(await orNotFound(handlers.get(type))(data));
    },
  );

  const on = <M extends Message>(
    from: Partner | Partner[],
    message: M,
    handle: (
      data: z.output<M['data']>,
      partnerId: string,
    ) => Promise<z.input<M['reply']>>,
  ) => {
    for (const partner of [from].flat()) {
      const known = correspondents.get(partner.id) ?? {
        partner,
        handlers: new Map(),
      };
      correspondents.set(partner.id, known);
      known.handlers.set(message.type, (data: unknown) =>
        handle(parseInput<M['data']>(message.data, data), partner.id),
      );
    }
  };

  return {router, on};
};

export type Inbox = ReturnType<typeof createInbox>;
