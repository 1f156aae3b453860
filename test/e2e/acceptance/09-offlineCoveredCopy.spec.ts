import { readFile } from 'node:fs/promises';

import { DOCUMENT_NUMBER_BOX, listMetadataSegments } from '../../support/coverFixtures';
import {
  getBrightestLevel,
  getFieldSwitch,
  openEditor,
  openPreview,
  shareCopy,
} from '../support/coverSteps';
import { expect, test } from '../support/fixtures';

async function downloadSharedFile({ page, panel }) {
  const download = page.waitForEvent('download');
  await panel.getByRole('link', { name: 'Download' }).click();
  return readFile(await (await download).path());
}

test('check 9: an offline copy has a black box, no metadata and a row', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel('Network', 'Offline');
  await openEditor(app);
  await getFieldSwitch(app, 'documentNumber').click();
  await openPreview(app);
  await shareCopy(app);

  const jpeg = await downloadSharedFile(app);
  expect(await getBrightestLevel(app, jpeg, DOCUMENT_NUMBER_BOX)).toBeLessThanOrEqual(16);
  expect(listMetadataSegments(jpeg)).not.toContain('Exif');
  await app.pressButton('View in Validations');
  await expect(app.getText(/^Completed$/)).toBeVisible();
});

test('check 9: the PDF has none of the metadata that the printer added', async ({ app }) => {
  await app.open({ hasPanel: true });
  await app.pressInPanel('Text detector', 'Fixed boxes');
  await openEditor(app);
  await openPreview(app);
  await app.getControl('radio', 'PDF').click();
  await shareCopy(app);

  const pdfText = (await downloadSharedFile(app)).toString('latin1');
  expect(pdfText).toMatch(/^%PDF-/);
  expect(pdfText).not.toMatch(/\/(Info|Metadata)\b/);
});
