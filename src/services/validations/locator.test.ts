import fc from 'fast-check';

import { formatLocator, generateLocator, normaliseLocator } from './locator';

const locatorArbitrary = fc
  .uint8Array({ minLength: 10, maxLength: 10 })
  .map((bytes) => generateLocator(() => bytes));

test('a locator is shown as XXXXX-XXXXX and has no 0, O, 1 or I', () => {
  fc.assert(
    fc.property(locatorArbitrary, (locator) => {
      expect(formatLocator(locator)).toMatch(/^[2-9A-HJ-NP-Z]{5}-[2-9A-HJ-NP-Z]{5}$/);
    }),
    { seed: 1 },
  );
});

test('each of the 32 characters comes from the same number of byte values', () => {
  const counts = new Map();
  for (let byte = 0; byte < 256; byte += 1) {
    const [character] = generateLocator((length) => new Uint8Array(length).fill(byte));
    counts.set(character, (counts.get(character) ?? 0) + 1);
  }
  expect([...counts.values()]).toEqual(Array(32).fill(8));
});

test.each(['7KQ4M-X92HD', '7kq4mx92hd', ' 7kq4m – x92hd\n', '\u200e7KQ4M\u2011X92HD\u00a0'])(
  '%j normalises to the stored form',
  (text) => {
    expect(normaliseLocator(text)).toBe('7KQ4MX92HD');
  },
);
