import { addEventListener } from 'expo-linking';

import { createLinks } from './links';

let mockLatestUrl = null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: () => mockLatestUrl,
  clearInitialURL: () => (mockLatestUrl = null),
}));

test('the launch link is given once', async () => {
  mockLatestUrl = 'sigilo://verify?a';
  const links = createLinks();
  expect([await links.takeInitialLink(), await links.takeInitialLink()]).toEqual([
    'sigilo://verify?a',
    null,
  ]);
});

test('a link that starts a second Android activity in the same process is given too', async () => {
  const links = createLinks();
  await links.takeInitialLink();
  mockLatestUrl = 'sigilo://verify?b';
  expect(await links.takeInitialLink()).toBe('sigilo://verify?b');
});

test('a link that was passed on as an event is not given again', async () => {
  const links = createLinks();
  links.subscribe(() => {});
  mockLatestUrl = 'sigilo://verify?c';
  addEventListener.mock.lastCall[1]({ url: mockLatestUrl });
  expect(await links.takeInitialLink()).toBeNull();
});

test('url events are passed on until unsubscribing', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  addEventListener.mockReturnValue({ remove });
  const unsubscribe = createLinks().subscribe(listener);
  addEventListener.mock.lastCall[1]({ url: 'sigilo://verify?b' });
  unsubscribe();
  expect(listener).toHaveBeenCalledWith('sigilo://verify?b');
  expect(remove).toHaveBeenCalled();
});
