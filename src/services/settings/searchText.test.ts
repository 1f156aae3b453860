import { matchesSearch } from './searchText';

test.each([
  ['España ESP', 'espana'],
  ['Peru PER', ' PERÚ '],
  ['United Kingdom GBR', 'kingdom united'],
  ["Côte d'Ivoire CIV", 'cote d’ivoire'],
  ['Spain ESP', ''],
])('%j is found by %j', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test('every word of the query has to occur', () => {
  expect(matchesSearch('United Kingdom GBR', 'united states')).toBe(false);
});
