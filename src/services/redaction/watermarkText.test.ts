import {
  fillRecipient,
  getMaxRecipientLength,
  needsRecipient,
  normalizeWatermarkText,
} from './watermarkText';

const TEMPLATE = 'Copy for: ____ – 10 Jan 2027';

test('pasted text loses its invisible characters and extra white space', () => {
  expect(normalizeWatermarkText(' Hotel\u200b\n Mun\u0303oz\u202e ')).toBe('Hotel Muñoz');
});

test('a partly deleted placeholder still needs a recipient', () => {
  expect(['for: __', 'for: ana_ruiz'].map(needsRecipient)).toEqual([true, false]);
});

test('a recipient with replacement patterns stays text', () => {
  expect(fillRecipient(TEMPLATE, "$& $'")).toBe("Copy for: $& $' – 10 Jan 2027");
});

test('the longest recipient fills the watermark to 60 characters', () => {
  expect(fillRecipient(TEMPLATE, 'x'.repeat(getMaxRecipientLength(TEMPLATE)))).toHaveLength(60);
});
