import { createCrop } from '../../src/services/redaction/crop';
import { getBoxCorners } from '../../src/services/imaging/geometry';
import {
  decodeImage,
  encodeJpeg,
  readPixels,
  renderImage,
} from '../../src/services/imaging/raster';

export const PHOTO_SIZE = { width: 1600, height: 1000 };

/** A crop whose page pixels are the photo's. */
export const WHOLE_CROP = createCrop(getBoxCorners({ x: 0, y: 0, ...PHOTO_SIZE }), PHOTO_SIZE);

/** The drawn ID card's support number, in page pixels. */
export const DOCUMENT_NUMBER_BOX = { x: 632, y: 718, width: 260, height: 36 };

export function createSuggestion(label, overrides = {}) {
  return { label, repeatedLabels: [], box: { x: 0, y: 0, width: 200, height: 40 }, ...overrides };
}

/** An image of `background` with `[colour, box]` pairs painted on it. */
export function paintImage(skia, size, background, patches = []) {
  return renderImage(skia, size, (canvas) => {
    canvas.clear(skia.Color(background));
    for (const [color, box] of patches) {
      const paint = skia.Paint();
      paint.setColor(skia.Color(color));
      canvas.drawRect(box, paint);
    }
  });
}

export function paintJpeg(skia, size, background, patches = []) {
  return encodeJpeg(paintImage(skia, size, background, patches), 90);
}

export function decodePixels(skia, bytes) {
  const image = decodeImage(skia, bytes);
  const pixels = readPixels(image);
  image.dispose();
  return pixels;
}

/** The fraction of the pixels in `box` for which `isMatch(red, green, blue)` holds. */
export function getPixelRatio({ width, data }, box, isMatch) {
  let matchCount = 0;
  let pixelCount = 0;
  for (let y = Math.floor(box.y); y < box.y + box.height; y++) {
    for (let x = Math.floor(box.x); x < box.x + box.width; x++) {
      const offset = 4 * (y * width + x);
      if (isMatch(data[offset], data[offset + 1], data[offset + 2])) matchCount++;
      pixelCount++;
    }
  }
  return matchCount / pixelCount;
}

/** JPEG shares colour between 16×16 pixels, so a box's rim can take a trace of its neighbour's. */
export function isBlack(red, green, blue) {
  return Math.max(red, green, blue) <= 16;
}

export const EXIF_SECRET = 'GPS 40.4168N 3.7038W';

/** Inserts an EXIF segment with `orientation` and `EXIF_SECRET`, then an XMP segment. */
export function addMetadata(jpeg, orientation = 1) {
  const createSegment = (body) =>
    Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
  const tiffHex = `4d4d002a000000080001011200030000000100${`0${orientation}`}000000000000`;
  const exif = [Buffer.from('Exif\0\0'), Buffer.from(tiffHex, 'hex'), Buffer.from(EXIF_SECRET)];
  const xmp = Buffer.from('http://ns.adobe.com/xap/1.0/\0<x:xmpmeta/>');
  const segments = [createSegment(Buffer.concat(exif)), createSegment(xmp)];
  return Uint8Array.from(Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]));
}

/** The identifier of each application or comment segment, such as "JFIF" or "Exif". */
export function listMetadataSegments(jpeg) {
  const bytes = Buffer.from(jpeg);
  const identifiers = [];
  for (let offset = 2; bytes[offset + 1] !== 0xda; offset += 2 + bytes.readUInt16BE(offset + 2)) {
    if (bytes[offset + 1] < 0xe0) continue;
    identifiers.push(bytes.toString('latin1', offset + 4, bytes.indexOf(0, offset + 4)));
  }
  return identifiers;
}
