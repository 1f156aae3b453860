import { expect, test } from '../support/fixtures';
import { openTab } from '../support/logSteps';

test('1. a new install shows the empty log and no sign-in prompt', async ({ app }) => {
  await app.open({ hasPanel: true });
  await openTab(app, 'Validations');
  await expect(
    app.getText('Nothing yet – your verifications, reads and copies appear here.'),
  ).toBeVisible();
  await expect(app.getText(/sign in|log in|password|unlock/i)).toHaveCount(0);
});
