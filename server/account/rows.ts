import type {
  CheckFailure,
  CheckState,
  IdentityCheck,
} from '../../domain/account/checkRules';
import type {Language} from '../../domain/language';
import type {Db} from '../db/connect';
import type {Vault} from '../vault';

export interface UserRow {
  id: string;
  /** Null while the account is dormant, because the number may have been reissued. */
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
  phone_hash: Buffer;
  full_name: string;
  id_hash: Buffer;
  id_encrypted: Buffer;
  state: CheckState;
  failure: CheckFailure | null;
  opened_at: Date;
  moves_at: Date | null;
  /** The SMS provider has accepted the warning about this check's move. */
  owner_warned: boolean;
}

export const queryUsers = (db: Db) => db<UserRow>('users');

export const queryChecks = (db: Db) => db<CheckRow>('identity_checks');

export const lockUser = (trx: Db, filter: Partial<UserRow>) =>
  queryUsers(trx).where(filter).forUpdate().first();

/** Only an account's latest check can verify it. */
export const findLatestCheck = (db: Db, userId: string) =>
  queryChecks(db).where({user_id: userId}).orderBy('sequence', 'desc').first();

export const toIdentityCheck = (row: CheckRow): IdentityCheck => ({
  state: row.state,
  openedAt: row.opened_at,
  failure: row.failure ?? undefined,
  movesAt: row.moves_at ?? undefined,
});

export const hashPhone = (vault: Vault, phone: string) =>
  vault.computeHmac('phone', phone);

/** The columns that store an ID number: a keyed hash for lookups and a ciphertext for reads. */
export const buildIdNumberColumns = (vault: Vault, idNumber: string) => ({
  id_hash: vault.computeHmac('id number', idNumber),
  id_encrypted: vault.encrypt(idNumber),
});
