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

/** The dependencies that an entry point injects. */
export interface ServerDependencies {
  settings: Settings;
  busFeeds: BusSettings;
  clock: Clock;
  log: Log;
  upstream: Upstream;
  sms: SmsSender;
  /** Undefined if the deployment has no mail server. */
  mail: MailSender | undefined;
}

export interface CoreServices extends ServerDependencies {
  db: Db;
  vault: Vault;
  jobs: Jobs;
}

/** The services available to every area. */
export interface Services extends CoreServices {
  api: Api;
  rateLimiter: RateLimiter;
  notifier: Notifier;
  privacy: Privacy;
  search: Search;
}
