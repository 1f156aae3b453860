import type { FieldLabel } from '../../ports/textDetector';
import { getPitch, type Zone } from '../mrz-scan/findZone';
import { getMedian } from '../statistics';
import { mergeCollinearBoxes } from '../text/mergeCollinearBoxes';
import {
  encloseBoxes,
  getLocalBounds,
  getSkewAngle,
  padBox,
  toLocalPoint,
  toOrientedBox,
  type OrientedBox,
} from '../text/orientedBox';
import type { Field } from './field';

const ZONE_LABELS: readonly FieldLabel[] = [
  'name',
  'documentNumber',
  'personalNumber',
  'birthDate',
  'expiryDate',
  'sex',
  'nationality',
];

/** In character pitches. Doc 9303 spaces lines by 1.7 (TD1) and 2.5 (TD2, TD3). */
const ROW_SPACING = { TD1: 2, TD2: 2.7, TD3: 2.7 };
const PADDING_X = 1;
const PADDING_Y = 0.3;
/** In radians. */
const MAX_ROW_SKEW_ANGLE = 0.1;

export function createZoneField(box: OrientedBox): Field {
  return { box, label: 'mrz', repeatedLabels: ZONE_LABELS };
}

/** The whole of `zone`, with the rows and columns that its format has but the models missed. */
export function getZoneBox({ template, rows, lines }: Zone): OrientedBox {
  const boxes = lines.map((line) => line.box).sort((first, second) => second.width - first.width);
  const bounds = getLocalBounds(boxes[0], boxes);
  const pitch = getMedian(lines.map(getPitch));
  const rowHeight = ROW_SPACING[template.format] * pitch;

  // Which end of a short line was lost is uncertain, so both are extended.
  const missingWidth = Math.max(0, template.rows[0].length * pitch - bounds.width);
  const paddingX = missingWidth + PADDING_X * pitch;
  const paddingTop = rows.findIndex(Boolean) * rowHeight + PADDING_Y * pitch;
  const paddingBottom = [...rows].reverse().findIndex(Boolean) * rowHeight + PADDING_Y * pitch;
  return toOrientedBox(boxes[0], {
    x: bounds.x - paddingX,
    y: bounds.y - paddingTop,
    width: bounds.width + 2 * paddingX,
    height: bounds.height + paddingTop + paddingBottom,
  });
}

/**
 * Grows `zoneBox` to hold every detected line that runs into it from the side. Blurred fillers can
 * be dropped or read as letters, and then only part of each row is taken for the zone.
 */
export function extendZoneBox(
  zoneBox: OrientedBox,
  lineBoxes: readonly OrientedBox[],
): OrientedBox {
  const rowBoxes = mergeCollinearBoxes(lineBoxes)
    .map((box) => padBox(box, box.height / 2, 0))
    .filter((box) => {
      const { x, y } = toLocalPoint(zoneBox, box.center);
      return (
        getSkewAngle(box, zoneBox) < MAX_ROW_SKEW_ANGLE &&
        Math.abs(y) < zoneBox.height / 2 &&
        Math.abs(x) < (zoneBox.width + box.width) / 2
      );
    });
  return encloseBoxes([zoneBox, ...rowBoxes], zoneBox.angle);
}
