import type { MrzFields } from '../../emrtd/lds/mrzFields';
import { EMPTY_CELL, MRZ_ALPHABET, type Cell } from './characterGrid';

/** The character class of each position, one string per line; see `charactersByClass`. */
export interface ZoneTemplate {
  format: MrzFields['format'];
  rows: readonly string[];
}

const DIGITS = MRZ_ALPHABET.slice(0, 10);
const LETTERS = MRZ_ALPHABET.slice(10, 36);

export const charactersByClass: Record<string, string> = {
  '9': DIGITS,
  d: `${DIGITS}<`,
  A: LETTERS,
  a: `${LETTERS}<`,
  x: MRZ_ALPHABET,
  s: 'FMX<',
  I: 'ACI',
  P: 'PV',
};

const DATES = 'dddddd9s9999999';

/** Doc 9303-5 §4.2.2, 9303-6 §4.2.2 and 9303-4 §4.2.2. */
export const zoneTemplates: readonly ZoneTemplate[] = [
  {
    format: 'TD1',
    rows: [
      `IaAaa${'x'.repeat(9)}d${'x'.repeat(15)}`,
      `${DATES}Aaa${'x'.repeat(11)}9`,
      'a'.repeat(30),
    ],
  },
  {
    format: 'TD3',
    rows: [`PaAaa${'a'.repeat(39)}`, `${'x'.repeat(9)}9Aaa${DATES}${'x'.repeat(14)}d9`],
  },
  {
    format: 'TD2',
    rows: [`IaAaa${'a'.repeat(31)}`, `${'x'.repeat(9)}dAaa${DATES}${'x'.repeat(7)}9`],
  },
];

export interface TemplateFit {
  template: ZoneTemplate;
  /** The index in the fitted lines of the template's first row; negative when it was not found. */
  firstLineIndex: number;
}

const COLUMN_OFFSETS = [0, 1, -1, 2, -2];
/** Log-likelihood costs. Glare often hides the end of a line, but little adds characters to it. */
const MISSING_CELL_COST = 0.1;
const EXTRA_CELL_COST = 1;
const OFFSET_COST = 1.5;
const MISMATCH_PROBABILITY = 0.05;

const classIndicesByName = Object.fromEntries(
  Object.entries(charactersByClass).map(([name, characters]) => [
    name,
    Array.from(characters, (character) => MRZ_ALPHABET.indexOf(character)),
  ]),
);

/** The log-likelihood ratio of `cell` under `className` against arbitrary text. */
function scoreCell(cell: Cell, className: string): number {
  const indices = classIndicesByName[className];
  let evidence = 0;
  for (let index = 0; index < indices.length; index++) evidence += cell[indices[index]];
  return Math.log(MISMATCH_PROBABILITY + (evidence * MRZ_ALPHABET.length) / indices.length);
}

function scoreOffset(cells: readonly Cell[], row: string, offset: number): number {
  const extraCount = cells.length - offset - row.length;
  let score = -OFFSET_COST * Math.abs(offset);
  score -= extraCount > 0 ? EXTRA_CELL_COST * extraCount : -MISSING_CELL_COST * extraCount;
  for (let column = 0; column < row.length; column++) {
    const cell = cells[column + offset];
    if (cell && row[column] !== 'x') score += scoreCell(cell, row[column]);
  }
  return score;
}

function fitRow(cells: readonly Cell[], row: string): { offset: number; score: number } {
  return COLUMN_OFFSETS.map((offset) => ({
    offset,
    score: scoreOffset(cells, row, offset),
  })).reduce((best, fit) => (fit.score > best.score ? fit : best));
}

/** Shifts, cuts and pads `cells` to the columns of `row`. */
export function alignCells(cells: readonly Cell[], row: string): Cell[] {
  const { offset } = fitRow(cells, row);
  return Array.from(row, (_, column) => cells[column + offset] ?? EMPTY_CELL);
}

/** The template and position that best explain consecutive `lines`; a missed line is `undefined`. */
export function fitTemplate(lines: readonly (readonly Cell[] | undefined)[]): TemplateFit {
  const fits = zoneTemplates.flatMap((template) =>
    Array.from({ length: lines.length + template.rows.length - 1 }, (_, index) => {
      const firstLineIndex = index - template.rows.length + 1;
      const score = template.rows.reduce((sum, row, rowIndex) => {
        const cells = lines[firstLineIndex + rowIndex];
        return cells ? sum + fitRow(cells, row).score : sum;
      }, 0);
      return { template, firstLineIndex, score };
    }),
  );
  return fits.reduce((best, fit) => (fit.score > best.score ? fit : best));
}
