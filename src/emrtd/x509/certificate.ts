import { parseIfWellFormed } from '../tlv/malformedDataError';
import {
  readBitString,
  readLatin1,
  readOctetString,
  readOid,
  readSequence,
  readSet,
} from '../tlv/readAsn1';
import { expectTag, findTlv, readChildren, readTlv, type Tlv } from '../tlv/readTlv';
import { asn1Tags } from '../tlv/tags';
import { readAlgorithmIdentifier, type AlgorithmIdentifier } from './algorithmIdentifier';

const KEY_CERT_SIGN_BIT = 0x04;

export const certificateTags = { version: 0xa0, extensions: 0xa3, keyIdentifier: 0x80 } as const;

export const certificateOids = {
  country: '2.5.4.6',
  subjectKeyId: '2.5.29.14',
  keyUsage: '2.5.29.15',
  basicConstraints: '2.5.29.19',
  authorityKeyId: '2.5.29.35',
  extendedKeyUsage: '2.5.29.37',
} as const;

/** The parts of an X.509 certificate (RFC 5280 §4.1) that Doc 9303-12 path validation uses. */
export interface Certificate {
  encoded: Uint8Array;
  /** The encoded TBSCertificate. */
  signedBytes: Uint8Array;
  signatureAlgorithm: AlgorithmIdentifier;
  signature: Uint8Array;
  /** Content octets, because some issuers use negative numbers. */
  serialNumber: Uint8Array;
  issuer: Tlv;
  validity: Tlv;
  subject: Tlv;
  subjectPublicKeyInfo: Tlv;
  /** Encoded values by OID. */
  extensions: ReadonlyMap<string, Uint8Array>;
}

export function parseCertificate(bytes: Uint8Array): Certificate {
  return readCertificate(readTlv(bytes));
}

export function readCertificate(tlv: Tlv): Certificate {
  const [tbsCertificate, signatureAlgorithm, signature] = readSequence(tlv);
  const fields = readSequence(tbsCertificate);
  const [serialNumber, , issuer, validity, subject, subjectPublicKeyInfo] = fields.filter(
    ({ tag }) => tag !== certificateTags.version,
  );
  return {
    encoded: tlv.encoded,
    signedBytes: tbsCertificate.encoded,
    signatureAlgorithm: readAlgorithmIdentifier(signatureAlgorithm),
    signature: readBitString(signature),
    serialNumber: expectTag(serialNumber, asn1Tags.integer).value,
    issuer: expectTag(issuer, asn1Tags.sequence),
    validity: expectTag(validity, asn1Tags.sequence),
    subject: expectTag(subject, asn1Tags.sequence),
    subjectPublicKeyInfo: expectTag(subjectPublicKeyInfo, asn1Tags.sequence),
    extensions: readExtensions(findTlv(fields, certificateTags.extensions)),
  };
}

/** The country attribute of a distinguished name, in upper case. */
export function findCountry(name: Tlv): string | undefined {
  const attributes = readSequence(name).flatMap(readSet).map(readSequence);
  const country = attributes.find(([type]) => readOid(type) === certificateOids.country)?.[1];
  return country && readLatin1(country.value).toUpperCase();
}

/** Key identifiers are only hints, so a malformed one (Lithuania issued some) counts as absent. */
export function findSubjectKeyId(certificate: Certificate): Uint8Array | undefined {
  const extension = certificate.extensions.get(certificateOids.subjectKeyId);
  return extension && parseIfWellFormed(() => readOctetString(readTlv(extension)));
}

export function findAuthorityKeyId(certificate: Certificate): Uint8Array | undefined {
  const fields = parseIfWellFormed(() =>
    readExtensionFields(certificate, certificateOids.authorityKeyId),
  );
  return findTlv(fields ?? [], certificateTags.keyIdentifier)?.value;
}

export function listExtendedKeyUsages(certificate: Certificate): string[] {
  return readExtensionFields(certificate, certificateOids.extendedKeyUsage).map(readOid);
}

/** Real link certificates have either the CA flag or the keyCertSign usage, not always both. */
export function canIssueCertificates(certificate: Certificate): boolean {
  const constraints = readExtensionFields(certificate, certificateOids.basicConstraints);
  const keyUsage = certificate.extensions.get(certificateOids.keyUsage);
  return Boolean(
    findTlv(constraints, asn1Tags.boolean)?.value[0] ||
    (keyUsage && readBitString(readTlv(keyUsage))[0] & KEY_CERT_SIGN_BIT),
  );
}

function readExtensionFields(certificate: Certificate, oid: string): Tlv[] {
  const extension = certificate.extensions.get(oid);
  return extension ? readSequence(readTlv(extension)) : [];
}

function readExtensions(wrapper: Tlv | undefined): Map<string, Uint8Array> {
  const extensions = wrapper ? readSequence(readChildren(wrapper, wrapper.tag)[0]) : [];
  return new Map(
    extensions
      .map(readSequence)
      .map((fields) => [readOid(fields[0]), readOctetString(fields[fields.length - 1])]),
  );
}
