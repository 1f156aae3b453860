import { decodeCharacters, normalizeText } from '../text/lineProbabilities';
import { mergeCollinearBoxes } from '../text/mergeCollinearBoxes';
import {
  alignBox,
  getAspectRatio,
  getSkewAngle,
  padBox,
  reverseBox,
  toLocalPoint,
  toOrientedBox,
  type OrientedBox,
} from '../text/orientedBox';
import { recognizeInSegments } from '../text/recognizeInSegments';
import type { TextReader } from '../text/textReader';
import { fitCharacterGrid, getLikeliestText, type Cell } from './characterGrid';
import { fitTemplate, type ZoneTemplate } from './zoneTemplates';

export interface ZoneLine {
  /** From the first recognised character to the last, in the reading direction. */
  box: OrientedBox;
  cells: Cell[];
  /** The edges of the cells, as distances along `box` from its centre. */
  borders: number[];
}

export interface Zone {
  template: ZoneTemplate;
  /** One entry per row of the template; `undefined` for a line that was not detected. */
  rows: (ZoneLine | undefined)[];
  /** For each row, the index in its `cells` of column 0. */
  offsets: number[];
  /** Every adjacent line in the zone's typeface, which for a non-ICAO zone is more than `rows`. */
  lines: ZoneLine[];
}

const MIN_SEED_ASPECT_RATIO = 8;
const MIN_NEIGHBOR_ASPECT_RATIO = 5;
const MAX_SEED_COUNT = 5;
const MAX_SKEW_ANGLE = 0.1;
/** The model reads the monospaced zone best when it is wider than natural. */
const ZONE_STRETCH = 1.25;
/** In line heights; the detector often leaves out a line's first and last characters. */
const END_PADDING = 1.2;
/** In character pitches. Lines are 1.7 (TD1) to 2.5 (TD3) apart. */
const MAX_ADJACENT_ROW_DISTANCE = 3;
const MAX_ROW_DISTANCE = 4;
const MAX_PITCH_DEVIATION = 0.15;
const ZONE_TEXT_PATTERN = /<<|<.*<.*<|\d{7}[FM<]\d{7}/;
const REVERSED_FILLERS_PATTERN = />>/;

export function getPitch({ box, cells }: ZoneLine): number {
  return box.width / cells.length;
}

/** Finds a machine-readable zone among the detected `boxes`, whatever its check digits say. */
export async function findZone(
  reader: TextReader,
  boxes: readonly OrientedBox[],
): Promise<Zone | undefined> {
  const lineBoxes = mergeCollinearBoxes(boxes).sort((first, second) => second.width - first.width);
  const seedBoxes = lineBoxes.filter((box) => getAspectRatio(box) >= MIN_SEED_ASPECT_RATIO);
  for (const box of seedBoxes.slice(0, MAX_SEED_COUNT)) {
    const seed = await readSeedLine(reader, box);
    if (seed) return assembleZone(seed, await readNeighborLines(reader, seed, lineBoxes));
  }
  return undefined;
}

async function readLine(
  reader: TextReader,
  lineBox: OrientedBox,
): Promise<{ line?: ZoneLine; isUpright: boolean }> {
  const box = padBox(lineBox, END_PADDING * lineBox.height, 0);
  const probabilities = await recognizeInSegments(reader, box, ZONE_STRETCH);
  const grid = fitCharacterGrid(probabilities);
  if (!grid) return { isUpright: false };

  const characters = decodeCharacters(probabilities);
  const text = normalizeText(characters.map(({ character }) => character).join(''));
  const certainCount = characters.filter(({ probability }) => probability > 0.9).length;
  const [start, end] = [grid.borders[0], grid.borders[grid.cells.length]];
  const extent = {
    x: (start - 0.5) * box.width,
    y: -box.height / 2,
    width: (end - start) * box.width,
    height: box.height,
  };
  const borders = grid.borders.map((border) => (border - (start + end) / 2) * box.width);
  return {
    line: { box: toOrientedBox(box, extent), cells: grid.cells, borders },
    isUpright: !REVERSED_FILLERS_PATTERN.test(text) && certainCount > 0.6 * grid.cells.length,
  };
}

export function isZoneText(text: string): boolean {
  return ZONE_TEXT_PATTERN.test(text);
}

function isZoneLine(line: ZoneLine | undefined): boolean {
  return line !== undefined && isZoneText(getLikeliestText(line.cells));
}

async function readSeedLine(reader: TextReader, box: OrientedBox): Promise<ZoneLine | undefined> {
  const forward = await readLine(reader, box);
  if (forward.isUpright) return isZoneLine(forward.line) ? forward.line : undefined;
  const backward = await readLine(reader, reverseBox(box));
  const candidates = backward.isUpright ? [backward.line] : [forward.line, backward.line];
  return candidates
    .filter(isZoneLine)
    .sort((first, second) => countFillers(second) - countFillers(first))[0];
}

function countFillers(line: ZoneLine | undefined): number {
  return getLikeliestText(line?.cells ?? []).split('<').length - 1;
}

/** Walks up and down from `seed` for as long as the lines have its pitch. */
async function readNeighborLines(
  reader: TextReader,
  seed: ZoneLine,
  lineBoxes: readonly OrientedBox[],
): Promise<ZoneLine[]> {
  const neighbors: ZoneLine[] = [];
  for (const direction of [-1, 1]) {
    let line: ZoneLine | undefined = seed;
    for (let count = 0; line && count < 2; count++) {
      const box = findNextLineBox(line, lineBoxes, direction);
      line = box && (await readLine(reader, box)).line;
      if (line && Math.abs(getPitch(line) / getPitch(seed) - 1) > MAX_PITCH_DEVIATION) break;
      if (line) neighbors.push(line);
    }
  }
  return neighbors;
}

function findNextLineBox(
  line: ZoneLine,
  lineBoxes: readonly OrientedBox[],
  direction: number,
): OrientedBox | undefined {
  const pitch = getPitch(line);
  return lineBoxes
    .filter((box) => getSkewAngle(box, line.box) < MAX_SKEW_ANGLE)
    .filter((box) => getAspectRatio(box) >= MIN_NEIGHBOR_ASPECT_RATIO)
    .map((box) => ({ box, offset: toLocalPoint(line.box, box.center) }))
    .filter(({ box, offset }) => {
      const distance = (direction * offset.y) / pitch;
      const isOverlapping = Math.abs(offset.x) < Math.max(box.width, line.box.width) / 2;
      return distance > 1 && distance < MAX_ROW_DISTANCE && isOverlapping;
    })
    .sort((first, second) => direction * (first.offset.y - second.offset.y))
    .map(({ box }) => alignBox(box, line.box.angle))[0];
}

function assembleZone(seed: ZoneLine, neighbors: readonly ZoneLine[]): Zone {
  function getRowPosition(line: ZoneLine): number {
    return toLocalPoint(seed.box, line.box.center).y / getPitch(seed);
  }

  const lines = [seed, ...neighbors].sort((a, b) => getRowPosition(a) - getRowPosition(b));
  const slots = lines.flatMap((line, index) => {
    const distance = index === 0 ? 0 : getRowPosition(line) - getRowPosition(lines[index - 1]);
    return distance > MAX_ADJACENT_ROW_DISTANCE ? [undefined, line] : [line];
  });
  const { template, firstLineIndex, offsets } = fitTemplate(slots.map((line) => line?.cells));
  const rows = template.rows.map((_, index) => slots[firstLineIndex + index]);
  return {
    template,
    rows,
    offsets,
    lines: lines.filter((line) => rows.includes(line) || isZoneLine(line)),
  };
}
