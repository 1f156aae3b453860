import type { SkImage } from '@shopify/react-native-skia';

import type { InferenceRuntime, Tensor } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import { multiplyMatrices, type Matrix3, type Point } from '../imaging/geometry';
import type { FaceLandmarks } from './faceLandmarks';
import { createMirrorMatrix, getMidpoint, sampleInput, type InputFormat } from './modelInput';
import { getMean } from '../statistics';

/** A unit vector. */
export type FaceEmbedding = readonly number[];

export const EMBEDDING_INPUT: InputFormat = { sideLength: 112, mean: 127.5, divisor: 128 };

/** Where the eyes, nose tip and mouth corners lie in the model's training crops (ArcFace). */
const TEMPLATE_POINTS: readonly Point[] = [
  { x: 38.2946, y: 51.6963 },
  { x: 73.5318, y: 51.5014 },
  { x: 56.0252, y: 71.7366 },
  { x: 41.5493, y: 92.3655 },
  { x: 70.7299, y: 92.2041 },
];

function getCentroid(points: readonly Point[]): Point {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

/** The rotation, uniform scale and translation that best map `sources` on to `targets`. */
export function fitSimilarityMatrix(sources: readonly Point[], targets: readonly Point[]): Matrix3 {
  const sourceCentroid = getCentroid(sources);
  const targetCentroid = getCentroid(targets);
  let dotSum = 0;
  let crossSum = 0;
  let squaredLengthSum = 0;
  sources.forEach((source, index) => {
    const sourceX = source.x - sourceCentroid.x;
    const sourceY = source.y - sourceCentroid.y;
    const targetX = targets[index].x - targetCentroid.x;
    const targetY = targets[index].y - targetCentroid.y;
    dotSum += sourceX * targetX + sourceY * targetY;
    crossSum += sourceX * targetY - sourceY * targetX;
    squaredLengthSum += sourceX * sourceX + sourceY * sourceY;
  });
  const cosine = dotSum / squaredLengthSum;
  const sine = crossSum / squaredLengthSum;
  // prettier-ignore
  return [
    cosine, -sine, targetCentroid.x - cosine * sourceCentroid.x + sine * sourceCentroid.y,
    sine, cosine, targetCentroid.y - sine * sourceCentroid.x - cosine * sourceCentroid.y,
    0, 0, 1,
  ];
}

function createAlignmentMatrix(landmarks: FaceLandmarks): Matrix3 {
  const { leftEye, rightEye, noseTip, leftMouthCorner, rightMouthCorner } = landmarks;
  const points = [
    getMidpoint(leftEye.left, leftEye.right),
    getMidpoint(rightEye.left, rightEye.right),
    noseTip,
    leftMouthCorner,
    rightMouthCorner,
  ];
  return fitSimilarityMatrix(points, TEMPLATE_POINTS);
}

export function getCosineSimilarity(first: FaceEmbedding, second: FaceEmbedding): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

export function normalizeEmbedding(vector: readonly number[]): FaceEmbedding {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

/** Averages the model's outputs for the aligned face and for its mirror image. */
export async function computeEmbedding(
  skia: SkiaApi,
  inference: InferenceRuntime,
  image: SkImage,
  landmarks: FaceLandmarks,
): Promise<FaceEmbedding> {
  async function embedCrop(matrix: Matrix3): Promise<Tensor['data']> {
    const input = sampleInput(skia, image, matrix, EMBEDDING_INPUT);
    return (await inference.runModel('face_embedding', { input })).embedding.data;
  }

  const alignment = createAlignmentMatrix(landmarks);
  const direct = await embedCrop(alignment);
  const mirrored = await embedCrop(
    multiplyMatrices(createMirrorMatrix(EMBEDDING_INPUT.sideLength), alignment),
  );
  return normalizeEmbedding(Array.from(direct, (value, index) => value + mirrored[index]));
}
