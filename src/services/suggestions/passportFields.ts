import type { MrzFields } from '../../emrtd/lds/mrzFields';
import type { FieldLabel } from '../../ports/textDetector';
import { getMedian } from '../statistics';
import { getLocalBounds, padBox, toOrientedBox, type OrientedBox } from '../text/orientedBox';
import type { TextLine } from '../text/textLine';
import type { Field } from './field';
import { containsApproximately, matchZoneValues } from './matchZoneValues';

/** Doc 9303-3 §3.3 has every caption in English, French or Spanish. The first match counts. */
const CAPTIONS: readonly (readonly [FieldLabel, string])[] = [
  ['birthplace', 'PLACEOFBIRTH LIEUDENAISSANCE LUGARDENACIMIENTO'],
  ['birthDate', 'DATEOFBIRTH DATEDENAISSANCE FECHADENACIMIENTO'],
  ['expiryDate', 'OFEXPIRY EXPIRATION CADUCIDAD'],
  ['issueDate', 'DATEOFISSUE DATEDEDELIVRANCE FECHADEEXPEDICION'],
  ['signature', 'SIGNATURE FIRMADEL'],
  ['issuingOffice', 'AUTHORITY AUTORITE AUTORIDAD'],
  ['nationality', 'NATIONALITY NACIONALIDAD'],
  ['name', 'SURNAME GIVENNAME PRENOMS APELLIDOS'],
  ['personalNumber', 'PERSONALNO IDNO'],
  ['documentNumber', 'PASSPORTNO DEPASSEPORT'],
  ['address', 'RESIDENCE DOMICILE'],
];
const SEX_CAPTION_PATTERN = /^.{0,8}SEX[EO]?(.{0,4}|SEXE.{0,4})$/;
/** Alone, or after the letter of the national language, whose slash may read as I or 1. */
const SEX_VALUE_PATTERN = /^([A-Z][I1]?)?[FMX]$/;
const MIN_PRINT_CONFIDENCE = 0.85;
/** Relative to the median height of the printed lines. */
const MIN_HANDWRITING_HEIGHT = 1.6;
/** In caption heights. */
const MAX_VALUE_DISTANCE = 2.2;
const SIGNATURE_HEIGHT = 4.5;

function getCaptionLabel(text: string): FieldLabel | undefined {
  if (SEX_CAPTION_PATTERN.test(text)) return 'sex';
  const words = CAPTIONS.flatMap(([label, list]) =>
    list.split(' ').map((word) => ({ label, word })),
  );
  const match =
    words.find(({ word }) => text.includes(word)) ??
    words.find(({ word }) => word.length >= 8 && containsApproximately(text, word));
  return match?.label;
}

/**
 * Labels the lines of a passport's data page, whose layout differs by country: by the values that
 * the zone repeats, then by the caption above. Captions are left out; other lines are plain text.
 */
export function findPassportFields(lines: readonly TextLine[], zoneFields: MrzFields): Field[] {
  const analyzed = lines.map((line) => {
    const labels = matchZoneValues(line.text, zoneFields);
    const captionLabel = getCaptionLabel(line.text);
    const hasNumber = labels.some((label) => label !== 'name');
    return { line, labels, captionLabel: hasNumber ? undefined : captionLabel };
  });
  const values = analyzed.filter(({ captionLabel }) => !captionLabel);

  const captionFields: Field[] = [];
  for (const { line: caption, captionLabel: label } of analyzed) {
    if (!label) continue;
    const value = values.find(({ line }) => isBelowCaption(line.box, caption.box));
    if (label === 'signature' || (label === 'sex' && !value)) {
      captionFields.push({ label, box: getAreaBelow(caption.box, label) });
    } else if (value?.labels.length === 0) value.labels.push(label);
  }

  const printHeight = getMedian(lines.map((line) => line.box.height));
  const valueFields = values.map(({ line, labels: [label, ...repeatedLabels] }): Field => {
    if (isHandwriting(line, printHeight)) {
      return { label: 'signature', box: padBox(line.box, printHeight, printHeight / 2) };
    }
    const fallbackLabel = SEX_VALUE_PATTERN.test(line.text) ? 'sex' : 'text';
    return { box: line.box, text: line.text, label: label ?? fallbackLabel, repeatedLabels };
  });
  return [...valueFields, ...captionFields];
}

function isHandwriting({ box, confidence }: TextLine, printHeight: number): boolean {
  const isTall = box.height > MIN_HANDWRITING_HEIGHT * printHeight && box.width > 1.5 * box.height;
  return isTall && confidence < MIN_PRINT_CONFIDENCE;
}

function isBelowCaption(box: OrientedBox, caption: OrientedBox): boolean {
  const bounds = getLocalBounds(caption, [box]);
  const distance = (bounds.y + bounds.height / 2) / caption.height;
  const indent = (bounds.x + caption.width / 2) / caption.height;
  return distance > 0.5 && distance < MAX_VALUE_DISTANCE && Math.abs(indent) < 2;
}

/** The detector often misses a signature or a single letter. */
function getAreaBelow(caption: OrientedBox, label: 'signature' | 'sex'): OrientedBox {
  const { width, height } = caption;
  const size =
    label === 'sex'
      ? { width: 4 * height, height: 1.6 * height }
      : { width: Math.max(width, 12 * height), height: SIGNATURE_HEIGHT * height };
  return toOrientedBox(caption, { x: -width / 2, y: height / 3, ...size });
}
