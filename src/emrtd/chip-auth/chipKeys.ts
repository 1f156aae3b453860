import { bitLen, numberToVarBytesBE } from '@noble/curves/utils.js';

import { createDhGroup } from '../../crypto/dhGroup';
import { createEcdhGroup } from '../../crypto/ecdhGroup';
import type { KeyAgreementGroup } from '../../crypto/keyAgreementGroup';
import {
  listChipAuthenticationInfos,
  listChipAuthenticationKeys,
  type SecurityInfo,
} from '../lds/securityInfos';
import { findStandardGroup } from '../pace/domainParameters';
import { readPublicKey, type PublicKey } from '../x509/publicKey';
import { UnsupportedAlgorithmError } from '../x509/unsupportedAlgorithmError';

/** Bounds on the work that a chip can demand. */
const MIN_DH_PRIME_BIT_COUNT = 1000;
const MAX_DH_PRIME_BIT_COUNT = 4096;
const MAX_KEY_COUNT = 4;

/** A static key agreement key that the issuer signed for this chip. */
export interface StaticChipKey {
  group: KeyAgreementGroup;
  publicKey: Uint8Array;
  keyId?: number;
  /** From the matching ChipAuthenticationInfo, which some documents omit. */
  protocolOid?: string;
}

function resolveGroup(key: PublicKey): Pick<StaticChipKey, 'group' | 'publicKey'> | undefined {
  switch (key.kind) {
    case 'ec':
      return { group: createEcdhGroup(key.curve), publicKey: key.point.toBytes(false) };
    case 'dh': {
      const { p, g } = key.parameters;
      if (bitLen(p) < MIN_DH_PRIME_BIT_COUNT || bitLen(p) > MAX_DH_PRIME_BIT_COUNT)
        return undefined;
      // Leaving q out keeps the ephemeral exponent at 256 bits, however large the subgroup is.
      return { group: createDhGroup({ p, g }), publicKey: numberToVarBytesBE(key.publicValue) };
    }
    case 'standardized': {
      const group = findStandardGroup(key.parameterId);
      return group?.kind === 'ecdh' ? { group, publicKey: key.encodedKey } : undefined;
    }
    case 'rsa':
      return undefined;
  }
}

/** Lists the keys of DG14 or EF.CardSecurity, leaving out those of an unsupported algorithm. */
export function listStaticChipKeys(infos: readonly SecurityInfo[]): StaticChipKey[] {
  const protocols = listChipAuthenticationInfos(infos).sort(
    (left, right) => left.version - right.version,
  );
  const keyInfos = listChipAuthenticationKeys(infos).slice(0, MAX_KEY_COUNT);
  return keyInfos.flatMap(({ subjectPublicKeyInfo, keyId }) => {
    const protocol =
      protocols.find((info) => info.keyId === keyId) ??
      protocols.find((info) => info.keyId === undefined || keyId === undefined);
    try {
      const key = resolveGroup(readPublicKey(subjectPublicKeyInfo));
      return key ? [{ ...key, keyId, protocolOid: protocol?.oid }] : [];
    } catch (error) {
      if (error instanceof UnsupportedAlgorithmError) return [];
      throw error;
    }
  });
}

/** Whether `infos` leave the reader no choice: one key, with one cipher under protocol version 1. */
export function isChipAuthenticationUnambiguous(infos: readonly SecurityInfo[]): boolean {
  const protocols = listChipAuthenticationInfos(infos);
  return (
    listChipAuthenticationKeys(infos).length === 1 &&
    protocols.length === 1 &&
    protocols[0].version === 1
  );
}
