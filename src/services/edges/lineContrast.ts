import type { RgbaPixels } from '../imaging/raster';
import type { Line } from './line';

/** How far from the line, in pixels, each side's colour is read. */
const BAND_DISTANCES = [2, 4];
const WINDOW_RADIUS = 14;
const SATURATING_LEVEL_DIFFERENCE = 30;

/**
 * Per position, 0 to 1 for how much the colours on the two sides of `line` differ nearby. A border
 * separates two surfaces; a tile joint, wood grain or a row of print has the same one on both sides.
 */
export function measureContrast(
  pixels: RgbaPixels,
  line: Line,
  firstPosition: number,
  positionCount: number,
): Float32Array {
  const totals = sumColorDifferences(pixels, line, firstPosition, positionCount);
  const contrasts = new Float32Array(positionCount);
  for (let index = 0; index < positionCount; index++) {
    const start = 3 * Math.max(0, index - WINDOW_RADIUS);
    const end = 3 * Math.min(positionCount, index + WINDOW_RADIUS + 1);
    const red = totals[end] - totals[start];
    const green = totals[end + 1] - totals[start + 1];
    const blue = totals[end + 2] - totals[start + 2];
    const sampleCount = ((end - start) / 3) * BAND_DISTANCES.length;
    const difference = Math.sqrt(red * red + green * green + blue * blue) / sampleCount;
    contrasts[index] = Math.min(1, difference / SATURATING_LEVEL_DIFFERENCE);
  }
  return contrasts;
}

/** Running totals of the signed red, green and blue differences across the line. */
function sumColorDifferences(
  { width, height, data }: RgbaPixels,
  { normalX, normalY, offset }: Line,
  firstPosition: number,
  positionCount: number,
): Int32Array {
  const getByteOffset = (position: number, distance: number): number => {
    const x = (distance * normalX - position * normalY + 0.5) | 0;
    const y = (distance * normalY + position * normalX + 0.5) | 0;
    return x < 0 || y < 0 || x >= width || y >= height ? -1 : 4 * (y * width + x);
  };
  const totals = new Int32Array(3 * (positionCount + 1));
  for (let index = 0; index < positionCount; index++) {
    const totalIndex = 3 * (index + 1);
    totals.copyWithin(totalIndex, totalIndex - 3, totalIndex);
    for (const distance of BAND_DISTANCES) {
      const near = getByteOffset(firstPosition + index, offset - distance);
      const far = getByteOffset(firstPosition + index, offset + distance);
      if (near < 0 || far < 0) continue;
      totals[totalIndex] += data[far] - data[near];
      totals[totalIndex + 1] += data[far + 1] - data[near + 1];
      totals[totalIndex + 2] += data[far + 2] - data[near + 2];
    }
  }
  return totals;
}
