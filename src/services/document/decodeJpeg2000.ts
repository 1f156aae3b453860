import type { Size } from '../imaging/geometry';
import type { RgbaPixels } from '../imaging/raster';
import { readJpeg2000Header, type Jpeg2000Header } from './jpeg2000Header';
import { assertPortraitSize, PortraitDecodeError } from './portraitDecodeError';

/** Enough for the result screen and the face model. Each halving saves most of the decoding time. */
const MIN_DECODED_SIDE_LENGTH = 200;
/** The decoder allocates several kilobytes per tile before it reads any of them. */
const MAX_TILE_COUNT = 1024;
const SUPPORTED_COMPONENT_COUNTS = [1, 3];
const ALL_LAYERS = 0;

/** Decodes an 8-bit greyscale or colour image, reduced as far as the app's needs allow. */
export async function decodeJpeg2000(bytes: Uint8Array): Promise<RgbaPixels> {
  const header = readJpeg2000Header(bytes);
  assertSupported(header);
  const level = chooseReductionLevel(header);
  const size = {
    width: Math.ceil(header.width / 2 ** level),
    height: Math.ceil(header.height / 2 ** level),
  };
  const samples = await decodeSamples(bytes, level);
  if (samples.length === 0 || samples.length !== size.width * size.height * header.componentCount) {
    throw new PortraitDecodeError('undecodable', 'OpenJPEG rejected the codestream');
  }
  return convertToRgba(samples, size, header.componentCount === 1);
}

function assertSupported(header: Jpeg2000Header): void {
  assertPortraitSize(header);
  const { tileCount, componentCount, bitsPerSample } = header;
  if (tileCount > MAX_TILE_COUNT) {
    throw new PortraitDecodeError('too_large', `Portrait exceeds ${MAX_TILE_COUNT} tiles`);
  }
  if (bitsPerSample !== 8 || !SUPPORTED_COMPONENT_COUNTS.includes(componentCount)) {
    throw new PortraitDecodeError(
      'undecodable',
      `Unsupported JPEG 2000 with ${componentCount} components of ${bitsPerSample} bits`,
    );
  }
}

function chooseReductionLevel({ width, height, decompositionCount }: Jpeg2000Header): number {
  const level = Math.floor(Math.log2(Math.min(width, height) / MIN_DECODED_SIDE_LENGTH));
  return Math.max(0, Math.min(level, decompositionCount));
}

/** Each call has its own instance, so that its 50 MB heap and the face in it are freed afterwards. */
async function decodeSamples(bytes: Uint8Array, level: number): Promise<Uint8ClampedArray> {
  const { default: createOpenJpeg } = await import('@cornerstonejs/codec-openjpeg/decode');
  const ignoreLine = (): void => undefined;
  const { J2KDecoder } = await createOpenJpeg({ print: ignoreLine, printErr: ignoreLine });
  try {
    const decoder = new J2KDecoder();
    decoder.getEncodedBuffer(bytes.length).set(bytes);
    decoder.decodeSubResolution(level, ALL_LAYERS);
    return decoder.getDecodedBuffer();
  } catch {
    throw new PortraitDecodeError('undecodable', 'OpenJPEG aborted');
  }
}

function convertToRgba(samples: Uint8ClampedArray, size: Size, isGreyscale: boolean): RgbaPixels {
  const pixelStride = isGreyscale ? 1 : 3;
  const channelStride = isGreyscale ? 0 : 1;
  const data = new Uint8Array(size.width * size.height * 4).fill(0xff);
  for (let source = 0, target = 0; target < data.length; source += pixelStride, target += 4) {
    data[target] = samples[source];
    data[target + 1] = samples[source + channelStride];
    data[target + 2] = samples[source + 2 * channelStride];
  }
  return { ...size, data };
}
