import type { Clock } from '../../ports/clock';
import type { FaceMatcher, SelfieProgress } from '../../ports/faceMatcher';
import type { InferenceRuntime } from '../../ports/inference';
import type { RandomBytes } from '../../ports/random';
import type { SkiaApi } from '../../ports/skia';
import { createSelfieAttempt } from './createSelfieAttempt';
import { decodeFrame } from './decodeFrame';
import { computeEmbedding } from './faceEmbedding';
import { findCentralFace } from './findCentralFace';
import { INITIAL_FRAMING_LIMITS, TRACKING_FRAMING_LIMITS } from './framing';
import { observeFrame, type FrameObservation } from './observeFrame';

export function createFaceMatcher(
  skia: SkiaApi,
  inference: InferenceRuntime,
  clock: Clock,
  randomBytes: RandomBytes,
): FaceMatcher {
  async function getObservation(
    bytes: Uint8Array,
    stage: SelfieProgress['stage'],
  ): Promise<FrameObservation> {
    const limits = stage === 'framing' ? INITIAL_FRAMING_LIMITS : TRACKING_FRAMING_LIMITS;
    const frame = decodeFrame(skia, bytes);
    try {
      return await observeFrame(skia, inference, frame, limits);
    } finally {
      frame.dispose();
    }
  }

  return {
    async enrollPortrait(image) {
      const landmarks = await findCentralFace(skia, inference, image);
      if (!landmarks) return undefined;
      const portrait = await computeEmbedding(skia, inference, image, landmarks);
      return {
        startAttempt: () => createSelfieAttempt({ portrait, getObservation, clock, randomBytes }),
      };
    },
  };
}
