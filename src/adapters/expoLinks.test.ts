import { addEventListener, getInitialURL } from 'expo-linking';

import { createExpoLinks } from './expoLinks';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));

test('the launch link is given once', async () => {
  getInitialURL.mockResolvedValue('sigilo://verify?a');
  const links = createExpoLinks();
  expect([await links.takeInitialLink(), await links.takeInitialLink()]).toEqual([
    'sigilo://verify?a',
    null,
  ]);
});

test('a launch link that cannot be read is no link', async () => {
  getInitialURL.mockRejectedValue(new Error('Could not get the initial URL'));
  expect(await createExpoLinks().takeInitialLink()).toBeNull();
});

test('url events are passed on until unsubscribing', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  addEventListener.mockReturnValue({ remove });
  const unsubscribe = createExpoLinks().subscribe(listener);
  addEventListener.mock.lastCall[1]({ url: 'sigilo://verify?b' });
  unsubscribe();
  expect(listener).toHaveBeenCalledWith('sigilo://verify?b');
  expect(remove).toHaveBeenCalled();
});
