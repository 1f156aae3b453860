const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = [JPEG_MARKER_PREFIX, 0xd9];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Whether the file ends before its image does. Skia decodes such a file without an error. */
export function isTruncatedImage(bytes: Uint8Array, format: string): boolean {
  if (format === 'jpeg') return !hasSequenceAfter(bytes, JPEG_END_OF_IMAGE, findJpegScan(bytes));
  return format === 'png' && !hasSequenceAfter(bytes, PNG_END_CHUNK, 0);
}

/** Skips the segments before the first scan, as an EXIF thumbnail has an end marker of its own. */
function findJpegScan(bytes: Uint8Array): number {
  let offset = 2;
  while (offset + 3 < bytes.length && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
  }
  return offset;
}

/** Searches backwards, because only a trailer such as a motion photo's video follows the end. */
function hasSequenceAfter(bytes: Uint8Array, sequence: number[], minOffset: number): boolean {
  let offset = bytes.lastIndexOf(sequence[0]);
  while (offset > minOffset) {
    if (sequence.every((byte, index) => bytes[offset + index] === byte)) return true;
    offset = bytes.lastIndexOf(sequence[0], offset - 1);
  }
  return false;
}
