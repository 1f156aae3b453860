import { base64 } from '@scure/base';
import fc from 'fast-check';

import { encodeDg2 } from '../../../dev/specimens/encodeFiles';
import { getSpecimenPortrait } from '../../../dev/specimens/portraits';
import { getSpecimenDocument } from '../../../dev/specimens/specimenDocuments';
import encodedImages from '../../../test/fixtures/jpeg2000.json';
import { arbitraryCorruption } from '../../../test/support/mutateBytes';
import { loadTestSkia } from '../../../test/support/runtimes';
import { readPixels } from '../imaging/raster';
import { decodePortrait } from './decodePortrait';
import { PortraitDecodeError } from './portraitDecodeError';

// The fixtures are flat images from opj_compress: grey 90, or else this colour.
const FIXTURE_COLOUR = [200, 100, 50, 255];
const getFixture = (name: keyof typeof encodedImages) => base64.decode(encodedImages[name]);

async function decodePixels(image: Uint8Array) {
  const { width, height, data } = readPixels(
    await decodePortrait(await loadTestSkia(), encodeDg2(image)),
  );
  return { width, height, lastPixel: [...data.subarray(-4)] };
}

function overwriteUint32s(bytes: Uint8Array, offset: number, ...values: number[]) {
  values.forEach((value, index) => new DataView(bytes.buffer).setUint32(offset + 4 * index, value));
  return bytes;
}

describe('decodePortrait', () => {
  it.each(['jpeg', 'jp2'] as const)('decodes the %s specimen portrait', async (format) => {
    const { width, height, lastPixel } = await decodePixels(getSpecimenPortrait(format));
    const errors = [0xdb, 0xe4, 0xf7, 0xff].map((value, index) =>
      Math.abs(value - lastPixel[index]),
    );
    expect([width, height]).toEqual([240, 320]);
    expect(Math.max(...errors)).toBeLessThan(8);
  });

  it.each([
    ['codestream', FIXTURE_COLOUR],
    ['subsampledYcc', [199, 100, 50, 255]],
    ['greyscale', [90, 90, 90, 255]],
  ] as const)('decodes the JPEG 2000 variant %s', async (name, lastPixel) => {
    expect(await decodePixels(getFixture(name))).toEqual({ width: 16, height: 16, lastPixel });
  });

  it('halves a 413×531 JPEG 2000 portrait', async () => {
    expect(await decodePixels(getFixture('large'))).toEqual({
      width: 207,
      height: 266,
      lastPixel: FIXTURE_COLOUR,
    });
  });

  it("decodes JPEG 2000 under Expo's TextDecoder, which has no UTF-16", async () => {
    await loadTestSkia();
    const { TextDecoder: ExpoTextDecoder } = jest.requireActual('expo/src/winter/TextDecoder');
    const original = globalThis.TextDecoder;
    globalThis.TextDecoder = ExpoTextDecoder;
    try {
      expect((await decodePixels(getFixture('codestream'))).lastPixel).toEqual(FIXTURE_COLOUR);
    } finally {
      globalThis.TextDecoder = original;
    }
  });

  it.each([
    ['pixels', overwriteUint32s(getFixture('codestream'), 8, 4001, 4000, 0, 0, 4001, 4000)],
    ['tiles', overwriteUint32s(getFixture('codestream'), 8, 4000, 4000)],
  ])('refuses a JPEG 2000 header with too many %s', async (_, image) => {
    await expect(decodePixels(image)).rejects.toMatchObject({ reason: 'too_large' });
  });

  it('refuses a JPEG header with too many pixels', async () => {
    const jpeg = getSpecimenPortrait('jpeg');
    const frameOffset = Buffer.from(jpeg).indexOf(Uint8Array.of(0xff, 0xc0));
    const image = overwriteUint32s(jpeg, frameOffset + 5, 4001 * 0x10000 + 4000);
    await expect(decodePixels(image)).rejects.toMatchObject({ reason: 'too_large' });
  });

  it.each([
    ['the undecodable specimen', getSpecimenDocument('undecodablePortrait').dataGroups.get(2)!],
    ['four components', encodeDg2(getFixture('withAlpha'))],
    ['16-bit colour', encodeDg2(getFixture('sixteenBit'))],
    ['a truncated JPEG header', encodeDg2(getSpecimenPortrait('jpeg').slice(0, 20))],
    ['a file that is not DG2', Uint8Array.of(0x61, 0)],
  ])('reports %s as undecodable', async (_, dg2) => {
    await expect(decodePortrait(await loadTestSkia(), dg2)).rejects.toMatchObject({
      reason: 'undecodable',
    });
  });

  it('gives an image or a PortraitDecodeError for a corrupted codestream', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryCorruption(getFixture('codestream')), (image) =>
        decodePixels(image).then(
          ({ width }) => width > 0,
          (error) => error instanceof PortraitDecodeError,
        ),
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});
