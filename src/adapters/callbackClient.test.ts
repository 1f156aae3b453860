import { fetch } from 'expo/fetch';

import { callbackClient } from './callbackClient';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

test("Expo's fetch is told not to follow redirects or send cookies, which are its defaults", async () => {
  fetch.mockResolvedValue({ status: 307 });
  const outcome = await callbackClient.send(
    'https://a.example/',
    '{}',
    new AbortController().signal,
  );
  expect(outcome).toEqual({ kind: 'response', status: 307 });
  expect(fetch).toHaveBeenCalledWith(
    'https://a.example/',
    expect.objectContaining({
      method: 'POST',
      body: '{}',
      redirect: 'manual',
      credentials: 'omit',
    }),
  );
});
