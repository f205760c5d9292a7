import type {RequestListener} from 'node:http';
import type {DestinationStream} from 'pino';
import {startServer} from '../server/app';
import {createLog} from '../server/log';
import {partnerSettings} from '../server/settings/partners';
import {readSettings} from '../server/settings/read';
import {serverSettings} from '../server/settings/server';
import {connectUpstream} from '../server/upstream';
import {serveResidents} from './account/residents';
import {listenOnLoopback} from './stage/listen';
import {startStandIns} from './standIns';

export interface WorldOptions {
  databaseUrl: string;
  apiPort?: number;
  backOfficePort?: number;
  /** Settings that replace the stand-ins' own. */
  environment?: Record<string, string | undefined>;
  logTo?: DestinationStream;
}

/** The real server among stand-ins for everything outside it. */
export const startWorld = async (options: WorldOptions) => {
  const {databaseUrl, apiPort = 0, backOfficePort = 0, environment, logTo} = options;

  // The port is taken first, because the stand-ins need the server's address.
  let app: RequestListener | undefined;
  let isSeeded = false;
  const listener = await listenOnLoopback(apiPort, (req, res) =>
    app && (isSeeded || req.url !== '/health') ? app(req, res) : res.writeHead(503).end(),
  );
  const standIns = await startStandIns({databaseUrl, apiUrl: listener.url, port: backOfficePort});

  const {settings, partners} = readSettings(
    {settings: serverSettings, partners: partnerSettings},
    {...standIns.environment, LOG_LEVEL: 'error', ...environment},
  );
  const server = await startServer({
    settings,
    log: createLog(settings.logLevel, logTo),
    clock: standIns.clock,
    upstream: connectUpstream(partners),
    sms: {send: standIns.deliver},
  });
  app = server.app;

  const residents = serveResidents(standIns, server.account);
  await standIns.publish();
  await residents.seed();
  isSeeded = true;

  return {
    apiUrl: listener.url,
    backOfficeUrl: standIns.url,
    environment: standIns.environment,
    server,
    async stop() {
      listener.close();
      await server.stop();
      await standIns.close();
    },
  };
};
