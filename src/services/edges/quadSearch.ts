import type { Point, Size } from '../imaging/geometry';
import { getAngleDifference } from './edgeMap';
import { getPositionOnLine, intersectLines } from './line';
import { getSupport, type SupportedLine } from './lineSupport';

const MAX_OPPOSITE_ANGLE = 28;
const MIN_CORNER_ANGLE = 58;
/** Lengths are in pixels of the thumbnail. */
const MIN_SIDE_LENGTH = 36;
const MAX_CORNER_OVERHANG = 6;
/** A rounded corner leaves this much of each end of a side without an edge. */
const CORNER_RATIO = 0.05;
const OVERSHOOT_LENGTH = 12;
const OVERSHOOT_PENALTY = 1;
const MIN_SIDE_COVERAGE = 0.4;
/** The coverage at which a side adds nothing to the score. Gravel and grass reach about this. */
const NEUTRAL_COVERAGE = 0.6;
/** From a passport page (1.42) to an ID card (1.59), with room for perspective. */
const MIN_ASPECT_RATIO = 1.3;
const MAX_ASPECT_RATIO = 1.75;
const ASPECT_RATIO_FALLOFF = 0.25;

/** The part of a line between two others. */
interface Side {
  length: number;
  support: number;
  score: number;
}

export interface QuadCandidate {
  /** In order around the quad. */
  lines: SupportedLine[];
  score: number;
  /** The fraction of the perimeter that lies on an edge. */
  coverage: number;
}

/** Per pair of lines, the position on the first of their corner; undefined if they form none. */
export type CornerTable = (number | undefined)[][];

export function createCornerTable(lines: readonly SupportedLine[], size: Size): CornerTable {
  return lines.map((line) =>
    lines.map((other) => {
      if (getAngleDifference(line.angle, other.angle) < MIN_CORNER_ANGLE) return undefined;
      const corner = intersectLines(line, other);
      return isNearImage(corner, size) ? getPositionOnLine(line, corner) : undefined;
    }),
  );
}

function isNearImage({ x, y }: Point, { width, height }: Size): boolean {
  return Math.min(x, y, width - x, height - y) >= -MAX_CORNER_OVERHANG;
}

/** Undefined unless the line has a plausible edge between the two corners. */
function measureSide(line: SupportedLine, first?: number, second?: number): Side | undefined {
  if (first === undefined || second === undefined) return undefined;
  const start = first < second ? first : second;
  const end = first < second ? second : first;
  const length = end - start;
  if (length < MIN_SIDE_LENGTH) return undefined;
  const inset = CORNER_RATIO * length;
  const support = getSupport(line, start + inset, end - inset) / (1 - 2 * CORNER_RATIO);
  if (support < MIN_SIDE_COVERAGE * length) return undefined;
  // A document's edge ends at its corners; a tile joint or a table edge carries on.
  const overshoot =
    getSupport(line, start - OVERSHOOT_LENGTH, start) +
    getSupport(line, end, end + OVERSHOOT_LENGTH);
  const score = support - NEUTRAL_COVERAGE * length - OVERSHOOT_PENALTY * overshoot;
  return { length, support, score };
}

/** The best quad in which the line at `topIndex` comes first in `lines`. */
export function findBestQuad(
  lines: readonly SupportedLine[],
  corners: CornerTable,
  topIndex: number,
): QuadCandidate | undefined {
  let best: QuadCandidate | undefined;
  for (let bottomIndex = topIndex + 1; bottomIndex < lines.length; bottomIndex++) {
    const angle = getAngleDifference(lines[topIndex].angle, lines[bottomIndex].angle);
    if (angle > MAX_OPPOSITE_ANGLE) continue;
    for (const candidate of listQuads(lines, corners, topIndex, bottomIndex)) {
      if (!best || candidate.score > best.score) best = candidate;
    }
  }
  return best;
}

function listQuads(
  lines: readonly SupportedLine[],
  corners: CornerTable,
  topIndex: number,
  bottomIndex: number,
): QuadCandidate[] {
  const crossings = lines.flatMap((line, index) => {
    if (index <= topIndex) return [];
    const side = measureSide(line, corners[index][topIndex], corners[index][bottomIndex]);
    return side ? [{ index, side }] : [];
  });
  const measureBetween = (index: number, leftIndex: number, rightIndex: number): Side | undefined =>
    measureSide(lines[index], corners[index][leftIndex], corners[index][rightIndex]);

  const candidates: QuadCandidate[] = [];
  crossings.forEach((left, order) => {
    for (const right of crossings.slice(order + 1)) {
      const angle = getAngleDifference(lines[left.index].angle, lines[right.index].angle);
      if (angle > MAX_OPPOSITE_ANGLE) continue;
      const top = measureBetween(topIndex, left.index, right.index);
      const bottom = top && measureBetween(bottomIndex, left.index, right.index);
      if (!top || !bottom) continue;
      candidates.push({
        lines: [lines[topIndex], lines[right.index], lines[bottomIndex], lines[left.index]],
        ...scoreSides(top, right.side, bottom, left.side),
      });
    }
  });
  return candidates;
}

function scoreSides(
  top: Side,
  right: Side,
  bottom: Side,
  left: Side,
): Omit<QuadCandidate, 'lines'> {
  const widthSum = top.length + bottom.length;
  const heightSum = left.length + right.length;
  const aspectRatio = Math.max(widthSum / heightSum, heightSum / widthSum);
  const excess = Math.max(0, MIN_ASPECT_RATIO - aspectRatio, aspectRatio - MAX_ASPECT_RATIO);
  const aspectWeight = Math.exp(-((excess / ASPECT_RATIO_FALLOFF) ** 2));
  return {
    score: aspectWeight * (top.score + right.score + bottom.score + left.score),
    coverage:
      (top.support + right.support + bottom.support + left.support) / (widthSum + heightSum),
  };
}
