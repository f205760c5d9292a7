import pino, {type DestinationStream} from 'pino';

export type Log = pino.Logger;

/** Mobile, ID and account numbers, and mail addresses. */
const PERSONAL_DATA = /\d{11,}[Xx]?|[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g;

/** PostgreSQL and mail servers quote the rejected value in some error messages. */
export const redactPersonalData = (text: string) =>
  text.replace(PERSONAL_DATA, '[redacted]');

// An error's other fields can contain a row or a request, so they are omitted.
const serializeError = (error: Error & {code?: unknown}): object => ({
  type: error.name,
  code: error.code,
  message: redactPersonalData(String(error.message)),
  stack: redactPersonalData(error.stack ?? ''),
  cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
});

export const createLog = (level: string, output?: DestinationStream): Log =>
  pino(
    {level, errorKey: 'error', serializers: {error: serializeError}},
    output,
  );
