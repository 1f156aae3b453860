import { homeCountry } from '../../config/homeCountry';
import type { ChipKey, MrzKey } from '../../emrtd/chipRead';
import type { CalendarDate } from '../document/mrzDates';
import {
  findDocumentNumberProblem,
  normalizeDocumentNumber,
  type DocumentNumberProblem,
  type KeyDocumentType,
} from './documentNumber';
import {
  encodeKeyDate,
  formatTypedDate,
  readTypedDate,
  type DateProblem,
  type DateRole,
} from './typedDate';

export const CAN_LENGTH = 6;

/** The fields of Chip key entry, as typed. */
export interface KeyForm {
  documentType: KeyDocumentType;
  /** Which key an ID card is unlocked with. A passport always uses `mrz`. */
  idCardKeyKind: ChipKey['kind'];
  can: string;
  documentNumber: string;
  birthDate: string;
  expiryDate: string;
  /** The number that the camera read. Its check digit vouches for it, whatever its form. */
  scannedNumber: string;
}

export type KeyField = 'can' | 'documentNumber' | 'birthDate' | 'expiryDate';
export type KeyProblem = DocumentNumberProblem | DateProblem | 'can_length' | 'expiry_before_birth';
type KeyProblems = Partial<Record<KeyField, KeyProblem>>;

type KeyFormResult =
  { status: 'valid'; key: ChipKey } | { status: 'invalid'; problems: KeyProblems };

export const emptyKeyForm: KeyForm = {
  documentType: 'national_id',
  idCardKeyKind: homeCountry.defaultIdCardKey,
  can: '',
  documentNumber: '',
  birthDate: '',
  expiryDate: '',
  scannedNumber: '',
};

export function getKeyKind(form: Pick<KeyForm, 'documentType' | 'idCardKeyKind'>): ChipKey['kind'] {
  return form.documentType === 'passport' ? 'mrz' : form.idCardKeyKind;
}

export function hasEnteredText({ can, documentNumber, birthDate, expiryDate }: KeyForm): boolean {
  return [can, documentNumber, birthDate, expiryDate].some((text) => text.trim() !== '');
}

/** Keeps only the digits of `text`. */
export function normalizeCan(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

function parseCanKey(form: KeyForm): KeyFormResult {
  const can = normalizeCan(form.can);
  return can.length === CAN_LENGTH
    ? { status: 'valid', key: { kind: 'can', can } }
    : { status: 'invalid', problems: { can: 'can_length' } };
}

function parseMrzKey(form: KeyForm, today: CalendarDate): KeyFormResult {
  const documentNumber = normalizeDocumentNumber(form.documentNumber);
  const birth = readTypedDate(form.birthDate, 'birth', today);
  const expiry = readTypedDate(form.expiryDate, 'expiry', today);
  const isScanned = documentNumber !== '' && documentNumber === form.scannedNumber;
  const numberProblem = isScanned
    ? undefined
    : findDocumentNumberProblem(documentNumber, form.documentType);

  if (numberProblem || birth.status === 'invalid' || expiry.status === 'invalid') {
    const problems: KeyProblems = {
      ...(numberProblem && { documentNumber: numberProblem }),
      ...(birth.status === 'invalid' && { birthDate: birth.problem }),
      ...(expiry.status === 'invalid' && { expiryDate: expiry.problem }),
    };
    return { status: 'invalid', problems };
  }
  if (!isScanned && Number(expiry.date.year) < Number(birth.date.year)) {
    return { status: 'invalid', problems: { expiryDate: 'expiry_before_birth' } };
  }
  const birthDate = encodeKeyDate(birth.date);
  const expiryDate = encodeKeyDate(expiry.date);
  return { status: 'valid', key: { kind: 'mrz', documentNumber, birthDate, expiryDate } };
}

/** Returns the chip key that the visible fields of `form` give, or the problem of each field. */
export function parseKeyForm(form: KeyForm, today: CalendarDate): KeyFormResult {
  return getKeyKind(form) === 'can' ? parseCanKey(form) : parseMrzKey(form, today);
}

function formatKeyDate(keyDate: string, role: DateRole, today: CalendarDate): string {
  const dayFirstText = [keyDate.slice(4), keyDate.slice(2, 4), keyDate.slice(0, 2)].join(' ');
  const reading = readTypedDate(dayFirstText, role, today);
  return reading.status === 'valid' ? formatTypedDate(reading.date) : dayFirstText;
}

/** Returns the editable form of a key that was read from a machine-readable zone. */
export function createScannedForm(
  key: MrzKey,
  documentType: KeyDocumentType,
  today: CalendarDate,
): KeyForm {
  return {
    ...emptyKeyForm,
    documentType,
    idCardKeyKind: 'mrz',
    documentNumber: key.documentNumber,
    birthDate: formatKeyDate(key.birthDate, 'birth', today),
    expiryDate: formatKeyDate(key.expiryDate, 'expiry', today),
    scannedNumber: key.documentNumber,
  };
}
