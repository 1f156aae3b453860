import { equalBytes } from '@noble/curves/utils.js';

import { yieldToEventLoop } from '../../crypto/yieldToEventLoop';
import { readTlv } from '../tlv/readTlv';
import { findAuthorityKeyId, listExtendedKeyUsages, type Certificate } from '../x509/certificate';
import { readPublicKey } from '../x509/publicKey';
import { isCertificateSignedBy } from '../x509/verifySignature';

export const MASTER_LIST_SIGNER_OID = '2.23.136.1.1.3';

/** Key purposes, with their subtrees, of a CSCA's certificates for other roles (Doc 9303-12 §7.1). */
const otherRoleOids = [
  MASTER_LIST_SIGNER_OID,
  '2.23.136.1.1.8', // Deviation list signer
  '2.23.136.1.1.9', // LDS2 signers
  '2.23.136.1.1.10', // Single point of contact
  '2.23.136.1.1.11', // Bar code signer
  '2.23.136.1.1.14', // Bar code signers for health proofs
  '1.3.6.1.5.5.7.3.1', // TLS server
];

/** The public key of a country signing certification authority (CSCA). */
export interface TrustAnchor {
  /** The subject key identifier of its certificate; empty if that has none. */
  keyId: Uint8Array;
  subjectPublicKeyInfo: Uint8Array;
}

/**
 * Whether one of `anchors` issued `certificate` to a document signer. The path has no
 * intermediate certificates (Doc 9303-12 §6.1.1), so nothing on a chip can extend it. Validity
 * periods are not compared with the clock: unexpired signers chain to expired link certificates.
 */
export async function isTrustedDocumentSigner(
  certificate: Certificate,
  anchors: readonly TrustAnchor[],
): Promise<boolean> {
  const hasOtherRole = listExtendedKeyUsages(certificate).some((oid) =>
    otherRoleOids.some((roleOid) => `${oid}.`.startsWith(`${roleOid}.`)),
  );
  if (hasOtherRole) return false;

  for (const anchor of sortByKeyIdMatch(anchors, findAuthorityKeyId(certificate))) {
    // One check can take hundreds of milliseconds, and an unknown issuer needs one for each key.
    await yieldToEventLoop();
    const key = readPublicKey(readTlv(anchor.subjectPublicKeyInfo));
    if (isCertificateSignedBy(certificate, key)) return true;
  }
  return false;
}

/** The identifier only saves time: it is missing or wrong in some real certificates. */
function sortByKeyIdMatch(
  anchors: readonly TrustAnchor[],
  authorityKeyId: Uint8Array | undefined,
): TrustAnchor[] {
  const matches = anchors.filter(
    ({ keyId }) => authorityKeyId && equalBytes(keyId, authorityKeyId),
  );
  return [...matches, ...anchors.filter((anchor) => !matches.includes(anchor))];
}
