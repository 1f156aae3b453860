import { hex } from '@scure/base';

import type { RandomBytes } from '../../ports/random';

/** A version 4 UUID (RFC 9562, section 5.4). */
export function generateUuid(randomBytes: RandomBytes): string {
  const bytes = randomBytes(16);
  bytes[6] = (bytes[6] & 0x0f) | 0x40;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
