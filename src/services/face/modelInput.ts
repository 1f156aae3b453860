import type { SkImage } from '@shopify/react-native-skia';

import type { Tensor } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import type { Matrix3, Point } from '../imaging/geometry';
import { samplePixels, type RgbaPixels } from '../imaging/raster';

/** A square of an image, rotated clockwise by `angle` radians about its centre. */
export interface SquareRegion {
  center: Point;
  sideLength: number;
  angle: number;
}

/** The size of a model's square input and its normalisation, `(byte - mean) / divisor`. */
export interface InputFormat {
  sideLength: number;
  mean: number;
  divisor: number;
}

/** The clockwise angle of the line from `start` to `end`, in radians. */
export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Maps `region` on to an upright square of `sideLength` pixels at the origin. */
export function createRegionMatrix(region: SquareRegion, sideLength: number): Matrix3 {
  const scale = sideLength / region.sideLength;
  const cosine = Math.cos(region.angle) * scale;
  const sine = Math.sin(region.angle) * scale;
  const { x, y } = region.center;
  // prettier-ignore
  return [
    cosine, sine, sideLength / 2 - cosine * x - sine * y,
    -sine, cosine, sideLength / 2 + sine * x - cosine * y,
    0, 0, 1,
  ];
}

/** Reflects a square of `sideLength` pixels about its vertical axis. */
export function createMirrorMatrix(sideLength: number): Matrix3 {
  return [-1, 0, sideLength, 0, 1, 0, 0, 0, 1];
}

/** Converts RGBA bytes to a normalised [1, height, width, 3] tensor. */
export function createRgbTensor(pixels: RgbaPixels, { mean, divisor }: InputFormat): Tensor {
  const source = pixels.data;
  const sourceLength = source.length;
  const data = new Float32Array((sourceLength / 4) * 3);
  for (let sourceIndex = 0, index = 0; sourceIndex < sourceLength; sourceIndex += 4, index += 3) {
    data[index] = (source[sourceIndex] - mean) / divisor;
    data[index + 1] = (source[sourceIndex + 1] - mean) / divisor;
    data[index + 2] = (source[sourceIndex + 2] - mean) / divisor;
  }
  return { data, dims: [1, pixels.height, pixels.width, 3] };
}

/** The input tensor for the part of `image` that `matrix` maps on to the model's square. */
export function sampleInput(
  skia: SkiaApi,
  image: SkImage,
  matrix: Matrix3,
  format: InputFormat,
): Tensor {
  const size = { width: format.sideLength, height: format.sideLength };
  return createRgbTensor(samplePixels(skia, image, matrix, size), format);
}
