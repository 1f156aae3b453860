import type { SkImage } from '@shopify/react-native-skia';

import type { MrzGuidance } from '../../ports/mrzScanner';
import type { SkiaApi } from '../../ports/skia';
import { createScaleMatrix, type Size } from '../imaging/geometry';
import { getImageSize, samplePixels } from '../imaging/raster';
import { getOrientedCorners, padBox } from '../text/orientedBox';
import { getPitch, type Zone, type ZoneLine } from './findZone';

const THUMBNAIL_SIZE = { width: 16, height: 16 };
/** Of the brightest part of the frame, 0 to 255, so that a dark table does not count. */
const MIN_BRIGHTNESS = 70;
/** The width of a character as a fraction of the frame's shorter side. */
const MIN_RELATIVE_PITCH = 0.011;
/** In character pitches. */
const EDGE_MARGIN = 1;

/** Why no key was read from `image`, in which `zone` was found or not. */
export function getFrameGuidance(skia: SkiaApi, image: SkImage, zone?: Zone): MrzGuidance {
  const size = getImageSize(image);
  if (getPeakBrightness(skia, image) < MIN_BRIGHTNESS) return 'too_dark';
  if (!zone) return 'no_zone';
  if (isCutOff(zone, size)) return 'cut_off';
  const relativePitch = getPitch(zone.lines[0]) / Math.min(size.width, size.height);
  return relativePitch < MIN_RELATIVE_PITCH ? 'too_far' : 'unreadable';
}

function getPeakBrightness(skia: SkiaApi, image: SkImage): number {
  const { width, height } = THUMBNAIL_SIZE;
  const matrix = createScaleMatrix(width / image.width(), height / image.height());
  const { data } = samplePixels(skia, image, matrix, THUMBNAIL_SIZE);
  return Math.max(...data.filter((_, index) => index % 4 === 1));
}

function isCutOff({ lines, rows }: Zone, size: Size): boolean {
  const isRowMissing = rows.includes(undefined);
  return lines.some((line) => isNearEdge(line, size, isRowMissing ? 2 * getPitch(line) : 0));
}

function isNearEdge(line: ZoneLine, { width, height }: Size, marginY: number): boolean {
  return getOrientedCorners(padBox(line.box, EDGE_MARGIN * getPitch(line), marginY)).some(
    ({ x, y }) => x < 0 || y < 0 || x > width || y > height,
  );
}
