import type { verify as english } from '../en/verify';

export const verify: typeof english = {};
