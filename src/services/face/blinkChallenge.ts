import type { FramingProblem, Liveness } from '../../ports/faceMatcher';
import { CLOSED_EYE_ASPECT_RATIO } from './eyeAspectRatio';
import { getCosineSimilarity } from './faceEmbedding';
import { SAME_PERSON_SIMILARITY } from './matchScore';
import type { FaceSample, FrameObservation } from './observeFrame';
import { getMedian } from '../statistics';

/** The frames with open eyes that a stage has collected, and the time at which it began. */
interface Tracking {
  samples: readonly FaceSample[];
  startTimeMs: number;
}

/**
 * framing → hold_still → close_eyes → open_eyes → finished. A framing problem returns to `framing`
 * from every stage but `finished`.
 */
export type BlinkChallenge =
  | { stage: 'framing'; problem: FramingProblem }
  | ({ stage: 'hold_still' | 'close_eyes' | 'open_eyes' } & Tracking)
  | { stage: 'finished'; liveness: Liveness; samples: readonly FaceSample[] };

export interface ChallengeTiming {
  nowMs: number;
  /** How long `hold_still` lasts. It is random, so that a recording cannot anticipate the prompt. */
  promptDelayMs: number;
}

export const INITIAL_CHALLENGE: BlinkChallenge = { stage: 'framing', problem: 'no_face' };

/** Long enough to hear the spoken prompt to its end and then act. */
export const BLINK_TIMEOUT_MS = 10_000;

const MIN_BASELINE_SAMPLE_COUNT = 3;
/** Under the single-image threshold, so that narrow eyes can still set a baseline. */
const MIN_BASELINE_ASPECT_RATIO = 0.16;
/** Fractions of the person's own median aspect ratios before the prompt. */
const CLOSED_BASELINE_FRACTION = 0.6;
const REOPENED_BASELINE_FRACTION = 0.75;
const UNTILTED_BASELINE_FRACTION = 0.85;

function isSameFace({ samples }: Tracking, sample: FaceSample): boolean {
  return samples.every(
    ({ embedding }) => getCosineSimilarity(embedding, sample.embedding) >= SAME_PERSON_SIMILARITY,
  );
}

function getBaseline({ samples }: Tracking, ratio: 'eyeAspectRatio' | 'faceAspectRatio'): number {
  return getMedian(samples.map((sample) => sample[ratio]));
}

/** Tilting a photo also narrows its eyes, but it shortens the whole face as much. */
function areEyesClosed(tracking: Tracking, sample: FaceSample): boolean {
  const maxEyeRatio = getBaseline(tracking, 'eyeAspectRatio') * CLOSED_BASELINE_FRACTION;
  const minFaceRatio = getBaseline(tracking, 'faceAspectRatio') * UNTILTED_BASELINE_FRACTION;
  return (
    sample.eyeAspectRatio < Math.min(CLOSED_EYE_ASPECT_RATIO, maxEyeRatio) &&
    sample.faceAspectRatio >= minFaceRatio
  );
}

function areEyesReopened(tracking: Tracking, { eyeAspectRatio }: FaceSample): boolean {
  return eyeAspectRatio >= getBaseline(tracking, 'eyeAspectRatio') * REOPENED_BASELINE_FRACTION;
}

function advanceBaseline(
  previous: Tracking | undefined,
  sample: FaceSample,
  { nowMs, promptDelayMs }: ChallengeTiming,
): BlinkChallenge {
  const tracking =
    previous && isSameFace(previous, sample) ? previous : { samples: [], startTimeMs: nowMs };
  if (sample.eyeAspectRatio < MIN_BASELINE_ASPECT_RATIO)
    return { ...tracking, stage: 'hold_still' };

  const samples = [...tracking.samples, sample];
  const isPromptDue =
    samples.length >= MIN_BASELINE_SAMPLE_COUNT && nowMs - tracking.startTimeMs >= promptDelayMs;
  return isPromptDue
    ? { stage: 'close_eyes', samples, startTimeMs: nowMs }
    : { stage: 'hold_still', samples, startTimeMs: tracking.startTimeMs };
}

function advanceBlink(
  challenge: Extract<BlinkChallenge, Tracking>,
  sample: FaceSample,
  nowMs: number,
): BlinkChallenge {
  const { stage, samples, startTimeMs } = challenge;
  if (!isSameFace(challenge, sample)) {
    return { stage: 'finished', liveness: 'face_changed', samples };
  }
  if (stage === 'close_eyes' && areEyesClosed(challenge, sample)) {
    return { stage: 'open_eyes', samples, startTimeMs: nowMs };
  }
  if (stage === 'open_eyes' && areEyesReopened(challenge, sample)) {
    return { stage: 'finished', liveness: 'passed', samples: [...samples, sample] };
  }
  return nowMs - startTimeMs >= BLINK_TIMEOUT_MS
    ? { stage: 'finished', liveness: 'no_blink', samples }
    : challenge;
}

export function advanceChallenge(
  challenge: BlinkChallenge,
  observation: FrameObservation,
  timing: ChallengeTiming,
): BlinkChallenge {
  if (challenge.stage === 'finished') return challenge;
  if ('problem' in observation) return { stage: 'framing', problem: observation.problem };
  if (challenge.stage === 'framing') return advanceBaseline(undefined, observation, timing);
  if (challenge.stage === 'hold_still') return advanceBaseline(challenge, observation, timing);
  return advanceBlink(challenge, observation, timing.nowMs);
}
