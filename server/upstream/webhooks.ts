import express from 'express';
import {z} from 'zod';
import {requireFound, AppError} from '../../domain/errors';
import {parseInput} from '../../domain/validation';
import type {Partner} from '../settings/partners';
import type {Message} from './messages';
import {verifySignedBody} from './signing';

const envelope = z.object({type: z.string(), data: z.unknown()});

const createSignatureError = () =>
  new AppError(401, 'bad_signature', {
    en: 'The signature is wrong, or more than five minutes old.',
    zh: '签名不正确，或已超过五分钟。',
  });

interface PartnerRoutes {
  partner: Partner;
  handlers: Map<string, (data: unknown) => Promise<unknown>>;
}

/** Takes signed messages at `/:partnerId`. A partner reaches only the handlers registered for it. */
export const createWebhookRouter = () => {
  const routesByPartner = new Map<string, PartnerRoutes>();
  const router = express.Router();

  router.post(
    '/:partnerId',
    express.text({type: () => true, limit: '20mb'}),
    async (req, res) => {
      const {partner, handlers} = requireFound(
        routesByPartner.get(req.params.partnerId),
      );
      const body = verifySignedBody(partner.keys, req);
      if (body === undefined) {
        throw createSignatureError();
      }
      const {type, data} = parseInput(envelope, body);
      res.json(await requireFound(handlers.get(type))(data));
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
      const known = routesByPartner.get(partner.id) ?? {
        partner,
        handlers: new Map(),
      };
      routesByPartner.set(partner.id, known);
      known.handlers.set(message.type, (data: unknown) =>
        handle(parseInput<M['data']>(message.data, data), partner.id),
      );
    }
  };

  return {router, on};
};

export type WebhookRouter = ReturnType<typeof createWebhookRouter>;
