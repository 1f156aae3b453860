import type { Point } from '../../services/imaging/geometry';

/** A closed SVG path through `points`. */
export function createPolygonPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}
