import {
  getBoxCorners,
  getDistance,
  transformPoint,
  type Quad,
} from '../../../src/services/imaging/geometry';
import { mapQuad } from '../../../src/services/imaging/polygon';
import { foldLookAlikes } from '../../../src/services/suggestions/approximateMatch';
import { fitAffine, type PointPair } from '../../../src/services/suggestions/fitAffine';
import { createImageBox, getAspectRatio, reverseBox } from '../../../src/services/text/orientedBox';
import { locateText, readTextLine, type TextLine } from '../../../src/services/text/textLine';
import type { TextReader } from '../../../src/services/text/textReader';

/** Neither of the sizes at which the app detects text. */
const DETECTION_SIDE_LENGTH = 800;
const MIN_ASPECT_RATIO = 6;
const MAX_LINE_COUNT = 8;
const GRAM_LENGTH = 4;
const MIN_GRAM_COUNT = 5;
/** The extent of a glyph, in character pitches. */
const GLYPH_SIZE = { width: 0.9, height: 1.2 };
const NOMINAL_ROW_SPACING_BY_ROW_COUNT: Record<number, number> = { 2: 2.5, 3: 1.67 };
const NOMINAL_ROW_WEIGHT = 1e-4;

/**
 * The outline of every character of the zone `labelLines`, found without the app's zone search:
 * substrings of the label are matched in recognised text, and a character grid is fitted to them.
 */
export async function locateLabeledZone(
  reader: TextReader,
  labelLines: readonly string[],
): Promise<Quad[] | undefined> {
  const textLines = await readLongLines(reader);
  const rows = labelLines
    .map((label, row) => sortByLength(textLines.map((line) => matchRow(label, row, line)))[0] ?? [])
    .filter((pairs) => pairs.length >= MIN_GRAM_COUNT);
  if (rows.length === 0) return undefined;

  const nominalPair = getNominalPair(sortByLength(rows)[0], labelLines.length);
  const matrix = fitAffine([...rows.flat(), nominalPair]);
  const rowsPerPitch = Math.hypot(matrix[0], matrix[3]) / Math.hypot(matrix[1], matrix[4]);
  const size = { width: GLYPH_SIZE.width, height: GLYPH_SIZE.height * rowsPerPitch };
  return labelLines.flatMap((label, row) =>
    Array.from(label, (_, column) => {
      const glyph = { x: column - size.width / 2, y: row - size.height / 2, ...size };
      return mapQuad(getBoxCorners(glyph), (corner) => transformPoint(matrix, corner));
    }),
  );
}

/** The longest detected lines, each read in both directions. */
async function readLongLines(reader: TextReader): Promise<TextLine[]> {
  const boxes = (await reader.detectBoxes(createImageBox(reader.size), DETECTION_SIDE_LENGTH))
    .filter((box) => getAspectRatio(box) >= MIN_ASPECT_RATIO)
    .sort((first, second) => second.width - first.width)
    .slice(0, MAX_LINE_COUNT);
  const lines: TextLine[] = [];
  for (const box of [...boxes, ...boxes.map(reverseBox)])
    lines.push(await readTextLine(reader, box));
  return lines;
}

function sortByLength(lists: readonly PointPair[][]): PointPair[][] {
  return [...lists].sort((first, second) => second.length - first.length);
}

/** Like `foldLookAlikes`, but keeps the fillers and with them every index. */
function foldZoneText(text: string): string {
  return text.split('<').map(foldLookAlikes).join('<');
}

function findOnlyIndex(text: string, gram: string): number {
  return text.indexOf(gram) === text.lastIndexOf(gram) ? text.indexOf(gram) : -1;
}

/** Pairs grid positions with image points. A line without fillers or digits is the printed name. */
function matchRow(label: string, row: number, line: TextLine): PointPair[] {
  if (!/<|\d{7}/.test(line.text)) return [];
  const [labelText, lineText] = [foldZoneText(label), foldZoneText(line.text)];
  return Array.from(labelText).flatMap((_, column) => {
    const gram = labelText.slice(column, column + GRAM_LENGTH);
    const index = findOnlyIndex(lineText, gram);
    const isUsable = gram.length === GRAM_LENGTH && findOnlyIndex(labelText, gram) >= 0;
    if (!isUsable || index < 0) return [];
    const source = { x: column + (GRAM_LENGTH - 1) / 2, y: row };
    return [{ source, target: locateText(line, index, GRAM_LENGTH), weight: 1 }];
  });
}

/** The next row at its standard distance, which decides the fit only when one row was matched. */
function getNominalPair(pairs: readonly PointPair[], rowCount: number): PointPair {
  const [first, last] = [pairs[0], pairs[pairs.length - 1]];
  const scale = NOMINAL_ROW_SPACING_BY_ROW_COUNT[rowCount] / getDistance(first.source, last.source);
  return {
    source: { x: first.source.x, y: first.source.y + 1 },
    target: {
      x: first.target.x - (last.target.y - first.target.y) * scale,
      y: first.target.y + (last.target.x - first.target.x) * scale,
    },
    weight: NOMINAL_ROW_WEIGHT,
  };
}
