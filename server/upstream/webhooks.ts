import {hash} from 'node:crypto';
import {promisify} from 'node:util';
import express from 'express';
import {z} from 'zod';
import {requireFound} from '../../domain/errors';
import {parseInput} from '../../domain/validation';
import {deriveUuid} from '../db/statements';
import type {IdempotencyStore} from '../http/idempotency';
import type {Partner} from '../settings/partners';
import type {Message} from './messages';
import {parseSignatureHeaders, verifySignedBody} from './signing';

const envelope = z.object({type: z.string(), data: z.unknown()});

// Without inflation, an unverified caller must send every byte that it makes the server buffer.
const readBody = promisify(
  express.raw({type: () => true, limit: '20mb', inflate: false}),
);

interface PartnerRoutes {
  partner: Partner;
  handlers: Map<string, (data: unknown) => Promise<unknown>>;
}

/** Receives signed messages at `/:partnerId`. A partner reaches only the handlers registered for it. */
export const createWebhookRouter = () => {
  const routesByPartner = new Map<string, PartnerRoutes>();
  const router = express.Router();
  let idempotencyStore: IdempotencyStore | undefined;

  router.post('/:partnerId', async (req, res) => {
    const {partner, handlers} = requireFound(
      routesByPartner.get(req.params.partnerId),
    );
    const headers = parseSignatureHeaders(req.headers);
    await readBody(req, res);
    const body: Buffer = req.body ?? Buffer.alloc(0);
    const {type, data} = parseInput(
      envelope,
      verifySignedBody(partner.keys, headers, body),
    );
    const handle = requireFound(handlers.get(type));

    // The digest keeps a new message from being dropped if a partner reuses an id.
    const requestId = deriveUuid(
      partner.id,
      headers['webhook-id'],
      hash('sha256', body),
    );
    res.json(
      await (idempotencyStore
        ? idempotencyStore.runOnce(requestId, null, () => handle(data))
        : handle(data)),
    );
  });

  const on = <M extends Message>(
    senders: Partner | Partner[],
    message: M,
    handle: (
      data: z.output<M['data']>,
      partnerId: string,
    ) => Promise<z.input<M['reply']>>,
  ) => {
    for (const partner of [senders].flat()) {
      const routes = routesByPartner.get(partner.id) ?? {
        partner,
        handlers: new Map(),
      };
      routesByPartner.set(partner.id, routes);
      routes.handlers.set(message.type, async (data: unknown) =>
        handle(parseInput<M['data']>(message.data, data), partner.id),
      );
    }
  };

  return {
    router,
    on,
    /** With a store, a replayed message gets its first reply and its handler does not run again. */
    setIdempotencyStore(store: IdempotencyStore) {
      idempotencyStore = store;
    },
  };
};
