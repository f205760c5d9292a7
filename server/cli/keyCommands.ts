import {parseArgs} from 'node:util';
import {requireMatchingKeys} from '../db/keyCheck';
import {findEncryptedColumns, reencryptColumn} from '../db/reencrypt';
import {readSettings} from '../settings/read';
import {keySettings} from '../settings/server';
import {createVault} from '../vault';
import type {Command} from './command';
import {withDatabase} from './withDatabase';

export const keyCommands: Record<string, Command> = {
  reencrypt: {
    usage: '',
    summary:
      'Re-encrypt every *_encrypted column with the first of ENCRYPTION_KEYS',
    async run(args) {
      // Throws on any argument, so that `--help` or `--dry-run` never starts a rewrite.
      parseArgs({args});
      const {keys} = readSettings({keys: keySettings}, process.env);
      const vault = createVault(keys.ENCRYPTION_KEYS, keys.HASH_KEY);
      await withDatabase(async db => {
        await requireMatchingKeys(db, vault);
        let totalRowCount = 0;
        for (const target of await findEncryptedColumns(db)) {
          process.stdout.write(`${target.table}.${target.column}: `);
          const rowCount = await reencryptColumn(db, vault, target);
          console.log(String(rowCount));
          totalRowCount += rowCount;
        }
        console.log(`Values re-encrypted: ${totalRowCount}`);
      });
    },
  },
};
