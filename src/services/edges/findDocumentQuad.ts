import { getBoxCorners, getDistance, type Quad, type Size } from '../imaging/geometry';
import type { RgbaPixels } from '../imaging/raster';
import { createEdgeMap, type EdgeMap } from './edgeMap';
import {
  CHANNEL_WEIGHTS,
  createGradients,
  extractChannel,
  mergeChannelGradients,
} from './gradients';
import { addVotes, createAccumulator, findPeaks, selectLines } from './houghTransform';
import { getPositionOnLine, getVisibleRange, intersectLines, type Line } from './line';
import { measureSupport, refineLine, type SupportedLine } from './lineSupport';
import { getCornerSines, isInsideQuad, mapQuad, shiftQuad } from '../imaging/polygon';
import { createCornerTable, findBestQuad, type QuadCandidate } from './quadSearch';

/** The long side, in pixels, for which the search's lengths are chosen. */
export const THUMBNAIL_LONG_SIDE = 256;

const VOTERS_PER_STEP = 4000;
const MIN_COVERAGE = 0.6;
const MIN_SCORE = 10;
const SHARED_CORNER_DISTANCE = 7;

/** A computation that yields wherever its caller may pause it. */
type Steps<Result> = Generator<void, Result, void>;

/** Finds a document's outline in a thumbnail: the four straight edges that best enclose one. */
export function* findDocumentQuad(thumbnail: RgbaPixels): Steps<Quad | undefined> {
  const edgeMap = yield* findEdges(thumbnail);
  const lines = yield* findLines(thumbnail, edgeMap);
  yield;
  const corners = createCornerTable(lines, edgeMap);
  let best: QuadCandidate | undefined;
  for (let index = 0; index < lines.length; index++) {
    yield;
    const candidate = findBestQuad(lines, corners, index);
    if (candidate && (!best || candidate.score > best.score)) best = candidate;
  }
  if (!best || best.coverage < MIN_COVERAGE || best.score < MIN_SCORE) return undefined;
  const quad = orderCorners(getCorners(refineSides(edgeMap, best.lines)));
  return isPlausibleDocument(quad, thumbnail) ? quad : undefined;
}

function* findEdges(thumbnail: RgbaPixels): Steps<EdgeMap> {
  const gradients = createGradients(thumbnail);
  for (const weights of CHANNEL_WEIGHTS) {
    const channel = extractChannel(thumbnail, weights);
    yield;
    mergeChannelGradients(gradients, channel);
    yield;
  }
  return createEdgeMap(gradients);
}

function* findLines(thumbnail: RgbaPixels, edgeMap: EdgeMap): Steps<SupportedLine[]> {
  const accumulator = createAccumulator(edgeMap);
  for (let start = 0; start < edgeMap.indices.length; start += VOTERS_PER_STEP) {
    yield;
    addVotes(accumulator, edgeMap, edgeMap.indices.slice(start, start + VOTERS_PER_STEP));
  }
  yield;
  const peaks = findPeaks(accumulator);
  yield;
  const lines: SupportedLine[] = [];
  for (const line of selectLines(peaks, accumulator, edgeMap)) {
    yield;
    const refined = refineLine(edgeMap, line, getVisibleRange(line, edgeMap));
    lines.push(measureSupport(thumbnail, edgeMap, refined));
  }
  return lines;
}

function getCorners([top, right, bottom, left]: readonly Line[]): Quad {
  return [
    intersectLines(left, top),
    intersectLines(top, right),
    intersectLines(right, bottom),
    intersectLines(bottom, left),
  ];
}

function refineSides(edgeMap: EdgeMap, sides: readonly Line[]): Line[] {
  const corners = getCorners(sides);
  return sides.map((side, index) => {
    const first = getPositionOnLine(side, corners[index]);
    const second = getPositionOnLine(side, corners[(index + 1) % 4]);
    return refineLine(edgeMap, side, [Math.min(first, second), Math.max(first, second)]);
  });
}

/** Clockwise from the top left, moved from pixel centres to pixel edges. */
function orderCorners(quad: Quad): Quad {
  const isClockwise = getCornerSines(quad)[0] > 0;
  const clockwise = mapQuad(quad, (_, index) => {
    const { x, y } = quad[isClockwise ? index : 3 - index];
    return { x: x + 0.5, y: y + 0.5 };
  });
  const rightwardRatios = clockwise.map((corner, index) => {
    const next = clockwise[(index + 1) % 4];
    return (next.x - corner.x) / Math.hypot(next.x - corner.x, next.y - corner.y);
  });
  return shiftQuad(clockwise, rightwardRatios.indexOf(Math.max(...rightwardRatios)));
}

/**
 * In a scan that is already cropped, the best quad is a part of the document: the portrait, which is
 * off centre, or a band or one of two cards, which shares corners with the image.
 */
function isPlausibleDocument(quad: Quad, { width, height }: Size): boolean {
  const imageCorners = getBoxCorners({ x: 0, y: 0, width, height });
  const sharedCorners = quad.filter(
    (corner, index) => getDistance(corner, imageCorners[index]) <= SHARED_CORNER_DISTANCE,
  );
  return (
    getCornerSines(quad).every((sine) => sine > 0) &&
    isInsideQuad({ x: width / 2, y: height / 2 }, quad) &&
    sharedCorners.length < 2
  );
}
