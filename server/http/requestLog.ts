import type {RequestHandler} from 'express';
import {SECOND} from '../../domain/time';
import type {Log} from '../log';
import {requestDuration} from '../metrics';

/** Records the route pattern and never the URL, which can contain coordinates or a search query. */
export const logRequests =
  (log: Log): RequestHandler =>
  (req, res, next) => {
    const startedAt = performance.now();
    res.once('close', () => {
      const duration = performance.now() - startedAt;
      const labels = {
        method: req.method,
        route: req.route?.path ?? 'unmatched',
        status: res.writableFinished ? res.statusCode : 'aborted',
      };
      requestDuration.observe(labels, duration / SECOND);
      log.info({ms: Math.round(duration), ...labels});
    });
    next();
  };
