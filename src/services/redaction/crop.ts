import type { SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../ports/skia';
import { getCornerSines, getSideLengths, mapQuad, shiftQuad } from '../imaging/polygon';
import {
  clampValue,
  createRectifyingMatrix,
  getBoxCorners,
  invertMatrix,
  type Matrix3,
  type Point,
  type Quad,
  type Size,
} from '../imaging/geometry';
import { drawTransformedImage, getImageSize, renderImage } from '../imaging/raster';
import { scaleToLongSide } from '../imaging/resize';

/** About 475 dpi for an ID card. */
const PAGE_LONG_SIDE = 1600;

/** A phone's main camera, as a fraction of the photo's long side (26 mm equivalent). */
const FOCAL_LENGTH_RATIO = 0.75;
const MIN_CORNER_SINE = 0.35;
const MIN_SIDE_RATIO = 0.05;

/** How a photo becomes a page: the document alone, upright and without perspective. */
export interface Crop {
  /** The page's corners in photo pixels, starting at the page's top left. */
  quad: Quad;
  size: Size;
  /** Maps photo pixels to page pixels. */
  matrix: Matrix3;
}

export interface UprightView extends Crop {
  /** Anticlockwise quarter turns. */
  turnCount: number;
}

export function getWholeImageQuad(image: SkImage): Quad {
  return getBoxCorners({ x: 0, y: 0, ...getImageSize(image) });
}

export function createCrop(quad: Quad, photoSize: Size): Crop {
  const size = scaleToLongSide(estimateDocumentSize(quad, photoSize), PAGE_LONG_SIDE);
  return { quad, size, matrix: createRectifyingMatrix(quad, size) };
}

/**
 * The document's proportions without foreshortening: the lengths of the homography's first two
 * columns in camera coordinates (Zhang and He 2007, with an assumed focal length).
 */
function estimateDocumentSize(quad: Quad, photoSize: Size): Size {
  const centeredQuad = mapQuad(quad, ({ x, y }) => ({
    x: x - photoSize.width / 2,
    y: y - photoSize.height / 2,
  }));
  const matrix = invertMatrix(createRectifyingMatrix(centeredQuad, { width: 1, height: 1 }));
  const focalLength = FOCAL_LENGTH_RATIO * Math.max(photoSize.width, photoSize.height);
  return {
    width: Math.hypot(matrix[0], matrix[3], matrix[6] * focalLength),
    height: Math.hypot(matrix[1], matrix[4], matrix[7] * focalLength),
  };
}

/** Turns the page a quarter turn clockwise. */
export function rotateQuad(quad: Quad): Quad {
  return shiftQuad(quad, 3);
}

/** The whole photo, turned by quarter turns so that the page in `quad` is nearest to upright. */
export function getUprightView(quad: Quad, photoSize: Size): UprightView {
  const topAngle = Math.atan2(quad[1].y - quad[0].y, quad[1].x - quad[0].x);
  const turnCount = (Math.round(topAngle / (Math.PI / 2)) + 4) % 4;
  const { width, height } = photoSize;
  const size = turnCount % 2 === 0 ? photoSize : { width: height, height: width };
  const photoQuad = shiftQuad(getBoxCorners({ x: 0, y: 0, width, height }), turnCount);
  return { quad: photoQuad, size, matrix: createRectifyingMatrix(photoQuad, size), turnCount };
}

/** Moves a corner, inside the photo. Returns `quad` itself if the move would fold or collapse it. */
export function moveCorner(quad: Quad, cornerIndex: number, target: Point, photoSize: Size): Quad {
  const corner = {
    x: clampValue(target.x, 0, photoSize.width),
    y: clampValue(target.y, 0, photoSize.height),
  };
  const moved = mapQuad(quad, (point, index) => (index === cornerIndex ? corner : point));
  const minSideLength = MIN_SIDE_RATIO * Math.min(photoSize.width, photoSize.height);
  const isUsable =
    getCornerSines(moved).every((sine) => sine >= MIN_CORNER_SINE) &&
    getSideLengths(moved).every((length) => length >= minSideLength);
  return isUsable ? moved : quad;
}

/** Whether two quads enclose the same pixels, in any rotation. */
export function haveSameCorners(first: Quad, second: Quad): boolean {
  return first.every(({ x, y }) => second.some((corner) => corner.x === x && corner.y === y));
}

/** The caller disposes the image. */
export function renderPage(skia: SkiaApi, photo: SkImage, crop: Crop): SkImage {
  return renderImage(skia, crop.size, (canvas) => {
    canvas.clear(skia.Color('white'));
    drawTransformedImage(canvas, photo, crop.matrix);
  });
}
