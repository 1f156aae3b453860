import type { MrzFields } from '../../emrtd/lds/mrzFields';
import { mrzLayouts, type MrzLayout } from '../../emrtd/lds/mrzLayouts';
import { MRZ_ALPHABET, type Cell } from './characterGrid';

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

export function getLayout({ format }: ZoneTemplate): MrzLayout {
  return mrzLayouts.filter((layout) => layout.format === format)[0];
}

export interface TemplateFit {
  template: ZoneTemplate;
  /** The index in the fitted lines of the template's first row; negative when it was not found. */
  firstLineIndex: number;
  /** For each row, the index in its line of the cell in column 0; negative when that was not read. */
  offsets: number[];
}

/** The edge of the card adds a character or two before a line; glare removes many. */
const MIN_COLUMN_OFFSET = -14;
const MAX_COLUMN_OFFSET = 2;
/** Log-likelihood costs. Glare often hides the end of a line, but little adds characters to it. */
const MISSING_CELL_COST = 0.03;
const EXTRA_CELL_COST = 1;
const OFFSET_COST = 1.5;
const MAX_OFFSET_COST = 5;
/** TD2 is rare, and a TD3 zone whose lines end in glare resembles it. */
const FORMAT_COSTS = { TD1: 0, TD2: 2, TD3: 0 };
const MISMATCH_LIKELIHOOD = 0.35;

const classIndices = Object.entries(charactersByClass).map(([name, characters]) => {
  const indices = Array.from(characters, (character) => MRZ_ALPHABET.indexOf(character));
  return [name, indices] as const;
});

/** For each class, the log-likelihood ratio of each cell against arbitrary text. */
type ClassScores = Record<string, number[]>;

function scoreClasses(cells: readonly Cell[]): ClassScores {
  return Object.fromEntries(
    classIndices.map(([name, indices]) => [name, cells.map((cell) => scoreCell(cell, indices))]),
  );
}

function scoreCell(cell: Cell, indices: readonly number[]): number {
  if (indices.length === MRZ_ALPHABET.length) return 0;
  let evidence = 0;
  for (let index = 0; index < indices.length; index++) evidence += cell[indices[index]];
  return Math.log(MISMATCH_LIKELIHOOD + (evidence * MRZ_ALPHABET.length) / indices.length);
}

function scoreOffset(scores: ClassScores, row: string, offset: number): number {
  const extraCount = scores.x.length - offset - row.length;
  let score = -Math.min(MAX_OFFSET_COST, OFFSET_COST * Math.abs(offset));
  score -= extraCount > 0 ? EXTRA_CELL_COST * extraCount : -MISSING_CELL_COST * extraCount;
  for (let column = Math.max(0, -offset); column < row.length; column++) {
    score += scores[row[column]][column + offset] ?? 0;
  }
  return score;
}

function fitRow(scores: ClassScores, row: string): { offset: number; score: number } {
  let best = { offset: 0, score: -Infinity };
  for (let offset = MIN_COLUMN_OFFSET; offset <= MAX_COLUMN_OFFSET; offset++) {
    const score = scoreOffset(scores, row, offset);
    if (score > best.score) best = { offset, score };
  }
  return best;
}

/** The template and position that best explain consecutive `lines`; a missed line is `undefined`. */
export function fitTemplate(lines: readonly (readonly Cell[] | undefined)[]): TemplateFit {
  const scoresByLine = lines.map((cells) => cells && scoreClasses(cells));
  const fits = zoneTemplates.flatMap((template) =>
    Array.from({ length: lines.length + template.rows.length - 1 }, (_, index) => {
      const firstLineIndex = index - template.rows.length + 1;
      const rowFits = template.rows.map((row, rowIndex) => {
        const scores = scoresByLine[firstLineIndex + rowIndex];
        return scores ? fitRow(scores, row) : { offset: 0, score: 0 };
      });
      const score = rowFits.reduce((sum, fit) => sum + fit.score, -FORMAT_COSTS[template.format]);
      return { template, firstLineIndex, offsets: rowFits.map((fit) => fit.offset), score };
    }),
  );
  return fits.reduce((best, fit) => (fit.score > best.score ? fit : best));
}
