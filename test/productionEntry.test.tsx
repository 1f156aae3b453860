import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

// Only libraries without a native mock in jest-expo are replaced.
jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: { start: async () => {}, isSupported: async () => true, isEnabled: async () => true },
  NfcError: {},
  NfcAdapter: {},
  NfcTech: {},
}));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { buildDate: '2027-01-01T00:00:00Z' } },
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

const LAZY_MODULE_PATHS = [
  '../assets/trust/trustList.json',
  '@cornerstonejs/codec-openjpeg/decode',
  'onnxruntime-react-native',
];

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');

test('the production entry shows Home without the trust list, the JPEG 2000 decoder or ONNX Runtime', async () => {
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');

  render(createElement(getRootComponent()));
  await act(async () => {});

  expect(screen.getByRole('button', { name: 'Read my chip' })).toBeEnabled();
  expect(require.resolve('../src/App') in require.cache).toBe(true);
  expect(LAZY_MODULE_PATHS.filter((file) => require.resolve(file) in require.cache)).toEqual([]);
});
