import type { SkImage } from '@shopify/react-native-skia';

/** Why a frame cannot be used. The holder corrects it without losing an attempt. */
export type FramingProblem =
  | 'too_dark'
  | 'no_face'
  | 'multiple_faces'
  | 'too_far'
  | 'too_close'
  | 'off_center'
  | 'turned_away';

/** `face_changed` means that another face replaced the first one after the blink prompt. */
export type Liveness = 'passed' | 'no_blink' | 'face_changed';

export interface FaceMatchResult {
  /** 0 to 1; `selfieLimits.minMatchScore` and above is the same person. */
  score: number;
  liveness: Liveness;
}

export type SelfieProgress =
  | { stage: 'framing'; problem: FramingProblem }
  | { stage: 'hold_still' | 'close_eyes' | 'open_eyes' }
  | { stage: 'finished'; result: FaceMatchResult };

/** One comparison. It discloses no score until it is `finished`, which uses an attempt. */
export interface SelfieAttempt {
  /** Takes an encoded camera frame and keeps none of its pixels. Calls must not overlap. */
  addFrame(frame: Uint8Array): Promise<SelfieProgress>;
}

/** The embedding of a chip portrait, held in memory. */
export interface EnrolledFace {
  startAttempt(): SelfieAttempt;
}

export interface FaceMatcher {
  /** Resolves to `undefined` when `portrait` shows no face. The caller disposes `portrait`. */
  enrollPortrait(portrait: SkImage): Promise<EnrolledFace | undefined>;
}
