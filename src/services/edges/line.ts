import type { Point, Size } from '../imaging/geometry';
import { ANGLE_COUNT, type EdgeMap } from './edgeMap';

const ANGLE_TOLERANCE = 20;

/** The points whose dot product with the unit normal is `offset`. Pixel centres are integers. */
export interface Line {
  /** The direction of the normal, in degrees in [0, 180). */
  angle: number;
  normalX: number;
  normalY: number;
  offset: number;
}

/** An edge pixel that lies on a line and runs along it. */
export interface LineSample extends Point {
  /** See `getPositionOnLine`. */
  position: number;
  strength: number;
}

export type PositionRange = readonly [start: number, end: number];

export function createLine(angle: number, offset: number): Line {
  const radians = (angle * Math.PI) / ANGLE_COUNT;
  return { angle, normalX: Math.cos(radians), normalY: Math.sin(radians), offset };
}

export function getSignedDistance(line: Line, { x, y }: Point): number {
  return x * line.normalX + y * line.normalY - line.offset;
}

/** The signed distance along `line` from its point nearest to the origin. */
export function getPositionOnLine(line: Line, { x, y }: Point): number {
  return y * line.normalX - x * line.normalY;
}

/** Whole positions that include all of `line` that is inside an image of `size`. */
export function getVisibleRange(line: Line, { width, height }: Size): PositionRange {
  const middle = Math.round(getPositionOnLine(line, { x: width / 2, y: height / 2 }));
  const extent = width * Math.abs(line.normalY) + height * Math.abs(line.normalX);
  const radius = Math.ceil(extent / 2) + 1;
  return [middle - radius, middle + radius];
}

export function intersectLines(first: Line, second: Line): Point {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return {
    x: (first.offset * second.normalY - second.offset * first.normalY) / determinant,
    y: (second.offset * first.normalX - first.offset * second.normalX) / determinant,
  };
}

/** At each whole position from `start` to `end`, the best edge pixel within a pixel of the line. */
export function sampleLine(
  { width, height, strengths, angles }: EdgeMap,
  { angle, normalX, normalY, offset }: Line,
  [start, end]: PositionRange,
): LineSample[] {
  const samples: LineSample[] = [];
  for (let position = Math.ceil(start); position <= end; position++) {
    let best: LineSample | undefined;
    for (let step = -1; step <= 1; step++) {
      const distance = offset + step;
      // One too large, so that `| 0` rounds a coordinate just outside the image the right way.
      const x = (distance * normalX - position * normalY + 1.5) | 0;
      const y = (distance * normalY + position * normalX + 1.5) | 0;
      if (x < 1 || y < 1 || x > width || y > height) continue;
      const index = (y - 1) * width + x - 1;
      const strength = strengths[index];
      if (strength === 0 || (best && strength <= best.strength)) continue;
      const difference = Math.abs(angles[index] - angle);
      if (difference > ANGLE_TOLERANCE && difference < ANGLE_COUNT - ANGLE_TOLERANCE) continue;
      best = { x: x - 1, y: y - 1, position, strength };
    }
    if (best) samples.push(best);
  }
  return samples;
}

/** The total least squares line through at least two `samples`. */
export function fitLine(samples: readonly Point[]): Line {
  const meanX = samples.reduce((sum, { x }) => sum + x, 0) / samples.length;
  const meanY = samples.reduce((sum, { y }) => sum + y, 0) / samples.length;
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of samples) {
    covariance += (x - meanX) * (y - meanY);
    varianceDifference += (x - meanX) ** 2 - (y - meanY) ** 2;
  }
  const direction = (Math.atan2(2 * covariance, varianceDifference) / 2 / Math.PI) * ANGLE_COUNT;
  const line = createLine((direction + ANGLE_COUNT / 2) % ANGLE_COUNT, 0);
  return { ...line, offset: getSignedDistance(line, { x: meanX, y: meanY }) };
}
