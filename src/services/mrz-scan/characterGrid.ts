import { getMean, getMedian } from '../statistics';
import {
  CHARACTER_CLASSES,
  decodeCharacters,
  normalizeText,
  type LineProbabilities,
} from '../text/lineProbabilities';

export const MRZ_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ<';

/** The evidence for each character of `MRZ_ALPHABET` at one position; at most 1 in total. */
export type Cell = readonly number[];

/** A line read as fixed-pitch text. */
export interface CharacterGrid {
  cells: Cell[];
  /** The edges of the cells, one more than there are cells, as fractions of the line's box. */
  borders: number[];
}

export const EMPTY_CELL: Cell = Array.from(MRZ_ALPHABET, () => 0);

const MIN_CHARACTER_COUNT = 6;
const MIN_CHARACTER_EVIDENCE = 0.1;

const alphabetClasses = CHARACTER_CLASSES.flatMap((character, classIndex) => {
  const alphabetIndex = getAlphabetIndex(character);
  return alphabetIndex < 0 ? [] : [{ classIndex, alphabetIndex }];
});

function getAlphabetIndex(character: string): number {
  return character === '' ? -1 : MRZ_ALPHABET.indexOf(normalizeText(character));
}

/**
 * CTC drops faint characters and miscounts repeats, which shifts every later field. A zone has a
 * fixed pitch, so the distance between recognised characters gives the true count.
 */
export function fitCharacterGrid(probabilities: LineProbabilities): CharacterGrid | undefined {
  const positions = decodeCharacters(probabilities)
    .filter(({ character }) => getAlphabetIndex(character) >= 0)
    .map(({ position }) => position);
  if (positions.length < MIN_CHARACTER_COUNT) return undefined;

  const pitch = estimatePitch(positions);
  const centers = fillGaps(positions, pitch);
  const borders = [
    centers[0] - pitch / 2,
    ...centers.slice(1).map((center, index) => (centers[index] + center) / 2),
    centers[centers.length - 1] + pitch / 2,
  ];
  return {
    cells: centers.map((_, index) => readCell(probabilities, borders[index], borders[index + 1])),
    borders,
  };
}

function estimatePitch(positions: readonly number[]): number {
  const gaps = positions.slice(1).map((position, index) => position - positions[index]);
  const median = getMedian(gaps);
  const singleGaps = gaps.filter((gap) => gap > 0.55 * median && gap < 1.55 * median);
  return getMean(singleGaps);
}

/** Each gap is measured from a smoothed position, because narrow glyphs fire off-centre. */
function fillGaps(positions: readonly number[], pitch: number): number[] {
  const centers = [positions[0]];
  let smoothed = positions[0];
  for (const position of positions.slice(1)) {
    const previous = centers[centers.length - 1];
    const cellCount = Math.round((position - smoothed) / pitch);
    if (cellCount < 1) continue;
    for (let index = 1; index <= cellCount; index++) {
      centers.push(previous + ((position - previous) * index) / cellCount);
    }
    smoothed = (smoothed + cellCount * pitch + position) / 2;
  }
  return centers;
}

function readCell({ data, stepCount }: LineProbabilities, start: number, end: number): Cell {
  const cell = [...EMPTY_CELL];
  const lastStep = Math.min(stepCount, Math.round(end * stepCount));
  for (let step = Math.max(0, Math.round(start * stepCount)); step < lastStep; step++) {
    const offset = step * CHARACTER_CLASSES.length;
    if (data[offset] > 0.999) continue;
    for (let index = 0; index < alphabetClasses.length; index++) {
      const { classIndex, alphabetIndex } = alphabetClasses[index];
      cell[alphabetIndex] += data[offset + classIndex];
    }
  }
  const total = cell.reduce((sum, evidence) => sum + evidence, 0);
  return total > 1 ? cell.map((evidence) => evidence / total) : cell;
}

/** A cell with next to no evidence, such as a gap between words, is a space. */
export function getLikeliestText(cells: readonly Cell[]): string {
  return cells
    .map((cell) => {
      const evidence = Math.max(...cell);
      return evidence < MIN_CHARACTER_EVIDENCE ? ' ' : MRZ_ALPHABET[cell.indexOf(evidence)];
    })
    .join('');
}
