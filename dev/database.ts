import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/linban';

export const givenDatabaseUrl = () =>
  process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export class DatabaseUnreachable extends Error {}

const NO_SUCH_DATABASE = '3D000';

export const withDatabaseName = (url: string, name: string) =>
  Object.assign(new URL(url), {pathname: `/${name}`}).href;

const nameOf = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

const run = async (connectionString: string, sql: string) => {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
};

export const ensureDatabase = async (url: string) => {
  try {
    await run(url, 'select 1').catch(error => {
      if (error.code !== NO_SUCH_DATABASE) {
        throw error;
      }
      return run(
        withDatabaseName(url, 'postgres'),
        `create database ${nameOf(url)} template template0 encoding 'UTF8'`,
      );
    });
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new DatabaseUnreachable(
      `Linban can't use PostgreSQL at ${URL.parse(url)?.host ?? 'DATABASE_URL'}: ${message || code}.\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:port/linban for a user who may create databases.',
    );
  }
};

export const dropDatabase = (url: string) =>
  run(
    withDatabaseName(url, 'postgres'),
    `drop database ${nameOf(url)} with (force)`,
  );
