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

/** In page pixels, as is everything here. */
const MIN_BOX_SIDE = 20;

/** `grip` is where the finger went down. */
export type BoxDrag =
  | { kind: 'draw'; grip: Point }
  | { kind: 'move'; grip: Point; box: Box }
  | { kind: 'resize'; grip: Point; corner: Point; anchor: Point };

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

/** The smallest item under `point`, or else the nearest one within `reach`. */
export function findItemAt<Item extends { box: Box }>(
  items: readonly Item[],
  point: Point,
  reach: number,
): Item | undefined {
  return items
    .map((item) => ({ item, distance: getDistanceToBox(point, item.box) }))
    .filter(({ distance }) => distance <= reach)
    .sort((a, b) => a.distance - b.distance || getArea(a.item.box) - getArea(b.item.box))[0]?.item;
}

function getArea({ width, height }: Box): number {
  return width * height;
}

/** A drag from a corner of `selectedBox` resizes it, one from its body moves it, any other draws. */
export function startBoxDrag(grip: Point, selectedBox: Box | undefined, reach: number): BoxDrag {
  if (!selectedBox) return { kind: 'draw', grip };
  const corners = getBoxCorners(selectedBox);
  const cornerIndex = findNearestIndex(corners, grip);
  const corner = corners[cornerIndex];
  // On a small box the corners' reach would leave nowhere to move it from.
  const centerDistance = getDistance(grip, getBoxCenter(selectedBox));
  if (getDistance(grip, corner) <= Math.min(reach, centerDistance)) {
    return { kind: 'resize', grip, corner, anchor: corners[(cornerIndex + 2) % 4] };
  }
  const isOnBox = getDistanceToBox(grip, selectedBox) <= reach / 2;
  return isOnBox ? { kind: 'move', grip, box: selectedBox } : { kind: 'draw', grip };
}

export function getDraggedBox(drag: BoxDrag, point: Point, pageSize: Size): Box {
  const shift = ({ x, y }: Point): Point => ({
    x: x + point.x - drag.grip.x,
    y: y + point.y - drag.grip.y,
  });
  if (drag.kind === 'move') return fitBoxToPage({ ...drag.box, ...shift(drag.box) }, pageSize);
  const corners = drag.kind === 'draw' ? [drag.grip, point] : [drag.anchor, shift(drag.corner)];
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
