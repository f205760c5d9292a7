import {randomUUID} from 'node:crypto';
import {
  dropDatabase,
  ensureDatabase,
  givenDatabaseUrl,
  withDatabaseName,
} from '../../dev/database';
import {createBackOfficeClient} from '../../dev/backOffice/endpoint';
import {getPartnerKeys} from '../../dev/fakeServer/environment';
import {startStack} from '../../dev/stack';
import {createPartnerClient} from '../../server/upstream/messages';
import {createHttpApi} from '../../src/network/httpApi';
import {createApiDriver} from './apiDriver';

/** The real server and its stand-ins, on a database of their own that is dropped afterwards. */
export const startTestStack = async (environment = {}) => {
  const databaseUrl = withDatabaseName(
    givenDatabaseUrl(),
    `linban_test_${randomUUID().slice(0, 8)}`,
  );
  await ensureDatabase(databaseUrl);
  const logLines: string[] = [];
  const write = line => {
    logLines.push(line);
    if (line.startsWith('{"level":50')) {
      process.stderr.write(line);
    }
  };
  const stack = await startStack({
    databaseUrl,
    environment: {LOG_LEVEL: 'info', ...environment},
    logTo: {write},
  });

  return {
    ...stack,
    ...createApiDriver(
      createHttpApi(stack.apiUrl),
      createBackOfficeClient(stack.backOfficeUrl),
    ),
    db: stack.server.db,
    databaseUrl,
    logLines,

    /** Sends a partner's signed messages by hand. */
    partner: (id, messages, keys = getPartnerKeys(id)) =>
      createPartnerClient(
        {id, keys, url: `${stack.apiUrl}/partners/${id}`},
        messages,
      ),

    async stop() {
      await stack.stop();
      await dropDatabase(databaseUrl);
    },
  };
};

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
