import { getRelativeDay, insertDayHeadings } from './groupByDay';

function createEntry(locator, localTime) {
  return {
    kind: 'readable',
    locator,
    validation: { createdAt: new Date(localTime).toISOString() },
  };
}

function listLabels(entries) {
  return insertDayHeadings(entries).map((item) => item.locator ?? item.date.getDate());
}

test('a heading starts at local midnight', () => {
  const entries = [
    createEntry('A', '2027-01-10T23:59'),
    createEntry('B', '2027-01-10T00:00'),
    createEntry('C', '2027-01-09T23:59'),
  ];
  expect(listLabels(entries)).toEqual([10, 'A', 'B', 9, 'C']);
});

test('an unreadable row stays under the heading of its neighbours', () => {
  const entries = [
    createEntry('A', '2027-01-10T12:00'),
    { kind: 'corrupt', locator: 'B' },
    createEntry('C', '2027-01-10T10:00'),
  ];
  expect(listLabels(entries)).toEqual([10, 'A', 'B', 'C']);
});

test.each([
  ['2027-01-01T00:00', 'today'],
  ['2026-12-31T00:00', 'yesterday'],
  ['2026-12-30T23:59', undefined],
  ['2026-01-01T00:10', undefined],
])('just after New Year, %s is %s', (localTime, expected) => {
  expect(getRelativeDay(new Date(localTime), new Date('2027-01-01T00:10'))).toBe(expected);
});
