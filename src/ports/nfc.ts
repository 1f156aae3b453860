export type NfcAvailability = 'ready' | 'disabled' | 'unsupported';

export type NfcFailure =
  | 'cancelled'
  | 'nfc_disabled'
  | 'nfc_busy'
  /** Polling ended before a tag was found. */
  | 'no_tag'
  /** The tag left the field, or the system ended the session. */
  | 'tag_lost'
  /** The tag does not speak ISO 14443-4. */
  | 'not_a_document';

/** The only error that `Nfc.connect` and `NfcConnection.transceive` reject with. */
export class NfcError extends Error {
  constructor(readonly failure: NfcFailure) {
    super(`NFC operation failed: ${failure}`);
    this.name = 'NfcError';
  }
}

export interface NfcTransport {
  /** Sends one command APDU and returns the response with its status word. */
  transceive(command: Uint8Array): Promise<Uint8Array>;
}

export interface NfcConnection extends NfcTransport {
  /** The longest APDU that the phone can carry; 261 or less means no extended length. */
  maxTransceiveLength: number;
  /** iOS only: replaces the text of the system sheet. */
  setSheetMessage(message: string): void;
  /** Never rejects. On iOS, `failureMessage` replaces the sheet's success mark. */
  close(failureMessage?: string): Promise<void>;
}

export interface NfcConnectOptions {
  /** Stops polling. */
  signal: AbortSignal;
  /** iOS only: the first text of the system sheet. */
  sheetMessage: string;
  /** iOS only: poll for PACE-only cards, which ordinary polling does not detect. */
  usesPacePolling: boolean;
}

export interface Nfc {
  getAvailability(): Promise<NfcAvailability>;
  /** Android only: opens the system's NFC switch. */
  openSettings(): Promise<void>;
  /** Polls until an ISO 14443-4 tag is connected. No session is left open when it rejects. */
  connect(options: NfcConnectOptions): Promise<NfcConnection>;
}
