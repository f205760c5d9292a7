import type {ErrorRequestHandler} from 'express';
import {z} from 'zod';
import {
  createValidationError,
  AppError,
  createTooLargeError,
  UNAVAILABLE,
} from '../../domain/errors';
import type {Log} from '../log';
import {getRequestLanguage} from './api';

/** How Express and its body parsers report a request that they cannot read. */
const unreadable = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

const KB = 1024;

const toAppError = (error: unknown): AppError => {
  if (error instanceof AppError) {
    return error;
  }
  const {data} = unreadable.safeParse(error);
  if (data?.limit) {
    const kilobytes = data.limit / KB;
    return createTooLargeError(
      kilobytes < KB ? `${kilobytes} KB` : `${kilobytes / KB} MB`,
    );
  }
  return data
    ? createValidationError({})
    : new AppError(500, 'internal', UNAVAILABLE);
};

export const createErrorHandler =
  (log: Log): ErrorRequestHandler =>
  (error: unknown, req, res, _next) => {
    const refusal = toAppError(error);
    if (refusal.status >= 500) {
      const level = refusal === error ? 'warn' : 'error';
      log[level]({error, route: req.route?.path}, 'request failed');
    }
    if (refusal.details.retryAfterSeconds !== undefined) {
      res.set('Retry-After', String(refusal.details.retryAfterSeconds));
    }
    res
      .status(refusal.status)
      .json(refusal.toResponse(getRequestLanguage(req)));
  };
