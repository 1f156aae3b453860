import type { MrzRange } from '../../emrtd/lds/mrzLayouts';
import { clampValue } from '../imaging/geometry';
import { toOrientedBox } from '../text/orientedBox';
import type { TextReader } from '../text/textReader';
import { EMPTY_CELL, fitCharacterGrid, getLikeliestText, type Cell } from './characterGrid';
import { decodeZone, type DecodedZone } from './decodeZone';
import { getPitch, type Zone, type ZoneLine } from './findZone';
import { getLayout } from './zoneTemplates';

/** One way of cropping a field. `height` is in character pitches. */
interface View {
  height: number;
  stretch: number;
}

/** The model's errors change with the crop, so averaging crops removes most of them. */
const VIEWS: readonly View[] = [
  { height: 2, stretch: 1.33 },
  { height: 2.5, stretch: 1.25 },
  { height: 1.6, stretch: 1.07 },
  { height: 2, stretch: 1 },
];
const MIN_VIEW_COUNT = 2;
/** The model guesses characters from their context in a whole line: a G among digits becomes 6. */
const WHOLE_LINE_WEIGHT = 0.2;
const MARGIN_CELL_COUNT = 1;
const MAX_CONTINUATION_LENGTH = 8;

/** Decodes `zone`, reading the key's fields again in short crops until the key is verified. */
export async function readZone(reader: TextReader, zone: Zone): Promise<DecodedZone> {
  const lineCells = getAlignedCells(zone);
  const ranges = getKeyRanges(zone, lineCells);
  const rowLength = zone.template.rows[0].length;
  const readings = lineCells.map((): Cell[] => []);

  for (let viewCount = 1; ; viewCount++) {
    for (const [start, end] of ranges) {
      const row = Math.floor(start / rowLength);
      const line = zone.rows[row];
      if (!line) continue;
      const firstIndex = start - row * rowLength + zone.offsets[row];
      const cells = await readCells(reader, line, firstIndex, end - start, VIEWS[viewCount - 1]);
      cells.forEach((cell, offset) => readings[start + offset].push(cell));
    }
    if (viewCount < MIN_VIEW_COUNT) continue;
    const cells = lineCells.map((lineCell, index) => averageCells(lineCell, readings[index]));
    const decoded = decodeZone(zone.template, cells);
    if (decoded.status === 'verified' && isNumberStartFaint(zone)) {
      return { ...decoded, status: 'tentative' };
    }
    if (decoded.status === 'verified' || viewCount === VIEWS.length) return decoded;
  }
}

/**
 * Whether the whole-line read missed the number's first characters. Under such glare a short crop
 * still guesses them, and the check digit cannot tell U from 0.
 */
function isNumberStartFaint({ template, offsets }: Zone): boolean {
  const [start] = getLayout(template).documentNumber;
  const rowLength = template.rows[0].length;
  return (start % rowLength) + offsets[Math.floor(start / rowLength)] < 0;
}

function getAlignedCells({ template, rows, offsets }: Zone): Cell[] {
  return template.rows.flatMap((classes, row) =>
    Array.from(classes, (_, column) => rows[row]?.cells[column + offsets[row]] ?? EMPTY_CELL),
  );
}

/** The document number, with any continuation, and the two dates; each with its check digit. */
function getKeyRanges({ template }: Zone, cells: readonly Cell[]): MrzRange[] {
  const { documentNumber, birthDate, expiryDate, optionalData } = getLayout(template);
  const ranges: MrzRange[] = [
    [documentNumber[0], documentNumber[1] + 1],
    [birthDate[0], expiryDate[1] + 1],
  ];
  const isContinued =
    template.format !== 'TD3' && getLikeliestText([cells[documentNumber[1]]]) === '<';
  const [start, end] = optionalData[0];
  return isContinued
    ? [...ranges, [start, Math.min(end, start + MAX_CONTINUATION_LENGTH)]]
    : ranges;
}

/** The left edge of the cell at `index`, extrapolated where the line was not read. */
function getBorder(line: ZoneLine, index: number): number {
  const knownIndex = clampValue(index, 0, line.cells.length);
  return line.borders[knownIndex] + (index - knownIndex) * getPitch(line);
}

async function readCells(
  reader: TextReader,
  line: ZoneLine,
  firstIndex: number,
  count: number,
  view: View,
): Promise<Cell[]> {
  const x = getBorder(line, firstIndex - MARGIN_CELL_COUNT);
  const width = getBorder(line, firstIndex + count + MARGIN_CELL_COUNT) - x;
  const height = view.height * getPitch(line);
  const box = toOrientedBox(line.box, { x, y: -height / 2, width, height });
  const grid = fitCharacterGrid(await reader.recognizeBox(box, view.stretch));
  if (!grid) return [];

  // The crop has a known number of equal cells, so the grid's middle gives its first column.
  const middle = (grid.borders[0] + grid.borders[grid.cells.length]) / 2;
  const firstColumn = Math.round(middle * (count + 2 * MARGIN_CELL_COUNT) - grid.cells.length / 2);
  return Array.from(
    { length: count },
    (_, offset) => grid.cells[offset + MARGIN_CELL_COUNT - firstColumn] ?? EMPTY_CELL,
  );
}

function averageCells(lineCell: Cell, readings: readonly Cell[]): Cell {
  if (readings.length === 0) return lineCell;
  return lineCell.map(
    (evidence, index) =>
      readings.reduce((sum, cell) => sum + cell[index], WHOLE_LINE_WEIGHT * evidence) /
      (WHOLE_LINE_WEIGHT + readings.length),
  );
}
