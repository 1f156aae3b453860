import type { SkCanvas, SkPaint, SkTypeface } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../src/ports/skia';
import type { Box, Point } from '../../src/services/imaging/geometry';

const PAINT_STYLE_STROKE = 1;

export interface SceneCanvas {
  fillBox(box: Box, color: string, radius?: number): void;
  fillPath(svgPath: string, color: string): void;
  strokePath(svgPath: string, color: string, width: number): void;
  /** `origin` is the left end of the baseline. */
  drawText(text: string, origin: Point, size: number, color: string): void;
  /** Centres each character in a cell of `pitch`, as a machine-readable zone is printed. */
  drawMonospacedText(text: string, origin: Point, size: number, pitch: number): void;
  /** Runs `draw` with its origin at `origin` and its units multiplied by `scale`. */
  drawPlaced(origin: Point, scale: number, draw: () => void): void;
}

export function createSceneCanvas(
  skia: SkiaApi,
  canvas: SkCanvas,
  typeface: SkTypeface,
): SceneCanvas {
  function createPaint(color: string): SkPaint {
    const paint = skia.Paint();
    paint.setAntiAlias(true);
    paint.setColor(skia.Color(color));
    return paint;
  }

  function drawPath(svgPath: string, paint: SkPaint): void {
    const path = skia.Path.MakeFromSVGString(svgPath);
    if (!path) throw new Error(`svgPath is not valid: ${svgPath}`);
    canvas.drawPath(path, paint);
  }

  return {
    fillBox(box, color, radius = 0) {
      canvas.drawRRect({ rect: box, rx: radius, ry: radius }, createPaint(color));
    },
    fillPath: (svgPath, color) => drawPath(svgPath, createPaint(color)),
    strokePath(svgPath, color, width) {
      const paint = createPaint(color);
      paint.setStyle(PAINT_STYLE_STROKE);
      paint.setStrokeWidth(width);
      drawPath(svgPath, paint);
    },
    drawText(text, { x, y }, size, color) {
      canvas.drawText(text, x, y, createPaint(color), skia.Font(typeface, size));
    },
    drawMonospacedText(text, { x, y }, size, pitch) {
      const font = skia.Font(typeface, size);
      const paint = createPaint('#14171f');
      const widths = font.getGlyphWidths(font.getGlyphIDs(text));
      [...text].forEach((character, index) => {
        canvas.drawText(character, x + (index + 0.5) * pitch - widths[index] / 2, y, paint, font);
      });
    },
    drawPlaced({ x, y }, scale, draw) {
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      draw();
      canvas.restore();
    },
  };
}
