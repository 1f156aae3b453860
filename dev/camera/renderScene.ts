import { encodeQR } from 'qr';

import { encodeJpeg, renderImage } from '../../src/services/imaging/raster';
import type { Host } from '../stand-ins/standInContext';
import { createSceneCanvas, type SceneCanvas } from './sceneCanvas';
import {
  drawPortrait,
  idCardBack,
  idCardFront,
  passportPage,
  type Drawing,
} from './specimenDrawings';

export type SceneName = 'idCardFront' | 'idCardBack' | 'passport' | 'face' | 'empty';
export type Scene = SceneName | { qrText: string };

/** A portrait camera frame. */
const SCENE_SIZE = { width: 1200, height: 1600 };

const TABLE_COLOR = '#5d5348';
const JPEG_QUALITY = 90;

function createQrDrawing(text: string): Drawing {
  const rows = encodeQR(text, 'raw', { border: 4 });
  const size = { width: rows.length, height: rows.length };
  const modules = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return {
    size,
    draw(canvas) {
      canvas.fillBox({ x: 0, y: 0, ...size }, 'white');
      canvas.fillPath(modules.join(''), 'black');
    },
  };
}

function drawCentered(canvas: SceneCanvas, drawing: Drawing, width: number): void {
  const scale = width / drawing.size.width;
  const x = (SCENE_SIZE.width - width) / 2;
  const y = (SCENE_SIZE.height - drawing.size.height * scale) / 2;
  canvas.drawPlaced({ x, y }, scale, () => drawing.draw(canvas));
}

function drawScene(canvas: SceneCanvas, scene: Scene): void {
  canvas.fillBox({ x: 0, y: 0, ...SCENE_SIZE }, TABLE_COLOR);
  if (typeof scene === 'object') drawCentered(canvas, createQrDrawing(scene.qrText), 720);
  if (scene === 'idCardFront') drawCentered(canvas, idCardFront, 856);
  if (scene === 'idCardBack') drawCentered(canvas, idCardBack, 856);
  if (scene === 'passport') drawCentered(canvas, passportPage, 900);
  if (scene === 'face')
    canvas.drawPlaced({ x: 0, y: 0 }, SCENE_SIZE.width / 90, () => drawPortrait(canvas));
}

/** Draws what the stand-in camera sees, as a JPEG. */
export async function renderScene(
  { skia, loadFontBytes }: Pick<Host, 'skia' | 'loadFontBytes'>,
  scene: Scene,
): Promise<Uint8Array> {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Data.fromBytes(await loadFontBytes()),
  );
  if (!typeface) throw new Error('loadFontBytes did not return a font');
  const image = renderImage(skia, SCENE_SIZE, (canvas) =>
    drawScene(createSceneCanvas(skia, canvas, typeface), scene),
  );
  const jpeg = encodeJpeg(image, JPEG_QUALITY);
  image.dispose();
  return jpeg;
}
