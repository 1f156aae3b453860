import type { ChipKey, ChipRead } from '../emrtd/chipRead';
import type { NfcAvailability } from './nfc';

export type ChipReadStage = 'connecting' | 'authenticating' | 'reading';

export interface ChipReadProgress {
  stage: ChipReadStage;
  /** Bytes read over bytes expected, 0 to 1. It never decreases. */
  fraction: number;
}

export interface ChipReadOptions {
  key: ChipKey;
  /** Whether to read DG2. */
  needsPortrait: boolean;
  /** The 8-byte Active Authentication challenge; random when absent. */
  activeAuthChallenge?: Uint8Array;
}

export interface ChipReadAttemptOptions {
  signal: AbortSignal;
  onProgress: (progress: ChipReadProgress) => void;
  /** Text for the iOS system sheet. */
  getSheetMessage: (progress: ChipReadProgress) => string;
  /** Text for the iOS system sheet when the attempt fails; without it the sheet shows a success mark. */
  getSheetFailureMessage?: (failure: ChipReadFailure) => string;
  /** iOS only: poll for PACE-only cards, which ordinary polling does not detect. */
  usesPacePolling: boolean;
}

export type ChipReadFailure =
  | 'cancelled'
  | 'nfc_disabled'
  | 'nfc_busy'
  | 'no_tag'
  | 'tag_lost'
  | 'wrong_key'
  /** A card access number was given, but the chip accepts only the machine-readable zone. */
  | 'can_not_supported'
  | 'not_a_document'
  | 'unsupported_document'
  /** Another document was presented while resuming; the partial read was discarded. */
  | 'different_document'
  | 'secure_channel_error'
  | 'malformed_data'
  | 'file_too_large';

export type ChipReadOutcome =
  { status: 'read'; chipRead: ChipRead } | { status: 'failed'; failure: ChipReadFailure };

/** One document's read. It keeps the bytes read so far, so a later attempt resumes at their offset. */
export interface ChipReadSession {
  /** Never rejects. The NFC session is closed when the promise resolves. */
  runAttempt(options: ChipReadAttemptOptions): Promise<ChipReadOutcome>;
}

export interface ChipReader {
  getAvailability(): Promise<NfcAvailability>;
  /** Android only: opens the system's NFC switch. */
  openNfcSettings(): Promise<void>;
  createSession(options: ChipReadOptions): ChipReadSession;
}
