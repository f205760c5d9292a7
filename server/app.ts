import compression from 'compression';
import express from 'express';
import {createNotFoundError} from '../domain/errors';
import {mountAccount} from './account';
import {createSessions} from './account/sessions';
import {createRateLimiter} from './rateLimiter';
import type {CoreServices, ServerDependencies, Services} from './services';
import {connectDatabase} from './db/connect';
import {requireMatchingKeys} from './db/keyCheck';
import {migrate} from './db/migrate';
import {mountHome} from './home';
import {createSearch} from './home/search';
import {mountHospitals} from './hospitals';
import {createApi} from './http/api';
import {createErrorHandler} from './http/errors';
import {createIdempotencyStore} from './http/idempotency';
import {serveHealth} from './http/health';
import {createSecurityHeaders, mountReturnPage} from './http/pages';
import {logRequests} from './http/requestLog';
import {createJobs} from './jobs/jobs';
import {createNotifier} from './notifications/notifier';
import {mountPayments} from './payments';
import {createPrivacy} from './privacy/privacy';
import {createVault} from './vault';
import {mountMatters} from './matters';
import {mountRecords} from './records';
import {mountBills} from './bills';
import {mountBuses} from './buses';
import {mountNotifications} from './notifications';
import {mountPrivacy} from './privacy';
import {mountMail} from './mail';

/** Long records and lists are compressed. The frequent, smaller responses are not worth the CPU time. */
const COMPRESSION_THRESHOLD = '32kb';

const mountAreas = (core: CoreServices) => {
  const sessions = createSessions(core);
  const idempotencyStore = createIdempotencyStore(core);
  core.upstream.webhooks.setIdempotencyStore(idempotencyStore);
  const services: Services = {
    ...core,
    api: createApi(sessions, idempotencyStore),
    rateLimiter: createRateLimiter(core),
    notifier: createNotifier(core),
    privacy: createPrivacy(core),
    search: createSearch(),
  };

  const health = serveHealth(services);
  mountReturnPage(services);
  mountHome(services);
  const account = mountAccount(services, sessions);
  const payments = mountPayments(services);
  mountHospitals(services, account, payments);
  mountMatters(services, payments);
  mountRecords(services);
  mountBills(services, payments);
  const buses = mountBuses(services);
  mountNotifications(services);
  mountPrivacy(services);
  mountMail(services, account, payments);

  return {api: services.api, account, buses, health};
};

/** Builds the server from its dependencies, migrates its database and starts its jobs. */
export const startServer = async (dependencies: ServerDependencies) => {
  const {settings, clock, log, upstream} = dependencies;
  await migrate(settings.databaseUrl);

  const db = connectDatabase(settings.databaseUrl, settings.poolSize, log);
  const jobs = createJobs({db, clock, log});
  const vault = createVault(settings.encryptionKeys, settings.hashKey);
  await requireMatchingKeys(db, vault);
  const {api, account, buses, health} = mountAreas({
    ...dependencies,
    db,
    jobs,
    vault,
  });

  const app = express()
    .set('trust proxy', settings.trustedProxies)
    .disable('etag')
    .use(logRequests(log), createSecurityHeaders(settings))
    .use((_req, res, next) => {
      // The app sets its countdowns and deadlines by this header.
      res.setHeader('Date', clock.now().toUTCString());
      res.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use(compression({threshold: COMPRESSION_THRESHOLD}))
    .use(api.router)
    .use('/partners', upstream.webhooks.router)
    .use(() => {
      throw createNotFoundError();
    })
    .use(createErrorHandler(log));

  const stopJobs = await jobs.start(settings.databaseUrl);

  return {
    app,
    db,
    account,
    endpoints: api.endpoints,
    waitForBusTimetable: buses.waitForFirstLoad,
    markNotReady: health.markNotReady,
    async stop() {
      await Promise.all([stopJobs(), buses.stop()]);
      await db.destroy();
    },
  };
};
