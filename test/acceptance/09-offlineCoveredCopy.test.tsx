import { screen } from '@testing-library/react-native';
import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

import { renderScene } from '../../dev/camera/renderScene';
import { formatLocator } from '../../src/services/validations/locator';
import {
  addMetadata,
  decodePixels,
  DOCUMENT_NUMBER_BOX,
  EXIF_SECRET,
  getPixelRatio,
  isBlack,
  listMetadataSegments,
} from '../support/coverFixtures';
import { openEditor, openPreview, shareCopy, tapPage } from '../support/coverSteps';
import { renderApp } from '../support/renderApp';
import { listRows } from '../support/verifySteps';

/** A part of the drawn card that has no print. */
const BLANK_BOX = { x: 1000, y: 260, width: 560, height: 230 };

async function exportCoveredNumber(format) {
  const app = await renderApp({
    async prepare({ camera, verify, host }) {
      verify.scenario.setState({ isOnline: false });
      camera.scenario.setState({ scene: addMetadata(await renderScene(host, 'idCardFront')) });
    },
  });
  await openEditor(app);
  await tapPage({ x: DOCUMENT_NUMBER_BOX.x + 100, y: DOCUMENT_NUMBER_BOX.y + 18 });
  await openPreview();
  return { app, file: await shareCopy(app, format) };
}

/** How often the watermark's ink continues `distance` pixels away at `degrees` above level. */
function getInkCorrelation({ width, data }, degrees, distance = 60) {
  const isInk = (x, y) => data[4 * (Math.round(y) * width + Math.round(x))] < 210;
  const radians = (degrees * Math.PI) / 180;
  let count = 0;
  for (let y = BLANK_BOX.y + distance; y < BLANK_BOX.y + BLANK_BOX.height; y++) {
    for (let x = BLANK_BOX.x + distance; x < BLANK_BOX.x + BLANK_BOX.width - distance; x++) {
      const [otherX, otherY] = [x + distance * Math.cos(radians), y - distance * Math.sin(radians)];
      if (isInk(x, y) && isInk(otherX, otherY)) count++;
    }
  }
  return count;
}

function expectCoveredJpeg(skia, jpeg) {
  const pixels = decodePixels(skia, jpeg);
  expect(getPixelRatio(pixels, DOCUMENT_NUMBER_BOX, isBlack)).toBe(1);
  expect(getPixelRatio(pixels, BLANK_BOX, (red) => red < 210)).toBeGreaterThan(0.02);
  expect(getInkCorrelation(pixels, 30)).toBeGreaterThan(2 * getInkCorrelation(pixels, 120));
  // EXIF, XMP and their thumbnails would each be a segment; a JFIF thumbnail has a size.
  expect(listMetadataSegments(jpeg).filter((name) => name !== 'ICC_PROFILE')).toEqual(['JFIF']);
  expect([...jpeg.subarray(18, 20)]).toEqual([0, 0]);
  expect(Buffer.from(jpeg).includes(EXIF_SECRET)).toBe(false);
}

test('check 9: an offline copy has a black box, a diagonal watermark, no metadata and a row', async () => {
  const { app, file } = await exportCoveredNumber('JPEG');

  expectCoveredJpeg(app.services.skia, file.bytes);
  expect(file).toMatchObject({
    uri: expect.stringMatching(/\/sigilo-copy\.jpg$/),
    mimeType: 'image/jpeg',
  });
  const rows = await listRows(app);
  expect(rows).toMatchObject([{ type: 'cover', status: 'completed', exportFormat: 'jpeg' }]);
  expect(screen.getByText(formatLocator(rows[0].locator))).toBeOnTheScreen();
  expect(app.verify.scenario.getState().receivedPosts).toEqual([]);
});

test('check 9: the PDF is one page with that image, and no text layer or metadata', async () => {
  const { app, file } = await exportCoveredNumber('PDF');

  const pdf = await PDFDocument.load(file.bytes, { updateMetadata: false });
  const streams = pdf.context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFRawStream ? [object] : []));
  const images = streams.filter(
    ({ dict }) => dict.get(PDFName.of('Subtype')) === PDFName.of('Image'),
  );
  const operators = streams
    .filter((stream) => !images.includes(stream))
    .map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'));
  expect([pdf.getPageCount(), images.length]).toEqual([1, 1]);
  expectCoveredJpeg(app.services.skia, images[0].contents);
  expect(operators.join('\n')).not.toMatch(/\bBT\b/);
  expect(Buffer.from(file.bytes).toString('latin1')).not.toMatch(
    /\/(Info|Metadata|Producer|CreationDate|BaseFont)\b|xmpmeta|Stand-in printer/,
  );
});
