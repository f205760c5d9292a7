import express from 'express';
import type {z} from 'zod';
import {notFound} from '../../domain/refusal';
import {parseInput} from '../../domain/validation';
import {connectDatabase} from '../../server/db/connect';
import {answerErrors} from '../../server/http/errors';
import {createLog} from '../../server/log';
import {createInbox} from '../../server/upstream/inbox';
import {senderTo, type Message, type Messages} from '../../server/upstream/messages';
import type {ServeOffice} from '../office/call';
import {createControls, type System} from '../office/controls';
import {partnerKeys, stageEnvironment, type Addresses} from './environment';
import {listenOnLoopback} from './listen';
import {servePage} from './pages';
import {openSavedMaps} from './savedMaps';

export type StageOptions = Omit<Addresses, 'stageUrl'> & {port: number};

/** The server on which every outside system is played, and which takes the back office's calls. */
export const createStage = async ({databaseUrl, apiUrl, port}: StageOptions) => {
  const db = connectDatabase(databaseUrl, 1);
  const {saved, flush} = await openSavedMaps(db);
  const inbox = createInbox();
  const app = express().use('/systems', inbox.router);
  const listener = await listenOnLoopback(
    port,
    express()
      .use(app, () => {
        throw notFound();
      })
      .use(answerErrors(createLog('error'))),
  );

  const serve: ServeOffice = (call, handle) => {
    app[call.method](call.path, express.json({limit: '20mb'}), async (req, res) => {
      const input = parseInput(call.input, {...req.query, ...req.body, ...req.params});
      res.json((await handle(input)) ?? {});
    });
  };
  const controls = createControls(serve, saved('clock'));

  return {
    ...controls,
    app,
    apiUrl,
    url: listener.url,
    environment: stageEnvironment({databaseUrl, apiUrl, stageUrl: listener.url}),
    saved,
    serve,
    servePage: servePage.bind(null, app),

    /** Plays one partner over the signed contract, behind that system's fault switch. */
    play(id: string, system: System) {
      const partner = {id, keys: partnerKeys(id), url: `${apiUrl}/partners/${id}`};
      return {
        answer: <M extends Message>(
          message: M,
          reply: (
            data: z.output<M['data']>,
            fault: {refusing: boolean},
          ) => z.input<M['reply']> | Promise<z.input<M['reply']>>,
        ) => inbox.on(partner, message, async data => reply(data, await controls.reach(system))),
        sender: <Group extends Messages>(messages: Group) => senderTo(partner, messages),
      };
    },

    async close() {
      listener.close();
      await flush();
      await db.destroy();
    },
  };
};

export type Stage = Awaited<ReturnType<typeof createStage>>;
