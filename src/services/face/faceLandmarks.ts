import type { SkImage } from '@shopify/react-native-skia';

import type { InferenceRuntime, Tensor } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import {
  getBoundingBox,
  getBoxCenter,
  getDistance,
  invertMatrix,
  transformPoint,
  type Matrix3,
  type Point,
} from '../imaging/geometry';
import type { DetectedFace } from './detectFaces';
import {
  createRegionMatrix,
  getAngle,
  getMidpoint,
  sampleInput,
  type InputFormat,
  type SquareRegion,
} from './modelInput';

/** An eye's corners, as they appear in the image. */
export interface EyeCorners {
  left: Point;
  right: Point;
}

/** Points in image pixels. Left and right are those of the image, not of the person. */
export interface FaceLandmarks {
  leftEye: EyeCorners;
  rightEye: EyeCorners;
  noseTip: Point;
  leftMouthCorner: Point;
  rightMouthCorner: Point;
  /** A square around the whole mesh, aligned with the eyes. */
  region: SquareRegion;
}

export const LANDMARK_INPUT: InputFormat = { sideLength: 192, mean: 0, divisor: 255 };

/** Face Mesh is trained on crops with a quarter of the face's size as margin on each side. */
const CROP_SCALE = 1.5;

/** Point `index` of a landmark model's (x, y, z) triples, in the pixels of its input. */
export function getTensorPoint({ data }: Tensor, index: number): Point {
  return { x: data[index * 3], y: data[index * 3 + 1] };
}

/** The indices are those of MediaPipe's canonical face model. */
export function decodeLandmarks(mesh: Tensor, inputToImage: Matrix3): FaceLandmarks {
  const points = Array.from({ length: mesh.data.length / 3 }, (_, index) =>
    transformPoint(inputToImage, getTensorPoint(mesh, index)),
  );
  const box = getBoundingBox(points);
  return {
    leftEye: { left: points[33], right: points[133] },
    rightEye: { left: points[362], right: points[263] },
    noseTip: points[1],
    leftMouthCorner: points[61],
    rightMouthCorner: points[291],
    region: {
      center: getBoxCenter(box),
      sideLength: Math.max(box.width, box.height),
      angle: getAngle(points[33], points[263]),
    },
  };
}

/** The distance from the eyes to the mouth, divided by the span of the eyes. */
export function getFaceAspectRatio(landmarks: FaceLandmarks): number {
  const { leftEye, rightEye, leftMouthCorner, rightMouthCorner } = landmarks;
  const height = getDistance(
    getMidpoint(leftEye.left, rightEye.right),
    getMidpoint(leftMouthCorner, rightMouthCorner),
  );
  return height / getDistance(leftEye.left, rightEye.right);
}

async function fitMesh(
  skia: SkiaApi,
  inference: InferenceRuntime,
  image: SkImage,
  region: SquareRegion,
): Promise<{ landmarks: FaceLandmarks; isPresent: boolean }> {
  const crop = { ...region, sideLength: region.sideLength * CROP_SCALE };
  const matrix = createRegionMatrix(crop, LANDMARK_INPUT.sideLength);
  const input = sampleInput(skia, image, matrix, LANDMARK_INPUT);
  const { mesh, presence } = await inference.runModel('face_landmark', { input });
  return {
    landmarks: decodeLandmarks(mesh, invertMatrix(matrix)),
    isPresent: presence.data[0] >= 0,
  };
}

/**
 * Fits the mesh in the detector's box, then again in the more accurate region of that first fit.
 * Resolves to `undefined` when the model finds no face there.
 */
export async function findLandmarks(
  skia: SkiaApi,
  inference: InferenceRuntime,
  image: SkImage,
  { box, rollAngle }: DetectedFace,
): Promise<FaceLandmarks | undefined> {
  const detectedRegion = { center: getBoxCenter(box), sideLength: box.width, angle: rollAngle };
  const firstFit = await fitMesh(skia, inference, image, detectedRegion);
  const secondFit = await fitMesh(skia, inference, image, firstFit.landmarks.region);
  return secondFit.isPresent ? secondFit.landmarks : undefined;
}
