import packageJson from '../../../package.json';
import { loadLicences } from './licences';

test('every production dependency is listed (otherwise run `npm run licences:build`)', async () => {
  const names = (await loadLicences()).map((licence) => licence.name);
  const shippedNames = Object.keys(packageJson.dependencies).filter(
    (name) => name !== 'expo-dev-client',
  );
  expect(shippedNames.filter((name) => !names.includes(name))).toEqual([]);
});

test('every licence has a full text, without template placeholders', async () => {
  const incomplete = (await loadLicences()).filter(
    ({ text }) => text.length < 200 || /<year>|<owner>/.test(text),
  );
  expect(incomplete.map((licence) => licence.name)).toEqual([]);
});
