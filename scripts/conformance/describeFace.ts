import { sha256 } from '@noble/hashes/sha2.js';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { parseDg2 } from '../../src/emrtd/lds/dg2';
import { decodePortrait } from '../../src/services/document/decodePortrait';
import { readJpeg2000Header } from '../../src/services/document/jpeg2000Header';
import { getImageSize, readPixels } from '../../src/services/imaging/raster';
import { createCanvasKitSkia } from '../support/createCanvasKitSkia';

/** Decodes the portrait of `dg2` as the app does and describes it in the vectors' terms. */
export async function describeFace(dg2: Uint8Array): Promise<Record<string, unknown>> {
  const { encoding, format, bytes } = parseDg2(dg2);
  const image = await decodePortrait(createCanvasKitSkia(await initCanvasKit()), dg2);
  // A JPEG 2000 portrait is decoded at a reduced size.
  const { width, height } = format === 'JPEG' ? getImageSize(image) : readJpeg2000Header(bytes);
  const { data } = readPixels(image);
  image.dispose();
  const hasColour = data.some((red, index) => index % 4 === 0 && red !== data[index + 2]);
  return {
    encoding,
    imageFormat: format,
    imageOffset: bytes.byteOffset - dg2.byteOffset,
    imageLength: bytes.length,
    imageSha256: sha256(bytes),
    width,
    height,
    colorMode: hasColour ? 'RGB' : 'L',
  };
}
