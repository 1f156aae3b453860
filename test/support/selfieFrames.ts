import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeImage, encodeJpeg, renderImage } from '../../src/services/imaging/raster';

/** Positions are in the pixels of each photo in test/fixtures. */
const photos = {
  collins: { fileName: 'astronaut.png', faceCenter: { x: 224, y: 122 }, faceWidth: 98 },
  hopper: { fileName: 'grace_hopper.jpg', faceCenter: { x: 265, y: 232 }, faceWidth: 200 },
};

const COLLINS_EYE_CENTERS = [
  { x: 203, y: 101 },
  { x: 247, y: 103 },
];
const FRAME_SIZE = { width: 480, height: 640 };

export interface FacePlacement {
  person?: keyof typeof photos;
  /** Fractions of the frame. */
  centerX?: number;
  centerY?: number;
  faceWidth?: number;
  rollDegrees?: number;
  /** Under 1, as when a print is tilted away from the camera. */
  verticalScale?: number;
  /** Paints lids over the eyes. Only for `collins`. */
  hasClosedEyes?: boolean;
}

export function loadPhoto(skia, person: keyof typeof photos) {
  const bytes = readFileSync(path.join(__dirname, '../fixtures', photos[person].fileName));
  return decodeImage(skia, new Uint8Array(bytes));
}

function drawClosedEyes(skia, canvas) {
  const paint = skia.Paint();
  for (const { x, y } of COLLINS_EYE_CENTERS) {
    paint.setColor(skia.Color('#c9a085'));
    canvas.drawOval(skia.XYWHRect(x - 12, y - 6.5, 24, 12), paint);
    paint.setColor(skia.Color('#3a281e'));
    canvas.drawOval(skia.XYWHRect(x - 10, y + 1.5, 20, 2), paint);
  }
  paint.dispose();
}

function drawFace(skia, canvas, placement: FacePlacement) {
  const { person = 'collins', centerX = 0.5, centerY = 0.5, faceWidth = 0.5 } = placement;
  const { x, y } = photos[person].faceCenter;
  const photoFaceWidth = photos[person].faceWidth;
  const scale = (faceWidth * FRAME_SIZE.width) / photoFaceWidth;
  const photo = loadPhoto(skia, person);

  canvas.save();
  canvas.translate(centerX * FRAME_SIZE.width, centerY * FRAME_SIZE.height);
  canvas.rotate(placement.rollDegrees ?? 0, 0, 0);
  canvas.scale(scale, scale * (placement.verticalScale ?? 1));
  canvas.translate(-x, -y);
  const head = [
    x - photoFaceWidth * 0.7,
    y - photoFaceWidth,
    photoFaceWidth * 1.4,
    photoFaceWidth * 2,
  ];
  canvas.clipRect(skia.XYWHRect(...head), 1, false);
  canvas.drawImageCubic(photo, 0, 0, 1 / 3, 1 / 3);
  if (placement.hasClosedEyes) drawClosedEyes(skia, canvas);
  canvas.restore();
  photo.dispose();
}

/** A front camera's JPEG frame that shows `faces`, at `exposure` from 0 to 1. */
export function renderSelfieFrame(skia, faces: FacePlacement[], exposure = 1) {
  const image = renderImage(skia, FRAME_SIZE, (canvas) => {
    canvas.clear(skia.Color('#b8b4ac'));
    for (const face of faces) drawFace(skia, canvas, face);
    canvas.drawColor(Float32Array.of(0, 0, 0, 1 - exposure));
  });
  const frame = encodeJpeg(image, 80);
  image.dispose();
  return frame;
}
