import type { cover as english } from '../en/cover';

export const cover: typeof english = {};
