import { expect, test } from '../support/fixtures';
import { callLogStandIn, openTab } from '../support/logSteps';

const EMPTY_TEXT = 'Nothing yet – your verifications, reads and copies appear here.';

test('11. deleting the only entry leaves the empty state, also after a restart', async ({
  app,
}) => {
  await app.open({ hasPanel: true });
  await callLogStandIn(app, 'addSampleRows', 1);
  await openTab(app, 'Validations');
  await app.pressButton(/Alquileres Costa/);
  await app.pressButton('Delete');
  await app.pressButton('Delete entry');
  await expect(app.getText(EMPTY_TEXT)).toBeVisible();

  await app.open({ hasPanel: true });
  await openTab(app, 'Validations');
  await expect(app.getText(EMPTY_TEXT)).toBeVisible();
});
