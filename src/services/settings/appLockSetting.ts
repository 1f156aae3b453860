import type { SecureStorage } from '../../ports/secureStorage';
import { openPreferences } from '../storage/preferences';

const APP_LOCK_PREFERENCE = 'appLock';

/** Fails closed: a value that is unreadable or malformed counts as enabled. */
export function readAppLockSetting(storage: SecureStorage): boolean {
  try {
    return (openPreferences(storage).getValue(APP_LOCK_PREFERENCE) ?? 'false') !== 'false';
  } catch {
    return true;
  }
}

export function writeAppLockSetting(storage: SecureStorage, isEnabled: boolean): void {
  openPreferences(storage).setValue(APP_LOCK_PREFERENCE, String(isEnabled));
}
