import type { ChipReadFailure } from '../../ports/chipReader';
import { NfcError } from '../../ports/nfc';
import { ChipError } from '../iso7816/chipError';
import { MalformedDataError } from '../tlv/malformedDataError';
import { UnsupportedAlgorithmError } from '../x509/unsupportedAlgorithmError';

/** Whether the chip's answer caused `error`, so that another command can still be tried. */
export function isCausedByChip(error: unknown): boolean {
  return (
    error instanceof ChipError ||
    error instanceof MalformedDataError ||
    error instanceof UnsupportedAlgorithmError
  );
}

export function getReadFailure(error: unknown): ChipReadFailure {
  if (error instanceof ChipError || error instanceof NfcError) return error.failure;
  // The rest are parser errors, or a primitive's refusal of a degenerate value from the chip.
  return error instanceof UnsupportedAlgorithmError ? 'unsupported_document' : 'malformed_data';
}
