import { MAX_SHORT_LE } from './apdu';
import { isStatusAmong, statusWords, SW1_WRONG_LE } from './statusWords';

/** The most plaintext whose protected form fits a short APDU under every cipher. */
export const SHORT_CHUNK_LENGTH = 223;
/** Small enough that progress moves and a lost tag costs little. */
const EXTENDED_READ_LENGTH = 4096;
const FALLBACK_READ_LENGTHS = [SHORT_CHUNK_LENGTH, 192, 128, 64];
export const MIN_READ_LENGTH = 32;
/** On a file's first read, a lower 6Cxx gives the file's length rather than the chip's limit. */
const MIN_PLAUSIBLE_LIMIT = 128;
const MAX_SHORT_APDU_LENGTH = 261;
const SECURE_MESSAGING_OVERHEAD = 48;

/** What one chip is known to accept. It starts with the fastest options and only ever falls back. */
export interface TransferSettings {
  /** For commands other than READ BINARY, which follows `maxReadLength`. */
  usesExtendedLength: boolean;
  maxReadLength: number;
  usesShortIdentifiers: boolean;
  /** Read a file's TLV header before its value, so that Le never passes the end of the file. */
  readsHeaderFirst: boolean;
  /** Tag losses on extended reads since the last one that was answered. */
  extendedReadLossCount: number;
}

export interface RefusedRead {
  status: number;
  length: number;
  usedShortIdentifier: boolean;
  isFileLengthKnown: boolean;
}

export function createTransferSettings(): TransferSettings {
  return {
    usesExtendedLength: true,
    maxReadLength: EXTENDED_READ_LENGTH,
    usesShortIdentifiers: true,
    readsHeaderFirst: false,
    extendedReadLossCount: 0,
  };
}

export function limitReadLength(settings: TransferSettings, length: number): void {
  settings.maxReadLength = Math.min(settings.maxReadLength, length);
}

export function disableExtendedLength(settings: TransferSettings): void {
  settings.usesExtendedLength = false;
  limitReadLength(settings, SHORT_CHUNK_LENGTH);
}

export function applyPhoneLimit(settings: TransferSettings, maxTransceiveLength: number): void {
  if (maxTransceiveLength <= MAX_SHORT_APDU_LENGTH) disableExtendedLength(settings);
  else limitReadLength(settings, maxTransceiveLength - SECURE_MESSAGING_OVERHEAD);
}

function concernsFileAccess(status: number): boolean {
  return isStatusAmong(
    status,
    statusWords.fileNotFound,
    statusWords.fileDeactivated,
    statusWords.wrongParameters,
    statusWords.noCurrentFile,
    statusWords.securityStatusNotSatisfied,
    statusWords.conditionsNotSatisfied,
  );
}

/** Lists the changes that could make a refused READ BINARY succeed, the likeliest first. */
function listFallbacks(read: RefusedRead): Partial<TransferSettings>[] {
  const { status, length, isFileLengthKnown } = read;
  const headerFirst = isFileLengthKnown ? [] : [{ readsHeaderFirst: true }];
  const explicitSelect = read.usedShortIdentifier ? [{ usesShortIdentifiers: false }] : [];
  const shorterReads = FALLBACK_READ_LENGTHS.filter((candidate) => candidate < length).map(
    (maxReadLength) => ({ maxReadLength }),
  );
  const shortApdu = length > MAX_SHORT_LE ? [shorterReads[0]] : [];

  if (status >> 8 === SW1_WRONG_LE) {
    const maxReadLength = status & 0xff || MAX_SHORT_LE;
    const minLength = isFileLengthKnown ? MIN_READ_LENGTH : MIN_PLAUSIBLE_LIMIT;
    return maxReadLength >= minLength && maxReadLength < length ? [{ maxReadLength }] : headerFirst;
  }
  if (isStatusAmong(status, statusWords.endOfFile, statusWords.offsetOutsideFile)) {
    return [...headerFirst, ...explicitSelect, ...shortApdu];
  }
  if (status === statusWords.wrongLength) return [...shortApdu, ...headerFirst, ...shorterReads];
  return concernsFileAccess(status)
    ? [...explicitSelect, ...shortApdu]
    : [...shortApdu, ...explicitSelect];
}

/** Falls back one step after a refused READ BINARY. Returns false when no step is left. */
export function applyReadFallback(settings: TransferSettings, read: RefusedRead): boolean {
  const fallback = listFallbacks(read).find(
    (candidate) => !(candidate.readsHeaderFirst && settings.readsHeaderFirst),
  );
  Object.assign(settings, fallback);
  return fallback !== undefined;
}
