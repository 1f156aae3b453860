import type { MrzFields } from './mrzFields';

/** Doc 9303-4: a letter in the last position means that the name may have been truncated. */
export function isNameFieldFull({ nameField }: MrzFields): boolean {
  return /[A-Z]$/.test(nameField);
}
