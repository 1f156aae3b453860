import type { EdgeMap } from './edgeMap';
import { fitLine, getPositionOnLine, sampleLine, type Line } from './line';

const MIN_FIT_SAMPLE_COUNT = 12;

/** A line with a running total of the edge strength along it. */
export interface SupportedLine extends Line {
  firstPosition: number;
  totals: Float32Array;
}

export function measureSupport(edgeMap: EdgeMap, line: Line): SupportedLine {
  const { width, height } = edgeMap;
  const middle = getPositionOnLine(line, { x: width / 2, y: height / 2 });
  const radius = Math.ceil(
    (width * Math.abs(line.normalY) + height * Math.abs(line.normalX)) / 2 + 1,
  );
  const firstPosition = Math.round(middle) - radius;
  const totals = new Float32Array(2 * radius + 1);
  for (const sample of sampleLine(edgeMap, line, [firstPosition, firstPosition + 2 * radius], 1)) {
    totals[sample.position - firstPosition] = sample.strength;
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
export function refineLine(edgeMap: EdgeMap, line: Line, range: readonly [number, number]): Line {
  const samples = sampleLine(edgeMap, line, range, 1);
  return samples.length < MIN_FIT_SAMPLE_COUNT ? line : fitLine(samples);
}
