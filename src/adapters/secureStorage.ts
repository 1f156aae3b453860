import {
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  type SecureStoreOptions,
} from 'expo-secure-store';
import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStore, SecureStorage } from '../ports/secureStorage';

/** The key moves to no other device, through neither a backup nor a transfer. */
const keystoreOptions: SecureStoreOptions = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const PADDING_KEY = 'padding';
/** The largest memory page on iOS and Android, and so the smallest MMKV file. */
const PAGE_BYTE_COUNT = 16 * 1024;

/**
 * MMKV only appends. `trim` skips a one-page file, and otherwise leaves old ciphertext in the
 * unused tail, which is at most one page or as long as the content. Padding overwrites that tail.
 */
function eraseRemovedValues(mmkv: MMKV): void {
  mmkv.trim();
  mmkv.set(PADDING_KEY, new ArrayBuffer(mmkv.byteSize + PAGE_BYTE_COUNT));
  mmkv.remove(PADDING_KEY);
  mmkv.trim();
}

function createKeyValueStore(id: string, encryptionKey?: string): KeyValueStore {
  const mmkv = createMMKV({
    id,
    encryptionKey,
    encryptionType: 'AES-256',
    // By default, one checksum error discards the whole file.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getValue: (key) => mmkv.getString(key),
    setValue: (key, value) => mmkv.set(key, value),
    removeValue(key) {
      // `remove` returns false both for an absent key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error('MMKV remove failed');
    },
    listKeys: () => mmkv.getAllKeys(),
    removeAllValues() {
      mmkv.clearAll();
      if (mmkv.length > 0) throw new Error('MMKV clearAll failed');
    },
    eraseRemovedValues: () => eraseRemovedValues(mmkv),
  };
}

export function createSecureStorage(): SecureStorage {
  // Every `createMMKV` call registers its own AppState listeners.
  const openStores = new Map<string, KeyValueStore>();
  return {
    keystore: {
      readSecret: async (name) => (await getItemAsync(name, keystoreOptions)) ?? undefined,
      writeSecret: (name, value) => setItemAsync(name, value, keystoreOptions),
    },
    hasStore: existsMMKV,
    openStore(storeId, encryptionKey) {
      const store = openStores.get(storeId) ?? createKeyValueStore(storeId, encryptionKey);
      openStores.set(storeId, store);
      return store;
    },
    deleteStore: deleteMMKV,
  };
}
