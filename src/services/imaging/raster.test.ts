import { loadTestSkia } from '../../../test/support/runtimes';
import { createRectifyingMatrix, getBoxCorners } from './geometry';
import {
  createImageFromPixels,
  decodeImage,
  encodeJpeg,
  getImageSize,
  ImageDecodeError,
  samplePixels,
} from './raster';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

function createRedAndBlueImage(skia) {
  const data = Uint8Array.from([...RED, ...BLUE]);
  return createImageFromPixels(skia, { width: 2, height: 1, data });
}

test('samplePixels returns the pixels inside the quad', async () => {
  const skia = await loadTestSkia();
  const size = { width: 1, height: 1 };
  const matrix = createRectifyingMatrix(getBoxCorners({ x: 1, y: 0, ...size }), size);

  const pixels = samplePixels(skia, createRedAndBlueImage(skia), matrix, size);

  expect([...pixels.data]).toEqual(BLUE);
});

test('an encoded JPEG decodes to the same size', async () => {
  const skia = await loadTestSkia();

  const image = decodeImage(skia, encodeJpeg(createRedAndBlueImage(skia), 90));

  expect(getImageSize(image)).toEqual({ width: 2, height: 1 });
});

test('decodeImage rejects bytes that are not an image', async () => {
  const skia = await loadTestSkia();

  expect(() => decodeImage(skia, Uint8Array.of(1, 2, 3))).toThrow(ImageDecodeError);
});
