import type { HashName } from '../../crypto/hashes';
import { verifyIso9796 } from '../../crypto/iso9796';
import { parseDg15 } from '../lds/dg15';
import { findActiveAuthenticationOid, parseDg14 } from '../lds/securityInfos';
import { findSignatureScheme } from '../x509/signatureScheme';
import { UnsupportedAlgorithmError } from '../x509/unsupportedAlgorithmError';
import { verifySignature } from '../x509/verifySignature';

/** Most common first. */
const ecdsaHashNames: readonly HashName[] = ['sha256', 'sha1', 'sha384', 'sha512', 'sha224'];

export interface ActiveAuthenticationProof {
  dg15: Uint8Array;
  /** Names the ECDSA digest to try first. A signature under any other also proves the key. */
  dg14?: Uint8Array;
  challenge: Uint8Array;
  signature: Uint8Array;
}

export type ActiveAuthenticationResult = { isValid: true; hashName: HashName } | { isValid: false };

/** Doc 9303-11 §6.1. The caller checks the files' hashes against the security object. */
export function verifyActiveAuthentication(
  proof: ActiveAuthenticationProof,
): ActiveAuthenticationResult {
  const hashName = findVerifyingHashName(proof);
  return hashName ? { isValid: true, hashName } : { isValid: false };
}

function findVerifyingHashName(proof: ActiveAuthenticationProof): HashName | undefined {
  const { dg14, challenge, signature } = proof;
  const key = parseDg15(proof.dg15);
  if (key.kind === 'rsa') return verifyIso9796(key, challenge, signature)?.hashName;
  if (key.kind !== 'ec') throw new UnsupportedAlgorithmError(`${key.kind} key in DG15`);

  const declaredOid = dg14 && findActiveAuthenticationOid(parseDg14(dg14));
  const declaredName = declaredOid && findSignatureScheme(declaredOid)?.hashName;
  const hashNames = declaredName ? [...new Set([declaredName, ...ecdsaHashNames])] : ecdsaHashNames;
  return hashNames.find((hashName) =>
    verifySignature(key, { name: 'ECDSA', hashName }, challenge, signature),
  );
}
