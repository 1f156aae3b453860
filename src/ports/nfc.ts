export type NfcAvailability = 'ready' | 'disabled' | 'unsupported';
