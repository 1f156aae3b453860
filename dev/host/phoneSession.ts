import type { DevSession } from '../DevApp';

export function startPhoneSession(): DevSession {
  throw new Error('pending');
}
