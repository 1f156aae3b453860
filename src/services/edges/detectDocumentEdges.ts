import type { SkImage } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '../../crypto/yieldToEventLoop';
import type { SkiaApi } from '../../ports/skia';
import { clampValue, type Quad } from '../imaging/geometry';
import { getImageSize, samplePixels, type RgbaPixels } from '../imaging/raster';
import { createResizingMatrix, scaleToLongSide } from '../imaging/resize';
import { findDocumentQuad, THUMBNAIL_LONG_SIDE } from './findDocumentQuad';
import { mapQuad } from '../imaging/polygon';

/** After this long, the search pauses for touches and rendering. */
const TIME_SLICE_MS = 8;

export function createThumbnail(skia: SkiaApi, image: SkImage): RgbaPixels {
  const size = scaleToLongSide(getImageSize(image), THUMBNAIL_LONG_SIDE);
  return samplePixels(skia, image, createResizingMatrix(image, size), size);
}

/**
 * The document's corners in pixels of `image`, clockwise from the top left. Undefined when it shows
 * no outline, as in a scan that is already cropped. `image` is read before the promise is returned.
 */
export async function detectDocumentEdges(
  skia: SkiaApi,
  image: SkImage,
): Promise<Quad | undefined> {
  const { width, height } = getImageSize(image);
  const thumbnail = createThumbnail(skia, image);
  const quad = await runInTimeSlices(findDocumentQuad(thumbnail));
  return (
    quad &&
    mapQuad(quad, ({ x, y }) => ({
      x: clampValue((x * width) / thumbnail.width, 0, width),
      y: clampValue((y * height) / thumbnail.height, 0, height),
    }))
  );
}

async function runInTimeSlices<Result>(steps: Generator<void, Result, void>): Promise<Result> {
  let sliceStart = Date.now();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (Date.now() - sliceStart < TIME_SLICE_MS) continue;
    await yieldToEventLoop();
    sliceStart = Date.now();
  }
}
