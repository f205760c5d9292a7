import {once} from 'node:events';
import {startServer} from './app';
import {createLog} from './log';
import {partnerSettings} from './settings/partners';
import {readSettings, SettingsError} from './settings/read';
import {serverSettings} from './settings/server';
import {connectUpstream} from './upstream';
import {connectSms, smsSettings} from './upstream/sms';

const main = async () => {
  const {settings, partners, sms} = readSettings(
    {settings: serverSettings, partners: partnerSettings, sms: smsSettings},
    process.env,
  );
  const log = createLog(settings.logLevel);
  const server = await startServer({
    settings,
    log,
    clock: {now: () => new Date()},
    upstream: connectUpstream(partners),
    sms: connectSms(sms),
  });

  const listener = server.app.listen(settings.port, settings.host);
  await once(listener, 'listening');
  log.info({port: settings.port}, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await once(listener.close(), 'close');
  await server.stop();
};

main().catch(error => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
