import {SettingsError} from '../settings/read';
import type {Vault} from '../vault';
import type {Db} from './connect';

export const KEY_CHECK_TABLE = 'key_check';

/**
 * Records the keys on the first start and rejects different ones later. A wrong HASH_KEY would
 * otherwise raise no error: ID numbers would stop matching, and with them every per-person limit.
 */
export const requireMatchingKeys = async (db: Db, vault: Vault) => {
  const expectedHash = vault.computeHmac(KEY_CHECK_TABLE, '');
  await db(KEY_CHECK_TABLE)
    .insert({value_hash: expectedHash, value_encrypted: vault.encrypt('')})
    .onConflict()
    .ignore();
  const stored: {value_hash: Buffer; value_encrypted: Buffer} =
    await db(KEY_CHECK_TABLE).first();

  if (!stored.value_hash.equals(expectedHash)) {
    throw new SettingsError([
      'HASH_KEY: differs from the key that this database was created with',
    ]);
  }
  if (!vault.canDecrypt(stored.value_encrypted)) {
    throw new SettingsError([
      'ENCRYPTION_KEYS: lacks a key that this database uses. Keep the old key listed until `reencrypt` has finished',
    ]);
  }
};
