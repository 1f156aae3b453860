import type { Size } from '../imaging/geometry';
import { PortraitDecodeError } from './portraitDecodeError';

const CODESTREAM_BOX_TYPE = 0x6a703263; // "jp2c"
const START_OF_CODESTREAM = 0xff4f;
const IMAGE_SIZE_MARKER = 0xff51;
const CODING_STYLE_MARKER = 0xff52;

export interface Jpeg2000Header extends Size {
  tileCount: number;
  componentCount: number;
  bitsPerSample: number;
  /** How many times the decoder can halve the image. */
  decompositionCount: number;
}

/**
 * Reads the main header (ITU-T T.800 §A.5.1, §A.6.1) of a JP2 file or a bare codestream, because
 * the decoder reports the size only after it has allocated and decoded the image.
 */
export function readJpeg2000Header(bytes: Uint8Array): Jpeg2000Header {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  try {
    const firstMarkerOffset = findCodestream(view) + 2;
    const sizeOffset = findMarker(view, firstMarkerOffset, IMAGE_SIZE_MARKER);
    const styleOffset = findMarker(view, firstMarkerOffset, CODING_STYLE_MARKER);
    const width = view.getUint32(sizeOffset + 6);
    const height = view.getUint32(sizeOffset + 10);
    return {
      width,
      height,
      tileCount:
        Math.ceil(width / view.getUint32(sizeOffset + 22)) *
        Math.ceil(height / view.getUint32(sizeOffset + 26)),
      componentCount: view.getUint16(sizeOffset + 38),
      bitsPerSample: view.getUint8(sizeOffset + 40) + 1,
      decompositionCount: view.getUint8(styleOffset + 9),
    };
  } catch {
    // DataView throws when an offset runs past the end.
    throw new PortraitDecodeError('undecodable', 'JPEG 2000 header is truncated');
  }
}

function findCodestream(view: DataView): number {
  if (view.getUint16(0) === START_OF_CODESTREAM) return 0;
  for (let offset = 0; ;) {
    const hasLongLength = view.getUint32(offset) === 1;
    const headerLength = hasLongLength ? 16 : 8;
    if (view.getUint32(offset + 4) === CODESTREAM_BOX_TYPE) return offset + headerLength;
    offset += Math.max(view.getUint32(hasLongLength ? offset + 12 : offset), headerLength);
  }
}

function findMarker(view: DataView, startOffset: number, marker: number): number {
  let offset = startOffset;
  while (view.getUint16(offset) !== marker) offset += 2 + view.getUint16(offset + 2);
  return offset;
}
