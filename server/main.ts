import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '../domain/time';
import {startServer} from './app';
import {startListener} from './http/listener';
import {createLog} from './log';
import {createMetricsApp} from './metrics';
import {busSettings} from './settings/buses';
import {partnerSettings} from './settings/partners';
import {readSettings, SettingsError} from './settings/read';
import {serverSettings} from './settings/server';
import {connectUpstream} from './upstream';
import {connectMail, mailSettings} from './upstream/mail';
import {connectSms, smsSettings} from './upstream/sms';

/** Below the 30 s after which process managers commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT = 25 * SECOND;

// The listeners stay registered, so a repeated signal does not abort the shutdown.
const waitForShutdownSignal = () =>
  new Promise<NodeJS.Signals>(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });

const main = async () => {
  const {settings, partners, busFeeds, sms, mail} = readSettings(
    {
      settings: serverSettings,
      partners: partnerSettings,
      busFeeds: busSettings,
      sms: smsSettings,
      mail: mailSettings,
    },
    process.env,
  );
  const log = createLog(settings.logLevel);
  const server = await startServer({
    settings,
    busFeeds,
    log,
    clock: {now: () => new Date()},
    upstream: connectUpstream(partners),
    sms: connectSms(sms),
    mail: connectMail(mail),
  });

  // Node's default handler prints every field of the error, including row values.
  process.on('uncaughtException', error => {
    log.fatal({error}, 'uncaught exception');
    process.exit(1);
  });
  const shutdownSignal = waitForShutdownSignal();
  const metricsListener =
    settings.metrics &&
    (await startListener(createMetricsApp(server.db), settings.metrics));
  const apiListener = await startListener(server.app, settings);
  log.info(
    {port: apiListener.port, metricsPort: metricsListener?.port},
    'listening',
  );

  log.info({signal: await shutdownSignal}, 'shutting down');
  server.markNotReady();
  await sleep(settings.shutdownDelay);
  setTimeout(() => {
    log.error({timeoutMs: SHUTDOWN_TIMEOUT}, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT).unref();
  await apiListener.close();
  await metricsListener?.close();
  await server.stop();
};

main().catch(error => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
