import { getLocalDate, isDocumentExpired, resolveBirthDate, resolveExpiryDate } from './mrzDates';

const TODAY = '2027-01-10';

describe('resolveBirthDate', () => {
  it.each([
    ['900314', '1990-03-14'],
    ['270110', '2027-01-10'],
    ['270111', '1927-01-11'],
    ['000229', '2000-02-29'],
    ['0802<<', '2008-02-29'],
    ['08<<<<', '2008-12-31'],
    ['750000', '1975-12-31'],
    ['27<<<<', '2027-12-31'],
    ['<<<<<<', undefined],
    ['901301', undefined],
    ['900230', undefined],
  ])('resolves %s to %s at the latest', (mrzDate, latestDate) => {
    expect(resolveBirthDate(mrzDate, TODAY)?.latestDate).toBe(latestDate);
  });

  it('leaves unknown parts out', () => {
    expect(resolveBirthDate('7402<<', TODAY)).toEqual({
      year: 1974,
      month: 2,
      latestDate: '1974-02-28',
    });
  });

  it('takes the century from DG11', () => {
    expect(resolveBirthDate('240314', TODAY, '19240314')?.year).toBe(1924);
  });

  it('ignores a DG11 date of another year', () => {
    expect(resolveBirthDate('240314', TODAY, '14031924')?.year).toBe(2024);
  });
});

describe('resolveExpiryDate', () => {
  it.each([
    ['310602', '2031-06-02'],
    ['120415', '2012-04-15'],
    ['940623', '1994-06-23'],
    ['990101', '9999-01-01'],
    ['<<<<<<', undefined],
  ])('resolves %s to %s', (mrzDate, date) => {
    expect(resolveExpiryDate(mrzDate, TODAY)).toBe(date);
  });
});

it('counts a document as expired from the day after its expiry date', () => {
  expect(isDocumentExpired({ expiryDate: '270110' }, TODAY)).toBe(false);
  expect(isDocumentExpired({ expiryDate: '270109' }, TODAY)).toBe(true);
});

it("takes the date in the device's time zone", () => {
  expect(getLocalDate(new Date(2027, 0, 10, 23, 59))).toBe(TODAY);
});
