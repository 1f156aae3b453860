import { base64, hex } from '@scure/base';

import type { TrustAnchor } from '../../emrtd/passive-auth/trustAnchor';
import { findCountry, findSubjectKeyId, type Certificate } from '../../emrtd/x509/certificate';
import { listCertificateCountries } from '../document/countryCodes';

export interface TrustListKey {
  /** Hexadecimal subject key identifier; empty if the certificate has none. */
  keyId: string;
  /** Base64 SubjectPublicKeyInfo. */
  publicKey: string;
}

/** The format of assets/trust/trustList.json. */
export interface TrustList {
  version: string;
  /** ISO date and time of the newest source, not of the import. */
  updatedAt: string;
  /** By the two-letter country of the certificate's subject. */
  keysByCountry: Partial<Record<string, TrustListKey[]>>;
}

/** The country and key under which a CSCA certificate is listed. */
export function createTrustListEntry(certificate: Certificate): {
  country: string | undefined;
  key: TrustListKey;
} {
  const country = findCountry(certificate.subject);
  return {
    // An early Lithuanian certificate has a three-letter code.
    country: country?.length === 3 ? listCertificateCountries(country)[0] : country,
    key: {
      keyId: hex.encode(findSubjectKeyId(certificate) ?? new Uint8Array()),
      publicKey: base64.encode(certificate.subjectPublicKeyInfo.encoded),
    },
  };
}

export function decodeTrustAnchor({ keyId, publicKey }: TrustListKey): TrustAnchor {
  return { keyId: hex.decode(keyId), subjectPublicKeyInfo: base64.decode(publicKey) };
}
