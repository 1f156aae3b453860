import { writeFileSync } from 'node:fs';
import path from 'node:path';

import initCanvasKit, { type Canvas, type CanvasKit } from 'canvaskit-wasm/bin/full/canvaskit';

import { palettes } from '../../src/config/palette';
import { runCommand } from '../support/command';
import { PROJECT_DIRECTORY } from '../support/projectDirectory';

const IMAGE_SIZE = 1024;

/** A shield with a portrait cut out of it and a bar across the eyes, in a box of 100×100. */
const MARK_PATH = [
  'M47 2.5q3-1.3 6 0l32 12.5q4 1.6 4 6v27c0 23-15 41-36.5 49.5q-2.5 1-5 0C26 89 11 71 11 48V21q0-4.4 4-6z',
  'M35.8 34.5a14.5 14.5 0 0 1 28.4 0z',
  'M35.8 41h28.4a14.5 14.5 0 0 1-28.4 0z',
  'M28 70c4-7.5 12-11.5 22-11.5s18 4 22 11.5c-5 7.5-12.5 13.5-22 17.5-9.5-4-17-10-22-17.5z',
].join('');

/** `markFraction` is the mark's share of the image's side. Android crops to the middle 61%. */
const icons = [
  { fileName: 'icon.png', markFraction: 0.66, hasBackground: true },
  { fileName: 'adaptive-foreground.png', markFraction: 0.48, hasBackground: false },
  { fileName: 'splash.png', markFraction: 0.8, hasBackground: false },
];

function drawBackground(canvasKit: CanvasKit, canvas: Canvas): void {
  const { heroStart, heroEnd } = palettes.light;
  const colors = [heroStart, heroEnd].map((color) => canvasKit.parseColorString(color));
  const end = [IMAGE_SIZE, IMAGE_SIZE];
  const paint = new canvasKit.Paint();
  paint.setShader(
    canvasKit.Shader.MakeLinearGradient([0, 0], end, colors, null, canvasKit.TileMode.Clamp),
  );
  canvas.drawPaint(paint);
}

function drawMark(canvasKit: CanvasKit, canvas: Canvas, markFraction: number): void {
  const mark = canvasKit.Path.MakeFromSVGString(MARK_PATH);
  if (!mark) throw new Error('MARK_PATH is not a valid SVG path');
  mark.setFillType(canvasKit.FillType.EvenOdd);
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.WHITE);
  const markSize = IMAGE_SIZE * markFraction;
  canvas.translate((IMAGE_SIZE - markSize) / 2, (IMAGE_SIZE - markSize) / 2);
  canvas.scale(markSize / 100, markSize / 100);
  canvas.drawPath(mark, paint);
}

runCommand(async () => {
  const canvasKit = await initCanvasKit();
  for (const { fileName, markFraction, hasBackground } of icons) {
    const surface = canvasKit.MakeSurface(IMAGE_SIZE, IMAGE_SIZE);
    if (!surface) throw new Error(`CanvasKit could not create a surface for ${fileName}`);
    if (hasBackground) drawBackground(canvasKit, surface.getCanvas());
    drawMark(canvasKit, surface.getCanvas(), markFraction);
    const png = surface.makeImageSnapshot().encodeToBytes();
    if (!png) throw new Error(`CanvasKit could not encode ${fileName}`);
    writeFileSync(path.join(PROJECT_DIRECTORY, 'assets/icons', fileName), png);
  }
});
