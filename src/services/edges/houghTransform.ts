import type { Size } from '../imaging/geometry';
import { ANGLE_COUNT, getAngleDifference, type EdgeMap } from './edgeMap';
import { createLine, getSignedDistance, type Line } from './line';

/** A pixel votes only for lines within this many degrees of its own direction. */
const VOTE_SPREAD = 6;
/** The fraction of its vote that a pixel loses at the image's border, where most edges are background. */
const BORDER_VOTE_PENALTY = 0.8;
const MIN_VOTE_COUNT = 9;
const DUPLICATE_ANGLE = 6;
const DUPLICATE_DISTANCE = 3;
/** Rows of print give many parallel lines, which would crowd out the document's short sides. */
const MAX_PARALLEL_LINE_COUNT = 28;
const PARALLEL_ANGLE = 25;
const MAX_LINE_COUNT = 60;

/** Offsets are measured from the image's centre, which keeps a line's peak compact. */
export interface Accumulator {
  votes: Float32Array;
  radius: number;
}

interface Peak {
  cellIndex: number;
  voteCount: number;
}

export function createAccumulator({ width, height }: Size): Accumulator {
  const radius = Math.ceil(Math.hypot(width, height) / 2) + 1;
  return { votes: new Float32Array(ANGLE_COUNT * 2 * radius), radius };
}

/** Adds the votes of the edge pixels at `indices`. */
export function addVotes(
  { votes, radius }: Accumulator,
  edgeMap: EdgeMap,
  indices: number[],
): void {
  const { width, height, strengths, angles } = edgeMap;
  const rowLength = 2 * radius;
  const normals = Array.from({ length: ANGLE_COUNT }, (_, angle) => createLine(angle, 0));
  const cosines = normals.map((line) => line.normalX);
  const sines = normals.map((line) => line.normalY);
  for (const index of indices) {
    const x = (index % width) - width / 2;
    const y = Math.floor(index / width) - height / 2;
    const offsetRatio = 2 * Math.max(Math.abs(x) / width, Math.abs(y) / height);
    const strength = strengths[index] * (1 - BORDER_VOTE_PENALTY * offsetRatio * offsetRatio);
    const firstAngle = angles[index] + ANGLE_COUNT - VOTE_SPREAD;
    for (let step = 0; step <= 2 * VOTE_SPREAD; step++) {
      const angle = (firstAngle + step) % ANGLE_COUNT;
      votes[angle * rowLength + ((x * cosines[angle] + y * sines[angle] + radius) | 0)] += strength;
    }
  }
}

/** Local maxima, strongest first. Two cells are summed, as a line falls between them. */
export function findPeaks({ votes }: Accumulator): Peak[] {
  const peaks: Peak[] = [];
  const endIndex = votes.length - 2;
  for (let cellIndex = 1; cellIndex < endIndex; cellIndex++) {
    const first = votes[cellIndex];
    const second = votes[cellIndex + 1];
    if (first + second < 2 * MIN_VOTE_COUNT) continue;
    if (second < votes[cellIndex - 1] || first <= votes[cellIndex + 2]) continue;
    peaks.push({ cellIndex, voteCount: first + second });
  }
  return peaks.sort((first, second) => second.voteCount - first.voteCount);
}

/** The strongest distinct lines. */
export function selectLines(peaks: Peak[], { radius }: Accumulator, edgeMap: EdgeMap): Line[] {
  const center = { x: edgeMap.width / 2, y: edgeMap.height / 2 };
  const lines: Line[] = [];
  for (const { cellIndex } of peaks) {
    const centered = createLine(Math.floor(cellIndex / (2 * radius)), 0);
    const distance = (cellIndex % (2 * radius)) + 1 - radius;
    const foot = {
      x: center.x + distance * centered.normalX,
      y: center.y + distance * centered.normalY,
    };
    const parallels = lines.filter(
      (line) => getAngleDifference(line.angle, centered.angle) <= PARALLEL_ANGLE,
    );
    if (parallels.length >= MAX_PARALLEL_LINE_COUNT) continue;
    const isDuplicate = parallels.some(
      (line) =>
        getAngleDifference(line.angle, centered.angle) <= DUPLICATE_ANGLE &&
        Math.abs(getSignedDistance(line, foot)) <= DUPLICATE_DISTANCE,
    );
    if (isDuplicate) continue;
    lines.push({ ...centered, offset: getSignedDistance(centered, foot) });
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines;
}
