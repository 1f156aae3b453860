import { findMonth } from './monthNames';

/** Digits as typed; an unknown part is a run of `<`. */
export interface DateParts {
  year: string;
  month: string;
  day: string;
}

const PART_PATTERN = /\d+|<+/g;

function normalizeDateText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .replace(/\d+\s*[月월]\s*\/(?=\s*[A-Z])/, ' ') // The month twice, as in `3月/MAR`.
    .replace(/[X?]/g, '<')
    .trim();
}

function splitCompactDate(text: string): DateParts[] {
  const yearLength = text.length - 4;
  return [
    { year: text.slice(0, yearLength), month: text.slice(-4, -2), day: text.slice(-2) },
    { day: text.slice(0, 2), month: text.slice(2, 4), year: text.slice(4) },
  ].filter(({ month, day }) => month !== '00' && day !== '00');
}

function orderParts(first: string, month: string, last: string): DateParts[] {
  const isYearFirst = first.length === 4 || (Number(first) > 31 && last.length <= 2);
  const [year, day] = isYearFirst ? [first, last] : [last, first];
  if (day.length > 2 || month.length > 3 || ![2, 4].includes(year.length)) return [];
  return [{ year, month, day }];
}

/**
 * Returns the ways to split `text` into a year, a month and a day, most likely first, without
 * checking the calendar. Separated parts are day first unless the first can only be a year; bare
 * digits are year first, as in the machine-readable zone, or day first.
 */
export function splitDate(text: string): DateParts[] {
  const normalized = normalizeDateText(text);
  if (/^([\d<]{6}|[\d<]{8})$/.test(normalized)) return splitCompactDate(normalized);

  const parts = normalized.match(PART_PATTERN) ?? [];
  const words = normalized.match(/[A-Z]+/g) ?? [];
  if (parts.length === 3 && words.length === 0) return orderParts(parts[0], parts[1], parts[2]);

  const month = findMonth(words);
  return parts.length === 2 && month ? orderParts(parts[0], String(month), parts[1]) : [];
}
