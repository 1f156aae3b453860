import type { MrzFields } from '../../emrtd/lds/mrzFields';
import type { FieldLabel } from '../../ports/textDetector';
import type { Size } from '../imaging/geometry';
import { getMedian } from '../statistics';
import {
  encloseBoxes,
  getLocalBounds,
  padBox,
  toLocalPoint,
  toOrientedBox,
  type OrientedBox,
} from '../text/orientedBox';
import type { TextLine } from '../text/textLine';
import { getCoverage, type Field } from './field';
import { matchZoneValues } from './matchZoneValues';
import { getCaptionLabel } from './passportCaptions';

interface LabeledLine extends TextLine {
  labels: FieldLabel[];
  captionLabel?: FieldLabel;
}

/** Alone, or after the letter of the national language, whose slash may read as I or 1. */
const SEX_VALUE_PATTERN = /^([A-Z][I1]?)?[FMX]$/;
const MIN_PRINT_CONFIDENCE = 0.85;
/** Relative to the median height of the lines. */
const MIN_HANDWRITING_HEIGHT = 1.6;
/** In zone widths. The signature sits just above the zone. */
const MAX_SIGNATURE_DISTANCE = 0.24;
const PORTRAIT_AREA = { x: -0.5, y: -0.55, width: 0.31, height: 0.46 };
/** In caption heights. */
const MAX_VALUE_DISTANCE = 2.2;
const MAX_VALUE_INDENT = 2;
const SEX_AREA = { width: 4, height: 1.6 };
const SIGNATURE_AREA = { width: 14, height: 4.5 };

/**
 * Labels the lines of a passport's data page, whose layout differs by country: by the values that
 * the zone repeats, then by the caption above. A line that neither explains is plain text.
 */
export function findPassportFields(
  textLines: readonly TextLine[],
  zoneFields: MrzFields,
  zoneBox: OrientedBox,
): Field[] {
  function getCenterY({ box }: TextLine): number {
    return toLocalPoint(zoneBox, box.center).y;
  }

  const lines = textLines.map((line) => labelLine(line, zoneFields));
  // Top to bottom, so that a caption takes the nearest line below it.
  const values = lines
    .filter((line) => !line.captionLabel)
    .sort((first, second) => getCenterY(first) - getCenterY(second));
  const otherFields: Field[] = [];
  for (const { box, captionLabel: label } of lines) {
    if (!label || label === 'signature') continue;
    const value = values.find((line) => isBelowCaption(line.box, box));
    if (value?.labels.length === 0) value.labels.push(label);
    if (value) continue;
    // The detector often misses a single letter. Any other caption may be a misread value.
    otherFields.push(
      label === 'sex' ? { label, box: getAreaBelow(box, SEX_AREA) } : { label: 'text', box },
    );
  }

  const signatures = findSignatures(lines, zoneBox);
  const printedValues = values.filter(({ box }) =>
    signatures.every((signature) => getCoverage(box, signature) < 0.99),
  );
  return [
    ...printedValues.map(toValueField),
    ...otherFields,
    ...signatures.map((box): Field => ({ label: 'signature', box })),
  ];
}

/** Where Doc 9303-4 puts the portrait, for when no face is detected. */
export function getPortraitArea(zoneBox: OrientedBox): OrientedBox {
  const { x, y, width, height } = PORTRAIT_AREA;
  const unit = zoneBox.width;
  return toOrientedBox(zoneBox, {
    x: x * unit,
    y: y * unit,
    width: width * unit,
    height: height * unit,
  });
}

function labelLine(line: TextLine, zoneFields: MrzFields): LabeledLine {
  const labels = matchZoneValues(line.text, zoneFields);
  return {
    ...line,
    labels,
    captionLabel: hasNumber(labels) ? undefined : getCaptionLabel(line.text),
  };
}

function hasNumber(labels: readonly FieldLabel[]): boolean {
  return labels.some((label) => label.endsWith('Number') || label.endsWith('Date'));
}

function toValueField({ box, text, labels: [label, ...repeatedLabels] }: LabeledLine): Field {
  const fallbackLabel = SEX_VALUE_PATTERN.test(text) ? 'sex' : 'text';
  return { box, text, label: label ?? fallbackLabel, repeatedLabels };
}

/** The area under a signature caption, with the writing that it touches; else tall, illegible lines. */
function findSignatures(lines: readonly LabeledLine[], zoneBox: OrientedBox): OrientedBox[] {
  const candidates = lines.filter((line) => !line.captionLabel && !hasNumber(line.labels));
  const caption = lines.find((line) => line.captionLabel === 'signature');
  const lineHeight = getMedian(lines.map((line) => line.box.height));
  const handwriting = candidates
    .filter((line) => isHandwriting(line, lineHeight))
    .filter(
      ({ box }) => -toLocalPoint(zoneBox, box.center).y < MAX_SIGNATURE_DISTANCE * zoneBox.width,
    )
    .map(({ box }) => padBox(box, lineHeight, lineHeight / 2));
  if (!caption) return handwriting;

  const area = getAreaBelow(caption.box, SIGNATURE_AREA);
  const touched = candidates.map((line) => line.box).filter((box) => getCoverage(box, area) > 0.2);
  const signature = encloseBoxes([area, ...touched], area.angle);
  return [signature, ...handwriting.filter((box) => getCoverage(box, signature) < 0.9)];
}

function isHandwriting({ box, confidence }: TextLine, lineHeight: number): boolean {
  const isTall = box.height > MIN_HANDWRITING_HEIGHT * lineHeight && box.width > 1.5 * box.height;
  return isTall && confidence < MIN_PRINT_CONFIDENCE;
}

function isBelowCaption(box: OrientedBox, caption: OrientedBox): boolean {
  const bounds = getLocalBounds(caption, [box]);
  const distance = (bounds.y + bounds.height / 2) / caption.height;
  const indent = (bounds.x + caption.width / 2) / caption.height;
  return distance > 0.5 && distance < MAX_VALUE_DISTANCE && Math.abs(indent) < MAX_VALUE_INDENT;
}

function getAreaBelow(caption: OrientedBox, area: Size): OrientedBox {
  const unit = caption.height;
  const width = Math.max(area.width * unit, caption.width);
  return toOrientedBox(caption, {
    x: -caption.width / 2,
    y: unit / 3,
    width,
    height: area.height * unit,
  });
}
