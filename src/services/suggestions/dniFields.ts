import { getBoundingBox, getBoxCorners, transformPoint, type Matrix3 } from '../imaging/geometry';
import { encloseBoxes, toLocalPoint, toOrientedBox, type OrientedBox } from '../text/orientedBox';
import type { TextLine } from '../text/textLine';
import { DNI_CAPTION_PATTERN, dniLayouts, dniValuePatterns, type LayoutField } from './dniLayouts';
import { getCoverage, type Field } from './field';
import { registerLayout } from './registerLayout';

const MIN_VALUE_COVERAGE = 0.6;
const MIN_VALUE_LENGTH = 3;
const MIN_VALUE_CONFIDENCE = 0.85;

/** Captions are small, so those that the pattern misses are usually read with low confidence. */
export function isDniValue({ text, confidence }: TextLine): boolean {
  return (
    text.length >= MIN_VALUE_LENGTH &&
    confidence >= MIN_VALUE_CONFIDENCE &&
    !DNI_CAPTION_PATTERN.test(text)
  );
}

/**
 * The fields of one side of a Spanish DNI, or `undefined` for any other document. They come from
 * the card's layout, so a value has its field even when no model detects it.
 */
export function findDniFields(lines: readonly TextLine[]): Field[] | undefined {
  const registration = registerLayout(dniLayouts, lines);
  const valueBoxes = lines.filter(isDniValue).map((line) => line.box);
  return registration?.layout.fields.map(([label, edges, repeatedLabels]) => {
    const box = placeEdges(edges, registration.matrix);
    const contents = valueBoxes.filter((value) => getCoverage(value, box) >= MIN_VALUE_COVERAGE);
    const isPicture = label === 'photo' || label === 'signature';
    return {
      label,
      repeatedLabels,
      box: isPicture ? box : encloseBoxes([box, ...contents], box.angle),
    };
  });
}

/** A value outside the layout's fields, as on a variant of the card, is labelled by its form. */
export function toDniValueField({ box, text }: TextLine): Field {
  const label = dniValuePatterns.find(([, pattern]) => pattern.test(text))?.[0];
  return { box, text, label: label ?? 'text' };
}

function placeEdges([left, top, right, bottom]: LayoutField[1], matrix: Matrix3): OrientedBox {
  const axes = { center: { x: 0, y: 0 }, angle: Math.atan2(matrix[3], matrix[0]) };
  const corners = getBoxCorners({ x: left, y: top, width: right - left, height: bottom - top });
  const points = corners.map((corner) => toLocalPoint(axes, transformPoint(matrix, corner)));
  return toOrientedBox(axes, getBoundingBox(points));
}
