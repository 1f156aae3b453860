import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../ports/skia';
import { createScaleMatrix } from '../imaging/geometry';
import { decodeImage, drawTransformedImage, renderImage } from '../imaging/raster';

/** A face that passes framing then still has more pixels than any model reads. */
const MAX_FRAME_SIDE_LENGTH = 640;

/** Decodes and reduces `bytes` once, for the eight crops that follow. The caller disposes the image. */
export function decodeFrame(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const image = decodeImage(skia, bytes);
  try {
    const scale = Math.min(1, MAX_FRAME_SIDE_LENGTH / Math.max(image.width(), image.height()));
    const size = {
      width: Math.ceil(image.width() * scale),
      height: Math.ceil(image.height() * scale),
    };
    return renderImage(skia, size, (canvas) =>
      drawTransformedImage(canvas, image, createScaleMatrix(scale)),
    );
  } finally {
    image.dispose();
  }
}
