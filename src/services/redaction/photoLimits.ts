import { coverLimits } from '../../config/limits';
import type { Size } from '../imaging/geometry';
import { scaleToLongSide } from '../imaging/resize';

export type PhotoProblem = 'empty' | 'unreadable' | 'tooManyBytes' | 'tooManyPixels';

export class PhotoError extends Error {
  constructor(
    readonly problem: PhotoProblem,
    message: string,
  ) {
    super(message);
    this.name = 'PhotoError';
  }
}

export function checkPhotoByteCount(byteCount: number): void {
  const { maxPhotoByteCount } = coverLimits;
  if (byteCount === 0) throw new PhotoError('empty', 'Photo has 0 bytes');
  if (byteCount > maxPhotoByteCount) {
    throw new PhotoError(
      'tooManyBytes',
      `Photo has ${byteCount} bytes; the limit is ${maxPhotoByteCount}`,
    );
  }
}

export function checkPhotoSize({ width, height }: Size): void {
  const { maxPhotoPixelCount } = coverLimits;
  if (width <= 0 || height <= 0) {
    throw new PhotoError('unreadable', `Photo header gives a size of ${width}×${height}`);
  }
  if (width * height > maxPhotoPixelCount) {
    throw new PhotoError(
      'tooManyPixels',
      `Photo has ${width}×${height} pixels; the limit is ${maxPhotoPixelCount}`,
    );
  }
}

/** `size`, reduced to the side length that is kept in memory. It is never enlarged. */
export function getImportedSize(size: Size): Size {
  const longSide = Math.max(size.width, size.height);
  return scaleToLongSide(size, Math.min(longSide, coverLimits.maxImportedSideLength));
}
