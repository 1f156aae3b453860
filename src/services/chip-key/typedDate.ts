import {
  PERMANENT_EXPIRY_YEAR,
  resolveBirthDate,
  resolveExpiryDate,
  type CalendarDate,
} from '../document/mrzDates';
import { splitDate, type DateParts } from './splitDate';

export type DateRole = 'birth' | 'expiry';

export type DateProblem =
  'date_required' | 'date_unreadable' | 'date_impossible' | 'birth_in_future' | 'expiry_partial';

/** `month` is 1 to 12. An unknown part is `undefined`, or 0 where the issuer prints `00`. */
export interface TypedDate {
  year?: number;
  month?: number;
  day?: number;
}

type DateReading =
  /** `alternative` is a second valid reading of the same text, to be offered to the holder. */
  | { status: 'valid'; date: TypedDate; alternative?: TypedDate }
  | { status: 'invalid'; problem: DateProblem };

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
const LEAP_YEAR = 2000;

function parsePart(part: string): number | undefined {
  return /^<+$/.test(part) ? undefined : Number(part);
}

function resolveParts(parts: DateParts, role: DateRole, today: CalendarDate): TypedDate {
  const [year, month, day] = [parts.year, parts.month, parts.day].map(parsePart);
  if (year === undefined || parts.year.length === 4) return { year, month, day };
  const keyDate = encodeKeyDate({ year, month, day });
  const fullYear =
    role === 'birth'
      ? resolveBirthDate(keyDate, today)?.year
      : resolveExpiryDate(keyDate, today)?.slice(0, 4);
  return { year: Number(fullYear ?? 2000 + year), month, day };
}

/** The first day that the known parts allow, or `undefined` when there is no such day. */
function getEarliestDate({ year = LEAP_YEAR, month, day }: TypedDate): CalendarDate | undefined {
  if ([year, month, day].some(Number.isNaN)) return undefined;
  const date = new Date(Date.UTC(year, (month || 1) - 1, day || 1));
  const hasOverflow = date.getUTCMonth() + 1 !== (month || 1) || date.getUTCDate() !== (day || 1);
  const isPlausible = (year >= MIN_YEAR && year <= MAX_YEAR) || year === PERMANENT_EXPIRY_YEAR;
  return isPlausible && !hasOverflow ? date.toISOString().slice(0, 10) : undefined;
}

function findProblem(
  date: TypedDate,
  role: DateRole,
  today: CalendarDate,
): DateProblem | undefined {
  const earliestDate = getEarliestDate(date);
  if (!earliestDate) return 'date_impossible';
  if (role === 'birth') return earliestDate > today ? 'birth_in_future' : undefined;
  // Cards that never expire, such as some Moldovan ones, have fillers for the whole date.
  const parts = [date.year, date.month, date.day];
  return parts.every(Boolean) || parts.every((part) => part === undefined)
    ? undefined
    : 'expiry_partial';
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
export function readTypedDate(text: string, role: DateRole, today: CalendarDate): DateReading {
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
