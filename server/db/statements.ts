import {hash} from 'node:crypto';
import type {Knex} from 'knex';
import pg from 'pg';
import type {Db} from './connect';

/** SQL with `:named` values, prepared once on each connection. */
export const prepareStatement = <Row, Values extends object>(sql: string) => {
  const options = {name: hash('sha1', sql)};
  return async (db: Db, values: Values): Promise<Row[]> => {
    const result: {rows: Row[]} = await db
      .raw(sql, values as Knex.ValueDict)
      .options(options);
    return result.rows;
  };
};

export const isConstraintViolation = (
  error: unknown,
  ...constraints: string[]
): boolean =>
  error instanceof pg.DatabaseError &&
  constraints.includes(error.constraint ?? '');

/** The same parts always give the same UUID, so that a repeat lands on the same row. */
export const deriveUuid = (...parts: string[]): string =>
  hash('sha256', JSON.stringify(parts)).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-a$4-$5',
  );
