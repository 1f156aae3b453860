import { concatBytes } from '@noble/hashes/utils.js';

import { parseIfWellFormed } from '../tlv/malformedDataError';
import { readTlvHeader } from '../tlv/readTlv';
import { ChipError } from './chipError';
import type { ChipFile } from './chipFiles';

/** A one-byte tag and a five-byte length field. With fewer bytes, the header may be incomplete. */
const MAX_HEADER_LENGTH = 6;

/** The bytes of one file received so far. It outlives a connection, so a read resumes at `offset`. */
export class FileDownload {
  offset = 0;
  /** The length of the file's outer TLV, once its header has arrived. */
  totalLength?: number;
  private readonly chunks: Uint8Array[] = [];

  constructor(readonly file: ChipFile) {}

  get isComplete(): boolean {
    return this.offset === this.totalLength;
  }

  /** Bytes past the outer TLV are dropped: the security object's hashes do not cover them. */
  append(chunk: Uint8Array): void {
    this.chunks.push(chunk);
    this.offset += chunk.length;
    this.totalLength ??= this.readTotalLength();
    this.offset = Math.min(this.offset, this.totalLength ?? Infinity);
  }

  getBytes(): Uint8Array {
    return concatBytes(...this.chunks).subarray(0, this.offset);
  }

  private readTotalLength(): number | undefined {
    const bytes = this.getBytes();
    const header =
      bytes.length < MAX_HEADER_LENGTH
        ? parseIfWellFormed(() => readTlvHeader(bytes))
        : readTlvHeader(bytes);
    if (!header) return undefined;

    const { headerLength, valueLength } = header;
    if (valueLength === null) {
      throw new ChipError('malformed_data', 'The outer TLV of a file has an indefinite length');
    }
    const totalLength = headerLength + valueLength;
    if (totalLength > this.file.maxByteCount) {
      throw new ChipError(
        'file_too_large',
        `File declares ${totalLength} bytes, the limit is ${this.file.maxByteCount}`,
      );
    }
    return totalLength;
  }
}
