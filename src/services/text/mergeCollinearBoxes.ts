import {
  alignBox,
  getAspectRatio,
  getLocalBounds,
  toLocalPoint,
  toOrientedBox,
  type OrientedBox,
} from './orientedBox';

/** In line heights. */
const MAX_BASELINE_OFFSET = 0.35;
const MAX_GAP = 4;
const MAX_HEIGHT_RATIO = 1.7;
const MIN_SEED_ASPECT_RATIO = 2.5;

/** Joins the pieces of each line, which the detector splits at spaces, fillers and glare. */
export function mergeCollinearBoxes(boxes: readonly OrientedBox[]): OrientedBox[] {
  const remaining = [...boxes].sort((first, second) => second.width - first.width);
  const lines: OrientedBox[] = [];
  for (let line = remaining.shift(); line; line = remaining.shift()) {
    let index = findContinuation(line, remaining);
    while (index >= 0) {
      line = joinBoxes(line, alignBox(remaining.splice(index, 1)[0], line.angle));
      index = findContinuation(line, remaining);
    }
    lines.push(line);
  }
  return lines;
}

function findContinuation(line: OrientedBox, boxes: readonly OrientedBox[]): number {
  if (getAspectRatio(line) < MIN_SEED_ASPECT_RATIO) return -1;
  return boxes.findIndex((box) => {
    const offset = toLocalPoint(line, box.center);
    if (Math.abs(offset.y) > MAX_BASELINE_OFFSET * line.height) return false;
    const { width, height } = alignBox(box, line.angle);
    const gap = Math.abs(offset.x) - (line.width + width) / 2;
    const heightRatio = Math.max(height / line.height, line.height / height);
    return gap < MAX_GAP * line.height && heightRatio < MAX_HEIGHT_RATIO;
  });
}

/** The joined line runs through both centres when they are far enough apart to give a direction. */
function joinBoxes(line: OrientedBox, piece: OrientedBox): OrientedBox {
  const offset = toLocalPoint(line, piece.center);
  const isApart = Math.abs(offset.x) > line.width / 2;
  const angle = line.angle + (isApart ? Math.atan(offset.y / offset.x) : 0);
  const { x, width } = getLocalBounds({ center: line.center, angle }, [line, piece]);
  const height =
    (line.height * line.width + piece.height * piece.width) / (line.width + piece.width);
  return toOrientedBox({ center: line.center, angle }, { x, y: -height / 2, width, height });
}
