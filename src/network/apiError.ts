import {UNAVAILABLE, type ErrorResponse} from '../../domain/errors';

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorResponse,
  ) {
    super(reply.reason);
  }
}

/** Timeouts, network errors and 5xx answers all come to this. */
export const unavailable = () =>
  new ApiError(503, {code: 'unavailable', reason: UNAVAILABLE.en});

/** The server's "no", or nothing if the request simply failed and can be tried again. */
export const getClientError = (error: unknown): ErrorResponse | undefined =>
  error instanceof ApiError && error.status < 500 ? error.reply : undefined;
