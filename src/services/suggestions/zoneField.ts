import type { FieldLabel } from '../../ports/textDetector';
import { getPitch, type Zone } from '../mrz-scan/findZone';
import { getMedian } from '../statistics';
import { getLocalBounds, toOrientedBox, type OrientedBox } from '../text/orientedBox';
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
