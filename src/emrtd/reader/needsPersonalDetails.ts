import { parseDg1 } from '../lds/dg1';
import { isCausedByChip } from './readFailure';

/** Up to this age at expiry, the same two-digit year also fits a living centenarian. */
const MAX_AMBIGUOUS_AGE_AT_EXPIRY = 30;
/** Documents of elderly holders that never expire carry this year. */
const PERMANENT_EXPIRY_YEAR = 99;

/** Whether DG1 leaves open what DG11 can settle: the rest of the name, or the century of birth. */
export function needsPersonalDetails(dg1: Uint8Array): boolean {
  try {
    const { nameField, birthDate, expiryDate } = parseDg1(dg1);
    const expiryYear = Number(expiryDate.slice(0, 2));
    const ageAtExpiry = (expiryYear - Number(birthDate.slice(0, 2)) + 100) % 100;
    return (
      !nameField.endsWith('<') ||
      ageAtExpiry <= MAX_AMBIGUOUS_AGE_AT_EXPIRY ||
      expiryYear === PERMANENT_EXPIRY_YEAR
    );
  } catch (error) {
    // Passive authentication judges a DG1 that does not parse.
    if (isCausedByChip(error)) return false;
    throw error;
  }
}
