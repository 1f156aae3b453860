import { expect, test } from '../support/fixtures';

test('a genuine ID card reads as Genuine and is logged with a locator', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressButton('Read my chip');
  await app.pressInPanel('Its key', 'Fill in the key');
  await app.pressButton('Continue');

  await expect(app.getText(/^Genuine$/)).toBeVisible();
  await expect(app.getControl('img', 'Photo from the chip')).toBeVisible();
  await app.pressButton('Save to log');

  await expect(app.getText(/^[2-9A-HJ-NP-Z]{5}-[2-9A-HJ-NP-Z]{5}$/)).toBeVisible();
});
