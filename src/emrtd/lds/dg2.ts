import { equalBytes } from '@noble/curves/utils.js';

import { MalformedDataError } from '../tlv/malformedDataError';
import { findTlv, readChildren, readTlv, requireTlv, type Tlv } from '../tlv/readTlv';
import { fileTags } from './fileTags';

export const biometricTags = {
  templateGroup: 0x7f61,
  template: 0x7f60,
  iso19794DataBlock: 0x5f2e,
  iso39794DataBlock: 0x7f2e,
} as const;

/** From the data block to `representationData2D` (ISO/IEC 39794-5 annex A). */
const ISO_39794_IMAGE_PATH = [0xa1, 0x65, 0xa1, 0x30, 0xa1, 0xa0, 0xa0, 0x80];

/** Block sizes of a facial record (ISO/IEC 19794-5 §5). */
const RECORD_HEADER_BYTE_COUNT = 14;
const FACIAL_INFORMATION_BYTE_COUNT = 20;
const FEATURE_POINT_BYTE_COUNT = 8;
const IMAGE_INFORMATION_BYTE_COUNT = 12;
const FEATURE_POINT_COUNT_OFFSET = RECORD_HEADER_BYTE_COUNT + 4;

const imageSignatures = [
  { format: 'JPEG', signature: Uint8Array.of(0xff, 0xd8, 0xff) },
  { format: 'JP2', signature: Uint8Array.of(0, 0, 0, 0x0c, 0x6a, 0x50, 0x20, 0x20) },
  { format: 'J2K', signature: Uint8Array.of(0xff, 0x4f, 0xff, 0x51) },
] as const;

export interface FaceImage {
  encoding: 'ISO 19794-5' | 'ISO 39794-5';
  /** From the image's own signature. `J2K` is a JPEG 2000 codestream without the JP2 container. */
  format: (typeof imageSignatures)[number]['format'];
  bytes: Uint8Array;
}

/** Returns the first face image of DG2 (Doc 9303-10 §4.7.2). */
export function parseDg2(file: Uint8Array): FaceImage {
  const template = findDescendant(readTlv(file, fileTags.dg2), [
    biometricTags.templateGroup,
    biometricTags.template,
  ]);
  const blocks = readChildren(template, biometricTags.template);
  const iso19794Block = findTlv(blocks, biometricTags.iso19794DataBlock);
  if (iso19794Block) return describeImage('ISO 19794-5', skipRecordHeaders(iso19794Block.value));

  const iso39794Block = requireTlv(blocks, biometricTags.iso39794DataBlock);
  return describeImage('ISO 39794-5', findDescendant(iso39794Block, ISO_39794_IMAGE_PATH).value);
}

function findDescendant(root: Tlv, tags: readonly number[]): Tlv {
  return tags.reduce((parent, tag) => requireTlv(readChildren(parent, parent.tag), tag), root);
}

/** The image runs to the end of the data block: the record's own length fields are often wrong. */
function skipRecordHeaders(record: Uint8Array): Uint8Array {
  const featurePointCount =
    (record[FEATURE_POINT_COUNT_OFFSET] << 8) | record[FEATURE_POINT_COUNT_OFFSET + 1];
  return record.subarray(
    RECORD_HEADER_BYTE_COUNT +
      FACIAL_INFORMATION_BYTE_COUNT +
      featurePointCount * FEATURE_POINT_BYTE_COUNT +
      IMAGE_INFORMATION_BYTE_COUNT,
  );
}

function describeImage(encoding: FaceImage['encoding'], bytes: Uint8Array): FaceImage {
  const match = imageSignatures.find(({ signature }) =>
    equalBytes(bytes.subarray(0, signature.length), signature),
  );
  if (!match) throw new MalformedDataError('DG2 holds neither a JPEG nor a JPEG 2000 image');
  return { encoding, format: match.format, bytes };
}
