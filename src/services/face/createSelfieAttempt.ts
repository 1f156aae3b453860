import type { Clock } from '../../ports/clock';
import type { SelfieAttempt, SelfieProgress } from '../../ports/faceMatcher';
import type { RandomBytes } from '../../ports/random';
import { advanceChallenge, INITIAL_CHALLENGE, type BlinkChallenge } from './blinkChallenge';
import { getCosineSimilarity, type FaceEmbedding } from './faceEmbedding';
import { convertSimilarityToScore } from './matchScore';
import type { FrameObservation } from './observeFrame';
import { getMean } from '../statistics';

interface SelfieAttemptOptions {
  portrait: FaceEmbedding;
  getObservation: (frame: Uint8Array, stage: SelfieProgress['stage']) => Promise<FrameObservation>;
  clock: Clock;
  randomBytes: RandomBytes;
}

const MIN_PROMPT_DELAY_MS = 1000;
const MAX_PROMPT_DELAY_MS = 3000;

function drawPromptDelayMs(randomBytes: RandomBytes): number {
  const fraction = randomBytes(1)[0] / 255;
  return MIN_PROMPT_DELAY_MS + fraction * (MAX_PROMPT_DELAY_MS - MIN_PROMPT_DELAY_MS);
}

function describeProgress(challenge: BlinkChallenge, portrait: FaceEmbedding): SelfieProgress {
  if (challenge.stage === 'framing') return challenge;
  if (challenge.stage !== 'finished') return { stage: challenge.stage };

  // The mean similarity, never the best one: each extra frame would be another try for an impostor.
  const similarity = getMean(
    challenge.samples.map(({ embedding }) => getCosineSimilarity(embedding, portrait)),
  );
  const result = { score: convertSimilarityToScore(similarity), liveness: challenge.liveness };
  return { stage: 'finished', result };
}

/** Runs the blink challenge on observed frames and compares them with `portrait` when it ends. */
export function createSelfieAttempt(options: SelfieAttemptOptions): SelfieAttempt {
  const { portrait, getObservation, clock, randomBytes } = options;
  let challenge = INITIAL_CHALLENGE;
  let promptDelayMs = 0;

  return {
    async addFrame(frame) {
      if (challenge.stage === 'framing') promptDelayMs = drawPromptDelayMs(randomBytes);
      const observation = await getObservation(frame, challenge.stage);
      const nowMs = clock.getNow().getTime();
      challenge = advanceChallenge(challenge, observation, { nowMs, promptDelayMs });
      return describeProgress(challenge, portrait);
    },
  };
}
