import type { MrzFields } from '../../emrtd/lds/mrzFields';
import type { DocumentAnalysis } from '../../ports/textDetector';
import type { DocumentKind } from '../document/inspectedDocument';
import { isZoneText } from '../mrz-scan/findZone';
import type { ZoneScan } from '../mrz-scan/scanImage';
import { padBox } from '../text/orientedBox';
import type { TextLine } from '../text/textLine';
import { findDniFields, isDniValue, toDniValueField } from './dniFields';
import { getCoverage, type Field } from './field';
import { findPassportFields } from './passportFields';
import { createZoneField, extendZoneBox, getZoneBox } from './zoneField';

export interface LabeledPage extends Omit<DocumentAnalysis, 'suggestions'> {
  fields: Field[];
  /** Whether a known layout gave `fields`, portraits included. */
  hasLayout: boolean;
}

const MIN_COVERED_FRACTION = 0.8;
/** In pixels of the working image; thinner boxes are strokes of the security print. */
const MIN_LINE_HEIGHT = 5;
/** A line is zone text only when it is this long, since the model reads ornaments as fillers. */
const MIN_ZONE_LINE_LENGTH = 12;
/** Doc 9303-5. `IR` and `AR` are residence permits. */
const ID_CARD_CODE_PATTERN = /^[IAC](?!R)/;

/** Turns recognised `allLines` and the zone, if there is one, into labelled fields. */
export function labelPage(allLines: readonly TextLine[], scan?: ZoneScan): LabeledPage {
  const zoneFields = findZoneFields(allLines, scan);
  const lines = excludeCovered(allLines, zoneFields).filter(
    (line) => line.box.height >= MIN_LINE_HEIGHT,
  );
  const identity = getIdentity(scan);

  const dniFields = findDniFields(allLines);
  if (dniFields.length > 0) {
    const otherLines = excludeCovered(lines, dniFields).filter(isDniValue);
    const fields = [...dniFields, ...zoneFields, ...otherLines.map(toDniValueField)];
    return {
      ...identity,
      documentKind: 'national_id',
      issuingCountry: 'ESP',
      fields,
      hasLayout: true,
    };
  }

  const printedFields =
    scan && identity.documentKind === 'passport'
      ? findPassportFields(lines, scan.fields, zoneFields[0].box)
      : lines.map(toPlainField);
  return { ...identity, fields: [...zoneFields, ...printedFields], hasLayout: false };
}

/** The zone, and zone text outside it, such as that of a second document in the image. */
function findZoneFields(lines: readonly TextLine[], scan?: ZoneScan): Field[] {
  const lineBoxes = lines.map((line) => line.box);
  const fields = scan ? [createZoneField(extendZoneBox(getZoneBox(scan.zone), lineBoxes))] : [];
  const strayFields = excludeCovered(lines, fields)
    .filter(({ text }) => text.length >= MIN_ZONE_LINE_LENGTH && isZoneText(text))
    .map(({ box }) => createZoneField(padBox(box, box.height, 0)));
  return [...fields, ...strayFields];
}

function excludeCovered(lines: readonly TextLine[], fields: readonly Field[]): TextLine[] {
  return lines.filter(
    ({ box }) =>
      fields.reduce((sum, field) => sum + getCoverage(box, field.box), 0) < MIN_COVERED_FRACTION,
  );
}

function toPlainField({ box, text }: TextLine): Field {
  return { box, text, label: 'text' };
}

function getIdentity(scan?: ZoneScan): Omit<DocumentAnalysis, 'suggestions'> {
  if (!scan) return { documentKind: 'other' };
  const documentKind = getDocumentKind(scan.fields);
  if (scan.status !== 'verified') return { documentKind };
  // No check digit covers the state's code, so it counts only when the nationality repeats it.
  const { issuingState, nationality, documentNumber } = scan.fields;
  const issuingCountry = issuingState === nationality ? issuingState : undefined;
  return { documentKind, issuingCountry, documentNumber };
}

function getDocumentKind({ format, documentCode }: MrzFields): DocumentKind {
  if (format === 'TD3') return documentCode.startsWith('V') ? 'other' : 'passport';
  return ID_CARD_CODE_PATTERN.test(documentCode) ? 'national_id' : 'other';
}
