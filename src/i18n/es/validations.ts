import type { validations as english } from '../en/validations';

export const validations: typeof english = {};
