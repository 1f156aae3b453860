export type AuthenticationFailure =
  | 'cancelled'
  /** The device has no passcode, and therefore no biometrics. */
  | 'not_enrolled'
  | 'locked_out'
  | 'failed';

export type AuthenticationOutcome = 'succeeded' | AuthenticationFailure;

export interface DeviceAuthenticator {
  /** Shows the system prompt: biometrics, with the device passcode as fallback. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationOutcome>;
}
