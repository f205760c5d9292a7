import type {Db} from '../../server/db/connect';

/** The stand-ins' own memory, written through to their own schema so that it survives a restart. */
export const loadPersistentMaps = async (db: Db) => {
  await db.raw(`
    create schema if not exists stand_ins;
    create table if not exists stand_ins.saved (map text, key text, value json, primary key (map, key))`);
  const table = () => db('stand_ins.saved');
  const rows: {map: string; key: string; value: unknown}[] = await table();
  let written: Promise<unknown> = Promise.resolve();

  const write = (query: PromiseLike<unknown>) => {
    written = written.then(() => query).catch(console.error);
  };

  class PersistentMap<Value> extends Map<string, Value> {
    constructor(private readonly name: string) {
      super();
      for (const row of rows.filter(({map}) => map === name)) {
        super.set(row.key, row.value as Value);
      }
    }

    set(key: string, value: Value) {
      const row = {map: this.name, key, value: JSON.stringify(value)};
      write(table().insert(row).onConflict(['map', 'key']).merge());
      return super.set(key, value);
    }

    delete(key: string) {
      write(table().where({map: this.name, key}).delete());
      return super.delete(key);
    }
  }

  return {
    createPersistentMap: <Value>(name: string): Map<string, Value> =>
      new PersistentMap<Value>(name),
    flush: () => written,
  };
};
