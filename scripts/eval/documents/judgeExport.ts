import { isInsideQuad } from '../../../src/services/imaging/polygon';
import { getBoundingBox, getBoxCorners, type Quad } from '../../../src/services/imaging/geometry';
import type { RgbaPixels } from '../../../src/services/imaging/raster';
import { foldLookAlikes } from '../../../src/services/suggestions/approximateMatch';
import { readPage } from '../../../src/services/text/readPage';
import type { TextLine } from '../../../src/services/text/textLine';
import type { TextReader } from '../../../src/services/text/textReader';

/** Of 255; JPEG leaves a black block within a few levels of 0. */
const MAX_BLACK_LEVEL = 16;
const ZONE_LINE_PATTERN = /<<|\d{7}[FM<]\d{7}/;

/** Whether every pixel of `pixels` inside `quad` is black. */
export function isQuadBlack({ data, width, height }: RgbaPixels, quad: Quad): boolean {
  const bounds = getBoundingBox(quad);
  const right = Math.min(width, bounds.x + bounds.width);
  const bottom = Math.min(height, bounds.y + bounds.height);
  for (let y = Math.max(0, Math.ceil(bounds.y)); y < bottom; y++) {
    for (let x = Math.max(0, Math.ceil(bounds.x)); x < right; x++) {
      const green = data[(y * width + x) * 4 + 1];
      if (green > MAX_BLACK_LEVEL && isInsideQuad({ x, y }, quad)) return false;
    }
  }
  return true;
}

/** Where text recognition finds `documentNumber`: in the zone, in the printed fields, or both. */
export async function findDocumentNumber(
  reader: TextReader,
  documentNumber: string,
  glyphs?: readonly Quad[],
): Promise<{ isInZone: boolean; isInPrintedField: boolean }> {
  const query = foldLookAlikes(documentNumber);
  const { lines } = await readPage(reader);
  const zoneQuad = glyphs && getBoxCorners(getBoundingBox(glyphs.flat()));
  const matches = lines.filter((line) => foldLookAlikes(line.text).includes(query));

  function isZoneLine({ box, text }: TextLine): boolean {
    return (
      ZONE_LINE_PATTERN.test(text) || (zoneQuad !== undefined && isInsideQuad(box.center, zoneQuad))
    );
  }

  return {
    isInZone: matches.some(isZoneLine),
    isInPrintedField: !matches.every(isZoneLine),
  };
}
