import {createBackOfficeClient} from '../../dev/backOffice/endpoint';
import {getPartnerKeys} from '../../dev/fakeServer/environment';
import {startStack} from '../../dev/stack';
import {createPartnerClient} from '../../server/upstream/messages';
import {createHttpApi} from '../../src/network/httpApi';
import {createApiDriver} from './apiDriver';
import {createTemporaryDatabase} from './temporaryDatabase';

/** Starts the real server and the fake partners on a temporary database. */
export const startTestStack = async (environment = {}) => {
  const database = await createTemporaryDatabase();
  const logLines: string[] = [];
  const recordLogLine = line => {
    logLines.push(line);
    if (line.startsWith('{"level":50')) {
      process.stderr.write(line);
    }
  };
  const stack = await startStack({
    databaseUrl: database.url,
    environment: {LOG_LEVEL: 'info', ...environment},
    logTo: {write: recordLogLine},
  });

  return {
    ...stack,
    ...createApiDriver(
      createHttpApi(stack.apiUrl),
      createBackOfficeClient(stack.backOfficeUrl),
    ),
    db: stack.server.db,
    databaseUrl: database.url,
    logLines,

    /** Creates a client that sends `messages` to the server, signed as the partner `id`. */
    createPartnerClient: (id, messages, keys = getPartnerKeys(id)) =>
      createPartnerClient(
        {id, keys, url: `${stack.apiUrl}/partners/${id}`},
        messages,
      ),

    async stop() {
      await stack.stop();
      await database.drop();
    },
  };
};

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
