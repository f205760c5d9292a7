import type {Clock} from '../domain/time';
import type {RateLimiter} from './rateLimiter';
import type {Db} from './db/connect';
import type {Api} from './http/api';
import type {Search} from './home/search';
import type {Jobs} from './jobs/jobs';
import type {Log} from './log';
import type {Notifier} from './notifications/notifier';
import type {Privacy} from './privacy/privacy';
import type {Settings} from './settings/server';
import type {Upstream} from './upstream';
import type {SmsSender} from './upstream/sms';
import type {Vault} from './vault';
import type {BusSettings} from './settings/buses';
import type {MailSender} from './upstream/mail';

/** What an entry point hands to the server. */
export interface ServerDependencies {
  settings: Settings;
  busFeeds: BusSettings;
  clock: Clock;
  log: Log;
  upstream: Upstream;
  sms: SmsSender;
  mail: MailSender;
}

export interface CoreServices extends ServerDependencies {
  db: Db;
  vault: Vault;
  jobs: Jobs;
}

/** What every area is built from. */
export interface Services extends CoreServices {
  api: Api;
  rateLimiter: RateLimiter;
  notifier: Notifier;
  privacy: Privacy;
  search: Search;
}
