import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../ports/skia';

/** Rec. 709 luma. */
const LUMA_ROW = [0.2126, 0.7152, 0.0722, 0, 0];
const GREYSCALE_MATRIX = [...LUMA_ROW, ...LUMA_ROW, ...LUMA_ROW, 0, 0, 0, 1, 0];

export function drawGreyscaleImage(skia: SkiaApi, canvas: SkCanvas, image: SkImage): void {
  const filter = skia.ColorFilter.MakeMatrix(GREYSCALE_MATRIX);
  const paint = skia.Paint();
  paint.setColorFilter(filter);
  canvas.drawImage(image, 0, 0, paint);
  paint.dispose();
  filter.dispose();
}
