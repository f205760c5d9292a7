import {once} from 'node:events';
import {startServer} from './app';
import {createLog} from './log';
import {partnerSettings} from './settings/partners';
import {readSettings, SettingsError} from './settings/read';
import {serverSettings} from './settings/server';
import {connectUpstream} from './upstream';
import {connectSms, smsSettings} from './upstream/sms';
import {busSettings} from './settings/buses';
import {connectMail, mailSettings} from './upstream/mail';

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
