import type { SkCanvas, SkFont, SkImage } from '@shopify/react-native-skia';

import type { SkiaApi } from '../../ports/skia';
import type { Box, Point, Size } from '../imaging/geometry';
import { encodeJpeg, encodeJpegDataUri, getImageSize, renderImage } from '../imaging/raster';
import { drawGreyscaleImage } from './greyscale';
import { drawWatermark } from './watermark';
import { normalizeWatermarkText } from './watermarkText';

const JPEG_QUALITY = 90;
/** JPEG codes 8×8 blocks: one that is wholly black decodes as black, with no ringing. */
const JPEG_BLOCK_SIZE = 8;
/** Resampling spreads a photo's pixel over its neighbours on the page. */
const RESAMPLING_MARGIN = 3;
const PAGE_GAP = 48;
/** Skia's `ClipOp.Intersect`. */
const CLIP_OPERATION_INTERSECT = 1;

export interface CopyPage {
  image: SkImage;
  /** In pixels of `image`. */
  hiddenBoxes: readonly Box[];
}

export interface CopyContent {
  pages: readonly CopyPage[];
  watermarkText: string;
  font: SkFont;
  isGreyscale: boolean;
}

export interface FlattenedCopy {
  size: Size;
  jpegBytes: Uint8Array;
  /** The same JPEG as `jpegBytes`. */
  dataUri: string;
}

/** Draws the pages one above the other into one JPEG, which has no layers and no metadata. */
export function flattenCopy(skia: SkiaApi, content: CopyContent): FlattenedCopy {
  const { size, origins } = layOutPages(content.pages.map(({ image }) => getImageSize(image)));
  const image = renderImage(skia, size, (canvas) => {
    canvas.clear(skia.Color('white'));
    content.pages.forEach((page, index) => {
      canvas.save();
      canvas.translate(origins[index].x, origins[index].y);
      drawPage(skia, canvas, page, content);
      canvas.restore();
    });
  });
  try {
    const jpegBytes = encodeJpeg(image, JPEG_QUALITY);
    return { size, jpegBytes, dataUri: encodeJpegDataUri(image, JPEG_QUALITY) };
  } finally {
    image.dispose();
  }
}

/** Each origin is on the JPEG block grid, so a box that is aligned on its page stays aligned. */
function layOutPages(pageSizes: readonly Size[]): { size: Size; origins: Point[] } {
  const width = Math.max(...pageSizes.map((pageSize) => pageSize.width));
  let height = 0;
  const origins = pageSizes.map((pageSize, index) => {
    const y = index === 0 ? 0 : roundUpToBlock(height + PAGE_GAP);
    height = y + pageSize.height;
    return { x: roundDownToBlock((width - pageSize.width) / 2), y };
  });
  return { size: { width, height }, origins };
}

/** The boxes are drawn last, so that the watermark does not lighten them. */
function drawPage(skia: SkiaApi, canvas: SkCanvas, page: CopyPage, content: CopyContent): void {
  const pageSize = getImageSize(page.image);
  canvas.clipRect({ x: 0, y: 0, ...pageSize }, CLIP_OPERATION_INTERSECT, false);
  if (content.isGreyscale) drawGreyscaleImage(skia, canvas, page.image);
  else canvas.drawImage(page.image, 0, 0);
  drawWatermark(
    skia,
    canvas,
    content.font,
    normalizeWatermarkText(content.watermarkText),
    pageSize,
  );

  const paint = skia.Paint();
  paint.setColor(skia.Color('black'));
  for (const box of page.hiddenBoxes) canvas.drawRect(roundBoxOutward(box), paint);
  paint.dispose();
}

/** The area that is painted black for a hidden `box`. */
export function roundBoxOutward(box: Box): Box {
  const x = roundDownToBlock(box.x - RESAMPLING_MARGIN);
  const y = roundDownToBlock(box.y - RESAMPLING_MARGIN);
  return {
    x,
    y,
    width: roundUpToBlock(box.x + box.width + RESAMPLING_MARGIN) - x,
    height: roundUpToBlock(box.y + box.height + RESAMPLING_MARGIN) - y,
  };
}

function roundDownToBlock(value: number): number {
  return Math.floor(value / JPEG_BLOCK_SIZE) * JPEG_BLOCK_SIZE;
}

function roundUpToBlock(value: number): number {
  return Math.ceil(value / JPEG_BLOCK_SIZE) * JPEG_BLOCK_SIZE;
}
