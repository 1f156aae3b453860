export const keyDocumentTypes = ['national_id', 'passport'] as const;
export type KeyDocumentType = (typeof keyDocumentTypes)[number];

export type DocumentNumberProblem =
  | 'number_required'
  | 'number_characters'
  | 'number_too_long'
  | 'id_number_too_long'
  | 'personal_number';

const MAX_LENGTH = 9;
/** Belgian and Portuguese cards continue the number in the optional data (Doc 9303-5, 4.2.2). */
const CONTINUED_LENGTH = 12;
const DNI_CHECK_LETTERS = 'TRWAGMYFPDXBNJZSQVHLCKE';
const NIE_PREFIXES = 'XYZ';

/** Upper-cases `text` and removes the spaces, dashes, full stops and fillers that documents print. */
export function normalizeDocumentNumber(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.\-\u200b-\u2015\u2212]/g, '')
    .replace(/<+$/, '');
}

/** A DNI or NIE number is the most prominent on a Spanish card, but is no part of the chip key. */
function isSpanishPersonalNumber(number: string, documentType: KeyDocumentType): boolean {
  // Passport numbers of other countries have the form of an NIE.
  const pattern = documentType === 'passport' ? /^\d{8}[A-Z]$/ : /^[\dXYZ]\d{7}[A-Z]$/;
  if (!pattern.test(number)) return false;
  const digits = number.slice(0, 8).replace(/^\D/, (prefix) => `${NIE_PREFIXES.indexOf(prefix)}`);
  return DNI_CHECK_LETTERS[Number(digits) % DNI_CHECK_LETTERS.length] === number[8];
}

/** `number` is the result of `normalizeDocumentNumber`. */
export function findDocumentNumberProblem(
  number: string,
  documentType: KeyDocumentType,
): DocumentNumberProblem | undefined {
  if (number === '') return 'number_required';
  if (!/^[A-Z0-9]+$/.test(number)) return 'number_characters';
  if (isSpanishPersonalNumber(number, documentType)) return 'personal_number';
  if (number.length <= MAX_LENGTH) return undefined;
  if (documentType === 'passport') return 'number_too_long';
  return number.length === CONTINUED_LENGTH ? undefined : 'id_number_too_long';
}
