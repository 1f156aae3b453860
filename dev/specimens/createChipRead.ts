import type { ChipRead, CloneCheck } from '../../src/emrtd/chipRead';
import type { SpecimenDocument } from './buildDocument';

const CHALLENGE_BYTE_COUNT = 8;

/**
 * Every file of `document` and a completed clone check, without running the protocol. Chip
 * Authentication always counts as proved here: only the simulator exposes a wrong key for it.
 */
export function createChipRead(
  document: SpecimenDocument,
  challenge: Uint8Array = new Uint8Array(CHALLENGE_BYTE_COUNT),
): ChipRead {
  const { sod, dataGroups, cardAccess } = document;
  return { sod, dataGroups, cardAccess, cloneCheck: createCloneCheck(document, challenge) };
}

function createCloneCheck(document: SpecimenDocument, challenge: Uint8Array): CloneCheck {
  if (document.signChallenge) {
    return {
      method: 'active_authentication',
      challenge,
      signature: document.signChallenge(challenge),
    };
  }
  return document.chipAuthenticationPrivateKey
    ? { method: 'chip_authentication', isProofValid: true }
    : { method: 'none' };
}
