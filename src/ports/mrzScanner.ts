import type { MrzKey } from '../emrtd/chipRead';
import type { MrzFields } from '../emrtd/lds/mrzFields';

export type MrzGuidance =
  /** No machine-readable zone is in the frame. */
  | 'no_zone'
  | 'too_dark'
  /** A zone was found, but its characters are too small to read. */
  | 'too_far'
  /** A zone was found, but it reaches the edge of the frame. */
  | 'cut_off'
  /** A zone was found, but its check digits fail: blur, glare or a finger. */
  | 'unreadable'
  /** A key was read with check-digit correction and awaits a second frame that agrees. */
  | 'confirming';

export interface ScannedMrz {
  key: MrzKey;
  format: MrzFields['format'];
  documentKind: 'passport' | 'national_id';
}

export type MrzFrameResult =
  { status: 'searching'; guidance: MrzGuidance } | ({ status: 'read' } & ScannedMrz);

export interface MrzScan {
  /** Reads one encoded still. Rejects with `ImageDecodeError` when `frame` is not an image. */
  readFrame(frame: Uint8Array): Promise<MrzFrameResult>;
}

export interface MrzScanner {
  /** Starts a scan. Its frames confirm each other, so use one scan per visit to the screen. */
  createScan(): MrzScan;
}
