import { selfieLimits } from '../../../src/config/limits';
import { CLOSED_EYE_ASPECT_RATIO } from '../../../src/services/face/eyeAspectRatio';
import { getCosineSimilarity } from '../../../src/services/face/faceEmbedding';
import { convertSimilarityToScore } from '../../../src/services/face/matchScore';
import type { PhotoMeasurement } from './measurePhoto';

export interface PairScores {
  genuine: number[];
  impostor: number[];
}

/** A rate is `null` when there is nothing to measure it on. */
export interface ErrorRates {
  falseRejectRate: number | null;
  falseAcceptRate: number | null;
}

/** Half of the accepted false accept rate of 0.0001, as a margin for other populations. */
const TUNING_FALSE_ACCEPT_RATE = 0.00005;

function getRate<Item>(items: Item[], isCounted: (item: Item) => boolean): number | null {
  return items.length === 0 ? null : items.filter(isCounted).length / items.length;
}

/** Scores every chip photo against every selfie. A pair without a face scores 0. */
export function scorePairs(
  photos: PhotoMeasurement[],
  chipEmbeddingKey: 'embedding' | 'greyscaleEmbedding' = 'embedding',
): PairScores {
  const scores: PairScores = { genuine: [], impostor: [] };
  const selfies = photos.filter(({ role }) => role === 'selfie');
  for (const chip of photos.filter(({ role }) => role === 'chip')) {
    const portrait = chip[chipEmbeddingKey];
    for (const { identity, embedding } of selfies) {
      const similarity = portrait && embedding ? getCosineSimilarity(portrait, embedding) : 0;
      const group = identity === chip.identity ? scores.genuine : scores.impostor;
      group.push(convertSimilarityToScore(similarity));
    }
  }
  return scores;
}

export function getErrorRates(
  { genuine, impostor }: PairScores,
  minScore: number = selfieLimits.minMatchScore,
): ErrorRates {
  return {
    falseRejectRate: getRate(genuine, (score) => score < minScore),
    falseAcceptRate: getRate(impostor, (score) => score >= minScore),
  };
}

/** The rates on one half of the identities, at a threshold tuned only on the other half. */
export function getHeldOutErrorRates(photos: PhotoMeasurement[]): ErrorRates {
  const identities = [...new Set(photos.map(({ identity }) => identity))].sort();
  const tuningIdentities = new Set(identities.filter((_, index) => index % 2 === 0));
  const tuning = scorePairs(photos.filter(({ identity }) => tuningIdentities.has(identity)));
  const heldOut = scorePairs(photos.filter(({ identity }) => !tuningIdentities.has(identity)));
  if (tuning.impostor.length === 0) return { falseRejectRate: null, falseAcceptRate: null };

  const descendingScores = tuning.impostor.sort((first, second) => second - first);
  const rank = Math.round(descendingScores.length * TUNING_FALSE_ACCEPT_RATE);
  return getErrorRates(heldOut, descendingScores[rank] + Number.EPSILON);
}

/** The fraction of `photos` whose eyes read as closed. A photo without a face does not. */
export function getClosedEyeRate(photos: PhotoMeasurement[]): number | null {
  return getRate(
    photos,
    ({ eyeAspectRatio }) =>
      eyeAspectRatio !== undefined && eyeAspectRatio < CLOSED_EYE_ASPECT_RATIO,
  );
}
