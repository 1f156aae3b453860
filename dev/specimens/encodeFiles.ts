import { concatBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { hex, utf8 } from '@scure/base';

import { hashes, type HashName } from '../../src/crypto/hashes';
import { MRZ_TAG } from '../../src/emrtd/lds/dg1';
import {
  FULL_BIRTH_DATE_TAG,
  FULL_NAME_TAG,
  type AdditionalDetails,
} from '../../src/emrtd/lds/dg11';
import { biometricTags } from '../../src/emrtd/lds/dg2';
import { fileTags } from '../../src/emrtd/lds/fileTags';
import { securityObjectContentTypes } from '../../src/emrtd/lds/sod';
import { encodeInteger, encodeSequence, encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { asn1Tags } from '../../src/emrtd/tlv/tags';
import { encodeHashAlgorithm, encodeSignedData, type SignedDataOptions } from './encodeSignedData';

const TAG_LIST_TAG = 0x5c;
const TAG_BYTE_COUNT = 2;
/** Header template: version 1.1, face, format owner ISO/IEC JTC 1 SC 37, format type 8. */
const BIOMETRIC_HEADER = 'a10f800201018101028702010188020008';
const FACIAL_RECORD_HEADER_BYTE_COUNT = 14;
const FACIAL_DATA_HEADER_BYTE_COUNT = 32;

export function encodeDg1(mrzLines: readonly string[]): Uint8Array {
  return encodeTlv(fileTags.dg1, encodeTlv(MRZ_TAG, utf8.decode(mrzLines.join(''))));
}

/** Wraps a JPEG or JPEG 2000 image in an ISO/IEC 19794-5 record. */
export function encodeDg2(image: Uint8Array): Uint8Array {
  const dataByteCount = FACIAL_DATA_HEADER_BYTE_COUNT + image.length;
  const isJpeg = image[1] === 0xd8;
  const record = concatBytes(
    utf8.decode('FAC\u0000010\u0000'),
    numberToBytesBE(FACIAL_RECORD_HEADER_BYTE_COUNT + dataByteCount, 4),
    numberToBytesBE(1, 2),
    numberToBytesBE(dataByteCount, 4),
    // No feature points or facial attributes; then a full frontal image of unstated size.
    new Uint8Array(16),
    Uint8Array.of(1, isJpeg ? 0 : 1),
    new Uint8Array(10),
    image,
  );
  return encodeBiometricTemplate(encodeTlv(biometricTags.iso19794DataBlock, record));
}

/** A DG2 with one template around `dataBlock`. */
export function encodeBiometricTemplate(dataBlock: Uint8Array): Uint8Array {
  const template = encodeTlv(biometricTags.template, hex.decode(BIOMETRIC_HEADER), dataBlock);
  return encodeTlv(
    fileTags.dg2,
    encodeTlv(biometricTags.templateGroup, encodeInteger(1), template),
  );
}

export function encodeDg11({ fullName, fullBirthDate }: AdditionalDetails): Uint8Array {
  const elements = [
    { tag: FULL_NAME_TAG, text: fullName },
    { tag: FULL_BIRTH_DATE_TAG, text: fullBirthDate },
  ].filter(({ text }) => text !== undefined);
  return encodeTlv(
    fileTags.dg11,
    encodeTlv(TAG_LIST_TAG, ...elements.map(({ tag }) => numberToBytesBE(tag, TAG_BYTE_COUNT))),
    ...elements.map(({ tag, text = '' }) => encodeTlv(tag, utf8.decode(text))),
  );
}

export type SodOptions = Pick<SignedDataOptions, 'signer' | 'certificates' | 'attributes'> & {
  contentType?: string;
  /** The digest of the data groups; SHA-256 by default. */
  hashName?: HashName;
};

export function encodeSod(
  dataGroups: Iterable<readonly [number, Uint8Array]>,
  { hashName = 'sha256', contentType = securityObjectContentTypes[0], ...signing }: SodOptions,
): Uint8Array {
  const entries = [...dataGroups]
    .sort(([a], [b]) => a - b)
    .map(([number, file]) =>
      encodeSequence(
        encodeInteger(number),
        encodeTlv(asn1Tags.octetString, hashes[hashName](file)),
      ),
    );
  const content = encodeSequence(
    encodeInteger(0),
    encodeHashAlgorithm(hashName),
    encodeSequence(...entries),
  );
  return encodeTlv(fileTags.sod, encodeSignedData({ ...signing, contentType, content }));
}
