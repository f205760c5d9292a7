import {knex, type Knex} from 'knex';
import pg from 'pg';

/** The pool, or a transaction on it. */
export type Db = Knex;

const {DATE, INT8} = pg.types.builtins;

const PARSERS: Record<number, (text: string) => unknown> = {
  // A day must not become a moment in the server's own time zone.
  [DATE]: String,
  [INT8]: Number,
};

const types = {
  getTypeParser: (oid: number) => PARSERS[oid] ?? pg.types.getTypeParser(oid),
};

export const connectDatabase = (url: string, poolSize: number): Db =>
  knex({
    client: 'pg',
    connection: {connectionString: url, connectionTimeoutMillis: 5000, types},
    pool: {min: 0, max: poolSize},
    acquireConnectionTimeout: 10_000,
    // Otherwise an error's message, and so the log, would quote the values.
    compileSqlOnError: false,
  });
