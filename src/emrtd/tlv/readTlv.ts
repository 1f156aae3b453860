import { chipLimits } from '../../config/limits';
import { MalformedDataError } from './malformedDataError';
import { formatTag } from './tags';

const CONSTRUCTED_BIT = 0x20;
const MULTI_BYTE_TAG_MASK = 0x1f;
const INDEFINITE_LENGTH = 0x80;
const MAX_TAG_BYTE_COUNT = 3;
const MAX_LENGTH_BYTE_COUNT = 4;
const END_OF_CONTENTS_BYTE_COUNT = 2;

/** A BER-TLV data object (X.690, ISO 7816-4). Both arrays are views of the parsed input. */
export interface Tlv {
  /** The identifier octets as one big-endian number, such as 0x7f61. */
  tag: number;
  value: Uint8Array;
  /** Tag, length and value, exactly as encoded. */
  encoded: Uint8Array;
  /** 1 for an outermost object. */
  depth: number;
}

export interface TlvHeader {
  tag: number;
  headerLength: number;
  /** `null` for the indefinite form. */
  valueLength: number | null;
}

/** Reads the tag and length at `offset`. The value need not be present. */
export function readTlvHeader(bytes: Uint8Array, offset = 0): TlvHeader {
  let index = offset;
  let tag = readByte(bytes, index++);
  let hasMoreTagBytes = (tag & MULTI_BYTE_TAG_MASK) === MULTI_BYTE_TAG_MASK;
  while (hasMoreTagBytes) {
    if (index - offset === MAX_TAG_BYTE_COUNT) {
      throw new MalformedDataError(`TLV tag exceeds ${MAX_TAG_BYTE_COUNT} bytes`);
    }
    const tagByte = readByte(bytes, index++);
    tag = (tag << 8) | tagByte;
    hasMoreTagBytes = tagByte >= 0x80;
  }

  const firstLengthByte = readByte(bytes, index++);
  if (firstLengthByte <= INDEFINITE_LENGTH) {
    const valueLength = firstLengthByte === INDEFINITE_LENGTH ? null : firstLengthByte;
    return { tag, headerLength: index - offset, valueLength };
  }
  const lengthByteCount = firstLengthByte - INDEFINITE_LENGTH;
  if (lengthByteCount > MAX_LENGTH_BYTE_COUNT) {
    throw new MalformedDataError(`TLV length field exceeds ${MAX_LENGTH_BYTE_COUNT} bytes`);
  }
  let valueLength = 0;
  for (let count = 0; count < lengthByteCount; count++) {
    valueLength = valueLength * 256 + readByte(bytes, index++);
  }
  return { tag, headerLength: index - offset, valueLength };
}

/** Reads the first data object of `bytes`; anything after it is ignored. */
export function readTlv(bytes: Uint8Array, expectedTag?: number): Tlv {
  const tlv = readTlvAt(bytes, 0, 1);
  return expectedTag === undefined ? tlv : expectTag(tlv, expectedTag);
}

/** Reads consecutive data objects that fill `bytes` exactly. */
export function readTlvList(bytes: Uint8Array): Tlv[] {
  return readSiblings(bytes, 1);
}

/** Reads the data objects in the value of `parent`, which must exist and have `expectedTag`. */
export function readChildren(parent: Tlv | undefined, expectedTag: number): Tlv[] {
  const { value, depth } = expectTag(parent, expectedTag);
  return readSiblings(value, depth + 1);
}

export function expectTag(tlv: Tlv | undefined, expectedTag: number): Tlv {
  if (tlv?.tag !== expectedTag) {
    const actual = tlv ? formatTag(tlv.tag) : 'no data object';
    throw new MalformedDataError(`Expected TLV tag ${formatTag(expectedTag)}, found ${actual}`);
  }
  return tlv;
}

export function findTlv(list: readonly Tlv[], tag: number): Tlv | undefined {
  return list.find((tlv) => tlv.tag === tag);
}

/** Like `findTlv`, but a missing tag is a `MalformedDataError`. */
export function requireTlv(list: readonly Tlv[], tag: number): Tlv {
  return expectTag(findTlv(list, tag), tag);
}

function readByte(bytes: Uint8Array, index: number): number {
  if (index >= bytes.length) {
    throw new MalformedDataError(`TLV header is truncated at offset ${index}`);
  }
  return bytes[index];
}

function readSiblings(bytes: Uint8Array, depth: number): Tlv[] {
  const siblings: Tlv[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const tlv = readTlvAt(bytes, offset, depth);
    siblings.push(tlv);
    offset += tlv.encoded.length;
  }
  return siblings;
}

function readTlvAt(bytes: Uint8Array, offset: number, depth: number): Tlv {
  if (depth > chipLimits.maxTlvDepth) {
    throw new MalformedDataError(`TLV nesting exceeds ${chipLimits.maxTlvDepth} levels`);
  }
  const { tag, headerLength, valueLength } = readTlvHeader(bytes, offset);
  const valueStart = offset + headerLength;
  if (valueLength === null && !(bytes[offset] & CONSTRUCTED_BIT)) {
    throw new MalformedDataError(`Primitive TLV tag ${formatTag(tag)} has an indefinite length`);
  }
  const valueEnd =
    valueLength === null ? findEndOfContents(bytes, valueStart, depth) : valueStart + valueLength;
  if (valueEnd > bytes.length) {
    throw new MalformedDataError(
      `TLV tag ${formatTag(tag)} declares ${valueLength} bytes, ${bytes.length - valueStart} remain`,
    );
  }
  const end = valueLength === null ? valueEnd + END_OF_CONTENTS_BYTE_COUNT : valueEnd;
  return {
    tag,
    value: bytes.subarray(valueStart, valueEnd),
    encoded: bytes.subarray(offset, end),
    depth,
  };
}

function findEndOfContents(bytes: Uint8Array, valueStart: number, depth: number): number {
  let offset = valueStart;
  while (bytes[offset] !== 0 || bytes[offset + 1] !== 0) {
    offset += readTlvAt(bytes, offset, depth + 1).encoded.length;
  }
  return offset;
}
