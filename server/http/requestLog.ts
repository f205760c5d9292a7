import type {RequestHandler} from 'express';
import type {Log} from '../log';

/** Logs the route's pattern and never the address asked for, which can hold a position or a search. */
export const logRequests =
  (log: Log): RequestHandler =>
  (req, res, next) => {
    const startedAt = performance.now();
    res.once('close', () =>
      log.info({
        method: req.method,
        route: req.route?.path,
        status: res.writableFinished ? res.statusCode : 'abandoned',
        ms: Math.round(performance.now() - startedAt),
      }),
    );
    next();
  };
