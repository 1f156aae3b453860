import { sha256 } from '@noble/hashes/sha2.js';
import { base64, hex, utf8 } from '@scure/base';

import type { RandomBytes } from '../../ports/random';
import type { KeyValueStore, SecureStorage } from '../../ports/secureStorage';
import { openPreferences } from './preferences';
import { StorageError } from './storageError';

const KEY_SECRET_NAME = 'log-key';
const STORE_ID_PREFERENCE = 'logStoreId';
/** Encodes to the 32 characters that MMKV takes as an AES-256 key. */
const KEY_BYTE_COUNT = 24;
const FINGERPRINT_BYTE_COUNT = 8;

/** A store is named after its key, so a wrong key can never open, and then overwrite, it. */
function getStoreId(key: string): string {
  return `log-${hex.encode(sha256(utf8.decode(key)).subarray(0, FINGERPRINT_BYTE_COUNT))}`;
}

function findExistingStoreId(storage: SecureStorage): string | undefined {
  const storeId = openPreferences(storage).getValue(STORE_ID_PREFERENCE);
  return storeId !== undefined && storage.hasStore(storeId) ? storeId : undefined;
}

function throwKeystoreUnavailable(cause: unknown): never {
  throw new StorageError('keystore_unavailable', { cause });
}

function readKey(storage: SecureStorage): Promise<string | undefined> {
  return storage.keystore.readSecret(KEY_SECRET_NAME).catch(throwKeystoreUnavailable);
}

async function createKey(storage: SecureStorage, randomBytes: RandomBytes): Promise<string> {
  const key = base64.encode(randomBytes(KEY_BYTE_COUNT));
  await storage.keystore.writeSecret(KEY_SECRET_NAME, key).catch(throwKeystoreUnavailable);
  // expo-secure-store on Android does not report a failed commit.
  if ((await readKey(storage)) !== key) throw new StorageError('keystore_unavailable');
  return key;
}

function openWithKey(storage: SecureStorage, key: string): KeyValueStore {
  const storeId = getStoreId(key);
  const preferences = openPreferences(storage);
  if (preferences.getValue(STORE_ID_PREFERENCE) !== storeId) {
    preferences.setValue(STORE_ID_PREFERENCE, storeId);
  }
  return storage.openStore(storeId, key);
}

/** Opens the log's store, or creates it and its key on first use. Rejects with `StorageError`. */
export async function openEncryptedStore(
  storage: SecureStorage,
  randomBytes: RandomBytes,
): Promise<KeyValueStore> {
  const key = await readKey(storage);
  if (key !== undefined && storage.hasStore(getStoreId(key))) return openWithKey(storage, key);
  if (findExistingStoreId(storage) !== undefined) throw new StorageError('key_lost');
  // A key without a store is left over from an earlier install, and is not reused.
  return openWithKey(storage, await createKey(storage, randomBytes));
}

/** Deletes a store that cannot be opened and starts an empty one. Needs the holder's consent. */
export async function replaceEncryptedStore(
  storage: SecureStorage,
  randomBytes: RandomBytes,
): Promise<KeyValueStore> {
  const previousStoreId = findExistingStoreId(storage);
  const key = await createKey(storage, randomBytes);
  if (previousStoreId !== undefined) storage.deleteStore(previousStoreId);
  return openWithKey(storage, key);
}
