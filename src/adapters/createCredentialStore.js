// Some iOS releases refuse a keychain value over 2,048 bytes, so a value is stored in chunks. Its
// own key holds the list of chunk keys and is written last, which makes a replacement atomic.
import { Mutex } from 'async-mutex';
import { chunk } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

// A code point takes at most 4 bytes.
const CHUNK_CODE_POINT_COUNT = 500;
// The default level is unreadable while the screen is locked, when recording goes on.
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const readChunkKeys = async (key) => JSON.parse((await SecureStore.getItemAsync(key)) ?? '[]');
const deleteKeys = (keys) => Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key)));

async function getItem(key) {
  const chunkKeys = await readChunkKeys(key);
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey)));
  return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
}

async function setItem(key, value) {
  const previousChunkKeys = await readChunkKeys(key);
  const chunkKeys = [];
  for (const codePoints of chunk([...value], CHUNK_CODE_POINT_COUNT)) {
    chunkKeys.push(randomUUID());
    await SecureStore.setItemAsync(chunkKeys.at(-1), codePoints.join(''), WRITE_OPTIONS);
  }
  await SecureStore.setItemAsync(key, JSON.stringify(chunkKeys), WRITE_OPTIONS);
  await deleteKeys(previousChunkKeys);
}

async function removeItem(key) {
  await deleteKeys(await readChunkKeys(key));
  await SecureStore.deleteItemAsync(key);
}

/** Returns the storage that Firebase Auth keeps its tokens in. */
export function createCredentialStore() {
  const mutex = new Mutex();
  // SecureStore rejects the colons and brackets in Firebase's keys.
  const bindOperation = (operation) => (key, value) =>
    mutex.runExclusive(() => operation(key.replace(/[^\w.-]/g, '_'), value));
  return {
    getItem: bindOperation(getItem),
    setItem: bindOperation(setItem),
    removeItem: bindOperation(removeItem),
  };
}
