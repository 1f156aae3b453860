import {
  clampValue,
  getBoundingBox,
  getBoxCenter,
  getBoxCorners,
  getDistance,
  type Box,
  type Point,
  type Size,
} from '../imaging/geometry';
import type { ProjectedRegion } from './region';

/** In page pixels, as is everything here. */
const MIN_BOX_SIDE = 20;

/** `start` is where the finger went down. */
export type BoxDrag =
  | { kind: 'draw'; start: Point }
  | { kind: 'move'; start: Point; box: Box }
  | { kind: 'resize'; start: Point; corner: Point; anchor: Point };

function getDistanceToBox({ x, y }: Point, box: Box): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}

export function findNearestIndex(points: readonly Point[], target: Point): number {
  const distances = points.map((point) => getDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

/** What a tap at `point` hits. A black box covers what is under it, and a drawn box is on top. */
export function findRegionAt(
  regions: readonly ProjectedRegion[],
  point: Point,
  tolerance: number,
): ProjectedRegion | undefined {
  const hidden = regions.filter((region) => region.isHidden);
  const drawn = hidden.filter((region) => region.label === 'drawn');
  return (
    findNearestRegion(drawn, point, 0) ??
    findNearestRegion(hidden, point, 0) ??
    findNearestRegion(regions, point, tolerance)
  );
}

/** The smallest region under `point`, or else the nearest one within `tolerance`. */
function findNearestRegion(
  regions: readonly ProjectedRegion[],
  point: Point,
  tolerance: number,
): ProjectedRegion | undefined {
  return regions
    .map((region) => ({ region, distance: getDistanceToBox(point, region.box) }))
    .filter(({ distance }) => distance <= tolerance)
    .sort((a, b) => a.distance - b.distance || getArea(a.region.box) - getArea(b.region.box))[0]
    ?.region;
}

function getArea({ width, height }: Box): number {
  return width * height;
}

/** A drag from a corner of `selectedBox` resizes it, one from its body moves it, any other draws. */
export function startBoxDrag(
  start: Point,
  selectedBox: Box | undefined,
  tolerance: number,
): BoxDrag {
  if (!selectedBox) return { kind: 'draw', start };
  const corners = getBoxCorners(selectedBox);
  const cornerIndex = findNearestIndex(corners, start);
  const corner = corners[cornerIndex];
  // On a small box the tolerance around the corners would leave no area from which to move it.
  const centerDistance = getDistance(start, getBoxCenter(selectedBox));
  if (getDistance(start, corner) <= Math.min(tolerance, centerDistance)) {
    return { kind: 'resize', start, corner, anchor: corners[(cornerIndex + 2) % 4] };
  }
  const isOnBox = getDistanceToBox(start, selectedBox) <= tolerance / 2;
  return isOnBox ? { kind: 'move', start, box: selectedBox } : { kind: 'draw', start };
}

export function getDraggedBox(drag: BoxDrag, point: Point, pageSize: Size): Box {
  const shift = ({ x, y }: Point): Point => ({
    x: x + point.x - drag.start.x,
    y: y + point.y - drag.start.y,
  });
  if (drag.kind === 'move') return fitBoxToPage({ ...drag.box, ...shift(drag.box) }, pageSize);
  const corners = drag.kind === 'draw' ? [drag.start, point] : [drag.anchor, shift(drag.corner)];
  const cornersOnPage = corners.map(({ x, y }) => ({
    x: clampValue(x, 0, pageSize.width),
    y: clampValue(y, 0, pageSize.height),
  }));
  return fitBoxToPage(getBoundingBox(cornersOnPage), pageSize);
}

/** Gives `box` the minimum size around its centre, and moves it on to the page. */
export function fitBoxToPage(box: Box, pageSize: Size): Box {
  const center = getBoxCenter(box);
  const width = clampValue(box.width, MIN_BOX_SIDE, pageSize.width);
  const height = clampValue(box.height, MIN_BOX_SIDE, pageSize.height);
  return {
    x: clampValue(center.x - width / 2, 0, pageSize.width - width),
    y: clampValue(center.y - height / 2, 0, pageSize.height - height),
    width,
    height,
  };
}
