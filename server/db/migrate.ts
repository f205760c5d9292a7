import {Logger, runMigrations} from 'graphile-worker';
import type {Knex} from 'knex';
import {connectDatabase} from './connect';
import * as core from './migrations/001_core';
import * as account from './migrations/002_account';
import * as privacy from './migrations/003_privacy';
import * as notifications from './migrations/004_notifications';
import * as payments from './migrations/005_payments';
import * as hospitals from './migrations/006_hospitals';
import * as matters from './migrations/007_matters';
import * as records from './migrations/008_records';
import * as bills from './migrations/009_bills';
import * as mail from './migrations/010_mail';

// Listed explicitly so that the names are the same from source and from a bundle.
const MIGRATIONS: Record<string, Knex.Migration> = {
  '001_core': core,
  '002_account': account,
  '003_privacy': privacy,
  '004_notifications': notifications,
  '005_payments': payments,
  '006_hospitals': hospitals,
  '007_matters': matters,
  '008_records': records,
  '009_bills': bills,
  '010_mail': mail,
};

const migrationSource: Knex.MigrationSource<[string, Knex.Migration]> = {
  getMigrations: async () => Object.entries(MIGRATIONS),
  getMigrationName: ([name]) => name,
  getMigration: async ([, migration]) => migration,
};

/** An advisory lock serialises processes that start together. PostgreSQL releases it if its holder crashes. */
export const migrate = async (databaseUrl: string): Promise<void> => {
  const db = connectDatabase(databaseUrl, 3);
  try {
    await db.transaction(async lockHolder => {
      await lockHolder.raw('set local idle_in_transaction_session_timeout = 0');
      await lockHolder.raw("select pg_advisory_xact_lock(hashtext('migrate'))");
      await runMigrations({
        connectionString: databaseUrl,
        logger: new Logger(() => () => {}),
      });
      await db.migrate.latest({
        migrationSource,
        // The previous release must still start during a rolling upgrade.
        disableMigrationsListValidation: true,
      });
    });
  } finally {
    await db.destroy();
  }
};
