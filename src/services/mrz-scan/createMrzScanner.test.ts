import type { Drawing } from '../../../dev/camera/specimenDrawings';
import { specimenIdCard, specimenPassport } from '../../../dev/specimens/identities';
import { createZoneDrawing, drawDocument } from '../../../test/support/drawDocument';
import { createTestInference, loadTestSkia } from '../../../test/support/runtimes';
import { icaoZones } from '../../../test/support/simulatedZone';
import type { SkiaApi } from '../../ports/skia';
import { encodeJpeg, ImageDecodeError } from '../imaging/raster';
import { createMrzScanner } from './createMrzScanner';

const FRAME_SIZE = { width: 1280, height: 960 };
const inference = createTestInference();
let skia: SkiaApi;

beforeAll(async () => {
  skia = await loadTestSkia();
});

function drawFrame(drawing: Drawing, placement = {}) {
  const { image } = drawDocument(skia, drawing, { size: FRAME_SIZE, ...placement });
  const frame = encodeJpeg(image, 85);
  image.dispose();
  return frame;
}

function createScan() {
  return createMrzScanner(skia, inference).createScan();
}

function readZone(lines: readonly string[], placement = {}) {
  return createScan().readFrame(drawFrame(createZoneDrawing(lines), placement));
}

test.each([0, 95, 180, 262])('an ID card turned by %d degrees gives its key', async (degrees) => {
  expect(await readZone(specimenIdCard.mrzLines, { degrees })).toEqual({
    status: 'read',
    key: { kind: 'mrz', documentNumber: 'ABC123456', birthDate: '900314', expiryDate: '310602' },
    format: 'TD1',
    documentKind: 'national_id',
  });
});

test('a passport gives its key', async () => {
  expect(await readZone(specimenPassport.mrzLines, { scale: 0.9, degrees: -6 })).toEqual({
    status: 'read',
    key: { kind: 'mrz', documentNumber: 'PAA123456', birthDate: '900314', expiryDate: '320921' },
    format: 'TD3',
    documentKind: 'passport',
  });
});

test('a TD2 card gives its key', async () => {
  expect(await readZone(icaoZones.TD2)).toMatchObject({
    format: 'TD2',
    key: { documentNumber: 'D23145890', birthDate: '740812', expiryDate: '120415' },
  });
});

test('a number of twelve characters is read whole', async () => {
  const lines = [
    'I<UTOD23145890<7349<<<<<<<<<<<',
    '3407127M9507122UTO<<<<<<<<<<<2',
    icaoZones.TD1[2],
  ];
  expect(await readZone(lines)).toMatchObject({ key: { documentNumber: 'D23145890734' } });
});

test('a doubtful key is returned only when a second frame agrees', async () => {
  const [upper, lower] = icaoZones.TD3;
  const drawing = createZoneDrawing([upper, lower.replace(/0$/, '5')]);
  const scan = createScan();
  const confirming = { status: 'searching', guidance: 'confirming' };
  expect(await scan.readFrame(drawFrame(drawing))).toEqual(confirming);
  expect(await scan.readFrame(drawFrame(drawing, { degrees: 3 }))).toMatchObject({
    status: 'read',
    key: { documentNumber: 'L898902C3' },
  });
});

describe('guidance', () => {
  const wrongCheckDigitLines = specimenIdCard.mrzLines.map((line) => line.replace('1F', '7F'));

  test.each([
    ['no_zone', [' '], '#f6f8fd', { scale: 4 }],
    ['too_dark', [' '], '#181818', { scale: 12 }],
    ['unreadable', wrongCheckDigitLines, '#f6f8fd', {}],
    ['too_far', wrongCheckDigitLines, '#f6f8fd', { scale: 0.38 }],
    ['cut_off', specimenIdCard.mrzLines, '#f6f8fd', { offsetX: -460 }],
  ])('is %s', async (guidance, lines, paperColor, placement) => {
    const frame = drawFrame(createZoneDrawing(lines, paperColor), placement);
    expect(await createScan().readFrame(frame)).toEqual({ status: 'searching', guidance });
  });
});

test('a frame that is not an image is rejected', async () => {
  await expect(createScan().readFrame(Uint8Array.of(1, 2, 3))).rejects.toThrow(ImageDecodeError);
});
