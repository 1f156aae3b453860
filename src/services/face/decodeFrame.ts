import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../ports/skia';
import { decodeImage, drawTransformedImage, getImageSize, renderImage } from '../imaging/raster';
import { createResizingMatrix, scaleToLongSide } from '../imaging/resize';

/** A face that passes framing then still has more pixels than the embedding model reads. */
const MAX_LONG_SIDE = 640;

/** Decodes and reduces `bytes` once, for the eight crops that follow. The caller disposes the image. */
export function decodeFrame(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const image = decodeImage(skia, bytes);
  try {
    const longSide = Math.min(MAX_LONG_SIDE, Math.max(image.width(), image.height()));
    const size = scaleToLongSide(getImageSize(image), longSide);
    return renderImage(skia, size, (canvas) =>
      drawTransformedImage(canvas, image, createResizingMatrix(image, size)),
    );
  } finally {
    image.dispose();
  }
}
