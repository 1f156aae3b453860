import fc from 'fast-check';

import {
  addMetadata,
  getPixelRatio,
  isBlack,
  paintImage,
  paintJpeg,
} from '../../../test/support/coverFixtures';
import { loadTestSkia } from '../../../test/support/runtimes';
import { coverLimits } from '../../config/limits';
import { getImageSize, readPixels } from '../imaging/raster';
import { importPhoto } from './importPhoto';
import { PhotoError } from './photoLimits';

const SIZE = { width: 64, height: 32 };
let skia;
/** White, with a black square at its top left. */
let jpeg;

beforeAll(async () => {
  skia = await loadTestSkia();
  jpeg = paintJpeg(skia, SIZE, 'white', [['black', { x: 0, y: 0, width: 16, height: 16 }]]);
});

function getProblem(bytes) {
  try {
    importPhoto(skia, bytes).dispose();
    return undefined;
  } catch (error) {
    if (error instanceof PhotoError) return error.problem;
    throw error;
  }
}

test.each([
  [1, 0, 0],
  [2, 48, 0],
  [3, 48, 16],
  [4, 0, 16],
  [5, 0, 0],
  [6, 16, 0],
  [7, 16, 48],
  [8, 0, 48],
])('EXIF orientation %i puts the stored top left corner at (%i, %i)', (orientation, x, y) => {
  const pixels = readPixels(importPhoto(skia, addMetadata(jpeg, orientation)));

  expect(pixels.width).toBe(orientation > 4 ? 32 : 64);
  expect(getPixelRatio(pixels, { x, y, width: 16, height: 16 }, isBlack)).toBe(1);
});

test('a photo is reduced to 4,096 pixels', () => {
  const photo = importPhoto(skia, paintJpeg(skia, { width: 8192, height: 200 }, 'white'));

  expect(getImageSize(photo)).toEqual({ width: 4096, height: 100 });
});

test('a transparent PNG becomes opaque white', () => {
  const photo = importPhoto(skia, paintImage(skia, SIZE, 'transparent').encodeToBytes());

  expect(readPixels(photo).data.every((value) => value === 255)).toBe(true);
});

test('a JPEG with a trailer, as a motion photo has, is accepted', () => {
  expect(getProblem(Uint8Array.of(...jpeg, 0xff, 0xda, 1, 2))).toBeUndefined();
});

test('an empty file is refused', () => {
  expect(getProblem(new Uint8Array(0))).toBe('empty');
});

test('a file past the byte limit is refused', () => {
  expect(getProblem(new Uint8Array(coverLimits.maxPhotoByteCount + 1))).toBe('tooManyBytes');
});

test('a photo past the pixel limit is refused from its header alone', () => {
  const header = Buffer.from(paintImage(skia, SIZE, 'white').encodeToBytes().slice(0, 33));
  header.writeUInt32BE(25_001, 16);
  header.writeUInt32BE(10_000, 20);

  expect(getProblem(header)).toBe('tooManyPixels');
});

test('a JPEG or PNG that is cut short anywhere is unreadable', () => {
  for (const bytes of [jpeg, paintImage(skia, SIZE, 'white').encodeToBytes()]) {
    const lengths = Array.from({ length: bytes.length - 1 }, (_, index) => index + 1);

    const problems = lengths.map((length) => getProblem(bytes.slice(0, length)));

    expect(new Set(problems)).toEqual(new Set(['unreadable']));
  }
});

test('arbitrary bytes are unreadable', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 1 }), (bytes) => getProblem(bytes) === 'unreadable'),
    { seed: 1 },
  );
});
