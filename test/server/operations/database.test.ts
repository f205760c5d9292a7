import {randomBytes} from 'node:crypto';
import {requireMatchingKeys} from '../../../server/db/keyCheck';
import {migrate} from '../../../server/db/migrate';
import {
  findEncryptedColumns,
  reencryptColumn,
} from '../../../server/db/reencrypt';
import {createVault} from '../../../server/vault';
import {createTemporaryDatabase} from '../../support/temporaryDatabase';
import {waitUntil} from '../../support/waitUntil';
import {setUpCoreServices} from './coreServices';

const core = setUpCoreServices();
const [oldKey, newKey, hashKey] = Array.from({length: 3}, () =>
  randomBytes(32),
);
const oldVault = createVault([oldKey], hashKey);
const rotatingVault = createVault([newKey, oldKey], hashKey);
const newVault = createVault([newKey], hashKey);

describe('migrations', () => {
  test('concurrent runs on an empty database all succeed', async () => {
    const database = await createTemporaryDatabase();

    const results = await Promise.allSettled(
      Array.from({length: 4}, () => migrate(database.url)),
    );
    await database.drop();

    expect(results).toEqual(Array(4).fill({status: 'fulfilled'}));
  });

  test('a release starts on the schema of the next release', async () => {
    await core.db('knex_migrations').insert({name: '999_next', batch: 2});

    await expect(migrate(core.database.url)).resolves.toBeUndefined();
  });
});

describe('key check', () => {
  beforeAll(() => requireMatchingKeys(core.db, oldVault));

  test('accepts a new encryption key beside the old one', () =>
    expect(
      requireMatchingKeys(core.db, rotatingVault),
    ).resolves.toBeUndefined());

  test('rejects removing an encryption key that is in use', () =>
    expect(requireMatchingKeys(core.db, newVault)).rejects.toThrow(
      'ENCRYPTION_KEYS',
    ));

  test('rejects another hash key', () =>
    expect(
      requireMatchingKeys(core.db, createVault([oldKey], newKey)),
    ).rejects.toThrow('HASH_KEY'));
});

describe('re-encryption', () => {
  const selectPages = () => core.db('pages').orderBy('position');
  const insertPages = contents =>
    core.db('pages').insert(
      contents.map((content, position) => ({
        document: `document ${position % 3}`,
        position,
        content_encrypted: content && oldVault.encrypt(content),
      })),
    );
  const decryptPages = async () =>
    (await selectPages().pluck('content_encrypted')).map(
      value => value && newVault.decrypt(value),
    );
  const reencryptPages = async (vault = rotatingVault) => {
    const columns = await findEncryptedColumns(core.db);
    const column = columns.find(({table}) => table === 'pages');
    return reencryptColumn(core.db, vault, column);
  };

  beforeEach(() =>
    core.db.raw(`
      drop table if exists pages;
      create table pages (
        position integer, document text, content_encrypted bytea, primary key (document, position))`),
  );

  test('every encrypted column of the schema is in a table with a primary key', async () => {
    const columns = await findEncryptedColumns(core.db);

    expect(columns.map(({table}) => table)).toContain('users');
    expect(columns.filter(({primaryKey}) => !primaryKey)).toEqual([]);
  });

  test('covers several batches of a table with a composite key and nulls', async () => {
    const contents = Array.from({length: 1200}, (_, index) => `第${index}页`);
    await insertPages([...contents, null]);

    expect(await reencryptPages()).toBe(1200);
    expect(await decryptPages()).toEqual([...contents, null]);
  });

  test('covers values that exceed the byte limit of a batch', async () => {
    await insertPages([randomBytes(5_000_000), randomBytes(5_000_000), 'text']);

    expect(await reencryptPages()).toBe(3);
  });

  test('a second run rewrites nothing', async () => {
    await insertPages(['text']);
    await reencryptPages();

    expect(await reencryptPages()).toBe(0);
  });

  test('keeps a value that a server writes during the run', async () => {
    await insertPages(['draft']);
    const trx = await core.db.transaction();
    await trx('pages').update({content_encrypted: newVault.encrypt('edited')});
    const encrypt = jest.fn(rotatingVault.encrypt);

    const reencryption = reencryptPages({...rotatingVault, encrypt});
    await waitUntil(() => expect(encrypt).toHaveBeenCalled());
    await trx.commit();
    await reencryption;

    expect(await decryptPages()).toEqual(['edited']);
  });
});
