import { convertSimilarityToScore, isHolderConfirmed, SAME_PERSON_SIMILARITY } from './matchScore';

test.each([
  [-0.4, 0],
  [0, 0],
  [SAME_PERSON_SIMILARITY / 2, 0.4],
  [SAME_PERSON_SIMILARITY, 0.8],
  [(1 + SAME_PERSON_SIMILARITY) / 2, 0.9],
  [1.000001, 1],
])('similarity %d scores %d', (similarity, expectedScore) => {
  expect(convertSimilarityToScore(similarity)).toBeCloseTo(expectedScore, 10);
});

test.each([
  [0.8, 'passed', true],
  [0.799, 'passed', false],
  [0.99, 'no_blink', false],
  [0.99, 'face_changed', false],
  [NaN, 'passed', false],
])('score %d with liveness %s confirms the holder: %s', (score, liveness, expected) => {
  expect(isHolderConfirmed({ score, liveness })).toBe(expected);
});
