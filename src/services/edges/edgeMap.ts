import type { Size } from '../imaging/geometry';
import { GRADIENT_PER_LEVEL, type Gradients } from './gradients';

/** Angles are whole degrees in [0, 180): an edge has no sign, as a background is light and dark. */
export const ANGLE_COUNT = 180;

const MIN_GRADIENT = 3 * GRADIENT_PER_LEVEL;
/** Above this a stronger edge counts no more, so that print does not outweigh a faint border. */
const SATURATING_GRADIENT = 10 * GRADIENT_PER_LEVEL;
const TAN_22_5_DEGREES = Math.SQRT2 - 1;

/** Edges one pixel wide. */
export interface EdgeMap extends Size {
  /** 0 to 1; 0 where there is no edge. */
  strengths: Float32Array;
  /** The direction of the edge's normal. */
  angles: Uint8Array;
  /** The index of every edge pixel. */
  indices: number[];
}

export function getAngleDifference(first: number, second: number): number {
  const difference = Math.abs(first - second);
  return Math.min(difference, ANGLE_COUNT - difference);
}

/** Keeps the pixels whose gradient peaks across the edge (Canny's non-maximum suppression). */
export function createEdgeMap(gradients: Gradients): EdgeMap {
  const { width, height, xValues, yValues, squaredMagnitudes } = gradients;
  const strengths = new Float32Array(width * height);
  const angles = new Uint8Array(width * height);
  const indices: number[] = [];
  const endIndex = width * (height - 1) - 1;
  const minSquaredMagnitude = MIN_GRADIENT ** 2;
  for (let index = width + 1; index < endIndex; index++) {
    const squaredMagnitude = squaredMagnitudes[index];
    if (squaredMagnitude < minSquaredMagnitude) continue;
    const step = getNormalStep(xValues[index], yValues[index], width);
    if (squaredMagnitude < squaredMagnitudes[index - step]) continue;
    if (squaredMagnitude <= squaredMagnitudes[index + step]) continue;
    const degrees = (Math.atan2(yValues[index], xValues[index]) * ANGLE_COUNT) / Math.PI;
    angles[index] = Math.round(degrees + ANGLE_COUNT) % ANGLE_COUNT;
    strengths[index] = Math.min(1, Math.sqrt(squaredMagnitude) / SATURATING_GRADIENT);
    indices.push(index);
  }
  return { width, height, strengths, angles, indices };
}

/** The index offset of the neighbour in the gradient's direction. */
function getNormalStep(xValue: number, yValue: number, width: number): number {
  const xMagnitude = xValue < 0 ? -xValue : xValue;
  const yMagnitude = yValue < 0 ? -yValue : yValue;
  if (yMagnitude <= TAN_22_5_DEGREES * xMagnitude) return 1;
  if (xMagnitude <= TAN_22_5_DEGREES * yMagnitude) return width;
  return xValue * yValue > 0 ? width + 1 : width - 1;
}
