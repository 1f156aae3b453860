import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../ports/skia';
import type { Size } from '../imaging/geometry';
import { encodeJpegDataUri, getImageSize, renderImage } from '../imaging/raster';
import { drawResizedImage, scaleToLongSide } from '../imaging/resize';
import { drawGreyscaleImage } from './greyscale';

const DISPLAY_LONG_SIDE = 1600;
const DISPLAY_QUALITY = 85;

function renderDataUri(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): string {
  const image = renderImage(skia, size, draw);
  try {
    return encodeJpegDataUri(image, DISPLAY_QUALITY);
  } finally {
    image.dispose();
  }
}

export function createPhotoUri(skia: SkiaApi, photo: SkImage): string {
  const size = scaleToLongSide(getImageSize(photo), DISPLAY_LONG_SIDE);
  return renderDataUri(skia, size, (canvas) => drawResizedImage(canvas, photo, size));
}

export function createPageUri(skia: SkiaApi, page: SkImage, isGreyscale: boolean): string {
  if (!isGreyscale) return encodeJpegDataUri(page, DISPLAY_QUALITY);
  return renderDataUri(skia, getImageSize(page), (canvas) =>
    drawGreyscaleImage(skia, canvas, page),
  );
}
