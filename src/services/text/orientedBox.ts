import {
  getBoundingBox,
  getBoxCenter,
  getBoxCorners,
  type Box,
  type Point,
  type Quad,
  type Size,
} from '../imaging/geometry';

/** A coordinate system whose x axis is `angle` radians clockwise from the image's. */
export interface Axes {
  center: Point;
  angle: number;
}

/** A rotated rectangle. For text, `width` runs in the reading direction. */
export interface OrientedBox extends Axes, Size {}

export function toLocalPoint({ center, angle }: Axes, point: Point): Point {
  const [x, y] = [point.x - center.x, point.y - center.y];
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine + y * sine, y: y * cosine - x * sine };
}

export function toImagePoint({ center, angle }: Axes, { x, y }: Point): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine };
}

/** Places `box`, given in the coordinates of `axes`, in the image. */
export function toOrientedBox(axes: Axes, box: Box): OrientedBox {
  const center = toImagePoint(axes, getBoxCenter(box));
  return { center, angle: axes.angle, width: box.width, height: box.height };
}

export function getOrientedCorners(box: OrientedBox): Quad {
  const { width, height } = box;
  const [p0, p1, p2, p3] = getBoxCorners({ x: -width / 2, y: -height / 2, width, height }).map(
    (corner) => toImagePoint(box, corner),
  );
  return [p0, p1, p2, p3];
}

/** The bounding box of `boxes` in the coordinates of `axes`. */
export function getLocalBounds(axes: Axes, boxes: readonly OrientedBox[]): Box {
  return getBoundingBox(
    boxes.flatMap(getOrientedCorners).map((point) => toLocalPoint(axes, point)),
  );
}

/** The smallest box at `angle` that contains `boxes`. */
export function encloseBoxes(boxes: readonly OrientedBox[], angle: number): OrientedBox {
  const axes = { center: boxes[0].center, angle };
  return toOrientedBox(axes, getLocalBounds(axes, boxes));
}

/** Adds `paddingX` to each end of `box` and `paddingY` above and below it. */
export function padBox(box: OrientedBox, paddingX: number, paddingY: number): OrientedBox {
  return { ...box, width: box.width + 2 * paddingX, height: box.height + 2 * paddingY };
}

/** The same area, with the reading direction along whichever side is nearest to `angle`. */
export function alignBox(box: OrientedBox, angle: number): OrientedBox {
  const quarterTurnCount = Math.round((angle - box.angle) / (Math.PI / 2));
  const aligned = { ...box, angle: box.angle + (quarterTurnCount * Math.PI) / 2 };
  return quarterTurnCount % 2 === 0
    ? aligned
    : { ...aligned, width: box.height, height: box.width };
}

export function reverseBox(box: OrientedBox): OrientedBox {
  return { ...box, angle: box.angle + Math.PI };
}

export function getAspectRatio({ width, height }: Size): number {
  return width / height;
}

/** The acute angle between two boxes' directions, in radians. */
export function getSkewAngle(first: Axes, second: Axes): number {
  return Math.asin(Math.abs(Math.sin(first.angle - second.angle)));
}

/** The direction of most of the text, up to a half turn. Long boxes weigh most. */
export function getDominantAngle(boxes: readonly OrientedBox[]): number {
  let [x, y] = [0, 0];
  for (const { width, height, angle } of boxes) {
    x += (width - height) ** 2 * Math.cos(2 * angle);
    y += (width - height) ** 2 * Math.sin(2 * angle);
  }
  return Math.atan2(y, x) / 2;
}

export function createImageBox(size: Size): OrientedBox {
  return { ...size, center: { x: size.width / 2, y: size.height / 2 }, angle: 0 };
}
