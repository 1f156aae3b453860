import { concatBytes } from '@noble/curves/utils.js';

import { encodeBiometricTemplate, encodeDg2 } from '../../../dev/specimens/encodeFiles';
import { encodeInteger, encodeSequence, encodeTlv } from '../tlv/encodeTlv';
import { MalformedDataError } from '../tlv/malformedDataError';
import { parseDg2 } from './dg2';

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9);

function encodeRecord({ lengthError = 0, featurePointCount = 0 }) {
  const headers = new Uint8Array(46 + featurePointCount * 8);
  const view = new DataView(headers.buffer);
  view.setUint32(8, headers.length + JPEG.length + lengthError);
  view.setUint32(14, headers.length + JPEG.length - 14 + lengthError);
  view.setUint16(18, featurePointCount);
  return encodeBiometricTemplate(encodeTlv(0x5f2e, concatBytes(headers, JPEG)));
}

describe('parseDg2', () => {
  it('finds the image after the feature points of an ISO 19794-5 record', () => {
    expect(parseDg2(encodeRecord({ featurePointCount: 2 }))).toEqual({
      encoding: 'ISO 19794-5',
      format: 'JPEG',
      bytes: JPEG,
    });
  });

  it.each([-8, -1, 1, 8])(
    'returns the whole image when the record length is off by %d',
    (lengthError) => {
      expect(parseDg2(encodeRecord({ lengthError })).bytes).toEqual(JPEG);
    },
  );

  it('finds the image in an ISO 39794-5 block', () => {
    const image2d = encodeTlv(0xa0, encodeTlv(0x80, JPEG), encodeTlv(0xa1, encodeInteger(2)));
    const representation = encodeSequence(
      encodeTlv(0x80, Uint8Array.of(0)),
      encodeTlv(0xa1, encodeTlv(0xa0, image2d)),
    );
    const faceBlock = encodeTlv(0x65, encodeTlv(0xa0), encodeTlv(0xa1, representation));
    const dg2 = encodeBiometricTemplate(encodeTlv(0x7f2e, encodeTlv(0xa1, faceBlock)));
    expect(parseDg2(dg2)).toEqual({ encoding: 'ISO 39794-5', format: 'JPEG', bytes: JPEG });
  });

  it('rejects an image of another format', () => {
    expect(() => parseDg2(encodeDg2(Uint8Array.of(0x89, 0x50, 0x4e, 0x47)))).toThrow(
      MalformedDataError,
    );
  });
});
