import {KnexTimeoutError} from 'knex';
import pg from 'pg';
import {z} from 'zod';

/**
 * Connection exceptions, rejected credentials, insufficient resources and operator intervention;
 * then a read-only standby, a missing database and one that accepts no connections.
 */
const UNAVAILABLE_SQLSTATE = /^(080|28|53|57|25006|3D000|55000)/;

const connectionError = z.union([
  z.object({
    code: z.enum([
      'EAI_AGAIN',
      'ECONNREFUSED',
      'ECONNRESET',
      'EHOSTUNREACH',
      'ENETUNREACH',
      'ENOTFOUND',
      'EPIPE',
      'ETIMEDOUT',
    ]),
  }),
  // pg gives its own connection errors no code or class.
  z.object({
    message: z
      .string()
      .regex(/Connection terminated|is not queryable|timeout expired/),
  }),
]);

/** True if `error` means that PostgreSQL is unreachable or overloaded, not that the query is wrong. */
export const isDatabaseUnavailable = (error: unknown): boolean =>
  error instanceof pg.DatabaseError
    ? UNAVAILABLE_SQLSTATE.test(error.code ?? '')
    : error instanceof KnexTimeoutError ||
      connectionError.safeParse(error).success;
