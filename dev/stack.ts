import type {RequestListener} from 'node:http';
import type {DestinationStream} from 'pino';
import {startServer} from '../server/app';
import {createLog} from '../server/log';
import {partnerSettings} from '../server/settings/partners';
import {readSettings} from '../server/settings/read';
import {serverSettings} from '../server/settings/server';
import {connectUpstream} from '../server/upstream';
import {serveResidents} from './account/residents';
import {listenOnLoopback} from './fakeServer/listen';
import {startFakePartners} from './fakePartners';
import {busSettings} from '../server/settings/buses';

export interface StackOptions {
  databaseUrl: string;
  apiPort?: number;
  backOfficePort?: number;
  /** Settings that replace the stand-ins' own. */
  environment?: Record<string, string | undefined>;
  logTo?: DestinationStream;
}

/** The real server among stand-ins for everything outside it. */
export const startStack = async (options: StackOptions) => {
  const {
    databaseUrl,
    apiPort = 0,
    backOfficePort = 0,
    environment,
    logTo,
  } = options;

  // The port is taken first, because the stand-ins need the server's address.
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

  const residents = serveResidents(fakePartners, server.account);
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
