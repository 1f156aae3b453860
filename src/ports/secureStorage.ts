/** The iOS keychain or the Android keystore. */
export interface Keystore {
  /** Resolves to `undefined` only when the secret is absent; rejects when the read fails. */
  readSecret(name: string): Promise<string | undefined>;
  writeSecret(name: string, value: string): Promise<void>;
}

/** One file of string values. Every method throws when the file cannot be read or written. */
export interface KeyValueStore {
  getValue(key: string): string | undefined;
  setValue(key: string, value: string): void;
  removeValue(key: string): void;
  listKeys(): string[];
  removeAllValues(): void;
  /** Overwrites the bytes that removed and replaced values left in the file. */
  eraseRemovedValues(): void;
}

export interface SecureStorage {
  keystore: Keystore;
  hasStore(storeId: string): boolean;
  /**
   * Creates the store if it is absent. `encryptionKey` is 32 ASCII characters. With a wrong key
   * the store opens empty, without an error, and the first write destroys its content.
   */
  openStore(storeId: string, encryptionKey?: string): KeyValueStore;
  /** Must not be called for a store that this process has opened. */
  deleteStore(storeId: string): void;
}
