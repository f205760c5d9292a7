import type {Db} from '../db/connect';
import type {CoreServices} from '../services';

interface AddressRow {
  user_id: string;
  address_encrypted: Buffer;
  confirmed_at: Date;
}

export const queryAddresses = (db: Db) => db<AddressRow>('email_addresses');

export const findAddress = async (
  {db, vault}: CoreServices,
  userId: string,
): Promise<string | undefined> => {
  const row = await queryAddresses(db).where({user_id: userId}).first();
  return row && vault.decrypt(row.address_encrypted);
};
