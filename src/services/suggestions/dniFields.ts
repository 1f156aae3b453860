import { getBoundingBox, getBoxCorners, transformPoint, type Matrix3 } from '../imaging/geometry';
import { encloseBoxes, toLocalPoint, toOrientedBox, type OrientedBox } from '../text/orientedBox';
import type { TextLine } from '../text/textLine';
import {
  CARD_SIZE,
  DNI_CAPTION_PATTERN,
  dniLayouts,
  dniValuePatterns,
  type LayoutField,
} from './dniLayouts';
import { getCoverage, type Field } from './field';
import { registerLayout, type Registration } from './registerLayout';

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
 * The fields of each side of a Spanish DNI in the image (a photocopy shows both); none for any
 * other document. They come from the card's layout, so a value that no model detects has one too.
 */
export function findDniFields(lines: readonly TextLine[]): Field[] {
  const first = registerLayout(dniLayouts, lines);
  if (!first) return [];
  const card = projectEdges([0, 0, CARD_SIZE.width, CARD_SIZE.height], first.matrix);
  const outsideLines = lines.filter((line) => getCoverage(line.box, card) === 0);
  const second = registerLayout(dniLayouts, outsideLines);
  return [...projectFields(first, lines), ...(second ? projectFields(second, outsideLines) : [])];
}

/** A text field grows to hold the values detected in it, in case the layout is slightly off. */
function projectFields({ layout, matrix }: Registration, lines: readonly TextLine[]): Field[] {
  const valueBoxes = lines.filter(isDniValue).map((line) => line.box);
  return layout.fields.map(([label, edges, repeatedLabels]) => {
    const box = projectEdges(edges, matrix);
    if (label === 'photo' || label === 'signature') return { label, repeatedLabels, box };
    const contents = valueBoxes.filter((value) => getCoverage(value, box) >= MIN_VALUE_COVERAGE);
    return { label, repeatedLabels, box: encloseBoxes([box, ...contents], box.angle) };
  });
}

/** A value outside the layout's fields, as on a variant of the card, is labelled by its form. */
export function toDniValueField({ box, text }: TextLine): Field {
  const label = dniValuePatterns.find(([, pattern]) => pattern.test(text))?.[0];
  return { box, text, label: label ?? 'text' };
}

function projectEdges([left, top, right, bottom]: LayoutField[1], matrix: Matrix3): OrientedBox {
  const axes = { center: { x: 0, y: 0 }, angle: Math.atan2(matrix[3], matrix[0]) };
  const corners = getBoxCorners({ x: left, y: top, width: right - left, height: bottom - top });
  const points = corners.map((corner) => toLocalPoint(axes, transformPoint(matrix, corner)));
  return toOrientedBox(axes, getBoundingBox(points));
}
