import type { SkImage } from '@shopify/react-native-skia';

import type { InferenceRuntime } from '../../ports/inference';
import type { SkiaApi } from '../../ports/skia';
import { detectFaces, suppressOverlappingFaces, type DetectedFace } from '../face/detectFaces';
import { createRectifyingMatrix, getBoxCenter, type Box, type Size } from '../imaging/geometry';
import { drawTransformedImage, renderImage } from '../imaging/raster';
import {
  getLocalBounds,
  getOrientedCorners,
  toOrientedBox,
  type OrientedBox,
} from '../text/orientedBox';
import { getCoverage } from './field';

const UPRIGHT_SIDE_LENGTH = 768;
/** As fractions of the longer side. The detector misses a face under a tenth of its tile. */
const TILE_SCALES = [1, 0.6, 0.3];
const TILE_OVERLAP = 0.35;
/** Security print scores up to 0.73 as a large face; a ghost image is faint, but small. */
const MIN_SCORE = 0.8;
const MIN_GHOST_SCORE = 0.65;
const MAX_GHOST_SIZE = 0.08 * UPRIGHT_SIDE_LENGTH;
/** From the detector's box, eyebrows to chin, to the hair and shoulders; in box sizes. */
const MARGINS = { side: 0.35, top: 0.7, bottom: 0.55 };

/** The portraits in `region` of `image`, ghost images included. */
export async function findPortraits(
  skia: SkiaApi,
  inference: InferenceRuntime,
  image: SkImage,
  region: OrientedBox,
): Promise<OrientedBox[]> {
  const scale = Math.max(region.width, region.height) / UPRIGHT_SIDE_LENGTH;
  const size = { width: Math.ceil(region.width / scale), height: Math.ceil(region.height / scale) };
  const matrix = createRectifyingMatrix(getOrientedCorners(region), size);
  const upright = renderImage(skia, size, (canvas) => drawTransformedImage(canvas, image, matrix));

  const faces: DetectedFace[] = [];
  try {
    for (const tile of listTiles(size)) {
      faces.push(...(await detectFaces(skia, inference, upright, tile)));
    }
  } finally {
    upright.dispose();
  }

  const portraits = suppressOverlappingFaces(faces.filter(isPortrait)).map(
    ({ box: { x, y, width, height } }) =>
      toOrientedBox(region, {
        x: (x - MARGINS.side * width) * scale - region.width / 2,
        y: (y - MARGINS.top * height) * scale - region.height / 2,
        width: (1 + 2 * MARGINS.side) * width * scale,
        height: (1 + MARGINS.top + MARGINS.bottom) * height * scale,
      }),
  );
  return portraits.filter((portrait, index) =>
    portraits.slice(0, index).every((better) => getCoverage(portrait, better) < 0.7),
  );
}

/** Moves the right side of `portrait` back from the values printed beside it, never on to the face. */
export function trimPortrait(
  portrait: OrientedBox,
  valueBoxes: readonly OrientedBox[],
): OrientedBox {
  const { width, height } = portrait;
  const faceRight = width / 2 / (1 + 2 * MARGINS.side);
  const valueLefts = valueBoxes
    .map((box) => getLocalBounds(portrait, [box]))
    .filter((bounds) => bounds.x > faceRight && Math.abs(getBoxCenter(bounds).y) < height / 2)
    .map((bounds) => Math.max(faceRight, bounds.x - bounds.height / 3));
  const right = Math.min(width / 2, ...valueLefts);
  return toOrientedBox(portrait, {
    x: -width / 2,
    y: -height / 2,
    width: width / 2 + right,
    height,
  });
}

function isPortrait({ box, score }: DetectedFace): boolean {
  return score >= (box.width <= MAX_GHOST_SIZE ? MIN_GHOST_SCORE : MIN_SCORE);
}

function listTiles({ width, height }: Size): Box[] {
  return TILE_SCALES.flatMap((tileScale) => {
    const sideLength = tileScale * Math.max(width, height);
    return listOffsets(height, sideLength).flatMap((y) =>
      listOffsets(width, sideLength).map((x) => ({ x, y, width: sideLength, height: sideLength })),
    );
  });
}

function listOffsets(length: number, sideLength: number): number[] {
  const range = length - sideLength;
  if (range <= 0) return [range / 2];
  const stepCount = Math.ceil(range / (sideLength * (1 - TILE_OVERLAP)));
  return Array.from({ length: stepCount + 1 }, (_, index) => (range * index) / stepCount);
}
