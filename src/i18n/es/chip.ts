import type { chip as english } from '../en/chip';

export const chip: typeof english = {};
