import { hashes, hashOids, type HashName } from '../../src/crypto/hashes';
import { cmsOids, cmsTags } from '../../src/emrtd/cms/signedData';
import { encodeInteger, encodeOid, encodeSequence, encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { asn1Tags } from '../../src/emrtd/tlv/tags';
import type { TestSigner } from './testCertificates';

const SIGNED_DATA_VERSION = 3;
const SIGNER_INFO_VERSION = 1;

export interface SignedDataOptions {
  contentType: string;
  content: Uint8Array;
  signer: TestSigner;
  /** By default only the signer's. */
  certificates?: Uint8Array[];
  /** Further signed attributes, from `encodeAttribute`. */
  attributes?: Uint8Array[];
}

/** Encodes a CMS ContentInfo with one signer. */
export function encodeSignedData(options: SignedDataOptions): Uint8Array {
  const { contentType, content, signer, certificates = [signer.certificate] } = options;
  const signedData = encodeSequence(
    encodeInteger(SIGNED_DATA_VERSION),
    encodeTlv(asn1Tags.set, encodeHashAlgorithm(signer.key.hashName)),
    encodeSequence(
      encodeOid(contentType),
      encodeTlv(cmsTags.content, encodeTlv(asn1Tags.octetString, content)),
    ),
    encodeTlv(cmsTags.certificates, ...certificates),
    encodeTlv(asn1Tags.set, encodeSignerInfo(options)),
  );
  return encodeSequence(encodeOid(cmsOids.signedData), encodeTlv(cmsTags.content, signedData));
}

export function encodeAttribute(oid: string, value: Uint8Array): Uint8Array {
  return encodeSequence(encodeOid(oid), encodeTlv(asn1Tags.set, value));
}

export function encodeHashAlgorithm(hashName: HashName): Uint8Array {
  return encodeSequence(encodeOid(hashOids[hashName]));
}

function encodeSignerInfo(options: SignedDataOptions): Uint8Array {
  const { key, issuer, serialNumber } = options.signer;
  const digest = hashes[key.hashName](options.content);
  const attributes = [
    encodeAttribute(cmsOids.contentType, encodeOid(options.contentType)),
    ...(options.attributes ?? []),
    encodeAttribute(cmsOids.messageDigest, encodeTlv(asn1Tags.octetString, digest)),
  ];
  return encodeSequence(
    encodeInteger(SIGNER_INFO_VERSION),
    encodeSequence(issuer, encodeInteger(serialNumber)),
    encodeHashAlgorithm(key.hashName),
    encodeTlv(cmsTags.signedAttributes, ...attributes),
    key.signatureAlgorithm,
    encodeTlv(asn1Tags.octetString, key.sign(encodeTlv(asn1Tags.set, ...attributes))),
  );
}
