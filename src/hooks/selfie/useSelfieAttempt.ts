import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type {
  EnrolledFace,
  FaceMatchResult,
  SelfieAttempt,
  SelfieProgress,
} from '../../ports/faceMatcher';
import { ImageDecodeError } from '../../services/imaging/raster';
import type { CameraControl } from '../camera/useCamera';
import { useFrameLoop } from '../camera/useFrameLoop';

interface SelfieAttemptOptions {
  camera: CameraControl;
  /** No frames are taken while this is `undefined`. */
  face: EnrolledFace | undefined;
  onFinish: (result: FaceMatchResult) => void;
  onModelFailure: () => void;
}

/** Lets the ring close before the screen changes. */
const RESULT_DELAY_MS = 600;

/**
 * Feeds camera frames to an attempt. Whenever the frames stop, as in the background, the attempt is
 * dropped with its result undisclosed, and a new one starts when they resume.
 */
export function useSelfieAttempt(options: SelfieAttemptOptions): SelfieProgress | undefined {
  const { camera, face, onFinish, onModelFailure } = options;
  const [progress, setProgress] = useState<SelfieProgress>();
  const attemptRef = useRef<SelfieAttempt>(undefined);

  function startAttempt(enrolledFace: EnrolledFace, signal: AbortSignal): SelfieAttempt {
    signal.addEventListener('abort', () => {
      attemptRef.current = undefined;
      setProgress(undefined);
    });
    return enrolledFace.startAttempt();
  }

  async function handleFrame(frame: Uint8Array, signal: AbortSignal): Promise<void> {
    if (!face || progress?.stage === 'finished') return;
    attemptRef.current ??= startAttempt(face, signal);
    try {
      const nextProgress = await attemptRef.current.addFrame(frame);
      if (!signal.aborted) setProgress(nextProgress);
    } catch (error) {
      // The frame loop counts an undecodable frame as a failure of the camera.
      if (error instanceof ImageDecodeError) throw error;
      if (!signal.aborted) onModelFailure();
    }
  }

  useFrameLoop(camera, handleFrame, face !== undefined);

  const result = progress?.stage === 'finished' ? progress.result : undefined;
  const reportResult = useEffectEvent(onFinish);
  useEffect(() => {
    if (!result) return;
    const timer = setTimeout(() => reportResult(result), RESULT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [result]);

  return progress;
}
