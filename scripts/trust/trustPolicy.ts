import { sha256 } from '@noble/hashes/sha2.js';
import { hex } from '@scure/base';

import type { Certificate } from '../../src/emrtd/x509/certificate';

/** Each map is from a certificate's SHA-256 fingerprint to a name for reports. */
export interface TrustPolicy {
  /** The CSCAs whose master list signers are accepted. */
  pinnedRoots: ReadonlyMap<string, string>;
  /** Certificates that signed lists carry but that must not vouch for a document. */
  deniedCertificates: ReadonlyMap<string, string>;
}

export const releaseTrustPolicy: TrustPolicy = {
  pinnedRoots: new Map([
    ['2084aed7a991b3158e63ad750d3dc38bc6c9dcf5958f28d1162f49884e91ada8', 'Germany'],
    ['411356d206b99da15efadf4b84149f8600ee6260c6727cd6bc230d6b6e151a24', 'the Netherlands'],
  ]),
  deniedCertificates: new Map([
    ['3a2ea1b5090f26c304ebfbd479e2ae571d8e7b892e1749d3a951b0fa92765103', 'UAT-CSCA-India'],
  ]),
};

export function getFingerprint(certificate: Certificate): string {
  return hex.encode(sha256(certificate.encoded));
}
