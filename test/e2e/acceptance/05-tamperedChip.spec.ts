import { readIdCard } from '../support/chipSteps';
import { expect, test } from '../support/fixtures';

test('a chip with an altered data group 1 reads as Tampered', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel(/^Document$/, 'Altered data');
  await app.pressButton('Read my chip');
  await readIdCard(app);

  await expect(app.getText(/^Tampered$/)).toBeVisible();
});
