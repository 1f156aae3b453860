import { getBoundingBox, type Size } from '../imaging/geometry';
import { padBox, toLocalPoint, toOrientedBox, type OrientedBox } from './orientedBox';

/** One byte per pixel, 255 for certain text. `width` is a multiple of 4. */
export interface ProbabilityMap extends Size {
  data: Uint8Array;
}

const PIXEL_THRESHOLD = 0.3 * 255;
const MIN_BOX_SCORE = 0.5 * 255;
const MIN_PIXEL_COUNT = 10;
/** The model marks a shrunken core of each line, which this ratio expands (Liao et al. 2020). */
const UNCLIP_RATIO = 1.6;
/** The principal axis of a shorter component follows its glyphs and not its line. */
const MIN_ELONGATION = 2;

/** Consecutive text pixels of one row; `end` is exclusive. */
interface Run {
  row: number;
  start: number;
  end: number;
  /** The probability at the middle of the run. */
  score: number;
  /** Union-find link to another run of the same component. */
  parent?: Run;
}

/** One box per connected component of `map`, in map pixels, with its longer side as `width`. */
export function extractTextBoxes(map: ProbabilityMap): OrientedBox[] {
  return findComponents(map).filter(isTextComponent).map(fitBox);
}

function findComponents(map: ProbabilityMap): Run[][] {
  const words = new Uint32Array(map.data.buffer, map.data.byteOffset, map.data.length / 4);
  const rows = Array.from({ length: map.height }, (_, row) => findRuns(map, words, row));
  for (let row = 1; row < rows.length; row++) linkRuns(rows[row - 1], rows[row]);

  const runsByRoot = new Map<Run, Run[]>();
  for (const run of rows.flat()) {
    const root = findRoot(run);
    const runs = runsByRoot.get(root);
    if (runs) runs.push(run);
    else runsByRoot.set(root, [run]);
  }
  return [...runsByRoot.values()];
}

/** Skips uniform stretches four pixels at a time, which keeps the scan short on Hermes. */
function findRuns({ data, width }: ProbabilityMap, words: Uint32Array, row: number): Run[] {
  const runs: Run[] = [];
  const offset = row * width;
  const lastWordIndex = (offset + width) / 4;
  let start = -1;
  let uniformWord = 0;

  function closeRun(end: number): void {
    runs.push({ row, start: start - offset, end: end - offset, score: data[(start + end) >> 1] });
    start = -1;
  }

  for (let wordIndex = offset / 4; wordIndex < lastWordIndex; wordIndex++) {
    if ((words[wordIndex] & 0xc0c0c0c0) === uniformWord) continue;
    for (let index = wordIndex * 4; index < wordIndex * 4 + 4; index++) {
      if (data[index] <= PIXEL_THRESHOLD) {
        if (start >= 0) closeRun(index);
      } else if (start < 0) start = index;
    }
    uniformWord = start < 0 ? 0 : 0xc0c0c0c0 | 0;
  }
  if (start >= 0) closeRun(offset + width);
  return runs;
}

function linkRuns(upperRuns: readonly Run[], lowerRuns: readonly Run[]): void {
  let [upperIndex, lowerIndex] = [0, 0];
  while (upperIndex < upperRuns.length && lowerIndex < lowerRuns.length) {
    const upper = upperRuns[upperIndex];
    const lower = lowerRuns[lowerIndex];
    if (upper.start < lower.end && lower.start < upper.end) {
      const upperRoot = findRoot(upper);
      const lowerRoot = findRoot(lower);
      if (upperRoot !== lowerRoot) lowerRoot.parent = upperRoot;
    }
    if (upper.end < lower.end) upperIndex++;
    else lowerIndex++;
  }
}

function findRoot(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

function isTextComponent(runs: readonly Run[]): boolean {
  const pixelCount = runs.reduce((sum, run) => sum + run.end - run.start, 0);
  const scoreSum = runs.reduce((sum, run) => sum + (run.end - run.start) * run.score, 0);
  return pixelCount >= MIN_PIXEL_COUNT && scoreSum / pixelCount >= MIN_BOX_SCORE;
}

function fitBox(runs: readonly Run[]): OrientedBox {
  const axes = { center: { x: 0, y: 0 }, angle: getPrincipalAngle(runs) };
  const endPoints = runs.flatMap(({ row, start, end }) => [
    toLocalPoint(axes, { x: start + 0.5, y: row + 0.5 }),
    toLocalPoint(axes, { x: end - 0.5, y: row + 0.5 }),
  ]);
  const core = padBox(toOrientedBox(axes, getBoundingBox(endPoints)), 0.5, 0.5);
  const offset = (UNCLIP_RATIO * core.width * core.height) / (2 * (core.width + core.height));
  return padBox(core, offset, offset);
}

/** From the component's second moments; 0 when it is not elongated. */
function getPrincipalAngle(runs: readonly Run[]): number {
  let [count, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const { row, start, end } of runs) {
    const length = end - start;
    const middle = (start + end) / 2;
    count += length;
    sumX += length * middle;
    sumY += length * row;
    sumXX += length * (middle * middle + (length * length) / 12);
    sumXY += length * middle * row;
    sumYY += length * (row * row + 1 / 12);
  }
  const varianceX = sumXX - (sumX * sumX) / count;
  const varianceY = sumYY - (sumY * sumY) / count;
  const covariance = sumXY - (sumX * sumY) / count;
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  const elongation = Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread));
  return elongation < MIN_ELONGATION ? 0 : Math.atan2(2 * covariance, varianceX - varianceY) / 2;
}
