import type { SkImage } from '@shopify/react-native-skia';

import type { FramingProblem } from '../../ports/faceMatcher';
import type { SkiaApi } from '../../ports/skia';
import { getBoxCenter, getDistance, type Size } from '../imaging/geometry';
import { getImageSize, samplePixels } from '../imaging/raster';
import type { DetectedFace } from './detectFaces';
import type { FaceLandmarks } from './faceLandmarks';
import { createRegionMatrix, getMidpoint } from './modelInput';

/** Lengths are fractions of the frame's shorter side. */
export interface FramingLimits {
  minBrightness: number;
  minFaceWidth: number;
  maxFaceWidth: number;
  maxCenterOffset: number;
  /** The nose tip's sideways offset from between the eyes, as a fraction of the eyes' span. */
  maxNoseOffset: number;
}

export const INITIAL_FRAMING_LIMITS: FramingLimits = {
  minBrightness: 28,
  minFaceWidth: 0.3,
  maxFaceWidth: 0.85,
  maxCenterOffset: 0.25,
  maxNoseOffset: 0.18,
};

/** Looser, so that a face near a limit does not restart the attempt while its eyes are closed. */
export const TRACKING_FRAMING_LIMITS: FramingLimits = {
  minBrightness: 22,
  minFaceWidth: 0.24,
  maxFaceWidth: 1,
  maxCenterOffset: 0.38,
  maxNoseOffset: 0.28,
};

/** A face under this fraction of the nearest face's width is a passer-by or a picture. */
const MIN_SECOND_FACE_SCALE = 0.4;
const BRIGHTNESS_SAMPLE_SIZE: Size = { width: 16, height: 16 };
const BRIGHTNESS_CROP_SCALE = 0.7;

export function findLargestFace(faces: readonly DetectedFace[]): DetectedFace | undefined {
  return [...faces].sort((first, second) => second.box.width - first.box.width).at(0);
}

/**
 * The mean of each pixel's largest channel, 0 to 255, over the middle of `face` or else of the
 * image. The largest channel varies less with skin tone than luminance does.
 */
export function measureBrightness(skia: SkiaApi, image: SkImage, face?: DetectedFace): number {
  const box = face?.box ?? { x: 0, y: 0, ...getImageSize(image) };
  const sideLength = Math.min(box.width, box.height) * BRIGHTNESS_CROP_SCALE;
  const region = { center: getBoxCenter(box), sideLength, angle: 0 };
  const matrix = createRegionMatrix(region, BRIGHTNESS_SAMPLE_SIZE.width);
  const { data } = samplePixels(skia, image, matrix, BRIGHTNESS_SAMPLE_SIZE);
  let sum = 0;
  for (let index = 0; index < data.length; index += 4) {
    sum += Math.max(data[index], data[index + 1], data[index + 2]);
  }
  return sum / (data.length / 4);
}

/** Checks the size and position of `face`, and that no other of `faces` is close to the camera. */
export function findPlacementProblem(
  face: DetectedFace,
  faces: readonly DetectedFace[],
  frameSize: Size,
  limits: FramingLimits,
): FramingProblem | undefined {
  const shorterSide = Math.min(frameSize.width, frameSize.height);
  const faceWidth = face.box.width / shorterSide;
  const frameCenter = getBoxCenter({ x: 0, y: 0, ...frameSize });
  const centerOffset = getDistance(getBoxCenter(face.box), frameCenter) / shorterSide;
  const nearFaces = faces.filter(({ box }) => box.width >= face.box.width * MIN_SECOND_FACE_SCALE);

  if (nearFaces.length > 1) return 'multiple_faces';
  if (faceWidth < limits.minFaceWidth) return 'too_far';
  if (faceWidth > limits.maxFaceWidth) return 'too_close';
  if (centerOffset > limits.maxCenterOffset) return 'off_center';
  return undefined;
}

export function isTurnedAway(landmarks: FaceLandmarks, limits: FramingLimits): boolean {
  const { leftEye, rightEye, noseTip, region } = landmarks;
  const between = getMidpoint(leftEye.left, rightEye.right);
  const offset =
    (noseTip.x - between.x) * Math.cos(region.angle) +
    (noseTip.y - between.y) * Math.sin(region.angle);
  return Math.abs(offset) / getDistance(leftEye.left, rightEye.right) > limits.maxNoseOffset;
}
