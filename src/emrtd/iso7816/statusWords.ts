/** ISO 7816-4 §5.6. */
export const statusWords = {
  success: 0x9000,
  endOfFile: 0x6282,
  fileDeactivated: 0x6283,
  authenticationFailed: 0x6300,
  wrongLength: 0x6700,
  securityStatusNotSatisfied: 0x6982,
  conditionsNotSatisfied: 0x6985,
  noCurrentFile: 0x6986,
  secureMessagingMissing: 0x6987,
  secureMessagingIncorrect: 0x6988,
  wrongData: 0x6a80,
  fileNotFound: 0x6a82,
  wrongParameters: 0x6a86,
  referenceNotFound: 0x6a88,
  offsetOutsideFile: 0x6b00,
  instructionNotSupported: 0x6d00,
} as const;

/** First bytes of the status words whose second byte is a length. */
export const SW1_BYTES_REMAINING = 0x61;
export const SW1_WRONG_LE = 0x6c;

const RETRY_COUNTER_STATUS = 0x63c0;

export function isStatusAmong(status: number, ...candidates: number[]): boolean {
  return candidates.includes(status);
}

/** Meaningful only at the step that proves the key: chips disagree on the status for a wrong one. */
export function isWrongKeyStatus(status: number): boolean {
  return (
    (status & 0xfff0) === RETRY_COUNTER_STATUS ||
    isStatusAmong(
      status,
      statusWords.authenticationFailed,
      statusWords.securityStatusNotSatisfied,
      statusWords.conditionsNotSatisfied,
    )
  );
}

/** Whether the chip says that it could not verify a protected command. */
export function isSecureMessagingStatus(status: number): boolean {
  return isStatusAmong(
    status,
    statusWords.secureMessagingMissing,
    statusWords.secureMessagingIncorrect,
    statusWords.securityStatusNotSatisfied,
  );
}

export function formatStatus(status: number): string {
  return status.toString(16).toUpperCase().padStart(4, '0');
}
