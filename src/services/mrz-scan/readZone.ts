import { getLocalBounds, padBox, toOrientedBox, type OrientedBox } from '../text/orientedBox';
import type { TextReader } from '../text/textReader';
import { EMPTY_CELL, fitCharacterGrid, type Cell } from './characterGrid';
import { decodeZone, type DecodedZone } from './decodeZone';
import { END_PADDING, type Zone, type ZoneLine } from './findZone';
import { alignCells } from './zoneTemplates';

/** One way of cropping a line. `paddingY` is in line heights. */
interface View {
  stretch: number;
  paddingY: number;
}

/** The model's errors change with the crop, so averaging crops removes most of them. */
export const VIEWS: View[] = [
  { stretch: 1, paddingY: -0.1 },
  { stretch: 1.5, paddingY: 0.1 },
  { stretch: 1.25, paddingY: -0.15 },
  { stretch: 1, paddingY: 0.1 },
];

/** The lines that hold the chip key: the first two of TD1, and the second of TD2 and TD3. */
function isKeyRow({ template }: Zone, rowIndex: number): boolean {
  return template.format === 'TD1' ? rowIndex < 2 : rowIndex === 1;
}

/** Decodes `zone`, adding views of its key lines until the key is verified. It takes at least one. */
export async function readZone(reader: TextReader, zone: Zone): Promise<DecodedZone> {
  const { template, rows } = zone;
  const viewsByRow = rows.map((line, index) => [
    alignCells(line?.cells ?? [], template.rows[index]),
  ]);

  function decodeViews(): DecodedZone {
    return decodeZone(template, viewsByRow.flatMap(averageViews));
  }

  if (rows.some((line, index) => !line && isKeyRow(zone, index))) return decodeViews();
  for (let viewIndex = 0; ; viewIndex++) {
    for (const [index, line] of rows.entries()) {
      if (!line || !isKeyRow(zone, index)) continue;
      const cells = await readView(reader, getFullLineBox(zone, line), VIEWS[viewIndex]);
      viewsByRow[index].push(alignCells(cells, template.rows[index]));
    }
    const decoded = decodeViews();
    if (decoded.status === 'verified' || viewIndex === VIEWS.length - 1) return decoded;
  }
}

/** `line` extended to the ends of the zone's longest line. */
function getFullLineBox(zone: Zone, { box }: ZoneLine): OrientedBox {
  const lineBoxes = zone.lines.map((line) => line.box);
  const { x, width } = getLocalBounds(box, lineBoxes);
  return toOrientedBox(box, { x, width, y: -box.height / 2, height: box.height });
}

async function readView(reader: TextReader, lineBox: OrientedBox, view: View): Promise<Cell[]> {
  const box = padBox(lineBox, (END_PADDING / 2) * lineBox.height, view.paddingY * lineBox.height);
  return fitCharacterGrid(await reader.recognizeBox(box, view.stretch))?.cells ?? [];
}

function averageViews(views: readonly Cell[][]): Cell[] {
  if (views.length === 1) return views[0];
  return views[0].map((_, column) => {
    const average = [...EMPTY_CELL];
    for (const cells of views) {
      const cell = cells[column];
      for (let index = 0; index < cell.length; index++)
        average[index] += cell[index] / views.length;
    }
    return average;
  });
}
