import {knex, type Knex} from 'knex';
import pg from 'pg';
import {MINUTE, SECOND} from '../../domain/time';
import type {Log} from '../log';

/** The pool, or a transaction on it. */
export type Db = Knex;

const {DATE, INT8} = pg.types.builtins;

const PARSERS: Record<number, (text: string) => unknown> = {
  // The default parser converts a date to midnight in the process's time zone.
  [DATE]: String,
  [INT8]: Number,
};

const types = {
  getTypeParser: (oid: number) => PARSERS[oid] ?? pg.types.getTypeParser(oid),
};

export const getConnectionConfig = (url: string) => ({
  connectionString: url,
  connectionTimeoutMillis: 5 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  // Releases the row locks of a host that lost power in mid-transaction.
  idle_in_transaction_session_timeout: MINUTE,
});

export const connectDatabase = (url: string, poolSize: number, log?: Log): Db =>
  knex({
    client: 'pg',
    connection: {
      ...getConnectionConfig(url),
      types,
    },
    pool: {min: 0, max: poolSize},
    acquireConnectionTimeout: 10 * SECOND,
    // Otherwise error messages, and so the log, would contain the bound values.
    compileSqlOnError: false,
    log: log && {
      warn: message => log.warn(message),
      error: message => log.error(message),
    },
  });
