import fc from 'fast-check';
import {createVault} from '../../../server/vault';

const [oldKey, newKey, hashKey] = [1, 2, 3].map(fill => Buffer.alloc(32, fill));
const vault = createVault([oldKey], hashKey);

test('decrypts any text that it encrypted', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      expect(vault.decrypt(vault.encrypt(text))).toBe(text);
    }),
    {seed: 8},
  );
});

test('rejects a value with any bit flipped', () => {
  fc.assert(
    fc.property(fc.string(), fc.nat(), fc.nat(7), (text, offset, bitIndex) => {
      const encrypted = vault.encrypt(text);
      // eslint-disable-next-line no-bitwise
      encrypted[offset % encrypted.length] ^= 2 ** bitIndex;

      expect(() => vault.decrypt(encrypted)).toThrow();
    }),
    {seed: 8},
  );
});

test('encrypts equal texts to different values', () => {
  expect(vault.encrypt('陈静')).not.toEqual(vault.encrypt('陈静'));
});

test('decrypts with any listed key', () => {
  const rotatingVault = createVault([newKey, oldKey], hashKey);

  expect(rotatingVault.decrypt(vault.encrypt('陈静'))).toBe('陈静');
});

test('encrypts with the first listed key', () => {
  const encrypted = createVault([newKey, oldKey], hashKey).encrypt('陈静');

  expect(createVault([newKey], hashKey).decrypt(encrypted)).toBe('陈静');
  expect(() => vault.decrypt(encrypted)).toThrow('ENCRYPTION_KEYS');
});

test('an HMAC is unchanged by rotating the encryption key', () => {
  expect(createVault([newKey], hashKey).computeHmac('id', '1')).toEqual(
    vault.computeHmac('id', '1'),
  );
});

test.each([
  ['purpose', vault.computeHmac('code', '1')],
  ['hash key', createVault([oldKey], newKey).computeHmac('id', '1')],
])('an HMAC depends on the %s', (_, otherHmac) => {
  expect(otherHmac).not.toEqual(vault.computeHmac('id', '1'));
});
