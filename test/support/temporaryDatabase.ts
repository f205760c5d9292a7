import {randomUUID} from 'node:crypto';
import {
  dropDatabase,
  ensureDatabase,
  givenDatabaseUrl,
  withDatabaseName,
} from '../../dev/database';

export const createTemporaryDatabase = async () => {
  const url = withDatabaseName(
    givenDatabaseUrl(),
    `linban_test_${randomUUID().slice(0, 8)}`,
  );
  await ensureDatabase(url);
  return {url, drop: () => dropDatabase(url)};
};
