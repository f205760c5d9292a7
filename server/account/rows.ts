import type {CheckFailure} from '../../domain/account/rules';
import type {Language} from '../../domain/language';
import type {Db} from '../db/connect';
import type {Vault} from '../vault';

export interface UserRow {
  id: string;
  /** Null while the account is dormant and its number may be somebody else's. */
  phone: string | null;
  dormant_phone_hash: Buffer | null;
  language: Language;
  real_name: string | null;
  id_hash: Buffer | null;
  id_encrypted: Buffer | null;
  verified_at: Date | null;
  signed_in_at: Date;
  created_at: Date;
}

export interface CheckRow {
  id: string;
  sequence: number;
  user_id: string;
  full_name: string;
  id_hash: Buffer;
  id_encrypted: Buffer;
  state: 'open' | 'passed' | 'failed' | 'moving' | 'dropped';
  failure: CheckFailure | null;
  opened_at: Date;
  failed_at: Date | null;
  moves_at: Date | null;
}

export const users = (db: Db) => db<UserRow>('users');

export const checks = (db: Db) => db<CheckRow>('identity_checks');

/** Only an account's newest check can verify it. */
export const latestCheck = (db: Db, userId: string) =>
  checks(db).where({user_id: userId}).orderBy('sequence', 'desc').first();

/** An ID number as it is stored: one column to match it by and one to read it from. */
export const storedIdNumber = (vault: Vault, idNumber: string) => ({
  id_hash: vault.computeHmac('id number', idNumber),
  id_encrypted: vault.encrypt(idNumber),
});
