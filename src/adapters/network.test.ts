import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  ['Wi-Fi', { type: 'WIFI', isConnected: true, isInternetReachable: true }, true],
  ['airplane mode', { type: 'NONE', isConnected: false, isInternetReachable: false }, false],
  ['a captive portal', { type: 'WIFI', isConnected: true, isInternetReachable: false }, false],
])('%s gives the same state when asked and in an event', async (_name, state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);
  const listener = jest.fn();
  network.subscribe(listener);
  addNetworkStateListener.mock.lastCall[0](state);
  expect(await network.isOnline()).toBe(expected);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('a state that cannot be read counts as online', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('ReactContextLost'));
  expect(await network.isOnline()).toBe(true);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  network.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
