import express from 'express';
import {notFound} from '../domain/refusal';
import {mountAccount} from './account';
import {createSessions} from './account/sessions';
import {createAllowances} from './allowances';
import type {Core, Handed, Shared} from './core';
import {connectDatabase} from './db/connect';
import {migrate} from './db/migrate';
import {mountHome} from './home';
import {createSearch} from './home/search';
import {mountHospitals} from './hospitals';
import {createApi} from './http/api';
import {answerErrors} from './http/errors';
import {createFirstReplies} from './http/firstReplies';
import {serveHealth} from './http/health';
import {securityHeaders, serveFinishedPage} from './http/pages';
import {logRequests} from './http/requestLog';
import {createJobs} from './jobs/jobs';
import {createNotifier} from './notifications/notifier';
import {mountPayments} from './payments';
import {createPrivacy} from './privacy/privacy';
import {createVault} from './vault';

const mountAreas = (core: Core) => {
  const sessions = createSessions(core);
  const shared: Shared = {
    ...core,
    api: createApi(sessions, createFirstReplies(core)),
    allowances: createAllowances(core),
    notifier: createNotifier(core),
    privacy: createPrivacy(core),
    search: createSearch(),
  };

  serveHealth(shared);
  serveFinishedPage(shared);
  mountHome(shared);
  const account = mountAccount(shared, sessions);
  const payments = mountPayments(shared);
  mountHospitals(shared, account, payments);

  return {api: shared.api, account};
};

/** Builds the server from what it is handed, migrates its database and starts its jobs. */
export const startServer = async (handed: Handed) => {
  const {settings, clock, log, upstream} = handed;
  await migrate(settings.databaseUrl);

  const db = connectDatabase(settings.databaseUrl, settings.poolSize);
  const jobs = createJobs({db, clock, log});
  const vault = createVault(settings.encryptionKeys, settings.hashKey);
  const {api, account} = mountAreas({...handed, db, jobs, vault});

  const app = express()
    .set('trust proxy', settings.trustedProxies)
    .disable('etag')
    .use(logRequests(log), securityHeaders(settings))
    .use((_req, res, next) => {
      // The app sets its countdowns and deadlines by this header.
      res.setHeader('Date', clock.now().toUTCString());
      res.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use(api.router)
    .use('/partners', upstream.inbox.router)
    .use(() => {
      throw notFound();
    })
    .use(answerErrors(log));

  const stopJobs = await jobs.start(settings.databaseUrl);

  return {
    app,
    db,
    account,
    calls: api.calls,
    async stop() {
      await stopJobs();
      await db.destroy();
    },
  };
};

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
