import { screen } from '@testing-library/react-native';

import {
  decodePixels,
  DOCUMENT_NUMBER_BOX,
  getPixelRatio,
  isBlack,
} from '../../../test/support/coverFixtures';
import {
  acceptCrop,
  openEditor,
  openPreview,
  shareCopy,
  toggleField,
} from '../../../test/support/coverSteps';
import { leaveAndReturn } from '../../../test/support/logSteps';
import { pressButton, pressControl, renderApp, setScenario } from '../../../test/support/renderApp';
import { listRows } from '../../../test/support/verifySteps';

function renderAppWith(coverScenario, cameraScenario = {}) {
  return renderApp({
    prepare({ cover, camera }) {
      cover.scenario.setState(coverScenario);
      camera.scenario.setState(cameraScenario);
    },
  });
}

test('with the camera denied there is a Settings link, and the library still works', async () => {
  const app = await renderAppWith({ pickedPhoto: 'idCardFront' }, { permission: 'blocked' });
  await pressButton(/Cover a copy/);
  await pressButton('Open Settings');
  await leaveAndReturn(app);

  await pressButton('Choose from library');

  expect(await screen.findByText('Crop the front')).toBeOnTheScreen();
  expect(app.device.scenario.getState().settingsOpenCount).toBe(1);
});

test("a corrupt back is explained, and the front's work is kept", async () => {
  const app = await renderAppWith({ pickedPhoto: 'corruptFile' });
  await openEditor(app);
  await toggleField('Name');
  await pressControl('radio', 'Add back');

  await pressButton('Library');

  await screen.findByText('That photo cannot be opened');
  await pressButton('Close');
  await pressButton('Back');
  expect(screen.getByRole('switch', { name: 'Hide: Name' })).toBeChecked();
});

test('a hidden number stays black in the file after the page is rotated', async () => {
  const app = await renderApp();
  await openEditor(app);
  await toggleField('Document number');

  await pressButton('Crop, rotate or retake');
  await pressButton('Rotate');
  await acceptCrop(app);
  await openPreview();

  const pixels = decodePixels(app.services.skia, (await shareCopy(app)).bytes);
  const { x, y, width, height } = DOCUMENT_NUMBER_BOX;
  const rotatedBox = { x: pixels.width - y - height, y: x, width: height, height: width };
  expect(getPixelRatio(pixels, rotatedBox, isBlack)).toBe(1);
});

test.each(['stalled', 'failing'])(
  'with a %s detector, sharing needs a confirmation',
  async (detector) => {
    const app = await renderAppWith({ detector });
    await openEditor(app);
    await openPreview();

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

    await pressControl('switch', 'I have checked it myself');
    expect(await shareCopy(app)).toMatchObject({ mimeType: 'image/jpeg' });
  },
);

test('a failed export keeps the job, and the next attempt logs one row', async () => {
  const app = await renderAppWith({ failingPart: 'shareSheet' });
  await openEditor(app);
  await openPreview();
  await pressButton('Share');
  await screen.findByText('The share sheet did not open');
  await pressButton('Close');
  await setScenario(app.cover, { failingPart: 'none' });
  await leaveAndReturn(app);

  await shareCopy(app);

  expect(await listRows(app)).toHaveLength(1);
});
