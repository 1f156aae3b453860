import { getDistance, type Point, type Quad } from './geometry';

/** Positive when `point` is to the right of the line from `start` to `end`, with y pointing down. */
function getCrossProduct(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
  const [first, second, third, fourth] = quad.map(mapCorner);
  return [first, second, third, fourth];
}

/** The same corners, starting at `firstIndex`. */
export function shiftQuad(quad: Quad, firstIndex: number): Quad {
  return mapQuad(quad, (_, index) => quad[(index + firstIndex) % 4]);
}

/** Top, right, bottom, left. */
export function getSideLengths(quad: Quad): number[] {
  return quad.map((corner, index) => getDistance(corner, quad[(index + 1) % 4]));
}

export function getPolygonArea(points: readonly Point[]): number {
  let doubleArea = 0;
  for (let index = 2; index < points.length; index++) {
    doubleArea += getCrossProduct(points[0], points[index - 1], points[index]);
  }
  return Math.abs(doubleArea) / 2;
}

/** The sine of the interior angle at each corner: all positive for a convex, clockwise quad. */
export function getCornerSines(quad: Quad): number[] {
  return quad.map((corner, index) => {
    const previous = quad[(index + 3) % 4];
    const next = quad[(index + 1) % 4];
    const lengthProduct = getDistance(previous, corner) * getDistance(corner, next);
    return getCrossProduct(previous, corner, next) / lengthProduct;
  });
}

export function isInsideQuad(point: Point, quad: Quad): boolean {
  return quad.every((corner, index) => getCrossProduct(corner, quad[(index + 1) % 4], point) >= 0);
}

/** The part of `points` inside a convex, clockwise `quad` (Sutherland–Hodgman). */
export function clipPolygon(points: readonly Point[], quad: Quad): readonly Point[] {
  return quad.reduce(
    (remaining, corner, index) => clipToHalfPlane(remaining, corner, quad[(index + 1) % 4]),
    points,
  );
}

function clipToHalfPlane(points: readonly Point[], start: Point, end: Point): Point[] {
  return points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    const offset = getCrossProduct(start, end, point);
    const nextOffset = getCrossProduct(start, end, next);
    const kept = offset >= 0 ? [point] : [];
    if (offset >= 0 === nextOffset >= 0) return kept;
    const ratio = offset / (offset - nextOffset);
    const crossing = {
      x: point.x + ratio * (next.x - point.x),
      y: point.y + ratio * (next.y - point.y),
    };
    return [...kept, crossing];
  });
}
