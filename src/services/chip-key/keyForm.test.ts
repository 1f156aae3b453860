import fc from 'fast-check';

import { createScannedForm, emptyKeyForm, parseKeyForm } from './keyForm';

const today = '2027-01-10';
const passportForm = {
  ...emptyKeyForm,
  documentType: 'passport',
  documentNumber: 'L898902C3',
  birthDate: '12 08 1974',
  expiryDate: '15 04 2032',
};
const idCardForm = { ...passportForm, documentType: 'national_id', idCardKeyKind: 'mrz' };

function parseNumber(form, documentNumber) {
  const result = parseKeyForm({ ...form, documentNumber }, today);
  return result.status === 'valid' ? result.key.documentNumber : result.problems.documentNumber;
}

describe('parseKeyForm', () => {
  it('holds the dates of a key as YYMMDD', () => {
    expect(parseKeyForm(passportForm, today).key).toEqual({
      kind: 'mrz',
      documentNumber: 'L898902C3',
      birthDate: '740812',
      expiryDate: '320415',
    });
  });

  it('reports every empty field at once', () => {
    expect(parseKeyForm({ ...emptyKeyForm, documentType: 'passport' }, today).problems).toEqual({
      documentNumber: 'number_required',
      birthDate: 'date_required',
      expiryDate: 'date_required',
    });
  });

  it('accepts an expiry date in the past', () => {
    expect(parseKeyForm({ ...passportForm, expiryDate: '15 04 2012' }, today).status).toBe('valid');
  });

  it('rejects swapped birth and expiry dates', () => {
    const form = { ...passportForm, birthDate: '15 04 2012', expiryDate: '12 08 1974' };
    expect(parseKeyForm(form, today).problems).toEqual({ expiryDate: 'expiry_before_birth' });
  });

  it('accepts a card access number typed with its printed space', () => {
    expect(parseKeyForm({ ...emptyKeyForm, can: '012 345' }, today).key).toEqual({
      kind: 'can',
      can: '012345',
    });
  });

  it.each(['', '12345', '1234567', '12345A'])('rejects the card access number %j', (can) => {
    expect(parseKeyForm({ ...emptyKeyForm, can }, today).problems).toEqual({ can: 'can_length' });
  });

  it.each([
    ['l898 902-c3', 'L898902C3'],
    ['L898902C<', 'L898902C'],
    ['7', '7'],
    ['X1234567L', 'X1234567L'],
    ['L898902C36', 'number_too_long'],
    ['D23145890734', 'number_too_long'],
    ['Ñ898902', 'number_characters'],
    ['12345678Z', 'personal_number'],
  ])('reads the passport number %j as %s', (text, expected) => {
    expect(parseNumber(passportForm, text)).toBe(expected);
  });

  it.each([
    ['000-0003872-89', '000000387289'],
    ['00002475 9 ZZ7', '000024759ZZ7'],
    ['BAA0005895', 'id_number_too_long'],
    ['12.345.678-z', 'personal_number'],
    ['X1234567L', 'personal_number'],
    ['12345678A', '12345678A'],
  ])('reads the ID card number %j as %s', (text, expected) => {
    expect(parseNumber(idCardForm, text)).toBe(expected);
  });

  it('ignores case, spaces and hyphens anywhere in a number', () => {
    const separators = fc.array(fc.constantFrom('', ' ', '-', '\u00a0', '–'), { minLength: 9 });
    const property = fc.property(
      fc.stringMatching(/^[A-W][A-Z0-9]{0,8}$/),
      separators,
      (number, gaps) => {
        const text = Array.from(number, (character, index) => character + gaps[index]).join('');
        expect(parseNumber(passportForm, text.toLowerCase())).toBe(number);
      },
    );
    fc.assert(property, { seed: 9303 });
  });
});

describe('createScannedForm', () => {
  it('shows scanned dates as documents print them', () => {
    const key = { kind: 'mrz', documentNumber: 'D2314', birthDate: '7408<<', expiryDate: '300125' };
    expect(createScannedForm(key, 'passport', today)).toMatchObject({
      birthDate: 'XX 08 1974',
      expiryDate: '25 01 2030',
    });
  });

  it.each([
    ['990101', '01 01 9999'],
    ['<<<<<<', 'XX XX XXXX'],
  ])('accepts %s, the expiry date of a permanent card', (expiryDate, text) => {
    const key = { kind: 'mrz', documentNumber: 'D2314', birthDate: '440812', expiryDate };
    const form = createScannedForm(key, 'national_id', today);
    expect([form.expiryDate, parseKeyForm(form, today).key]).toEqual([text, key]);
  });

  it('gives back the scanned key, whatever the form of its number', () => {
    const keyDates = fc
      .date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(2, 10).replaceAll('-', ''));
    const keys = fc.record({
      kind: fc.constant('mrz'),
      documentNumber: fc.oneof(fc.stringMatching(/^[A-Z0-9]{1,22}$/), fc.constant('12345678Z')),
      birthDate: keyDates,
      expiryDate: keyDates,
    });
    const property = fc.property(keys, (key) => {
      expect(parseKeyForm(createScannedForm(key, 'national_id', today), today).key).toEqual(key);
    });
    fc.assert(property, { seed: 9303, numRuns: 300 });
  });
});
