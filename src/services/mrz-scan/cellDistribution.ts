import { MRZ_ALPHABET, type Cell } from './characterGrid';
import { charactersByClass } from './zoneTemplates';

export interface Reading {
  text: string;
  probability: number;
}

/** The readings of one position, likeliest first. */
export type Distribution = readonly Reading[];

/** Pairs that the model confuses even when it is certain, and the share of evidence that they lend. */
const LOOK_ALIKES: readonly [string, number][] = [
  ['0O', 0.05],
  ['1I', 0.05],
  ['0D', 0.005],
  ['0Q', 0.005],
  ['2Z', 0.005],
  ['5S', 0.005],
  ['6G', 0.005],
  ['8B', 0.005],
  ['<K', 0.005],
];
/** Issuers avoid the letter O in numbers, while the model reads many a zero as one. */
const LETTER_O_PRIOR = 0.3;
const EVIDENCE_FLOOR = 1e-4;
const MIN_PROBABILITY = 0.002;
const BEAM_WIDTH = 24;

const lookAlikesByIndex = Array.from(MRZ_ALPHABET, (character) =>
  LOOK_ALIKES.filter(([pair]) => pair.includes(character)).map(([pair, share]) => ({
    index: MRZ_ALPHABET.indexOf(pair.replace(character, '')),
    share,
  })),
);

function compareReadings(first: Reading, second: Reading): number {
  return second.probability - first.probability;
}

/** Restricts `cell` to the characters of `className`. A cell without evidence is uniform. */
export function getDistribution(cell: Cell, className: string): Distribution {
  const characters = charactersByClass[className];
  const weights = Array.from(characters, (character) => {
    const index = MRZ_ALPHABET.indexOf(character);
    let weight = cell[index] + EVIDENCE_FLOOR;
    for (const lookAlike of lookAlikesByIndex[index])
      weight += lookAlike.share * cell[lookAlike.index];
    return character === 'O' && className === 'x' ? weight * LETTER_O_PRIOR : weight;
  });
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const readings: Reading[] = [];
  weights.forEach((weight, index) => {
    const probability = weight / total;
    if (probability >= MIN_PROBABILITY) readings.push({ text: characters[index], probability });
  });
  return readings.sort(compareReadings);
}

/** The likeliest readings of consecutive positions, best first (beam search). */
export function listReadings(distributions: readonly Distribution[]): Reading[] {
  let beam: Reading[] = [{ text: '', probability: 1 }];
  for (const distribution of distributions) {
    beam = distribution
      .flatMap((next, rank) =>
        // A pair of ranks whose product exceeds the width has that many better pairs.
        beam.slice(0, Math.floor(BEAM_WIDTH / (rank + 1))).map((prefix) => ({
          text: prefix.text + next.text,
          probability: prefix.probability * next.probability,
        })),
      )
      .sort(compareReadings)
      .slice(0, BEAM_WIDTH);
  }
  return beam;
}
