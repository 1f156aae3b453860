import { getRandomValues } from 'expo-crypto';

import type { RandomBytes } from '../ports/random';

// `getRandomBytes` is not used: it falls back to Math.random under a remote debugger.
export const randomBytes: RandomBytes = (length) => getRandomValues(new Uint8Array(length));
