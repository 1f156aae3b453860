import type { SkFont, SkImage } from '@shopify/react-native-skia';

import { detectDocumentEdges } from '../../../src/services/edges/detectDocumentEdges';
import { clipPolygon, getPolygonArea } from '../../../src/services/imaging/polygon';
import type { Quad } from '../../../src/services/imaging/geometry';
import { decodeImage, getImageSize, readPixels } from '../../../src/services/imaging/raster';
import {
  createCrop,
  getWholeImageQuad,
  renderPage,
  type Crop,
} from '../../../src/services/redaction/crop';
import { EMPTY_EDITS } from '../../../src/services/redaction/edits';
import { flattenCopy } from '../../../src/services/redaction/flattenCopy';
import { importPhoto } from '../../../src/services/redaction/importPhoto';
import { getHiddenBoxes } from '../../../src/services/redaction/region';
import { addSuggestions } from '../../../src/services/redaction/suggestions';
import { createTextDetector } from '../../../src/services/suggestions/createTextDetector';
import { createTextReader } from '../../../src/services/text/textReader';
import type { VisionRuntimes } from '../../support/loadVisionRuntimes';
import type { LabeledDocument } from './documentLabels';
import { findDocumentNumber, isQuadBlack } from './judgeExport';
import { locateLabeledZone } from './locateLabeledZone';

export interface RedactionRuntimes extends VisionRuntimes {
  font: SkFont;
}

interface ZoneMeasurement {
  isLocated: boolean;
  isReportedHidden: boolean;
  isWhollyHidden: boolean;
  isLeaked: boolean;
  isNumberPrintedElsewhere: boolean;
}

/** Each part is absent when the image lacks the label for it. */
export interface RedactionMeasurement {
  edgeIou?: number;
  zone?: ZoneMeasurement;
}

/** A watermark would hinder the search for the document number, so this is the worst case. */
const WATERMARK_TEXT = '';

/** Takes one image through the app's import, edge detection, default hiding and export. */
export async function measureRedaction(
  runtimes: RedactionRuntimes,
  document: LabeledDocument,
): Promise<RedactionMeasurement> {
  const { corners, mrz, chipKey } = document;
  const photo = importPhoto(runtimes.skia, document.readBytes());
  const quad = (await detectDocumentEdges(runtimes.skia, photo)) ?? getWholeImageQuad(photo);
  const crop = createCrop(quad, getImageSize(photo));
  const page = renderPage(runtimes.skia, photo, crop);
  photo.dispose();
  try {
    return {
      edgeIou: corners ? getIntersectionOverUnion(quad, corners) : undefined,
      zone: mrz
        ? await measureZone(runtimes, page, crop, mrz.lines, chipKey?.documentNumber)
        : undefined,
    };
  } finally {
    page.dispose();
  }
}

function getIntersectionOverUnion(detected: Quad, expected: Quad): number {
  const intersection = getPolygonArea(clipPolygon(expected, detected));
  return intersection / (getPolygonArea(detected) + getPolygonArea(expected) - intersection);
}

async function measureZone(
  { skia, inference, font }: RedactionRuntimes,
  page: SkImage,
  crop: Crop,
  labelLines: readonly string[],
  documentNumber = getZoneNumber(labelLines),
): Promise<ZoneMeasurement> {
  const { suggestions } = await createTextDetector(skia, inference).analyzeDocument(page);
  const { regions } = addSuggestions(EMPTY_EDITS, 'front', crop, suggestions);
  const pages = [{ image: page, hiddenBoxes: getHiddenBoxes(regions, 'front', crop) }];
  const copy = flattenCopy(skia, {
    pages,
    font,
    watermarkText: WATERMARK_TEXT,
    isGreyscale: false,
  });

  const glyphs = await locateLabeledZone(createTextReader(skia, inference, page), labelLines);
  const exported = decodeImage(skia, copy.jpegBytes);
  try {
    const pixels = readPixels(exported);
    const exportReader = createTextReader(skia, inference, exported);
    const number = await findDocumentNumber(exportReader, documentNumber, glyphs);
    const isReportedHidden = regions.some(({ label, isHidden }) => label === 'mrz' && isHidden);
    return {
      isLocated: glyphs !== undefined,
      isReportedHidden,
      isWhollyHidden: glyphs?.every((glyph) => isQuadBlack(pixels, glyph)) ?? false,
      isLeaked: isReportedHidden && number.isInZone,
      isNumberPrintedElsewhere: number.isInPrintedField,
    };
  } finally {
    exported.dispose();
  }
}

/** For a label without a key. Its lines may be irregular, so they are not parsed. */
function getZoneNumber(labelLines: readonly string[]): string {
  return labelLines.length === 3 ? labelLines[0].slice(5, 14) : labelLines[1].slice(0, 9);
}
