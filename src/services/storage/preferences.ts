import type { KeyValueStore, SecureStorage } from '../../ports/secureStorage';

/**
 * Opens the unencrypted store for values that hold no personal data and must be readable when the
 * keystore is not. Unlike the iOS keychain, it does not survive a reinstall.
 */
export function openPreferences(storage: SecureStorage): KeyValueStore {
  return storage.openStore('preferences');
}
