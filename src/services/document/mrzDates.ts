import type { MrzFields } from '../../emrtd/lds/mrzFields';

/** No document is issued for longer, so a later expiry year belongs to the last century. */
const MAX_VALIDITY_YEAR_COUNT = 50;
/** A permanent DNI prints this expiry year, and its machine-readable zone has the last two digits. */
export const PERMANENT_EXPIRY_YEAR = 9999;

/** A date without a time zone, as `YYYY-MM-DD`. Such strings sort in date order. */
export type CalendarDate = string;

export interface BirthDate {
  year: number;
  /** 1 to 12; absent if the document does not state it. */
  month?: number;
  day?: number;
  /** The last day that the stated parts allow, from which age is counted. */
  latestDate: CalendarDate;
}

/** The date of `now` in the device's time zone. */
export function getLocalDate(now: Date): CalendarDate {
  return formatDate(now.getFullYear(), now.getMonth() + 1, now.getDate());
}

/**
 * Resolves YYMMDD to the later century that is not after `today`, unless `fullBirthDate` (YYYYMMDD,
 * from DG11) states the year. Returns `undefined` if the year is unknown or the date is impossible.
 */
export function resolveBirthDate(
  mrzDate: string,
  today: CalendarDate,
  fullBirthDate?: string,
): BirthDate | undefined {
  const [shortYear, month, statedDay] = splitMrzDate(mrzDate);
  if (shortYear === undefined) return undefined;

  const day = month && statedDay;
  const isInFuture = formatDate(2000 + shortYear, month ?? 1, day ?? 1) > today;
  const statedYear = Number(fullBirthDate?.slice(0, 4));
  const year = statedYear % 100 === shortYear ? statedYear : shortYear + (isInFuture ? 1900 : 2000);
  const latestDate = createDate(year, month ?? 12, day ?? countDaysInMonth(year, month ?? 12));
  return latestDate === undefined ? undefined : { year, month, day, latestDate };
}

/** Returns `undefined` if `mrzDate` (YYMMDD) is incomplete or impossible. */
export function resolveExpiryDate(mrzDate: string, today: CalendarDate): CalendarDate | undefined {
  const [shortYear, month, day] = splitMrzDate(mrzDate);
  if (shortYear === undefined || month === undefined || day === undefined) return undefined;

  if (shortYear === PERMANENT_EXPIRY_YEAR % 100)
    return createDate(PERMANENT_EXPIRY_YEAR, month, day);
  const year = 2000 + shortYear;
  const isLastCentury = year > Number(today.slice(0, 4)) + MAX_VALIDITY_YEAR_COUNT;
  return createDate(isLastCentury ? year - 100 : year, month, day);
}

/** A document is valid through its expiry date. One without a readable date has not expired. */
export function isDocumentExpired(
  mrz: Pick<MrzFields, 'expiryDate'>,
  today: CalendarDate,
): boolean {
  const expiryDate = resolveExpiryDate(mrz.expiryDate, today);
  return expiryDate !== undefined && expiryDate < today;
}

/** Besides fillers, issuers write an unknown month or day as `00` or `XX`. */
function splitMrzDate(mrzDate: string): (number | undefined)[] {
  const [year, month, day] = [0, 2, 4]
    .map((offset) => mrzDate.slice(offset, offset + 2))
    .map((digits) => (/^\d\d$/.test(digits) ? Number(digits) : undefined));
  return [year, month || undefined, day || undefined];
}

function createDate(year: number, month: number, day: number): CalendarDate | undefined {
  const exists = month <= 12 && day <= countDaysInMonth(year, month);
  return exists ? formatDate(year, month, day) : undefined;
}

function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

function formatDate(year: number, month: number, day: number): CalendarDate {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}
