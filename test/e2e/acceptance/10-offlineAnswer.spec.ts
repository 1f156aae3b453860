import { expect, test } from '../support/fixtures';
import { continueWithIdCard, getPostedAnswers, sendAnswer } from '../support/verifySteps';

test('check 10: an answer sent offline is posted when the network returns', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel('Network', 'Offline');
  await app.pressInPanel('Sample requests', 'Age 18+');
  await continueWithIdCard(app);
  await sendAnswer(app);
  await expect(app.getControl('heading', 'Send when online')).toBeVisible();
  expect(await getPostedAnswers(app)).toEqual([]);

  await app.pressInPanel('Network', 'Online');

  await expect(app.getControl('heading', 'Answer sent')).toBeVisible();
  expect(await getPostedAnswers(app)).toHaveLength(1);
  await app.pressButton('View in Validations');
  await expect(app.getText(/^Completed$/)).toBeVisible();
});
