import { expect, test } from '../support/fixtures';
import { openTab } from '../support/logSteps';

test('a log of 10,000 rows renders only the rows near the viewport', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel('Add to the log', '10,000 rows (until reload)');
  await openTab(app, 'Validations');
  const rows = app.page.getByRole('button', { name: /Locator/ });
  const seenRows = new Set();
  await rows.first().hover();
  await expect
    .poll(
      async () => {
        for (const text of await rows.allInnerTexts()) seenRows.add(text);
        await app.page.mouse.wheel(0, 1000);
        return seenRows.size;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBeGreaterThan(100);
  expect(await rows.count()).toBeLessThan(50);
});

test('the rows are back once a keystore error has passed', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel('Add to the log', 'Sample rows');
  await app.pressInPanel('Keystore', 'Restart with an error');
  await app.panel.getByText('Repair').waitFor();
  await openTab(app, 'Validations');
  await expect(app.getText('Your log could not be opened')).toBeVisible();
  await app.pressInPanel('Keystore', 'Repair');
  await app.pressButton('Try again');
  await expect(app.getText('Hotel Mirador')).toBeVisible();
});
