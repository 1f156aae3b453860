import { bytesToNumberBE } from '@noble/curves/utils.js';
import { utf8 } from '@scure/base';

import { hashes, type HashName } from '../../src/crypto/hashes';
import { encodeInteger, encodeOid, encodeSequence, encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { asn1Tags } from '../../src/emrtd/tlv/tags';
import { certificateOids, certificateTags } from '../../src/emrtd/x509/certificate';
import { createEcKeyPair, encodeBitString } from './testKeys';

const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256_OID = '1.2.840.10045.4.3.2';
const X509_V3 = 2;
/** BIT STRING contents (Doc 9303-12 §7.1.1): keyCertSign with cRLSign, and digitalSignature. */
const keyUsages = { authority: Uint8Array.of(1, 0x06), signer: Uint8Array.of(7, 0x80) };
const criticalOids: string[] = [certificateOids.keyUsage, certificateOids.basicConstraints];
const ENCODED_TRUE = encodeTlv(asn1Tags.boolean, Uint8Array.of(0xff));
const SERIAL_NUMBER_BYTE_COUNT = 8;
const VALIDITY = ['240101000000Z', '491231235959Z'];

export interface SigningKey {
  subjectPublicKeyInfo: Uint8Array;
  /** An encoded AlgorithmIdentifier. */
  signatureAlgorithm: Uint8Array;
  hashName: HashName;
  sign(message: Uint8Array): Uint8Array;
}

/** A key with its certificate. */
export interface TestSigner {
  key: SigningKey;
  certificate: Uint8Array;
  subject: Uint8Array;
  issuer: Uint8Array;
  serialNumber: bigint;
}

export interface CertificateOptions {
  commonName: string;
  /** Two letters; Spain by default. */
  country?: string;
  /** By default a brainpoolP256r1 key derived from `commonName`. */
  key?: SigningKey;
  /** Without one, the certificate is a self-signed CSCA's. */
  issuer?: TestSigner;
  extendedKeyUsage?: string;
}

export function createTestSigner(options: CertificateOptions): TestSigner {
  const { commonName, country = 'ES', key = createEcSigningKey(commonName) } = options;
  const subject = encodeName(country, commonName);
  const { key: issuerKey, subject: issuer } = options.issuer ?? { key, subject };
  const serialNumber = bytesToNumberBE(getKeyId(key).subarray(0, SERIAL_NUMBER_BYTE_COUNT));
  const tbsCertificate = encodeSequence(
    encodeTlv(certificateTags.version, encodeInteger(X509_V3)),
    encodeInteger(serialNumber),
    issuerKey.signatureAlgorithm,
    issuer,
    encodeSequence(...VALIDITY.map((time) => encodeTlv(asn1Tags.utcTime, utf8.decode(time)))),
    subject,
    key.subjectPublicKeyInfo,
    encodeTlv(certificateTags.extensions, encodeExtensions(key, issuerKey, options)),
  );
  const signature = encodeBitString(issuerKey.sign(tbsCertificate));
  const certificate = encodeSequence(tbsCertificate, issuerKey.signatureAlgorithm, signature);
  return { key, certificate, subject, issuer, serialNumber };
}

function createEcSigningKey(label: string): SigningKey {
  const keyPair = createEcKeyPair(label, 'brainpoolP256r1');
  return {
    subjectPublicKeyInfo: keyPair.subjectPublicKeyInfo,
    signatureAlgorithm: encodeSequence(encodeOid(ECDSA_WITH_SHA256_OID)),
    hashName: 'sha256',
    sign: (message) => keyPair.sign(message, 'sha256', 'der'),
  };
}

function getKeyId(key: SigningKey): Uint8Array {
  return hashes.sha1(key.subjectPublicKeyInfo);
}

function encodeName(country: string, commonName: string): Uint8Array {
  const encodeAttribute = (oid: string, text: string): Uint8Array =>
    encodeTlv(
      asn1Tags.set,
      encodeSequence(encodeOid(oid), encodeTlv(asn1Tags.printableString, utf8.decode(text))),
    );
  return encodeSequence(
    encodeAttribute(certificateOids.country, country),
    encodeAttribute(COMMON_NAME_OID, commonName),
  );
}

function encodeExtensions(
  key: SigningKey,
  issuerKey: SigningKey,
  { issuer, extendedKeyUsage }: CertificateOptions,
): Uint8Array {
  const valuesByOid = new Map<string, Uint8Array>([
    [certificateOids.subjectKeyId, encodeTlv(asn1Tags.octetString, getKeyId(key))],
    [
      certificateOids.authorityKeyId,
      encodeSequence(encodeTlv(certificateTags.keyIdentifier, getKeyId(issuerKey))),
    ],
    [
      certificateOids.keyUsage,
      encodeTlv(asn1Tags.bitString, keyUsages[issuer ? 'signer' : 'authority']),
    ],
  ]);
  if (!issuer) {
    const maxPathLength = encodeInteger(0);
    valuesByOid.set(certificateOids.basicConstraints, encodeSequence(ENCODED_TRUE, maxPathLength));
  }
  if (extendedKeyUsage) {
    valuesByOid.set(certificateOids.extendedKeyUsage, encodeSequence(encodeOid(extendedKeyUsage)));
  }
  return encodeSequence(
    ...[...valuesByOid].map(([oid, value]) =>
      encodeSequence(
        encodeOid(oid),
        ...(criticalOids.includes(oid) ? [ENCODED_TRUE] : []),
        encodeTlv(asn1Tags.octetString, value),
      ),
    ),
  );
}
