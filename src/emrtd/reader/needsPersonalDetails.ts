import { parseDg1 } from '../lds/dg1';
import { isNameFieldFull } from '../lds/isNameFieldFull';
import { parseIfWellFormed } from '../tlv/malformedDataError';

/** Up to this age at expiry, the same two-digit year also fits a living centenarian. */
const MAX_AMBIGUOUS_AGE_AT_EXPIRY = 30;
/** Documents of elderly holders that never expire carry this year. */
const PERMANENT_EXPIRY_YEAR = 99;

/** Whether DG1 leaves open what DG11 can settle: the rest of the name, or the century of birth. */
export function needsPersonalDetails(dg1: Uint8Array): boolean {
  const mrz = parseIfWellFormed(() => parseDg1(dg1));
  // Passive authentication judges a DG1 that does not parse.
  if (!mrz) return false;

  const expiryYear = Number(mrz.expiryDate.slice(0, 2));
  const ageAtExpiry = (expiryYear - Number(mrz.birthDate.slice(0, 2)) + 100) % 100;
  return (
    isNameFieldFull(mrz) ||
    ageAtExpiry <= MAX_AMBIGUOUS_AGE_AT_EXPIRY ||
    expiryYear === PERMANENT_EXPIRY_YEAR
  );
}
