import { screen } from '@testing-library/react-native';

import { dumpDisk } from '../support/createTestLog';
import { addRow, EMPTY_LOG_TEXT, openTab } from '../support/logSteps';
import { pressButton, renderApp } from '../support/renderApp';

test('check 11: deleting the only entry leaves the empty state', async () => {
  const app = await renderApp();
  const { locator } = await addRow(app, { type: 'cover', status: 'completed' });
  await openTab('Validations');
  await pressButton(/Covered copy/);
  await pressButton('Delete');
  await pressButton('Delete entry');

  expect(await screen.findByText(EMPTY_LOG_TEXT)).toBeOnTheScreen();
  expect(JSON.stringify(dumpDisk(app.host.disk))).not.toContain(locator);
});
