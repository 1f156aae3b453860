import { createI18n, selectLanguageTag } from './createI18n';
import { english } from './en';
import { spanish } from './es';
import { createFormatters } from './formatters';

function flattenTexts(node, prefix = '') {
  if (typeof node === 'string') return { [prefix]: node };
  const children = Object.entries(node).map(([key, child]) =>
    flattenTexts(child, `${prefix}/${key}`),
  );
  return Object.assign({}, ...children);
}

function listPlaceholders(texts) {
  return Object.entries(texts).map(([key, text]) => [
    key,
    [...new Set(text.match(/{{.+?}}/g))].sort(),
  ]);
}

const englishTexts = flattenTexts(english);
const spanishTexts = flattenTexts(spanish);

test('Spanish has exactly the English keys', () => {
  expect(Object.keys(spanishTexts).sort()).toEqual(Object.keys(englishTexts).sort());
});

test('each Spanish text has the placeholders of its English text', () => {
  expect(Object.fromEntries(listPlaceholders(spanishTexts))).toEqual(
    Object.fromEntries(listPlaceholders(englishTexts)),
  );
});

test('no sentence is left in English', () => {
  const untranslatedKeys = Object.keys(englishTexts).filter(
    (key) =>
      /[a-z]+ [a-z]+ [a-z]+/.test(englishTexts[key]) && spanishTexts[key] === englishTexts[key],
  );

  expect(untranslatedKeys).toEqual([]);
});

test.each([
  [['es-MX'], 'es-MX'],
  [['ca-ES', 'es-ES', 'en-US'], 'es-ES'],
  [['de-DE'], 'en-GB'],
])('the device languages %j select %s', (languageTags, expected) => {
  expect(selectLanguageTag(languageTags)).toBe(expected);
});

test('an interpolated value stays text', () => {
  const characters = '<b>$t(common.back) {{total}}';

  expect(createI18n(['en']).t('common.locator.spelled', { characters })).toBe(
    `Locator ${characters}`,
  );
});

test('dates and countries follow the language', () => {
  const { formatDate, formatCountry } = createFormatters('es-ES');

  expect(formatDate(new Date(1990, 2, 14), 'long')).toBe('14 de marzo de 1990');
  expect(formatCountry('DEU')).toBe('Alemania');
});

test('a code that is not a country is shown as it is', () => {
  expect(createFormatters('en-GB').formatCountry('UTO')).toBe('UTO');
});
