import {AppError, UNAVAILABLE} from '../../domain/errors';
import {SECOND} from '../../domain/time';

/** Two calls in a row still answer before the app gives up at 15 s. */
export const UPSTREAM_TIMEOUT = 7 * SECOND;

/** An outside system gave no usable answer. It may still have acted. */
export class UpstreamError extends AppError {
  constructor(system: string, cause: unknown) {
    super(503, 'unavailable', UNAVAILABLE);
    this.message = `${system} gave no usable answer`;
    this.cause = cause;
  }
}

/** For `.catch`, where what is already known will do while a partner is down. */
export const ignoreUpstreamError = (error: unknown): undefined => {
  if (!(error instanceof UpstreamError)) {
    throw error;
  }
};
