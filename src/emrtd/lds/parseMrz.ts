import { MalformedDataError } from '../tlv/malformedDataError';
import { computeCheckDigit } from './checkDigit';
import type { MrzFields } from './mrzFields';
import { mrzLayouts, type MrzLayout, type MrzRange } from './mrzLayouts';

const FILLER = '<';
const sexByCode: Partial<Record<string, MrzFields['sex']>> = { F: 'female', M: 'male' };

interface NumberFields {
  /** With its padding fillers, as the check digit covers it. */
  documentNumber: string;
  checkDigit: string;
  optionalData: string[];
}

/**
 * Parses the concatenated lines of a machine-readable zone. Check digits, dates and codes are not
 * validated: a chip's zone is vouched for by its signature, and issuers do sign irregular values.
 */
export function parseMrz(mrz: string): MrzFields {
  const layout = getLayout(mrz);
  const { documentNumber, optionalData } = readNumberFields(mrz, layout);
  const nameField = mrz.slice(...layout.name);
  return {
    format: layout.format,
    documentCode: trimFillers(mrz.slice(0, 2)),
    issuingState: trimFillers(mrz.slice(2, 5)),
    documentNumber: trimFillers(documentNumber),
    ...splitName(nameField),
    nameField,
    nationality: trimFillers(mrz.slice(...layout.nationality)),
    birthDate: mrz.slice(...layout.birthDate),
    sex: sexByCode[mrz.slice(...layout.sex)] ?? 'unspecified',
    expiryDate: mrz.slice(...layout.expiryDate),
    optionalData: optionalData.map(trimFillers).filter((field) => field !== ''),
  };
}

/** Whether every check digit of the concatenated lines is right, the composite one included. */
export function hasValidCheckDigits(mrz: string): boolean {
  const layout = getLayout(mrz);
  const { documentNumber, checkDigit } = readNumberFields(mrz, layout);
  return (
    computeCheckDigit(documentNumber) === checkDigit &&
    isCheckDigitValid(mrz, [layout.birthDate]) &&
    isCheckDigitValid(mrz, [layout.expiryDate]) &&
    isCheckDigitValid(mrz, layout.composite) &&
    (layout.format !== 'TD3' || isPersonalNumberValid(mrz, layout.optionalData[0]))
  );
}

/** Splits `SURNAME<<GIVEN<NAMES` into two strings of words separated by one space. */
export function splitName(name: string): Pick<MrzFields, 'surname' | 'givenNames'> {
  const [surname, ...givenNames] = name.split(FILLER + FILLER);
  return { surname: joinWords(surname), givenNames: joinWords(givenNames.join(FILLER)) };
}

function getLayout(mrz: string): MrzLayout {
  const layout = mrzLayouts.find(({ length }) => length === mrz.length);
  if (!layout) {
    throw new MalformedDataError(`MRZ has ${mrz.length} characters, expected 72, 88 or 90`);
  }
  if (!/^[ -~]+$/.test(mrz)) throw new MalformedDataError('MRZ is not printable ASCII');
  return layout;
}

/** A filler for the check digit marks a number that continues in the optional data (9303-5 note j). */
function readNumberFields(mrz: string, layout: MrzLayout): NumberFields {
  const documentNumber = mrz.slice(...layout.documentNumber);
  const checkDigit = mrz[layout.documentNumber[1]];
  const optionalData = layout.optionalData.map((range) => mrz.slice(...range));
  const [continuation] = optionalData[0].split(FILLER);
  if (layout.format === 'TD3' || checkDigit !== FILLER || continuation === '') {
    return { documentNumber, checkDigit, optionalData };
  }
  return {
    documentNumber: documentNumber + continuation.slice(0, -1),
    checkDigit: continuation.slice(-1),
    optionalData: [optionalData[0].slice(continuation.length), ...optionalData.slice(1)],
  };
}

function isCheckDigitValid(mrz: string, ranges: readonly MrzRange[]): boolean {
  const text = ranges.map((range) => mrz.slice(...range)).join('');
  return computeCheckDigit(text) === mrz[ranges[ranges.length - 1][1]];
}

/** An empty personal number may have a filler for its check digit (9303-4 §4.2.2.2). */
function isPersonalNumberValid(mrz: string, range: MrzRange): boolean {
  return trimFillers(mrz.slice(range[0], range[1] + 1)) === '' || isCheckDigitValid(mrz, [range]);
}

function trimFillers(field: string): string {
  return field.replace(/^<+|<+$/g, '');
}

function joinWords(field: string): string {
  return field.replace(/[< ]+/g, ' ').trim();
}
