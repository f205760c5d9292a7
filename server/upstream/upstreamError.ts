import {AppError, UNAVAILABLE} from '../../domain/errors';
import {SECOND} from '../../domain/time';

/** Two sequential calls still finish within the app's 15 s timeout. */
export const UPSTREAM_TIMEOUT = 7 * SECOND;

/** A partner returned no valid response. It may still have processed the request. */
export class UpstreamError extends AppError {
  constructor(system: string, cause: unknown) {
    super(503, 'unavailable', UNAVAILABLE);
    this.message = `Call to ${system} failed`;
    this.cause = cause;
  }
}

/** For `.catch`, where the stored state is sufficient while a partner is down. */
export const ignoreUpstreamError = (error: unknown): undefined => {
  if (!(error instanceof UpstreamError)) {
    throw error;
  }
};
