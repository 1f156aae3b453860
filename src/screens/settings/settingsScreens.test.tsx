import { screen } from '@testing-library/react-native';

import { typeInField } from '../../../test/support/chipSteps';
import { addRow, EMPTY_LOG_TEXT, openTab } from '../../../test/support/logSteps';
import { pressButton, pressControl, renderApp, setScenario } from '../../../test/support/renderApp';
import { listRows } from '../../../test/support/verifySteps';

const DAY_MS = 24 * 60 * 60_000;

async function openSettings() {
  const app = await renderApp();
  await addRow(app, { type: 'cover', status: 'completed' });
  await openTab('Settings');
  return app;
}

test('Settings shows the versions of the app and of the trust list', async () => {
  const { services } = await openSettings();
  const { version } = await services.trustStore.getSummary();
  expect(await screen.findByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText(`Sigilo ${services.device.getInfo().appVersion}`)).toBeOnTheScreen();
});

test('Clear all data deletes every row, and only after a confirmation', async () => {
  const app = await openSettings();
  await pressButton(/Clear all data/);
  expect(await listRows(app)).toHaveLength(1);
  await pressButton('Delete everything');
  expect(screen.getByText('All data was cleared from this phone.')).toBeOnTheScreen();
  await openTab('Validations');
  expect(screen.getByText(EMPTY_LOG_TEXT)).toBeOnTheScreen();
});

test('a Clear all data that fails is reported', async () => {
  const app = await openSettings();
  await setScenario(app.log, { areWritesFailing: true });
  await pressButton(/Clear all data/);
  await pressButton('Delete everything');
  expect(screen.getByText('That did not work')).toBeOnTheScreen();
});

test('app lock cannot be turned on without a screen lock', async () => {
  const app = await openSettings();
  await setScenario(app.log, { authenticationOutcome: 'not_enrolled' });
  await pressControl('switch', /App lock/);
  await pressButton('Open Settings');
  expect(screen.getByRole('switch', { name: /App lock/ })).not.toBeChecked();
  expect(app.device.scenario.getState().settingsOpenCount).toBe(1);
});

test('the trust list is searched by country name', async () => {
  await openSettings();
  await pressButton(/Trust list/);
  await typeInField('Search countries', 'spain');
  expect(screen.getByText('ESP')).toBeOnTheScreen();
  await typeInField('Search countries', 'Atlantis');
  expect(screen.getByText('Not on the list')).toBeOnTheScreen();
});

test.each([
  ['is loading', () => new Promise(() => {}), 'Loading'],
  ['fails to load', () => Promise.reject(new Error('Corrupt')), 'This page could not be loaded'],
])('a trust list that %s says so', async (_, getSummary, expectedText) => {
  const { services } = await openSettings();
  jest.spyOn(services.trustStore, 'getSummary').mockImplementation(getSummary);
  await pressButton(/Trust list/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [364, 0],
  [366, 1],
])('a trust list of %i days has %i age warnings', async (ageInDays, warningCount) => {
  const app = await openSettings();
  const { updatedAt } = await app.services.trustStore.getSummary();
  const clockOffsetMs = Date.parse(updatedAt) + ageInDays * DAY_MS - Date.now();
  await setScenario(app.device, { clockOffsetMs });
  await pressButton(/Trust list/);
  await screen.findByText('Updated');
  expect(screen.queryAllByText('This list is out of date')).toHaveLength(warningCount);
});

test('How privacy works says that an answer is not anonymous', async () => {
  await openSettings();
  await pressButton(/How privacy works/);
  expect(screen.getByText('An answer is not anonymous')).toBeOnTheScreen();
});

test('a licence opens with its full text', async () => {
  await openSettings();
  await pressButton(/Licences/);
  await typeInField('Search licences', 'zustand');
  await pressButton(/zustand/);
  expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
