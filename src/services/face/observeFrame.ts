import type { SkImage } from '@shopify/react-native-skia';

import type { FramingProblem } from '../../ports/faceMatcher';
import type { InferenceRuntime } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import { getImageSize } from '../imaging/raster';
import { detectFaces } from './detectFaces';
import { measureEyeAspectRatio } from './eyeAspectRatio';
import { computeEmbedding, type FaceEmbedding } from './faceEmbedding';
import { findLandmarks, getFaceAspectRatio } from './faceLandmarks';
import {
  findLargestFace,
  findPlacementProblem,
  isTurnedAway,
  measureBrightness,
  type FramingLimits,
} from './framing';

export interface FaceSample {
  embedding: FaceEmbedding;
  eyeAspectRatio: number;
  faceAspectRatio: number;
}

/** All that is kept of a camera frame. */
export type FrameObservation = FaceSample | { problem: FramingProblem };

/** Each framing check runs before the next model, so that a rejected frame costs little. */
export async function observeFrame(
  skia: SkiaApi,
  inference: InferenceRuntime,
  frame: SkImage,
  limits: FramingLimits,
): Promise<FrameObservation> {
  const faces = await detectFaces(skia, inference, frame);
  const face = findLargestFace(faces);
  if (measureBrightness(skia, frame, face) < limits.minBrightness) return { problem: 'too_dark' };
  if (!face) return { problem: 'no_face' };

  const problem = findPlacementProblem(face, faces, getImageSize(frame), limits);
  if (problem) return { problem };

  const landmarks = await findLandmarks(skia, inference, frame, face);
  if (!landmarks) return { problem: 'no_face' };
  if (isTurnedAway(landmarks, limits)) return { problem: 'turned_away' };

  return {
    embedding: await computeEmbedding(skia, inference, frame, landmarks),
    eyeAspectRatio: await measureEyeAspectRatio(skia, inference, frame, landmarks),
    faceAspectRatio: getFaceAspectRatio(landmarks),
  };
}
