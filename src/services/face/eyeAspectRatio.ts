import type { SkImage } from '@shopify/react-native-skia';

import type { InferenceRuntime, Tensor } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import { getDistance, multiplyMatrices, type Matrix3 } from '../imaging/geometry';
import { getTensorPoint, type EyeCorners, type FaceLandmarks } from './faceLandmarks';
import {
  createMirrorMatrix,
  createRegionMatrix,
  getAngle,
  getMidpoint,
  sampleInput,
  type InputFormat,
} from './modelInput';

export const IRIS_INPUT: InputFormat = { sideLength: 64, mean: 0, divisor: 255 };

/** Eyes with a lower aspect ratio read as closed in a single image. */
export const CLOSED_EYE_ASPECT_RATIO = 0.225;

/** The side of the model's crop, in eye widths. */
const CROP_SCALE = 2.3;

function createEyeMatrix({ left, right }: EyeCorners): Matrix3 {
  const region = {
    center: getMidpoint(left, right),
    sideLength: getDistance(left, right) * CROP_SCALE,
    angle: getAngle(left, right),
  };
  return createRegionMatrix(region, IRIS_INPUT.sideLength);
}

/** Contour points 0 and 8 are the corners; 11 and 13 on the upper lid face 3 and 5 on the lower. */
function decodeAspectRatio(eye: Tensor): number {
  function getLength(startIndex: number, endIndex: number): number {
    return getDistance(getTensorPoint(eye, startIndex), getTensorPoint(eye, endIndex));
  }
  return (getLength(11, 3) + getLength(13, 5)) / (2 * getLength(0, 8));
}

/** The height of the eye opening divided by its width, averaged over both eyes. */
export async function measureEyeAspectRatio(
  skia: SkiaApi,
  inference: InferenceRuntime,
  image: SkImage,
  { leftEye, rightEye }: FaceLandmarks,
): Promise<number> {
  // The model is trained on one eye, so the other is mirrored.
  const matrices = [
    createEyeMatrix(leftEye),
    multiplyMatrices(createMirrorMatrix(IRIS_INPUT.sideLength), createEyeMatrix(rightEye)),
  ];
  let ratioSum = 0;
  for (const matrix of matrices) {
    const input = sampleInput(skia, image, matrix, IRIS_INPUT);
    const { eye } = await inference.runModel('iris', { input });
    ratioSum += decodeAspectRatio(eye);
  }
  return ratioSum / matrices.length;
}
