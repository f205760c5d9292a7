import {hash} from 'node:crypto';
import type {Vault} from '../vault';
import type {Db} from './connect';
import {KEY_CHECK_TABLE} from './keyCheck';
import {prepareStatement} from './statements';

const MAX_BATCH_ROWS = 500;
/** Uploaded images are encrypted columns too. */
const MAX_BATCH_BYTES = 4 * 1024 * 1024;

export interface EncryptedColumn {
  table: string;
  column: string;
  /** Null if the table has none. */
  primaryKey: {name: string; type: string}[] | null;
}

interface EncryptedRow {
  keyValues: string[];
  value: Buffer;
}

// The key check sorts last, so it accepts the new key alone only after a complete run.
const selectEncryptedColumns = prepareStatement<EncryptedColumn, object>(`
  select relname as "table", encrypted.attname as "column", (
    select json_agg(
      json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
      order by array_position(conkey, attnum))
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
    where conrelid = pg_class.oid and contype = 'p') as "primaryKey"
  from pg_class join pg_attribute encrypted on encrypted.attrelid = pg_class.oid
  where relkind = 'r' and pg_table_is_visible(pg_class.oid) and encrypted.attname ~ '_encrypted$'
  order by relname = '${KEY_CHECK_TABLE}', relname, encrypted.attname`);

export const findEncryptedColumns = (db: Db) => selectEncryptedColumns(db, {});

/**
 * Rewrites every value of one column that is not under the current key, and returns the row count.
 * It is safe beside running servers and can be interrupted and run again.
 */
export const reencryptColumn = async (
  db: Db,
  vault: Vault,
  {table, column, primaryKey}: EncryptedColumn,
): Promise<number> => {
  if (!primaryKey) {
    throw new Error(`Table ${table} has no primary key`);
  }
  const keyNames = primaryKey.map(({name}) => name);
  const keyTuple = db.raw('(??)', [keyNames]);
  const keyPlaceholders = keyNames.map(() => '?').join();
  const keyAliases = keyNames.map((_, index) => `batch_key_${index}`).join();
  const keyArrays = primaryKey.map(({type}) => `cast(? as ${type}[])`).join();
  const keyTexts = keyNames.map(() => 'cast(?? as text)').join();

  const selectBatch = async (cursor?: string[]): Promise<EncryptedRow[]> => {
    const candidates = db(table)
      .select(
        db.raw(`array[${keyTexts}] as "keyValues"`, keyNames),
        {value: column},
        db.raw(
          `sum(length(:column:)) over (order by :keyNames: rows unbounded preceding)
            - length(:column:) as byte_offset`,
          {column, keyNames},
        ),
      )
      .whereRaw('substring(?? for cast(? as integer)) <> ?', [
        column,
        vault.currentKeyId.length,
        vault.currentKeyId,
      ])
      .orderBy(keyNames)
      .limit(MAX_BATCH_ROWS);
    if (cursor) {
      candidates.whereRaw(`? > (${keyPlaceholders})`, [keyTuple, ...cursor]);
    }
    return db
      .from(candidates.as('candidates'))
      .where('byte_offset', '<', MAX_BATCH_BYTES)
      .orderBy('byte_offset');
  };

  // Comparing the digest skips a row that a server has rewritten since it was read.
  const updateBatch = (rows: EncryptedRow[]) =>
    db.raw<{rowCount: number}>(
      `update ?? set ?? = batch.new_value
      from unnest(${keyArrays}, cast(? as bytea[]), cast(? as bytea[]))
        as batch (${keyAliases}, old_digest, new_value)
      where ? = (${keyAliases}) and sha256(??) = batch.old_digest`,
      [
        table,
        column,
        ...keyNames.map((_, index) =>
          rows.map(row => String(row.keyValues[index])),
        ),
        rows.map(({value}) => hash('sha256', value, 'buffer')),
        rows.map(({value}) => vault.encrypt(vault.decryptBytes(value))),
        keyTuple,
        column,
      ],
    );

  let rowCount = 0;
  let rows = await selectBatch();
  while (rows.length > 0) {
    rowCount += (await updateBatch(rows)).rowCount;
    rows = await selectBatch(rows.at(-1)?.keyValues);
  }
  return rowCount;
};
