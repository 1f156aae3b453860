import { findBundleViolations } from './findBundleViolations';

const cleanBundle = {
  code: 'run()',
  sourcePaths: ['/index.ts', '/node_modules/library/dev/index.js'],
  fontCount: 4,
};

test('a bundle of shipped code has no violation', () => {
  expect(findBundleViolations(cleanBundle)).toEqual([]);
});

test.each([
  ['a stand-in', { sourcePaths: ['/dev/stand-ins/a.ts'] }, 'the module /dev/stand-ins/a.ts'],
  ['a specimen value', { code: 'key="ABC123456"' }, 'the text "ABC123456"'],
  ['an unused font', { fontCount: 5 }, '5 fonts, not 4'],
])('%s is a violation', (_name, changes, expected) => {
  expect(findBundleViolations({ ...cleanBundle, ...changes })).toEqual([expected]);
});
