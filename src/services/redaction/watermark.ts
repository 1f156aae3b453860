import type { SkCanvas, SkFont } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../ports/skia';
import type { Point, Size } from '../imaging/geometry';
import { createData } from '../imaging/raster';
import { normalizeWatermarkText } from './watermarkText';

/** Lengths are in page pixels. */
export const watermarkStyle = {
  color: '#262626',
  opacity: 0.35,
  angleDegrees: -30,
  fontSize: 54,
  rowSpacing: 150,
  gap: 70,
} as const;

const MISSING_GLYPH_ID = 0;
/** Each row starts this much of a tile further along, so that no word lines up in a column. */
const ROW_SHIFT_RATIO = 0.38;

export function createWatermarkFont(skia: SkiaApi, fontBytes: Uint8Array): SkFont {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(createData(skia, fontBytes));
  if (!typeface) throw new Error(`Font file of ${fontBytes.length} bytes is not a typeface`);
  return skia.Font(typeface, watermarkStyle.fontSize);
}

/** The characters of `text` that `font` would draw as an empty box, each once. */
export function findUnprintableCharacters(font: SkFont, text: string): string[] {
  const characters = [...new Set(normalizeWatermarkText(text))];
  return characters.filter((character) => font.getGlyphIDs(character, 1)[0] === MISSING_GLYPH_ID);
}

export function measureText(font: SkFont, text: string): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

/** Where each tile's baseline starts, in a frame centred on the page and turned by the angle. */
export function getWatermarkOrigins(textWidth: number, pageSize: Size): Point[] {
  const { gap, rowSpacing } = watermarkStyle;
  const tileWidth = textWidth + gap;
  const radius = Math.hypot(pageSize.width, pageSize.height) / 2;
  const origins: Point[] = [];
  for (let rowIndex = 0; rowIndex * rowSpacing < 2 * radius + rowSpacing; rowIndex++) {
    const shift = ((rowIndex * ROW_SHIFT_RATIO) % 1) * tileWidth;
    for (let x = -radius - shift; x < radius; x += tileWidth) {
      origins.push({ x, y: rowIndex * rowSpacing - radius });
    }
  }
  return origins;
}

export function drawWatermark(
  skia: SkiaApi,
  canvas: SkCanvas,
  font: SkFont,
  text: string,
  pageSize: Size,
): void {
  const paint = skia.Paint();
  paint.setColor(skia.Color(watermarkStyle.color));
  paint.setAlphaf(watermarkStyle.opacity);
  canvas.save();
  canvas.translate(pageSize.width / 2, pageSize.height / 2);
  canvas.rotate(watermarkStyle.angleDegrees, 0, 0);
  for (const { x, y } of getWatermarkOrigins(measureText(font, text), pageSize)) {
    canvas.drawText(text, x, y, paint, font);
  }
  canvas.restore();
  paint.dispose();
}
