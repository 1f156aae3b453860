export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle; `x` and `y` are its top left corner. */
export interface Box extends Point, Size {}

/** Top left, top right, bottom right, bottom left. */
export type Quad = readonly [Point, Point, Point, Point];

/** A row-major 3×3 matrix, as Skia takes it. */
export type Matrix3 = readonly number[];

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getBoundingBox(points: readonly Point[]): Box {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getBoxCorners({ x, y, width, height }: Box): Quad {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getBoxCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getIntersectionArea(first: Box, second: Box): number {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = right - Math.max(first.x, second.x);
  const height = bottom - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function transformPoint(matrix: Matrix3, { x, y }: Point): Point {
  const weight = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / weight,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / weight,
  };
}

/** The result applies `inner` first. */
export function multiplyMatrices(outer: Matrix3, inner: Matrix3): Matrix3 {
  return Array.from({ length: 9 }, (_, index) => {
    const row = index - (index % 3);
    const column = index % 3;
    return (
      outer[row] * inner[column] +
      outer[row + 1] * inner[column + 3] +
      outer[row + 2] * inner[column + 6]
    );
  });
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]: Matrix3): Matrix3 {
  // prettier-ignore
  const adjugate = [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

export function createScaleMatrix(scaleX: number, scaleY: number = scaleX): Matrix3 {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

/** The homography that maps the unit square on to `quad` (Heckbert 1989, section 2.2.3). */
function createUnitSquareMatrix([p0, p1, p2, p3]: Quad): Matrix3 {
  const sumX = p0.x - p1.x + p2.x - p3.x;
  const sumY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (sumX * (p3.y - p2.y) - (p3.x - p2.x) * sumY) / determinant;
  const h = ((p1.x - p2.x) * sumY - sumX * (p1.y - p2.y)) / determinant;
  // prettier-ignore
  return [
    p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x,
    p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y,
    g, h, 1,
  ];
}

/** The homography that maps `quad` on to a rectangle of `size` at the origin. */
export function createRectifyingMatrix(quad: Quad, size: Size): Matrix3 {
  return multiplyMatrices(
    createScaleMatrix(size.width, size.height),
    invertMatrix(createUnitSquareMatrix(quad)),
  );
}
