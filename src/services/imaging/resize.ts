import type { SkImage } from '@shopify/react-native-skia';

import { createScaleMatrix, type Matrix3, type Size } from './geometry';

/** `size` with the same aspect ratio and a long side of `longSide`, in whole pixels. */
export function scaleToLongSide({ width, height }: Size, longSide: number): Size {
  const scale = longSide / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The matrix that maps the whole of `image` on to `size`. */
export function createResizingMatrix(image: SkImage, size: Size): Matrix3 {
  return createScaleMatrix(size.width / image.width(), size.height / image.height());
}
