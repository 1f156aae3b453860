import { equalBytes } from '@noble/curves/utils.js';

import { readTlv } from '../tlv/readTlv';
import { findAuthorityKeyId, listExtendedKeyUsages, type Certificate } from '../x509/certificate';
import { readPublicKey } from '../x509/publicKey';
import { isCertificateSignedBy } from '../x509/verifySignature';

/** Other holders of a CSCA-issued certificate (Doc 9303-12 §7.1), which may not sign documents. */
const otherRoleOids = [
  /^2\.23\.136\.1\.1\.3$/, // Master list signer
  /^2\.23\.136\.1\.1\.8$/, // Deviation list signer
  /^2\.23\.136\.1\.1\.(9|10|11|14)\./, // LDS2 signers, SPOCs and bar code signers
  /^1\.3\.6\.1\.5\.5\.7\.3\.1$/, // TLS server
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
export function isTrustedDocumentSigner(
  certificate: Certificate,
  anchors: readonly TrustAnchor[],
): boolean {
  const hasOtherRole = listExtendedKeyUsages(certificate).some((oid) =>
    otherRoleOids.some((pattern) => pattern.test(oid)),
  );
  return (
    !hasOtherRole &&
    sortByKeyIdMatch(anchors, findAuthorityKeyId(certificate)).some((anchor) =>
      isCertificateSignedBy(certificate, readPublicKey(readTlv(anchor.subjectPublicKeyInfo))),
    )
  );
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
