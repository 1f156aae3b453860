import { bytesToNumberBE, equalBytes } from '@noble/curves/utils.js';

import type { KeyAgreementGroup } from '../../crypto/keyAgreementGroup';
import type { StaticChipKey } from './chipKeys';

/** What PACE with Chip Authentication Mapping yields, to be checked once a signed key is read. */
export interface CamProof {
  group: KeyAgreementGroup;
  chipMappingKey: Uint8Array;
  authenticationData: Uint8Array;
}

/**
 * Checks PK_Map,IC = CA_IC · PK_IC (Doc 9303-11 §4.4.3.5.2) for each of `keys` in the proof's group.
 * Returns `undefined` if none is in that group.
 */
export async function verifyCamProof(
  { group, chipMappingKey, authenticationData }: CamProof,
  keys: readonly StaticChipKey[],
): Promise<boolean | undefined> {
  const candidates = keys.filter((key) => equalBytes(key.group.generator, group.generator));
  if (candidates.length === 0) return undefined;

  const scalar = bytesToNumberBE(authenticationData) % group.order;
  if (scalar === 0n) return false;
  for (const { publicKey } of candidates) {
    if (equalBytes(await group.multiply(publicKey, scalar), chipMappingKey)) return true;
  }
  return false;
}
