import type {RequestListener} from 'node:http';
import type {DestinationStream} from 'pino';
import {startServer} from '../server/app';
import {createLog} from '../server/log';
import {partnerSettings} from '../server/settings/partners';
import {readSettings} from '../server/settings/read';
import {serverSettings} from '../server/settings/server';
import {connectUpstream} from '../server/upstream';
import {mountResidentFactory} from './account/residents';
import {listenOnLoopback} from './fakeServer/listen';
import {startFakePartners} from './fakePartners';
import {busSettings} from '../server/settings/buses';

export interface StackOptions {
  databaseUrl: string;
  apiPort?: number;
  backOfficePort?: number;
  /** Overrides the default development settings. */
  environment?: Record<string, string | undefined>;
  logTo?: DestinationStream;
}

/** Starts the real server with a fake of every partner system. */
export const startStack = async (options: StackOptions) => {
  const {
    databaseUrl,
    apiPort = 0,
    backOfficePort = 0,
    environment,
    logTo,
  } = options;

  // The port is bound first, because the fake partners need the API's URL.
  let app: RequestListener | undefined;
  let isSeeded = false;
  const listener = await listenOnLoopback(apiPort, (req, res) =>
    app && (isSeeded || req.url !== '/health')
      ? app(req, res)
      : res.writeHead(503).end(),
  );
  const fakePartners = await startFakePartners({
    databaseUrl,
    apiUrl: listener.url,
    port: backOfficePort,
  });

  const {settings, partners, busFeeds} = readSettings(
    {
      settings: serverSettings,
      partners: partnerSettings,
      busFeeds: busSettings,
    },
    {...fakePartners.environment, LOG_LEVEL: 'error', ...environment},
  );
  const server = await startServer({
    settings,
    busFeeds,
    log: createLog(settings.logLevel, logTo),
    clock: fakePartners.clock,
    upstream: connectUpstream(partners),
    sms: {send: fakePartners.deliver},
    mail: {
      send: (address, subject, text) =>
        fakePartners.deliver(address, `${subject}\n${text}`),
    },
  });
  app = server.app;

  const residents = mountResidentFactory(fakePartners, server.account);
  await fakePartners.publish();
  await residents.seed();
  await server.waitForBusTimetable();
  isSeeded = true;

  return {
    apiUrl: listener.url,
    backOfficeUrl: fakePartners.url,
    environment: fakePartners.environment,
    server,
    async stop() {
      listener.close();
      await server.stop();
      await fakePartners.close();
    },
  };
};
