import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import { createSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

beforeEach(jest.resetAllMocks);

function openStoreOver(mmkv) {
  createMMKV.mockReturnValue(mmkv);
  return createSecureStorage().openStore('log', 'k'.repeat(32));
}

test('a secret is bound to this device', async () => {
  await createSecureStorage().keystore.writeSecret('log-key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('log-key', 'value', { keychainAccessible: 6 });
});

test('an absent secret and a failed read give different results', async () => {
  const { keystore } = createSecureStorage();
  getItemAsync.mockResolvedValueOnce(null);
  expect(await keystore.readSecret('log-key')).toBeUndefined();
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(keystore.readSecret('log-key')).rejects.toThrow('not allowed');
});

test('a store is opened once, with AES-256 and error recovery', () => {
  const storage = createSecureStorage();
  storage.openStore('log', 'key');
  storage.openStore('log', 'key');
  expect(createMMKV.mock.calls).toEqual([
    [
      {
        id: 'log',
        encryptionKey: 'key',
        encryptionType: 'AES-256',
        recoveryStrategy: 'recover-on-error',
      },
    ],
  ]);
});

test('a removal that MMKV did not write throws', () => {
  const store = openStoreOver({ remove: () => false, contains: (key) => key === 'present' });
  expect(() => store.removeValue('absent')).not.toThrow();
  expect(() => store.removeValue('present')).toThrow('remove failed');
});

test('a clear that MMKV skipped throws', () => {
  expect(() => openStoreOver({ clearAll() {}, length: 3 }).removeAllValues()).toThrow('clearAll');
});

test('erasing overwrites the unused tail between two trims', () => {
  const calls = [];
  openStoreOver({
    byteSize: 1000,
    trim: () => calls.push('trim'),
    set: (_, value) => calls.push(`set ${value.byteLength}`),
    remove: () => calls.push('remove'),
  }).eraseRemovedValues();
  expect(calls).toEqual(['trim', 'set 17384', 'remove', 'trim']);
});
