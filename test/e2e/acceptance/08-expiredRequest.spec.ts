import { expect, test } from '../support/fixtures';
import { createLink, getPostedAnswers } from '../support/verifySteps';

test('check 8: an expired link that launches the app reads and sends nothing', async ({ app }) => {
  await app.open({ hasPanel: true, query: { link: createLink({ lifetimeSeconds: -60 }) } });

  await expect(app.getControl('heading', 'This request has expired')).toBeVisible();
  await expect(app.getControl('button', 'Continue')).toBeHidden();
  expect(await getPostedAnswers(app)).toEqual([]);
  await app.pressButton('View in Validations');
  await expect(app.getText(/^Expired$/)).toBeVisible();
});
