import { authenticateAsync } from 'expo-local-authentication';

import { createDeviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

const { authenticate } = createDeviceAuthenticator();

test('the prompt allows the device passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true, error: null, warning: null });
  expect(await authenticate('Unlock')).toBe('succeeded');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['not_enrolled', 'not_enrolled'],
  ['passcode_not_set', 'not_enrolled'],
  ['lockout', 'locked_out'],
  ['authentication_failed', 'failed'],
  ['unknown: -1004, User interaction required.', 'failed'],
])('the error %s gives %s', async (error, outcome) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await authenticate('Unlock')).toBe(outcome);
});

test('a rejection gives failed', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));
  expect(await authenticate('Unlock')).toBe('failed');
});
