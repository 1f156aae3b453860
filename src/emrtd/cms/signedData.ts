import { equalBytes } from '@noble/curves/utils.js';

import { encodeTlv } from '../tlv/encodeTlv';
import { MalformedDataError } from '../tlv/malformedDataError';
import { readOctetString, readOid, readSequence, readSet } from '../tlv/readAsn1';
import { expectTag, findTlv, readChildren, type Tlv } from '../tlv/readTlv';
import { asn1Tags } from '../tlv/tags';
import { readAlgorithmIdentifier, type AlgorithmIdentifier } from '../x509/algorithmIdentifier';
import { findSubjectKeyId, readCertificate, type Certificate } from '../x509/certificate';

export const cmsOids = {
  signedData: '1.2.840.113549.1.7.2',
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingTime: '1.2.840.113549.1.9.5',
} as const;

export const cmsTags = {
  content: 0xa0,
  certificates: 0xa0,
  signedAttributes: 0xa0,
  subjectKeyId: 0x80,
} as const;

export interface SignerInfo {
  /** IssuerAndSerialNumber, or a subject key identifier. */
  identifier: Tlv;
  digestAlgorithm: AlgorithmIdentifier;
  /** The value of each signed attribute, by OID. */
  attributes: ReadonlyMap<string, Tlv>;
  /** The signed attributes encoded as a SET, which is what the signature covers. */
  signedBytes: Uint8Array;
  signatureAlgorithm: AlgorithmIdentifier;
  signature: Uint8Array;
}

/** CMS SignedData (RFC 5652 §5), not yet verified. */
export interface SignedData {
  contentType: string;
  /** The signed content type attribute must be one of these too. */
  acceptedContentTypes: readonly string[];
  content: Uint8Array;
  certificates: Certificate[];
  /** The first signer; Doc 9303-10 §4.6.2.2 recommends a single one. */
  signer: SignerInfo;
}

/** Reads a ContentInfo whose encapsulated content type is one of `acceptedContentTypes`. */
export function readSignedData(
  contentInfo: Tlv | undefined,
  acceptedContentTypes: readonly string[],
): SignedData {
  const [outerType, wrapper] = readSequence(contentInfo);
  expectContentType(outerType, [cmsOids.signedData]);
  const [, , encapsulated, ...otherFields] = readSequence(readExplicitContent(wrapper));
  const [contentType, content] = readSequence(encapsulated);
  const certificates = findTlv(otherFields, cmsTags.certificates);
  return {
    contentType: expectContentType(contentType, acceptedContentTypes),
    acceptedContentTypes,
    content: readOctetString(readExplicitContent(content)),
    certificates: certificates
      ? readChildren(certificates, cmsTags.certificates).map(readCertificate)
      : [],
    signer: readSignerInfo(readSet(otherFields[otherFields.length - 1])[0]),
  };
}

/**
 * The identifier is unsigned and issuers misspell or reorder the name in it, so it only selects
 * among the certificates. The signature decides whether the selected one is the signer's.
 */
export function getSignerCertificate({ certificates, signer }: SignedData): Certificate {
  if (certificates.length === 0) {
    throw new MalformedDataError('SignedData holds no signer certificate');
  }
  return (
    certificates.find((certificate) => isIdentifiedBy(certificate, signer.identifier)) ??
    certificates[0]
  );
}

function isIdentifiedBy(certificate: Certificate, identifier: Tlv): boolean {
  if (identifier.tag === cmsTags.subjectKeyId) {
    return equalBytes(findSubjectKeyId(certificate) ?? new Uint8Array(), identifier.value);
  }
  const serialNumber = expectTag(readSequence(identifier)[1], asn1Tags.integer);
  return equalBytes(certificate.serialNumber, serialNumber.value);
}

function readExplicitContent(wrapper: Tlv | undefined): Tlv | undefined {
  return readChildren(wrapper, cmsTags.content)[0];
}

function expectContentType(tlv: Tlv | undefined, acceptedTypes: readonly string[]): string {
  const contentType = readOid(tlv);
  if (!acceptedTypes.includes(contentType)) {
    throw new MalformedDataError(
      `CMS content type is ${contentType}, expected ${acceptedTypes[0]}`,
    );
  }
  return contentType;
}

function readSignerInfo(tlv: Tlv | undefined): SignerInfo {
  const [, identifier, digestAlgorithm, attributes, signatureAlgorithm, signature] =
    readSequence(tlv);
  return {
    identifier,
    digestAlgorithm: readAlgorithmIdentifier(digestAlgorithm),
    attributes: readAttributes(attributes),
    signedBytes: encodeTlv(asn1Tags.set, attributes.value),
    signatureAlgorithm: readAlgorithmIdentifier(signatureAlgorithm),
    signature: readOctetString(signature),
  };
}

function readAttributes(tlv: Tlv | undefined): Map<string, Tlv> {
  const attributes = new Map<string, Tlv>();
  for (const [type, values] of readChildren(tlv, cmsTags.signedAttributes).map(readSequence)) {
    const oid = readOid(type);
    const [value, ...otherValues] = readSet(values);
    if (attributes.has(oid) || !value || otherValues.length > 0) {
      throw new MalformedDataError(`Signed attribute ${oid} must have exactly one value`);
    }
    attributes.set(oid, value);
  }
  return attributes;
}
