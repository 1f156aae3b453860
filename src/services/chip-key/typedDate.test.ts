import fc from 'fast-check';

import { encodeKeyDate, formatTypedDate, readTypedDate } from './typedDate';

const today = '2027-01-10';
const propertyOptions = { seed: 9303, numRuns: 300 };

function readKeyDate(text, role = 'birth') {
  const reading = readTypedDate(text, role, today);
  return reading.status === 'valid' ? encodeKeyDate(reading.date) : reading.problem;
}

describe('readTypedDate', () => {
  it.each([
    '14 03 1990',
    '14/03/1990',
    '14.03.90',
    '14-3-1990',
    ' 14  03  1990\n',
    '14 MAR 1990',
    '14mar90',
    '14 MAR/MARS 90',
    '14 MAA/MAR 1990',
    '14 3月/MAR 1990',
    '14 März 1990',
    '14 de marzo de 1990',
    'March 14th, 1990',
    '1990-03-14',
    '90-03-14',
    '900314',
    '140390',
    '14031990',
    '19900314',
    '１４ ０３ １９９０',
  ])('reads %j as 14 March 1990', (text) => {
    expect(readTypedDate(text, 'birth', today)).toEqual({
      status: 'valid',
      date: { year: 1990, month: 3, day: 14 },
    });
  });

  it('lets English decide a bilingual month that another language reads differently', () => {
    expect(readKeyDate('14 MEI/JUN 1990')).toBe('900614');
  });

  it('reads six digits as YYMMDD and offers the day-first date when both exist', () => {
    expect(readTypedDate('300125', 'expiry', today)).toEqual({
      status: 'valid',
      date: { year: 2030, month: 1, day: 25 },
      alternative: { year: 2025, month: 1, day: 30 },
    });
  });

  it('offers no alternative when both readings are the same date', () => {
    expect(readTypedDate('120612', 'birth', today)).not.toHaveProperty('alternative');
  });

  it.each([
    ['XX 03 1990', '9003<<'],
    ['xx.xx.1990', '90<<<<'],
    ['00 00 1990', '900000'],
    ['XX XXX 90', '90<<<<'],
    ['?? MAR 1990', '9003<<'],
    ['9003<<', '9003<<'],
    ['<<<<<<', '<<<<<<'],
  ])('reads the partly unknown birth date %j as %s', (text, expected) => {
    expect(readKeyDate(text)).toBe(expected);
  });

  it.each([
    ['', 'birth', 'date_required'],
    ['14 03', 'birth', 'date_unreadable'],
    ['14 03 199', 'birth', 'date_unreadable'],
    ['1403199', 'birth', 'date_unreadable'],
    ['14 JUI 1990', 'birth', 'date_unreadable'],
    ['14 O3 1990', 'birth', 'date_unreadable'],
    ['29 02 1990', 'birth', 'date_impossible'],
    ['03/14/1990', 'birth', 'date_impossible'],
    ['901332', 'birth', 'date_impossible'],
    ['9<0314', 'birth', 'date_impossible'],
    ['900000', 'birth', 'date_unreadable'],
    ['14 03 1890', 'birth', 'date_impossible'],
    ['11 01 2027', 'birth', 'birth_in_future'],
    ['XX 06 2031', 'expiry', 'expiry_partial'],
  ])('rejects %j as a %s date with %s', (text, role, expected) => {
    expect(readKeyDate(text, role)).toBe(expected);
  });

  it('reads the expiry date of a permanent DNI', () => {
    expect(readKeyDate('01 01 9999', 'expiry')).toBe('990101');
  });

  it('puts a two-digit birth year in the last century only when it would be in the future', () => {
    expect(readTypedDate('10 01 27', 'birth', today).date.year).toBe(2027);
    expect(readTypedDate('11 01 27', 'birth', today).date.year).toBe(1927);
  });

  it('gives the same key date for every printed form of a date', () => {
    const dates = fc.date({
      min: new Date('1930-01-01'),
      max: new Date(today),
      noInvalidDate: true,
    });
    const property = fc.property(dates, fc.constantFrom(' ', '/', '.', '-'), (date, separator) => {
      const [year, month, day] = date.toISOString().slice(0, 10).split('-');
      const monthName = date.toLocaleString('en', { month: 'short', timeZone: 'UTC' });
      const expected = year.slice(2) + month + day;
      const forms = [
        [day, month, year].join(separator),
        [day, month, year.slice(2)].join(separator),
        [day, monthName, year].join(separator),
        [year, month, day].join(separator),
        day + month + year,
        year + month + day,
        expected,
      ];
      expect(forms.map((text) => readKeyDate(text))).toEqual(forms.map(() => expected));
    });
    fc.assert(property, propertyOptions);
  });

  it('returns a problem or a date that survives formatting, for any text', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[0-3X<]{1,2}[ /]?[01X][0-9X][ /]?(19|20)?[0-9X]{2}$/),
    );
    const property = fc.property(texts, (text) => {
      const reading = readTypedDate(text, 'birth', today);
      if (reading.status === 'invalid') return;
      expect(encodeKeyDate(reading.date)).toMatch(/^(\d\d|<<){3}$/);
      expect(readTypedDate(formatTypedDate(reading.date), 'birth', today)).toEqual({
        status: 'valid',
        date: reading.date,
      });
    });
    fc.assert(property, propertyOptions);
  });
});
