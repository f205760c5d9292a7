import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';

// Layout of an encrypted value: key id, nonce, authentication tag, ciphertext.
const NONCE_OFFSET = 4;
const TAG_OFFSET = 16;
const CIPHERTEXT_OFFSET = 32;

const computeKeyId = (key: Buffer) =>
  hash('sha256', key, 'buffer').subarray(0, NONCE_OFFSET);

/** Encrypts personal data at rest. The first key encrypts and any key decrypts, so keys can be rotated. */
export const createVault = (encryptionKeys: Buffer[], hashKey: Buffer) => {
  const keys = encryptionKeys.map(key => ({key, id: computeKeyId(key)}));
  const [current] = keys;
  if (!current) {
    throw new Error('encryptionKeys must contain at least one key');
  }

  const findKey = (encrypted: Buffer) =>
    keys.find(({id}) => id.equals(encrypted.subarray(0, NONCE_OFFSET)))?.key;

  const encrypt = (plaintext: string | Buffer): Buffer => {
    const nonce = randomBytes(TAG_OFFSET - NONCE_OFFSET);
    const cipher = createCipheriv(CIPHER, current.key, nonce);
    const chunks = [cipher.update(plaintext), cipher.final()];
    return Buffer.concat([current.id, nonce, cipher.getAuthTag(), ...chunks]);
  };

  const decryptBytes = (encrypted: Buffer): Buffer => {
    const key = findKey(encrypted);
    if (!key) {
      const keyId = encrypted.toString('hex', 0, NONCE_OFFSET);
      throw new Error(`ENCRYPTION_KEYS has no key with id ${keyId}`);
    }
    const decipher = createDecipheriv(
      CIPHER,
      key,
      encrypted.subarray(NONCE_OFFSET, TAG_OFFSET),
      {authTagLength: CIPHERTEXT_OFFSET - TAG_OFFSET},
    ).setAuthTag(encrypted.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
    return Buffer.concat([
      decipher.update(encrypted.subarray(CIPHERTEXT_OFFSET)),
      decipher.final(),
    ]);
  };

  return {
    currentKeyId: current.id,
    encrypt,
    decryptBytes,
    decrypt: (encrypted: Buffer): string => decryptBytes(encrypted).toString(),
    canDecrypt: (encrypted: Buffer) => findKey(encrypted) !== undefined,
    /** Lets equal values be matched without being readable or guessable. */
    computeHmac: (purpose: string, value: string): Buffer =>
      createHmac('sha256', hashKey).update(`${purpose}:${value}`).digest(),
  };
};

export type Vault = ReturnType<typeof createVault>;
