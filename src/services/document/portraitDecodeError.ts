import { chipLimits } from '../../config/limits';
import type { Size } from '../imaging/geometry';

export class PortraitDecodeError extends Error {
  constructor(
    readonly reason: 'too_large' | 'undecodable',
    message: string,
  ) {
    super(message);
    this.name = 'PortraitDecodeError';
  }
}

export function assertPortraitSize({ width, height }: Size): void {
  const limit = chipLimits.maxPortraitPixelCount;
  if (width * height > limit) {
    throw new PortraitDecodeError(
      'too_large',
      `Portrait of ${width}×${height} exceeds ${limit} pixels`,
    );
  }
}
