import { useState } from 'react';

import type { FaceMatchResult, SelfieProgress } from '../../ports/faceMatcher';
import { isHolderConfirmed } from '../../services/face/matchScore';
import { useCamera, type CameraControl } from '../camera/useCamera';
import { useServices } from '../useServices';
import { useVerifyStore } from '../useStores';
import { useBlinkCues } from './useBlinkCues';
import { useEnrolledFace } from './useEnrolledFace';
import { useSelfieAttempt } from './useSelfieAttempt';

/** The first three use an attempt. */
export type SelfieFailure =
  'no_match' | 'no_blink' | 'face_changed' | 'unusable_portrait' | 'model_failure';

export interface SelfieCheck {
  camera: CameraControl;
  /** `undefined` until the portrait is enrolled and the camera has given a frame. */
  progress: SelfieProgress | undefined;
  failure: SelfieFailure | undefined;
  retryCheck: () => void;
}

/** Compares the front camera with the portrait in `dg2`, and records each result in the verify flow. */
export function useSelfieCheck(dg2: Uint8Array | undefined, isPaused: boolean): SelfieCheck {
  const { feedback } = useServices();
  const recordFaceResult = useVerifyStore((state) => state.recordFaceResult);
  const camera = useCamera('face');
  const [enrollment, retryEnrollment] = useEnrolledFace(dg2);
  const [attemptFailure, setAttemptFailure] = useState<SelfieFailure>();
  const { status } = enrollment;

  function finishAttempt(result: FaceMatchResult): void {
    const isConfirmed = isHolderConfirmed(result);
    feedback.playHaptic(isConfirmed ? 'success' : 'error');
    if (!isConfirmed)
      setAttemptFailure(result.liveness === 'passed' ? 'no_match' : result.liveness);
    recordFaceResult(result);
  }

  const progress = useSelfieAttempt({
    camera,
    face: status === 'ready' && !attemptFailure && !isPaused ? enrollment.face : undefined,
    onFinish: finishAttempt,
    onModelFailure: () => setAttemptFailure('model_failure'),
  });
  useBlinkCues(progress);

  return {
    camera,
    progress,
    failure: status === 'preparing' || status === 'ready' ? attemptFailure : status,
    retryCheck: attemptFailure ? () => setAttemptFailure(undefined) : retryEnrollment,
  };
}
