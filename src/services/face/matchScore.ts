import { selfieLimits } from '../../config/limits';
import type { FaceMatchResult } from '../../ports/faceMatcher';
import { clampValue } from '../imaging/geometry';

/** The cosine similarity from which two embeddings count as one person; see docs/models.md. */
export const SAME_PERSON_SIMILARITY = 0.535;

/** Piecewise linear through (0, 0), (`SAME_PERSON_SIMILARITY`, `minMatchScore`) and (1, 1). */
export function convertSimilarityToScore(similarity: number): number {
  const { minMatchScore } = selfieLimits;
  const slope =
    similarity < SAME_PERSON_SIMILARITY
      ? minMatchScore / SAME_PERSON_SIMILARITY
      : (1 - minMatchScore) / (1 - SAME_PERSON_SIMILARITY);
  return clampValue(minMatchScore + (similarity - SAME_PERSON_SIMILARITY) * slope, 0, 1);
}

export function isHolderConfirmed({ score, liveness }: FaceMatchResult): boolean {
  return liveness === 'passed' && score >= selfieLimits.minMatchScore;
}
