import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';

// A sealed value is the key's name, the nonce, the tag and then the ciphertext.
const NONCE_AT = 4;
const TAG_AT = 16;
const TEXT_AT = 32;

const nameOf = (key: Buffer) =>
  hash('sha256', key, 'buffer').subarray(0, NONCE_AT);

/** Encrypts personal data at rest. The first key seals and any key opens, so keys can be rotated. */
export const createVault = (encryptionKeys: Buffer[], hashKey: Buffer) => {
  const keys = encryptionKeys.map(key => ({key, name: nameOf(key)}));
  const [current] = keys;
  if (!current) {
    throw new Error('The vault needs a key');
  }

  const seal = (plain: string | Buffer): Buffer => {
    const nonce = randomBytes(TAG_AT - NONCE_AT);
    const cipher = createCipheriv(CIPHER, current.key, nonce);
    const text = [cipher.update(plain), cipher.final()];
    return Buffer.concat([current.name, nonce, cipher.getAuthTag(), ...text]);
  };

  const openBytes = (sealed: Buffer): Buffer => {
    const sealer = keys.find(({name}) =>
      name.equals(sealed.subarray(0, NONCE_AT)),
    );
    if (!sealer) {
      throw new Error('A value was sealed with a key not in ENCRYPTION_KEYS');
    }
    const decipher = createDecipheriv(
      CIPHER,
      sealer.key,
      sealed.subarray(NONCE_AT, TAG_AT),
    ).setAuthTag(sealed.subarray(TAG_AT, TEXT_AT));
    return Buffer.concat([
      decipher.update(sealed.subarray(TEXT_AT)),
      decipher.final(),
    ]);
  };

  return {
    currentKeyName: current.name,
    seal,
    openBytes,
    open: (sealed: Buffer): string => openBytes(sealed).toString(),
    /** Lets equal values be matched without being readable or guessable. */
    fingerprint: (purpose: string, value: string): Buffer =>
      createHmac('sha256', hashKey).update(`${purpose}:${value}`).digest(),
  };
};

export type Vault = ReturnType<typeof createVault>;
