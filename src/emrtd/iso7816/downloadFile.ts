import { NfcError } from '../../ports/nfc';
import { MAX_SHORT_LE, type Channel, type ResponseApdu } from './apdu';
import { ChipError, SessionEndedError } from './chipError';
import type { FileDownload } from './fileDownload';
import { fitReadLength, readBinary, type ReadRequest } from './readBinary';
import { selectElementaryFile } from './select';
import { formatStatus, isStatusAmong, statusWords } from './statusWords';
import {
  applyReadFallback,
  disableExtendedLength,
  limitReadLength,
  MIN_READ_LENGTH,
  SHORT_CHUNK_LENGTH,
  type TransferSettings,
} from './transferSettings';

const HEADER_READ_LENGTH = 4;
/** One loss is usually the holder's hand; a second means that the chip or phone drops long frames. */
const MAX_EXTENDED_READ_LOSS_COUNT = 2;

/** The chip has no such file, or does not release it. */
export class FileRefusedError extends ChipError {
  constructor(status: number) {
    super('unsupported_document', `File access returned status ${formatStatus(status)}`);
    this.name = 'FileRefusedError';
  }
}

export interface DownloadOptions {
  /** Stops at this offset instead of the end of the file. */
  endOffset?: number;
  onChunk?: () => void;
}

function createRefusalError(status: number): ChipError {
  const { secureMessagingMissing, secureMessagingIncorrect } = statusWords;
  return isStatusAmong(status, secureMessagingMissing, secureMessagingIncorrect)
    ? new SessionEndedError()
    : new FileRefusedError(status);
}

/** `readBinary`, which also falls back to short reads when an extended one fails without a status. */
async function requestChunk(
  channel: Channel,
  settings: TransferSettings,
  request: ReadRequest,
): Promise<ResponseApdu> {
  if (request.length <= MAX_SHORT_LE) return readBinary(channel, request);
  try {
    const response = await readBinary(channel, request);
    settings.extendedReadLossCount = 0;
    return response;
  } catch (error) {
    if (error instanceof NfcError && error.failure === 'tag_lost') {
      settings.extendedReadLossCount++;
      if (settings.extendedReadLossCount >= MAX_EXTENDED_READ_LOSS_COUNT) {
        disableExtendedLength(settings);
      }
    } else if (error instanceof ChipError && !(error instanceof SessionEndedError)) {
      limitReadLength(settings, SHORT_CHUNK_LENGTH);
      throw new SessionEndedError();
    }
    throw error;
  }
}

function getReadLength(
  download: FileDownload,
  settings: TransferSettings,
  endOffset: number,
): number {
  const { offset, totalLength } = download;
  const assumedEnd = settings.readsHeaderFirst ? offset + HEADER_READ_LENGTH : Infinity;
  const remainingLength = Math.min(totalLength ?? assumedEnd, endOffset) - offset;
  return fitReadLength(offset, remainingLength, settings.maxReadLength);
}

/** Reads from `download.offset` to the end of the file, falling back as the chip refuses. */
export async function downloadFile(
  channel: Channel,
  settings: TransferSettings,
  download: FileDownload,
  { endOffset = Infinity, onChunk }: DownloadOptions = {},
): Promise<void> {
  let isSelected = false;
  while (!download.isComplete && download.offset < endOffset) {
    const { file, offset } = download;
    const usedShortIdentifier = !isSelected && offset === 0 && settings.usesShortIdentifiers;
    if (!isSelected && !usedShortIdentifier) {
      const { status } = await selectElementaryFile(channel, file.fileId);
      if (status !== statusWords.success) throw createRefusalError(status);
      isSelected = true;
    }

    const length = getReadLength(download, settings, endOffset);
    const shortId = usedShortIdentifier ? file.shortId : undefined;
    const { data, status } = await requestChunk(channel, settings, { offset, length, shortId });
    if (data.length === 0 || !isStatusAmong(status, statusWords.success, statusWords.endOfFile)) {
      const isFileLengthKnown = download.totalLength !== undefined;
      if (applyReadFallback(settings, { status, length, usedShortIdentifier, isFileLengthKnown }))
        continue;
      throw offset > 0 && isEndOfData(status)
        ? createTruncationError(offset)
        : createRefusalError(status);
    }

    isSelected = true;
    download.append(data);
    onChunk?.();
    // Also bounds the command count against a chip that sends a few bytes at a time.
    if (!download.isComplete && data.length < Math.min(length, MIN_READ_LENGTH)) {
      throw createTruncationError(download.offset);
    }
  }
}

function isEndOfData(status: number): boolean {
  const { success, endOfFile, offsetOutsideFile } = statusWords;
  return isStatusAmong(status, success, endOfFile, offsetOutsideFile);
}

function createTruncationError(offset: number): ChipError {
  return new ChipError(
    'malformed_data',
    `File ends at offset ${offset}, before its declared length`,
  );
}
