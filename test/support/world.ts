import {randomUUID} from 'node:crypto';
import {dropDatabase, ensureDatabase, givenDatabaseUrl, withDatabaseName} from '../../dev/database';
import {officeAt} from '../../dev/office/call';
import {partnerKeys} from '../../dev/stage/environment';
import {startWorld} from '../../dev/world';
import {senderTo} from '../../server/upstream/messages';
import {createHttpApi} from '../../src/network/httpApi';
import {sceneOn} from './scene';

/** The real server and its stand-ins, on a database of their own that is dropped afterwards. */
export const startTestWorld = async (environment = {}) => {
  const databaseUrl = withDatabaseName(givenDatabaseUrl(), `linban_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(databaseUrl);
  const logLines: string[] = [];
  const write = line => {
    logLines.push(line);
    if (line.startsWith('{"level":50')) {
      process.stderr.write(line);
    }
  };
  const world = await startWorld({
    databaseUrl,
    environment: {LOG_LEVEL: 'info', ...environment},
    logTo: {write},
  });

  return {
    ...world,
    ...sceneOn(createHttpApi(world.apiUrl), officeAt(world.backOfficeUrl)),
    db: world.server.db,
    databaseUrl,
    logLines,

    /** Sends a partner's signed messages by hand. */
    partner: (id, messages, keys = partnerKeys(id)) =>
      senderTo({id, keys, url: `${world.apiUrl}/partners/${id}`}, messages),

    async stop() {
      await world.stop();
      await dropDatabase(databaseUrl);
    },
  };
};

export type TestWorld = Awaited<ReturnType<typeof startTestWorld>>;
