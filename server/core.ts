import type {Clock} from '../domain/time';
import type {Allowances} from './allowances';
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

/** What an entry point hands to the server. */
export interface Handed {
  settings: Settings;
  clock: Clock;
  log: Log;
  upstream: Upstream;
  sms: SmsSender;
}

export interface Core extends Handed {
  db: Db;
  vault: Vault;
  jobs: Jobs;
}

/** What every area is built from. */
export interface Shared extends Core {
  api: Api;
  allowances: Allowances;
  notifier: Notifier;
  privacy: Privacy;
  search: Search;
}
