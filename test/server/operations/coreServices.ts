import {randomBytes} from 'node:crypto';
import {connectDatabase} from '../../../server/db/connect';
import {migrate} from '../../../server/db/migrate';
import {createLog} from '../../../server/log';
import {createVault} from '../../../server/vault';
import {createTemporaryDatabase} from '../../support/temporaryDatabase';

const startCoreServices = async () => {
  const database = await createTemporaryDatabase();
  await migrate(database.url);
  const log = createLog('silent');
  let currentTime = Date.now();
  return {
    database,
    db: connectDatabase(database.url, 5, log),
    vault: createVault([randomBytes(32)], randomBytes(32)),
    log,
    clock: {now: () => new Date(currentTime)},
    advanceClock(milliseconds) {
      currentTime += milliseconds;
    },
  };
};

/** A migrated database and a frozen clock, without any area. The returned object is filled in `beforeAll`. */
export const setUpCoreServices = () => {
  const core = {} as Awaited<ReturnType<typeof startCoreServices>>;
  beforeAll(async () => {
    Object.assign(core, await startCoreServices());
  });
  afterAll(async () => {
    await core.db.destroy();
    await core.database.drop();
  });
  return core;
};

export const createDeferred = () => {
  let resolve;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
};
