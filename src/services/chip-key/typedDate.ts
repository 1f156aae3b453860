import { splitDate, type DateParts } from './splitDate';

export type DateRole = 'birth' | 'expiry';

export type DateProblem =
  'date_required' | 'date_unreadable' | 'date_impossible' | 'birth_in_future' | 'expiry_partial';

/** A part that the document leaves unknown is `undefined`. `month` is 1 to 12. */
export interface TypedDate {
  year?: number;
  month?: number;
  day?: number;
}

export type DateReading =
  /** `alternative` is a second valid reading of the same text, to be offered to the holder. */
  | { status: 'valid'; date: TypedDate; alternative?: TypedDate }
  | { status: 'invalid'; problem: DateProblem };

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
const MAX_VALIDITY_YEAR_COUNT = 50;
const LEAP_YEAR = 2000;

function parsePart(part: string): number | undefined {
  return /^<+$/.test(part) ? undefined : Number(part);
}

function isAfterDay({ year, month = 1, day = 1 }: TypedDate, today: Date): boolean {
  return year !== undefined && new Date(year, month - 1, day) > today;
}

function resolveParts(parts: DateParts, role: DateRole, today: Date): TypedDate {
  const [year, month, day] = [parts.year, parts.month, parts.day].map(parsePart);
  if (year === undefined || parts.year.length === 4) return { year, month, day };
  const date = { year: 2000 + year, month, day };
  const isLastCentury =
    role === 'birth'
      ? isAfterDay(date, today)
      : date.year > today.getFullYear() + MAX_VALIDITY_YEAR_COUNT;
  return isLastCentury ? { ...date, year: date.year - 100 } : date;
}

function isOnCalendar({ year = LEAP_YEAR, month = 1, day = 1 }: TypedDate): boolean {
  const date = new Date(Date.UTC(year, month - 1, day));
  const hasOverflow = date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day;
  return year >= MIN_YEAR && year <= MAX_YEAR && !hasOverflow;
}

function findProblem(date: TypedDate, role: DateRole, today: Date): DateProblem | undefined {
  if (!isOnCalendar(date)) return 'date_impossible';
  if (role === 'birth') return isAfterDay(date, today) ? 'birth_in_future' : undefined;
  return Object.values(date).includes(undefined) ? 'expiry_partial' : undefined;
}

function formatPart(part: number | undefined, length: number, filler: string): string {
  return part === undefined
    ? filler.repeat(length)
    : String(part).padStart(length, '0').slice(-length);
}

/** Returns YYMMDD, with `<<` for an unknown part. */
export function encodeKeyDate({ year, month, day }: TypedDate): string {
  return [year, month, day].map((part) => formatPart(part, 2, '<')).join('');
}

/** Returns `DD MM YYYY` with `X` for an unknown digit, which `readTypedDate` reads in one way only. */
export function formatTypedDate({ year, month, day }: TypedDate): string {
  return [formatPart(day, 2, 'X'), formatPart(month, 2, 'X'), formatPart(year, 4, 'X')].join(' ');
}

/** Reads a date typed as documents print it, as ISO 8601, as YYMMDD or as bare digits. */
export function readTypedDate(text: string, role: DateRole, today: Date): DateReading {
  if (text.trim() === '') return { status: 'invalid', problem: 'date_required' };
  const candidates = splitDate(text).map((parts) => resolveParts(parts, role, today));
  if (candidates.length === 0) return { status: 'invalid', problem: 'date_unreadable' };

  const problems = candidates.map((candidate) => findProblem(candidate, role, today));
  const [date, other] = candidates.filter((_, index) => problems[index] === undefined);
  if (!date) {
    const problem = problems.find((candidate) => candidate !== 'date_impossible');
    return { status: 'invalid', problem: problem ?? 'date_impossible' };
  }
  const isAmbiguous = other && encodeKeyDate(other) !== encodeKeyDate(date);
  return isAmbiguous ? { status: 'valid', date, alternative: other } : { status: 'valid', date };
}

/** Whether the whole of `date` is before the local calendar day of `reference`. */
export function isBeforeDay({ year, month = 12, day = 31 }: TypedDate, reference: Date): boolean {
  return year !== undefined && new Date(year, month - 1, day + 1) <= reference;
}
