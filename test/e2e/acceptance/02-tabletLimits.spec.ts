import { drawBox, getFieldSwitch, openEditor, openPreview, shareCopy } from '../support/coverSteps';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1366, height: 900 } });

test('check 2: on a tablet Read and Verify are disabled, and Cover works', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel(/^Device \(/, 'Tablet');

  await expect(app.getText('Chip reading needs a phone with a contactless reader.')).toBeVisible();
  await expect(app.getControl('button', 'Read my chip')).toBeDisabled();
  await expect(app.getControl('button', 'Verify for a business')).toBeDisabled();

  await app.pressInPanel('Text detector', 'Fixed boxes');
  await openEditor(app);
  await drawBox(app, [0.4, 0.45], [0.6, 0.55]);
  await expect(getFieldSwitch(app, 'drawn')).toBeChecked();
  await openPreview(app);
  await shareCopy(app);

  await expect(app.panel.getByText(/^sigilo-copy\.jpg/)).toBeVisible();
});
