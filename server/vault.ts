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

  const encrypt = (plain: string | Buffer): Buffer => {
    const nonce = randomBytes(TAG_AT - NONCE_AT);
    const cipher = createCipheriv(CIPHER, current.key, nonce);
    const text = [cipher.update(plain), cipher.final()];
    return Buffer.concat([current.name, nonce, cipher.getAuthTag(), ...text]);
  };

  const decryptBytes = (encrypted: Buffer): Buffer => {
    const matchingKey = keys.find(({name}) =>
      name.equals(encrypted.subarray(0, NONCE_AT)),
    );
    if (!matchingKey) {
      throw new Error('A value was sealed with a key not in ENCRYPTION_KEYS');
    }
    const decipher = createDecipheriv(
      CIPHER,
      matchingKey.key,
      encrypted.subarray(NONCE_AT, TAG_AT),
    ).setAuthTag(encrypted.subarray(TAG_AT, TEXT_AT));
    return Buffer.concat([
      decipher.update(encrypted.subarray(TEXT_AT)),
      decipher.final(),
    ]);
  };

  return {
    currentKeyId: current.name,
    encrypt,
    decryptBytes,
    decrypt: (encrypted: Buffer): string => decryptBytes(encrypted).toString(),
    /** Lets equal values be matched without being readable or guessable. */
    computeHmac: (purpose: string, value: string): Buffer =>
      createHmac('sha256', hashKey).update(`${purpose}:${value}`).digest(),
  };
};

export type Vault = ReturnType<typeof createVault>;
