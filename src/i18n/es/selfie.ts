import type { selfie as english } from '../en/selfie';

export const selfie: typeof english = {};
