import type { KeyValueStore, SecureStorage } from '../../src/ports/secureStorage';
import type { Host } from './standInContext';

type Disk = Host['disk'];

export interface StorageFaults {
  isKeystoreFailing: boolean;
  areWritesFailing: boolean;
  /** Keeps writes in memory, for more rows than a browser's local storage holds. */
  isMemoryOnly: boolean;
}

const SECRET_PREFIX = 'keystore/';
const STORE_KEY_PREFIX = 'store-key/';

export function listDiskKeys(disk: Disk, prefix = ''): string[] {
  return Array.from({ length: disk.length }, (_, index) => disk.key(index) ?? '').filter((key) =>
    key.startsWith(prefix),
  );
}

function removeDiskKeys(disk: Disk, prefix: string): void {
  for (const key of listDiskKeys(disk, prefix)) disk.removeItem(key);
}

export function eraseKeystore(disk: Disk): void {
  removeDiskKeys(disk, SECRET_PREFIX);
}

function getValuePrefix(storeId: string): string {
  return `store/${storeId}/`;
}

/** Values stay unencrypted, so that tests can scan them. */
function loadStore(disk: Disk, storeId: string, getFaults: () => StorageFaults): KeyValueStore {
  const prefix = getValuePrefix(storeId);
  const values = new Map(
    listDiskKeys(disk, prefix).map((key) => [key.slice(prefix.length), disk.getItem(key) ?? '']),
  );

  function writeToDisk(write: () => void): void {
    if (getFaults().areWritesFailing) throw new Error('Simulated write failure');
    if (!getFaults().isMemoryOnly) write();
  }

  return {
    getValue: (key) => values.get(key),
    listKeys: () => [...values.keys()],
    setValue(key, value) {
      writeToDisk(() => disk.setItem(prefix + key, value));
      values.set(key, value);
    },
    removeValue(key) {
      writeToDisk(() => disk.removeItem(prefix + key));
      values.delete(key);
    },
    removeAllValues() {
      writeToDisk(() => removeDiskKeys(disk, prefix));
      values.clear();
    },
    eraseRemovedValues() {},
  };
}

/** Follows MMKV: one instance per store id, and a wrong key destroys the content. */
export function createSecureStorageStandIn(
  disk: Disk,
  getFaults: () => StorageFaults,
): SecureStorage {
  const openStores = new Map<string, KeyValueStore>();

  function assertKeystoreWorks(): void {
    if (getFaults().isKeystoreFailing) throw new Error('Simulated keystore failure');
  }

  return {
    keystore: {
      async readSecret(name) {
        assertKeystoreWorks();
        return disk.getItem(SECRET_PREFIX + name) ?? undefined;
      },
      async writeSecret(name, value) {
        assertKeystoreWorks();
        disk.setItem(SECRET_PREFIX + name, value);
      },
    },
    hasStore: (storeId) => disk.getItem(STORE_KEY_PREFIX + storeId) !== null,
    openStore(storeId, encryptionKey = '') {
      const openStore = openStores.get(storeId);
      if (openStore) return openStore;
      if (disk.getItem(STORE_KEY_PREFIX + storeId) !== encryptionKey) {
        removeDiskKeys(disk, getValuePrefix(storeId));
        disk.setItem(STORE_KEY_PREFIX + storeId, encryptionKey);
      }
      const store = loadStore(disk, storeId, getFaults);
      openStores.set(storeId, store);
      return store;
    },
    deleteStore(storeId) {
      if (openStores.has(storeId)) throw new Error(`Store ${storeId} is deleted while open`);
      removeDiskKeys(disk, getValuePrefix(storeId));
      disk.removeItem(STORE_KEY_PREFIX + storeId);
    },
  };
}
