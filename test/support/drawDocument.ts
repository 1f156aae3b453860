import { createSceneCanvas } from '../../dev/camera/sceneCanvas';
import type { Drawing } from '../../dev/camera/specimenDrawings';
import { readFontBytes } from '../../scripts/support/readFontBytes';
import type { SkiaApi } from '../../src/ports/skia';
import { multiplyMatrices, type Size } from '../../src/services/imaging/geometry';
import { renderImage } from '../../src/services/imaging/raster';

interface Placement {
  size?: Size;
  scale?: number;
  degrees?: number;
  offsetX?: number;
}

/** Draws `drawing` in the middle of an image. `matrix` maps its coordinates to the image's. */
export function drawDocument(skia: SkiaApi, drawing: Drawing, placement: Placement = {}) {
  const { size = drawing.size, scale = 1, degrees = 0, offsetX = 0 } = placement;
  const cosine = scale * Math.cos((degrees * Math.PI) / 180);
  const sine = scale * Math.sin((degrees * Math.PI) / 180);
  const matrix = multiplyMatrices(
    [cosine, -sine, size.width / 2 + offsetX, sine, cosine, size.height / 2, 0, 0, 1],
    [1, 0, -drawing.size.width / 2, 0, 1, -drawing.size.height / 2, 0, 0, 1],
  );
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(readFontBytes()))!;
  const image = renderImage(skia, size, (canvas) => {
    canvas.clear(skia.Color('#5d5348'));
    canvas.concat([...matrix]);
    drawing.draw(createSceneCanvas(skia, canvas, typeface));
  });
  return { image, matrix };
}

/** A sheet with nothing but the zone `lines`. */
export function createZoneDrawing(lines: readonly string[], paperColor = '#f6f8fd'): Drawing {
  const size = { width: lines[0].length * 25.4 + 90, height: 260 };
  return {
    size,
    draw(canvas) {
      canvas.fillBox({ x: 0, y: 0, ...size }, paperColor);
      lines.forEach((line, row) => {
        const y = 100 + row * (lines.length === 3 ? 43 : 64);
        canvas.drawMonospacedText(line, { x: 45, y }, 32, 25.4);
      });
    },
  };
}
