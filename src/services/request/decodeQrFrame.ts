import decodeQR from 'qr/decode.js';

import type { SkiaApi } from '../../ports/skia';
import type { Matrix3 } from '../imaging/geometry';
import { decodeImage, samplePixels, type RgbaPixels } from '../imaging/raster';

/** About 5 pixels a module for a typical link's code, when it fills half of the square. */
const MAX_SAMPLE_SIZE = 720;

/** The guide is in the middle, so only the central square is searched. */
function sampleCentralSquare(skia: SkiaApi, frame: Uint8Array): RgbaPixels {
  const image = decodeImage(skia, frame);
  try {
    const side = Math.min(image.width(), image.height());
    const size = Math.min(side, MAX_SAMPLE_SIZE);
    const scale = size / side;
    const offsetX = Math.round((size - image.width() * scale) / 2);
    const offsetY = Math.round((size - image.height() * scale) / 2);
    const matrix: Matrix3 = [scale, 0, offsetX, 0, scale, offsetY, 0, 0, 1];
    return samplePixels(skia, image, matrix, { width: size, height: size });
  } finally {
    image.dispose();
  }
}

/** Returns the text of the QR code in an encoded camera frame, if there is one. */
export function decodeQrFrame(skia: SkiaApi, frame: Uint8Array): string | undefined {
  const pixels = sampleCentralSquare(skia, frame);
  try {
    return decodeQR(pixels);
  } catch {
    // The library throws when the image has no readable code.
    return undefined;
  }
}
