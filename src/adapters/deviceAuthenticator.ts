import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';

import type { AuthenticationFailure, DeviceAuthenticator } from '../ports/deviceAuthenticator';

const failureByError: Partial<Record<LocalAuthenticationError, AuthenticationFailure>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
  not_enrolled: 'not_enrolled',
  passcode_not_set: 'not_enrolled',
  lockout: 'locked_out',
};

export function createDeviceAuthenticator(): DeviceAuthenticator {
  return {
    async authenticate(promptMessage) {
      try {
        const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
        return result.success ? 'succeeded' : (failureByError[result.error] ?? 'failed');
      } catch {
        // Android rejects when the app has no foreground activity.
        return 'failed';
      }
    },
  };
}
