import {createVault} from '../../server/vault';

/**
 * Names the tables, in any schema, in which a value matches `pattern`. With `decrypt`, the
 * `*_encrypted` columns are searched as plaintext.
 */
export const findTablesContaining = async (
  {db, environment},
  pattern: RegExp,
  {decrypt = false} = {},
) => {
  const vault = createVault(
    [Buffer.from(environment.ENCRYPTION_KEYS, 'base64')],
    Buffer.from(environment.HASH_KEY, 'base64'),
  );
  const toText = ([column, value]) => {
    if (!Buffer.isBuffer(value)) {
      return JSON.stringify(value);
    }
    return decrypt && column.endsWith('_encrypted')
      ? vault.decrypt(value)
      : value.toString();
  };

  const tables = await db('pg_tables')
    .whereNotIn('schemaname', ['pg_catalog', 'information_schema'])
    .orderBy(['schemaname', 'tablename']);
  const matchingTables = [];
  for (const {schemaname, tablename} of tables) {
    const rows = await db(tablename).withSchema(schemaname);
    if (
      rows.some(row => pattern.test(Object.entries(row).map(toText).join('\n')))
    ) {
      matchingTables.push(`${schemaname}.${tablename}`);
    }
  }
  return matchingTables;
};
