import type { SkImage } from '@shopify/react-native-skia';

import type { InferenceRuntime, Tensor } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import {
  getBoxCenter,
  getIntersectionArea,
  invertMatrix,
  transformPoint,
  type Box,
  type Matrix3,
  type Point,
} from '../imaging/geometry';
import { getImageSize } from '../imaging/raster';
import { createRegionMatrix, getAngle, sampleInput, type InputFormat } from './modelInput';

export interface DetectedFace {
  /** A square from the eyebrows to the chin, in image pixels. It can extend past the image. */
  box: Box;
  /** 0.5 to 1. */
  score: number;
  /** The clockwise angle of the line between the eyes, in radians. */
  rollAngle: number;
}

export const DETECTION_INPUT: InputFormat = { sideLength: 128, mean: 127.5, divisor: 127.5 };

const VALUES_PER_ANCHOR = 16;
const MAX_INTERSECTION_OVER_UNION = 0.3;
const ANCHOR_LAYERS = [
  { gridSize: 16, anchorsPerCell: 2 },
  { gridSize: 8, anchorsPerCell: 6 },
];

const anchorCenters: Point[] = ANCHOR_LAYERS.flatMap(({ gridSize, anchorsPerCell }) =>
  Array.from({ length: gridSize * gridSize * anchorsPerCell }, (_, anchorIndex) => {
    const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
    const stride = DETECTION_INPUT.sideLength / gridSize;
    return {
      x: ((cellIndex % gridSize) + 0.5) * stride,
      y: (Math.floor(cellIndex / gridSize) + 0.5) * stride,
    };
  }),
);

/** An anchor's values are the box centre, the box size and six key points, eyes first. */
function decodeAnchor(
  regressors: Tensor,
  anchorIndex: number,
  logit: number,
  inputToImage: Matrix3,
): DetectedFace {
  const offset = anchorIndex * VALUES_PER_ANCHOR;
  const [centerX, centerY, width, height, firstEyeX, firstEyeY, secondEyeX, secondEyeY] =
    regressors.data.subarray(offset, offset + VALUES_PER_ANCHOR);
  const anchor = anchorCenters[anchorIndex];
  const topLeft = transformPoint(inputToImage, {
    x: anchor.x + centerX - width / 2,
    y: anchor.y + centerY - height / 2,
  });
  const scale = inputToImage[0];
  return {
    box: { ...topLeft, width: width * scale, height: height * scale },
    score: 1 / (1 + Math.exp(-logit)),
    rollAngle: getAngle({ x: firstEyeX, y: firstEyeY }, { x: secondEyeX, y: secondEyeY }),
  };
}

function getIntersectionOverUnion(first: Box, second: Box): number {
  const intersection = getIntersectionArea(first, second);
  return intersection / (first.width * first.height + second.width * second.height - intersection);
}

/** Non-maximum suppression. The result is in descending order of score. */
export function suppressOverlappingFaces(candidates: readonly DetectedFace[]): DetectedFace[] {
  const faces: DetectedFace[] = [];
  for (const candidate of [...candidates].sort((first, second) => second.score - first.score)) {
    const isDistinct = faces.every(
      (face) => getIntersectionOverUnion(face.box, candidate.box) <= MAX_INTERSECTION_OVER_UNION,
    );
    if (isDistinct) faces.push(candidate);
  }
  return faces;
}

/** Converts BlazeFace's outputs to faces in image pixels. */
export function decodeDetections(
  { regressors, scores }: Record<string, Tensor>,
  inputToImage: Matrix3,
): DetectedFace[] {
  const candidates: DetectedFace[] = [];
  scores.data.forEach((logit, anchorIndex) => {
    if (logit >= 0) candidates.push(decodeAnchor(regressors, anchorIndex, logit, inputToImage));
  });
  return suppressOverlappingFaces(candidates);
}

/**
 * Finds the roughly upright faces in `searchBox`, highest score first. The detector sees 128
 * pixels across the longer side of `searchBox`, so it misses a face under about a tenth of that side.
 */
export async function detectFaces(
  skia: SkiaApi,
  inference: InferenceRuntime,
  image: SkImage,
  searchBox: Box = { x: 0, y: 0, ...getImageSize(image) },
): Promise<DetectedFace[]> {
  const sideLength = Math.max(searchBox.width, searchBox.height);
  const matrix = createRegionMatrix(
    { center: getBoxCenter(searchBox), sideLength, angle: 0 },
    DETECTION_INPUT.sideLength,
  );
  const input = sampleInput(skia, image, matrix, DETECTION_INPUT);
  const outputs = await inference.runModel('face_detection', { input });
  return decodeDetections(outputs, invertMatrix(matrix));
}
