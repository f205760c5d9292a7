import express from 'express';
import type {z} from 'zod';
import {createNotFoundError} from '../../domain/errors';
import {parseInput} from '../../domain/validation';
import {connectDatabase} from '../../server/db/connect';
import {createErrorHandler} from '../../server/http/errors';
import {createLog} from '../../server/log';
import {createWebhookRouter} from '../../server/upstream/webhooks';
import {
  createPartnerClient,
  type Message,
  type Messages,
} from '../../server/upstream/messages';
import type {AddBackOfficeRoute} from '../backOffice/endpoint';
import {createControls, type System} from '../backOffice/controls';
import {
  getPartnerKeys,
  buildDevEnvironment,
  type Addresses,
} from './environment';
import {listenOnLoopback} from './listen';
import {servePage} from './pages';
import {loadPersistentMaps} from './persistentMaps';

export type FakeServerOptions = Omit<Addresses, 'fakeServerUrl'> & {
  port: number;
};

/** Starts the HTTP server that hosts the fake partners and the back-office API. */
export const startFakeServer = async ({
  databaseUrl,
  apiUrl,
  port,
}: FakeServerOptions) => {
  const db = connectDatabase(databaseUrl, 1);
  const {createPersistentMap, flush} = await loadPersistentMaps(db);
  const webhooks = createWebhookRouter();
  const app = express().use('/systems', webhooks.router);
  const listener = await listenOnLoopback(
    port,
    express()
      .use(app, () => {
        throw createNotFoundError();
      })
      .use(createErrorHandler(createLog('error'))),
  );

  const addRoute: AddBackOfficeRoute = (endpoint, handle) => {
    app[endpoint.method](
      endpoint.path,
      express.json({limit: '20mb'}),
      async (req, res) => {
        const input = parseInput(endpoint.input, {
          ...req.query,
          ...req.body,
          ...req.params,
        });
        res.json((await handle(input)) ?? {});
      },
    );
  };
  const controls = createControls(addRoute, createPersistentMap('clock'));

  return {
    ...controls,
    app,
    apiUrl,
    url: listener.url,
    environment: buildDevEnvironment({
      databaseUrl,
      apiUrl,
      fakeServerUrl: listener.url,
    }),
    createPersistentMap,
    flushPersistentMaps: flush,
    addRoute,
    servePage: servePage.bind(null, app),

    /** Creates the signed transport of the fake partner `id`. The fault mode of `system` applies to its handlers. */
    createPartner(id: string, system: System) {
      const partner = {
        id,
        keys: getPartnerKeys(id),
        url: `${apiUrl}/partners/${id}`,
      };
      return {
        handleMessage: <M extends Message>(
          message: M,
          reply: (
            data: z.output<M['data']>,
            fault: {shouldReject: boolean},
          ) => z.input<M['reply']> | Promise<z.input<M['reply']>>,
        ) =>
          webhooks.on(partner, message, async data =>
            reply(data, await controls.applyFault(system)),
          ),
        createClient: <Group extends Messages>(messages: Group) =>
          createPartnerClient(partner, messages),
      };
    },

    async close() {
      listener.close();
      await flush();
      await db.destroy();
    },
  };
};

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;
