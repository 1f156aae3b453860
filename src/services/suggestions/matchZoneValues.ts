import type { MrzFields } from '../../emrtd/lds/mrzFields';
import type { FieldLabel } from '../../ports/textDetector';
import { containsApproximately, foldLookAlikes } from './approximateMatch';

const MIN_FUZZY_LENGTH = 5;
const DAY = '(?:0[1-9]|[12]\\d|3[01])';
const MONTH_NUMBER = '(?:0[1-9]|1[0-2])';
/** Up to two languages; the model reads the O of OCT and NOV as a zero. */
const MONTH_NAMES = '(?:[A-Z]|0(?=[A-Z]))[A-Z0]{1,7}[A-Z]';
const CENTURY = '(?:19|20)';
/** A printed date without its separators. The group is the year's last two digits. */
const DATE_PATTERN = new RegExp(
  `(?:${DAY}${MONTH_NUMBER}${CENTURY}|${DAY}${MONTH_NAMES}${CENTURY}?|^${DAY}${MONTH_NUMBER}(?=..$))(\\d\\d)`,
  'g',
);

/** A short name occurs inside many words, so it has to start or end the line. */
function containsName(text: string, { surname, givenNames }: MrzFields): boolean {
  return `${surname} ${givenNames}`
    .split(' ')
    .filter((word) => word.length >= 2)
    .some((word) =>
      word.length >= MIN_FUZZY_LENGTH
        ? containsValue(text, word)
        : text.length <= 4 * word.length && (text.startsWith(word) || text.endsWith(word)),
    );
}

function containsValue(text: string, value: string): boolean {
  return (
    value.length >= MIN_FUZZY_LENGTH &&
    containsApproximately(foldLookAlikes(text), foldLookAlikes(value))
  );
}

function labelDates(text: string, { birthDate, expiryDate }: MrzFields): FieldLabel[] {
  return Array.from(text.matchAll(DATE_PATTERN), ([, year]) => {
    if (birthDate.startsWith(year)) return 'birthDate';
    return expiryDate.startsWith(year) ? 'expiryDate' : 'issueDate';
  });
}

/** The fields whose values, as the zone gives them, the printed line `text` shows. */
export function matchZoneValues(text: string, fields: MrzFields): FieldLabel[] {
  const numberLabels: FieldLabel[] = [];
  if (containsValue(text, fields.documentNumber)) numberLabels.push('documentNumber');
  if (fields.optionalData.some((value) => containsValue(text, value))) {
    numberLabels.push('personalNumber');
  }
  const labels = [...new Set([...numberLabels, ...labelDates(text, fields)])];
  return containsName(text, fields) ? [...labels, 'name'] : labels;
}
