import { equalBytes } from '@noble/curves/utils.js';

import { hashes } from '../../crypto/hashes';
import { getSignerCertificate } from '../cms/signedData';
import { verifySignedData } from '../cms/verifySignedData';
import type { SecurityObject } from '../lds/sod';
import { isTrustedDocumentSigner, type TrustAnchor } from './trustAnchor';

export interface SecurityObjectFindings {
  isSignatureValid: boolean;
  isIssuerTrusted: boolean;
  /** Numbers of the data groups whose hash differs or is not listed. */
  alteredDataGroups: number[];
}

/** Passive authentication (Doc 9303-11 §5.1). `anchors` are those of the issuing country. */
export async function verifySecurityObject(
  securityObject: SecurityObject,
  dataGroups: ReadonlyMap<number, Uint8Array>,
  anchors: readonly TrustAnchor[],
): Promise<SecurityObjectFindings> {
  const { signedData } = securityObject;
  const isSignatureValid = verifySignedData(signedData);
  return {
    isSignatureValid,
    isIssuerTrusted:
      isSignatureValid &&
      (await isTrustedDocumentSigner(getSignerCertificate(signedData), anchors)),
    alteredDataGroups: [...dataGroups]
      .filter(([number, file]) => !matchesListedHash(securityObject, number, file))
      .map(([number]) => number),
  };
}

export function matchesListedHash(
  { hashName, dataGroupHashes }: SecurityObject,
  dataGroupNumber: number,
  file: Uint8Array,
): boolean {
  const listedHash = dataGroupHashes.get(dataGroupNumber);
  return listedHash !== undefined && equalBytes(listedHash, hashes[hashName](file));
}
