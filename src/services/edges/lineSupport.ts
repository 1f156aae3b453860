import type { RgbaPixels } from '../imaging/raster';
import type { EdgeMap } from './edgeMap';
import { fitLine, getVisibleRange, sampleLine, type Line, type PositionRange } from './line';
import { measureContrast } from './lineContrast';

/** What an edge counts for with no contrast at all, as a white card has on a white table. */
const MIN_CONTRAST_WEIGHT = 0.55;
const MIN_FIT_SAMPLE_COUNT = 12;

/** A line with a running total of the edge strength along it. */
export interface SupportedLine extends Line {
  firstPosition: number;
  totals: Float32Array;
}

export function measureSupport(pixels: RgbaPixels, edgeMap: EdgeMap, line: Line): SupportedLine {
  const [firstPosition, lastPosition] = getVisibleRange(line, edgeMap);
  const totals = new Float32Array(lastPosition - firstPosition + 1);
  const contrasts = measureContrast(pixels, line, firstPosition, totals.length);
  for (const sample of sampleLine(edgeMap, line, [firstPosition, lastPosition])) {
    const index = sample.position - firstPosition;
    const weight = MIN_CONTRAST_WEIGHT + (1 - MIN_CONTRAST_WEIGHT) * contrasts[index];
    totals[index] = weight * sample.strength;
  }
  for (let index = 1; index < totals.length; index++) totals[index] += totals[index - 1];
  return { ...line, firstPosition, totals };
}

/** The edge strength between two positions: about one per pixel along a clear edge. */
export function getSupport(line: SupportedLine, start: number, end: number): number {
  return Math.abs(getTotal(line, end) - getTotal(line, start));
}

function getTotal({ firstPosition, totals }: SupportedLine, position: number): number {
  const index = (position - firstPosition) | 0;
  return index < 0 ? 0 : totals[index < totals.length ? index : totals.length - 1];
}

/** Fits `line` to the edge pixels in `range`, with less error than the Hough transform's cells. */
export function refineLine(edgeMap: EdgeMap, line: Line, range: PositionRange): Line {
  const samples = sampleLine(edgeMap, line, range);
  return samples.length < MIN_FIT_SAMPLE_COUNT ? line : fitLine(samples);
}
