import { coverLimits } from '../../config/limits';

export const RECIPIENT_PLACEHOLDER = '____';

/** What remains of the placeholder after a partial deletion still counts as one. */
const PLACEHOLDER_PATTERN = /_{2,}/;

/** Composes accents, drops invisible characters and collapses white space. */
export function normalizeWatermarkText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0f/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function needsRecipient(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

export function getMaxRecipientLength(text: string): number {
  return coverLimits.maxWatermarkLength - text.replace(PLACEHOLDER_PATTERN, '').length;
}

export function fillRecipient(text: string, recipient: string): string {
  // A function, so that `$&` in the recipient stays text.
  return text.replace(PLACEHOLDER_PATTERN, () => normalizeWatermarkText(recipient));
}
