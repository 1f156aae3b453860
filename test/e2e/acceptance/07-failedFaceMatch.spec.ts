import { expect, test } from '../support/fixtures';
import { continueWithIdCard, getPostedAnswers } from '../support/verifySteps';

test('a different face presented 3 times abandons the request and logs a failure', async ({
  app,
}) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel('The selfie shows', 'Another person');
  await app.pressInPanel('Sample requests', 'Age, name and selfie');
  await continueWithIdCard(app);

  for (const attemptsLeft of ['2 attempts left', '1 attempt left']) {
    await app.getText(attemptsLeft).waitFor();
    await app.pressButton('Try again');
  }

  await app.getText('We could not confirm it is you').waitFor();
  await app.pressButton('View in Validations');
  await expect(app.getText(/^Failed$/)).toBeVisible();
  expect(await getPostedAnswers(app)).toEqual([]);
});
