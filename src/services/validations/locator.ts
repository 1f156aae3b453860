import type { RandomBytes } from '../../ports/random';

/** No 0, O, 1 or I. Its 32 characters divide 256, so a byte maps to one without bias. */
const LOCATOR_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const LOCATOR_LENGTH = 10;
const GROUP_LENGTH = 5;

export const LOCATOR_PATTERN = new RegExp(`^[${LOCATOR_ALPHABET}]{${LOCATOR_LENGTH}}$`);

export function generateLocator(randomBytes: RandomBytes): string {
  return Array.from(
    randomBytes(LOCATOR_LENGTH),
    (byte) => LOCATOR_ALPHABET[byte % LOCATOR_ALPHABET.length],
  ).join('');
}

/** `7KQ4MX92HD` → `7KQ4M-X92HD`. */
export function formatLocator(locator: string): string {
  return `${locator.slice(0, GROUP_LENGTH)}-${locator.slice(GROUP_LENGTH)}`;
}

/** White space, zero-width characters, and the dashes that keyboards substitute for a hyphen. */
const SEPARATOR_PATTERN = /[\s\u200b-\u2015\u2212-]/g;

/** Converts typed or pasted text to the stored form: upper case, without separators. */
export function normaliseLocator(text: string): string {
  return text.toUpperCase().replace(SEPARATOR_PATTERN, '');
}
