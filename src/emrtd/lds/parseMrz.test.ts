import fc from 'fast-check';

import { MalformedDataError } from '../tlv/malformedDataError';
import { hasValidCheckDigits, parseMrz } from './parseMrz';

// The worked examples of Doc 9303 parts 4, 5, 6 and 11.
const TD1 =
  'I<UTOD231458907<<<<<<<<<<<<<<<7408122F1204159UTO<<<<<<<<<<<6ERIKSSON<<ANNA<MARIA<<<<<<<<<<';
const TD2 = 'I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<D231458907UTO7408122F1204159<<<<<<<6';
const TD3 =
  'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<L898902C36UTO7408122F1204159ZE184226B<<<<<10';
const LONG_TD1 =
  'I<UTOD23145890<7349<<<<<<<<<<<3407127M9507122UTO<<<<<<<<<<<2STEVENSON<<PETER<JOHN<<<<<<<<<';
const LONG_TD2 = 'I<UTOSTEVENSON<<PETER<JOHN<<<<<<<<<<D23145890<UTO3407127M95071227349<<<8';
const TD3_NAME_LINE = TD3.slice(0, 44);

describe('parseMrz', () => {
  it.each([
    ['TD1', TD1, 'D23145890', []],
    ['TD2', TD2, 'D23145890', []],
    ['TD3', TD3, 'L898902C3', ['ZE184226B']],
  ])('reads every field of a %s zone', (format, mrz, documentNumber, optionalData) => {
    expect(parseMrz(mrz)).toMatchObject({
      format,
      issuingState: 'UTO',
      documentNumber,
      surname: 'ERIKSSON',
      givenNames: 'ANNA MARIA',
      nationality: 'UTO',
      birthDate: '740812',
      sex: 'female',
      expiryDate: '120415',
      optionalData,
    });
  });

  it.each([LONG_TD1, LONG_TD2])('joins a number that continues in the optional data', (mrz) => {
    expect(parseMrz(mrz)).toMatchObject({ documentNumber: 'D23145890734', optionalData: [] });
  });

  it('keeps the fillers of an unknown birth date', () => {
    const mrz = `${TD3_NAME_LINE}L898902C36UTO74<<<<1F3204153<<<<<<<<<<<<<<02`;
    expect([parseMrz(mrz).birthDate, hasValidCheckDigits(mrz)]).toEqual(['74<<<<', true]);
  });

  it('reads a holder with a single name', () => {
    const mrz = 'P<IDNSUKARNI'.padEnd(44, '<') + TD3.slice(44);
    expect(parseMrz(mrz)).toMatchObject({ surname: 'SUKARNI', givenNames: '' });
  });

  it.each([TD3.slice(1), `${TD3.slice(1)}\u0000`])(
    'rejects a wrong length or a control character',
    (mrz) => {
      expect(() => parseMrz(mrz)).toThrow(MalformedDataError);
    },
  );
});

describe('hasValidCheckDigits', () => {
  it.each([TD1, TD2, TD3, LONG_TD1, LONG_TD2])('accepts %s', (mrz) => {
    expect(hasValidCheckDigits(mrz)).toBe(true);
  });

  it.each(['<', '0'])('accepts %s as the check digit of an empty personal number', (digit) => {
    expect(
      hasValidCheckDigits(`${TD3_NAME_LINE}L898902C36UTO74<<<<1F3204153<<<<<<<<<<<<<<${digit}2`),
    ).toBe(true);
  });

  it('rejects a filler as the check digit of a personal number that is not empty', () => {
    expect(hasValidCheckDigits(`${TD3.slice(0, 86)}<9`)).toBe(false);
  });

  it('rejects any one changed digit', () => {
    const digitIndexes = [...TD3.matchAll(/\d/g)].map((match) => match.index);
    fc.assert(
      fc.property(
        fc.constantFrom(...digitIndexes),
        fc.integer({ min: 1, max: 9 }),
        (index, step) => {
          const digit = (Number(TD3[index]) + step) % 10;
          return !hasValidCheckDigits(TD3.slice(0, index) + digit + TD3.slice(index + 1));
        },
      ),
      { seed: 1 },
    );
  });
});
