import { getName, registerLocale } from 'i18n-iso-countries';
import englishCountries from 'i18n-iso-countries/langs/en.json';
import spanishCountries from 'i18n-iso-countries/langs/es.json';

registerLocale(englishCountries);
registerLocale(spanishCountries);

const timeOptions = { hour: '2-digit', minute: '2-digit' } as const;

const dateStyles = {
  /** 14 March 1990 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 10 Jan 2027 */
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  /** March 1990 */
  monthAndYear: { month: 'long', year: 'numeric' },
  /** 10 Jan, 18:42 */
  dayAndTime: { day: 'numeric', month: 'short', ...timeOptions },
  /** 10 Jan 2027, 18:42 */
  shortAndTime: { day: 'numeric', month: 'short', year: 'numeric', ...timeOptions },
  /** 18:42 */
  time: timeOptions,
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

export interface Formatters {
  /** Formats `date` in the device's time zone. */
  formatDate: (date: Date, style: DateStyle) => string;
  /** The name for an ISO 3166 alpha-2 or alpha-3 `code`, or the code when it has none. */
  formatCountry: (code: string) => string;
}

// Creating an Intl.DateTimeFormat is slow on Hermes, and lists format a date per row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(languageTag: string, style: DateStyle): Intl.DateTimeFormat {
  const key = `${languageTag} ${style}`;
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(languageTag, dateStyles[style]);
  dateFormats.set(key, format);
  return format;
}

export function createFormatters(languageTag: string): Formatters {
  const language = languageTag.split('-')[0];
  return {
    formatDate: (date, style) => getDateFormat(languageTag, style).format(date),
    formatCountry: (code) => getName(code, language) ?? code,
  };
}
