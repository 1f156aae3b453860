import type { SkImage } from '@shopify/react-native-skia';

import { parseDg2 } from '../../emrtd/lds/dg2';
import { MalformedDataError } from '../../emrtd/tlv/malformedDataError';
import type { SkiaApi } from '../../ports/skia';
import {
  createImageFromPixels,
  decodeImage,
  getImageSize,
  ImageDecodeError,
} from '../imaging/raster';
import { decodeJpeg2000 } from './decodeJpeg2000';
import { assertPortraitSize, PortraitDecodeError } from './portraitDecodeError';

/** Decodes the face image of `dg2`, or rejects with `PortraitDecodeError`. The caller disposes it. */
export async function decodePortrait(skia: SkiaApi, dg2: Uint8Array): Promise<SkImage> {
  try {
    const { format, bytes } = parseDg2(dg2);
    if (format === 'JPEG') return decodeJpeg(skia, bytes);
    return createImageFromPixels(skia, await decodeJpeg2000(bytes));
  } catch (error) {
    if (error instanceof MalformedDataError || error instanceof ImageDecodeError) {
      throw new PortraitDecodeError('undecodable', error.message);
    }
    throw error;
  }
}

/** Skia reads only the header until the image is drawn, so the limit applies before any pixel. */
function decodeJpeg(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const image = decodeImage(skia, bytes);
  try {
    assertPortraitSize(getImageSize(image));
    return image;
  } catch (error) {
    image.dispose();
    throw error;
  }
}
