import {nanoid} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../shared/services/devices';

/**
 * AsyncStorage on Android writes a value of any size, but cannot read one that exceeds SQLite's
 * CursorWindow of about 2 MB. This many UTF-16 code units are at most 600 KB of UTF-8.
 */
export const MAX_CHUNK_LENGTH = 200_000;

const splitIntoChunks = (text: string): string[] => {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would be corrupted by the conversion to UTF-8.
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
};

/** Stores each value as chunks plus a header that lists them. Callers must not overlap operations. */
export const createChunkedStorage = (
  storage: KeyValueStorage,
  namespace: string,
) => {
  const headerPrefix = `${namespace}.header.`;
  const chunkPrefix = `${namespace}.chunk.`;

  const listStorageKeys = async (prefix: string) =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  const removeStorageKeys = (keys: string[]) =>
    Promise.all(keys.map(key => storage.removeItem(key)));

  const readChunkKeys = async (key: string): Promise<string[]> =>
    JSON.parse((await storage.getItem(headerPrefix + key)) ?? '[]');

  return {
    async getAllKeys() {
      const headerKeys = await listStorageKeys(headerPrefix);
      return headerKeys.map(key => key.slice(headerPrefix.length));
    },

    async getItem(key: string) {
      const chunkKeys = await readChunkKeys(key);
      const chunks = await Promise.all(
        chunkKeys.map(chunkKey => storage.getItem(chunkKey)),
      );
      return chunks.length === 0 || chunks.includes(null)
        ? null
        : chunks.join('');
    },

    /** The header is written last, so an interrupted write leaves the previous value readable. */
    async setItem(key: string, value: string) {
      const previousChunkKeys = await readChunkKeys(key);
      const chunkKeys: string[] = [];
      try {
        for (const chunk of splitIntoChunks(value)) {
          const chunkKey = chunkPrefix + nanoid();
          chunkKeys.push(chunkKey);
          await storage.setItem(chunkKey, chunk);
        }
        await storage.setItem(headerPrefix + key, JSON.stringify(chunkKeys));
      } catch (error) {
        await removeStorageKeys(chunkKeys);
        throw error;
      }
      await removeStorageKeys(previousChunkKeys);
    },

    async removeItem(key: string) {
      await removeStorageKeys(await readChunkKeys(key));
      await storage.removeItem(headerPrefix + key);
    },

    /** Also removes chunks orphaned by an interrupted write. */
    async clear() {
      await removeStorageKeys(await listStorageKeys(`${namespace}.`));
    },
  };
};
