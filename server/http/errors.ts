import type {ErrorRequestHandler} from 'express';
import {z} from 'zod';
import {
  AppError,
  createTooLargeError,
  createUnavailableError,
  createValidationError,
  UNAVAILABLE,
} from '../../domain/errors';
import {isDatabaseUnavailable} from '../db/errors';
import type {Log} from '../log';
import {getRequestLanguage} from './api';

/** How Express and its body parsers report a malformed or oversized request. */
const parserError = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

const KB = 1024;

const toAppError = (error: unknown): AppError => {
  if (error instanceof AppError) {
    return error;
  }
  const {data} = parserError.safeParse(error);
  if (data?.limit) {
    const kilobytes = data.limit / KB;
    return createTooLargeError(
      kilobytes < KB ? `${kilobytes} KB` : `${kilobytes / KB} MB`,
    );
  }
  if (data) {
    return createValidationError({});
  }
  return isDatabaseUnavailable(error)
    ? createUnavailableError()
    : new AppError(500, 'internal', UNAVAILABLE);
};

export const createErrorHandler =
  (log: Log): ErrorRequestHandler =>
  (error: unknown, req, res, _next) => {
    const appError = toAppError(error);
    if (appError.status >= 500) {
      const level = appError.status === 500 ? 'error' : 'warn';
      log[level]({error, route: req.route?.path}, 'request failed');
    }
    if (appError.details.retryAfterSeconds !== undefined) {
      res.set('Retry-After', String(appError.details.retryAfterSeconds));
    }
    res
      .status(appError.status)
      .json(appError.toResponse(getRequestLanguage(req)));
  };
