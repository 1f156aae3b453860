import { screen } from '@testing-library/react-native';

import {
  decodePixels,
  DOCUMENT_NUMBER_BOX,
  getPixelRatio,
  isBlack,
} from '../support/coverFixtures';
import { openEditor, openPreview, shareCopy, toggleField } from '../support/coverSteps';
import { renderApp } from '../support/renderApp';

test('check 2: on a tablet Read and Verify are disabled with the note, and Cover works', async () => {
  const app = await renderApp({
    prepare: ({ device }) => device.scenario.setState({ isTablet: true }),
  });

  await screen.findByText('Chip reading needs a phone with a contactless reader.');
  expect(screen.getByRole('button', { name: /Read my chip/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Verify for a business/ })).toBeDisabled();

  await openEditor(app);
  await toggleField('Document number');
  await openPreview();
  const { bytes } = await shareCopy(app);

  const pixels = decodePixels(app.services.skia, bytes);
  expect(getPixelRatio(pixels, DOCUMENT_NUMBER_BOX, isBlack)).toBe(1);
});
