import type { SkImage } from '@shopify/react-native-skia';
import { imageDimensionsFromData } from 'image-dimensions';

import type { SkiaApi } from '../../ports/skia';
import { decodeImage, getImageSize, ImageDecodeError, renderImage } from '../imaging/raster';
import { drawResizedImage } from '../imaging/resize';
import { checkPhotoByteCount, checkPhotoSize, getImportedSize, PhotoError } from './photoLimits';
import { isTruncatedImage } from './truncation';

/**
 * Decodes a JPEG, PNG or WebP into an upright, opaque image of bounded size that keeps no reference
 * to `bytes`. Throws `PhotoError`. The caller disposes the image.
 */
export function importPhoto(skia: SkiaApi, bytes: Uint8Array): SkImage {
  checkHeader(bytes);
  const source = decodePhoto(skia, bytes);
  try {
    const size = getImportedSize(getImageSize(source));
    return renderImage(skia, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      drawResizedImage(canvas, source, size);
    });
  } finally {
    source.dispose();
  }
}

function checkHeader(bytes: Uint8Array): void {
  checkPhotoByteCount(bytes.length);
  const header = imageDimensionsFromData(bytes);
  if (!header) throw new PhotoError('unreadable', 'Photo has no known image header');
  checkPhotoSize(header);
  if (isTruncatedImage(bytes, header.type)) {
    throw new PhotoError('unreadable', `Photo of type ${header.type} has no end marker`);
  }
}

function decodePhoto(skia: SkiaApi, bytes: Uint8Array): SkImage {
  try {
    return decodeImage(skia, bytes);
  } catch (error) {
    throw error instanceof ImageDecodeError ? new PhotoError('unreadable', error.message) : error;
  }
}
