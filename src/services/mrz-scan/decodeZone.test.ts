import fc from 'fast-check';

import { icaoZones } from '../../../test/support/simulatedZone';
import { computeCheckDigit } from '../../emrtd/lds/checkDigit';
import { EMPTY_CELL, MRZ_ALPHABET } from './characterGrid';
import { decodeZone } from './decodeZone';
import { zoneTemplates } from './zoneTemplates';

type Evidence = Record<string, number>;

const TD3_NUMBER_INDEX = 44;
const TD1_NUMBER_INDEX = 5;

function decodeLines(lines: readonly string[], evidenceByIndex: Record<number, Evidence> = {}) {
  const template = zoneTemplates.find(({ rows }) => rows[0].length === lines[0].length)!;
  const cells = [...lines.join('')].map((printed, index) => {
    const evidence = evidenceByIndex[index] ?? { [printed]: 1 };
    return [...MRZ_ALPHABET].map((character) => evidence[character] ?? 0);
  });
  return decodeZone(template, cells);
}

function appendCheckDigit(text: string) {
  return text + computeCheckDigit(text);
}

function buildTd1(
  numberFields: string,
  birthDate = '740812',
  expiryDate = '120415',
  state = 'UTO',
) {
  const upper = `ID${state}${numberFields}`.padEnd(30, '<');
  const [birth, expiry] = [birthDate, expiryDate].map(appendCheckDigit);
  const composite = computeCheckDigit(upper.slice(5) + birth + expiry);
  return [upper, `${birth}F${expiry}${state}<<<<<<<<<<<${composite}`, icaoZones.TD1[2]];
}

const dateArbitrary = fc
  .date({ min: new Date('1930-01-01'), max: new Date('2029-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(2, 10).replaceAll('-', ''));
const keyArbitrary = fc.record({
  documentNumber: fc.stringMatching(/^[A-NP-Z0-9]{1,9}$/),
  birthDate: dateArbitrary,
  expiryDate: dateArbitrary,
});

function buildKeyZone(key: { documentNumber: string; birthDate: string; expiryDate: string }) {
  return buildTd1(
    appendCheckDigit(key.documentNumber.padEnd(9, '<')),
    key.birthDate,
    key.expiryDate,
  );
}

test.each(Object.entries(icaoZones))('the %s example of Doc 9303 is verified', (format, lines) => {
  expect(decodeLines(lines)).toMatchObject({
    status: 'verified',
    fields: { format, birthDate: '740812', expiryDate: '120415', surname: 'ERIKSSON' },
  });
});

test('any key that is read with certainty is verified', () => {
  fc.assert(
    fc.property(keyArbitrary, (key) => {
      expect(decodeLines(buildKeyZone(key))).toMatchObject({ status: 'verified', fields: key });
    }),
    { seed: 1 },
  );
});

test('one uncertain character never gives a verified key that is wrong', () => {
  const indexArbitrary = fc.integer({ min: TD1_NUMBER_INDEX, max: 44 });
  const characterArbitrary = fc.constantFrom(...MRZ_ALPHABET);
  fc.assert(
    fc.property(keyArbitrary, indexArbitrary, characterArbitrary, (key, index, misread) => {
      const lines = buildKeyZone(key);
      const evidence = { [lines.join('')[index]]: 0.3, [misread]: 0.7 };
      const { status, fields } = decodeLines(lines, { [index]: evidence });
      fc.pre(status === 'verified');
      expect(fields).toMatchObject(key);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('arbitrary evidence is decoded without an error and is not verified', () => {
  const textArbitrary = fc.stringMatching(/^[A-Z0-9<]{44}$/);
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (upper, lower) => {
      expect(decodeLines([upper, lower]).status).not.toBe('verified');
    }),
    { seed: 1 },
  );
});

test('a zone without any evidence is invalid', () => {
  const [template] = zoneTemplates;
  expect(decodeZone(template, Array(90).fill(EMPTY_CELL)).status).toBe('invalid');
});

test('a letter read in a date is taken as the digit that it resembles', () => {
  expect(decodeLines(icaoZones.TD3, { 59: { O: 1 }, 60: { B: 1 } })).toMatchObject({
    status: 'verified',
    fields: { birthDate: '740812' },
  });
});

test('a key that needed check-digit correction is only tentative', () => {
  expect(decodeLines(icaoZones.TD3, { [TD3_NUMBER_INDEX + 1]: { 3: 0.7, 8: 0.3 } })).toMatchObject({
    status: 'tentative',
    fields: { documentNumber: 'L898902C3' },
  });
});

test('a doubt that the check digit cannot settle is not verified', () => {
  const { status } = decodeLines(icaoZones.TD3, { [TD3_NUMBER_INDEX]: { L: 0.7, 1: 0.3 } });
  expect(status).toBe('tentative');
});

test('a wrong check digit that is read with certainty is invalid', () => {
  expect(decodeLines(icaoZones.TD3, { 63: { 7: 1 } }).status).toBe('invalid');
});

test('an impossible date is invalid although its check digit holds', () => {
  expect(decodeLines(buildTd1('D231458907', '741312')).status).toBe('invalid');
});

test('an unknown birth day and month are kept as fillers', () => {
  expect(decodeLines(buildTd1('D231458907', '74<<<<'))).toMatchObject({
    status: 'verified',
    fields: { birthDate: '74<<<<' },
  });
});

test('a wrong composite digit makes the key tentative', () => {
  expect(decodeLines(icaoZones.TD3, { 87: { 4: 1 } }).status).toBe('tentative');
});

test('a doubt between K and a filler does not excuse a wrong composite digit', () => {
  const evidence = { 83: { '<': 0.55, K: 0.45 }, 87: { 4: 1 } };
  expect(decodeLines(icaoZones.TD3, evidence).status).toBe('tentative');
});

test('glare on the composite digit does not hold back the key', () => {
  expect(decodeLines(icaoZones.TD3, { 86: {}, 87: {} }).status).toBe('verified');
});

test("the letter O of a DNI's support number is read without correction", () => {
  const lines = buildTd1(appendCheckDigit('BOA120456'), '900314', '310602', 'ESP');
  const evidence = { [TD1_NUMBER_INDEX + 1]: { 0: 1 }, [TD1_NUMBER_INDEX + 5]: { O: 1 } };
  expect(decodeLines(lines, evidence)).toMatchObject({
    status: 'verified',
    fields: { documentNumber: 'BOA120456' },
  });
});

test('a long number is joined with its continuation', () => {
  expect(decodeLines(buildTd1(`592123456<789${computeCheckDigit('592123456789')}`))).toMatchObject({
    status: 'verified',
    fields: { documentNumber: '592123456789' },
  });
});

test('a long number whose check digit counts the filler is read, pending a second frame', () => {
  expect(decodeLines(buildTd1(appendCheckDigit('592123456<781')))).toMatchObject({
    status: 'tentative',
    fields: { documentNumber: '592123456781' },
  });
});
