/**
 * Doc 9303-3 has month names printed in English, French or Spanish, often after the national
 * language. Those three come first, so that they decide a bilingual pair such as Irish `MEI/JUN`.
 */
const monthNamesByLanguage = [
  'JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER',
  'ENERO FEBRERO MARZO ABRIL MAYO JUNIO JULIO AGOSTO SEPTIEMBRE OCTUBRE NOVIEMBRE DICIEMBRE',
  'JANVIER FEVRIER MARS AVRIL MAI JUIN JUILLET AOUT SEPTEMBRE OCTOBRE NOVEMBRE DECEMBRE',
  'JANUAR FEBRUAR MARZ APRIL MAI JUNI JULI AUGUST SEPTEMBER OKTOBER NOVEMBER DEZEMBER',
  'GENNAIO FEBBRAIO MARZO APRILE MAGGIO GIUGNO LUGLIO AGOSTO SETTEMBRE OTTOBRE NOVEMBRE DICEMBRE',
  'JANEIRO FEVEREIRO MARCO ABRIL MAIO JUNHO JULHO AGOSTO SETEMBRO OUTUBRO NOVEMBRO DEZEMBRO',
  'JANUARI FEBRUARI MAART APRIL MEI JUNI JULI AUGUSTUS SEPTEMBER OKTOBER NOVEMBER DECEMBER',
].map((names) => names.split(' '));

const MIN_ABBREVIATION_LENGTH = 3;

/**
 * Returns the month, 1 to 12, that `words` name in full or abbreviated, or `undefined` when they
 * name none or several. `words` are upper case without accents; other words are ignored.
 */
export function findMonth(words: string[]): number | undefined {
  const prefixes = words.filter((word) => word.length >= MIN_ABBREVIATION_LENGTH);
  for (const names of monthNamesByLanguage) {
    const matches = names.filter((name) => prefixes.some((prefix) => name.startsWith(prefix)));
    if (matches.length > 0) return matches.length === 1 ? names.indexOf(matches[0]) + 1 : undefined;
  }
  return undefined;
}
