import {connectDatabase, type Db} from '../db/connect';
import {readSettings} from '../settings/read';
import {databaseSettings} from '../settings/server';

/** Runs `task` on a connection to DATABASE_URL and closes it afterwards. */
export const withDatabase = async <Result>(
  task: (db: Db) => PromiseLike<Result>,
): Promise<Result> => {
  const {database} = readSettings({database: databaseSettings}, process.env);
  const db = connectDatabase(database.DATABASE_URL, 1);
  try {
    return await task(db);
  } finally {
    await db.destroy();
  }
};
