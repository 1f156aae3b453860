import { typePassportKey } from '../support/chipSteps';
import { expect, test } from '../support/fixtures';

test('a wrong birth date gives a wrong-key error and returns to key entry', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel(/^Document$/, 'Passport');
  await app.pressButton('Read my chip');
  await typePassportKey(app, { birthDate: '15 03 1990' });
  await app.pressButton('Continue');

  await expect(app.getText('Wrong key: the chip did not open')).toBeVisible();
  await expect(app.getControl('textbox', 'Date of birth')).toHaveValue('15 03 1990');
});
