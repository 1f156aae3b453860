import { resolveBirthDate, type CalendarDate } from '../document/mrzDates';

/** `birthDate` is the MRZ's and `fullBirthDate` DG11's. A date that cannot be read gives `false`. */
export function isOfAge(
  minimumAge: number,
  birthDate: string,
  today: CalendarDate,
  fullBirthDate?: string,
): boolean {
  const birth = resolveBirthDate(birthDate, today, fullBirthDate);
  if (!birth) return false;
  // In a common year, 02-29 sorts after 28 February, so that birthday falls on 1 March.
  const birthday = `${birth.year + minimumAge}${birth.latestDate.slice(4)}`;
  return birthday <= today;
}
