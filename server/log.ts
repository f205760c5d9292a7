import pino, {type DestinationStream} from 'pino';

export type Log = pino.Logger;

// An error's other fields can quote a row or a request, so they are left out.
const describeError = (error: Error & {code?: unknown}): object => ({
  type: error.name,
  code: error.code,
  stack: error.stack,
  cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
});

export const createLog = (level: string, output?: DestinationStream): Log =>
  pino({level, errorKey: 'error', serializers: {error: describeError}}, output);
