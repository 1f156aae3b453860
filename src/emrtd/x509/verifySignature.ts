import { bytesToNumberBE } from '@noble/curves/utils.js';

import { verifyEcdsa, type EcdsaSignature, type EcPublicKey } from '../../crypto/ecdsa';
import { hashes, hashOids, type HashName } from '../../crypto/hashes';
import { verifyPkcs1, verifyPss } from '../../crypto/rsa';
import { encodeOid, encodeSequence, encodeTlv } from '../tlv/encodeTlv';
import { parseIfWellFormed } from '../tlv/malformedDataError';
import { readInteger, readSequence } from '../tlv/readAsn1';
import { readTlv } from '../tlv/readTlv';
import { asn1Tags } from '../tlv/tags';
import type { Certificate } from './certificate';
import type { PublicKey } from './publicKey';
import { getSignatureScheme, type SignatureScheme } from './signatureScheme';

/** False for a malformed `signature` and for a `key` of another type than `scheme` needs. */
export function verifySignature(
  key: PublicKey,
  scheme: SignatureScheme,
  message: Uint8Array,
  signature: Uint8Array,
): boolean {
  switch (scheme.name) {
    case 'RSASSA-PKCS1-v1_5':
      return (
        key.kind === 'rsa' &&
        verifyPkcs1(key, encodeDigestInfos(scheme.hashName, message), signature)
      );
    case 'RSASSA-PSS':
      return key.kind === 'rsa' && verifyPss(key, scheme, message, signature);
    case 'ECDSA':
      return (
        key.kind === 'ec' &&
        listEcdsaReadings(key, signature).some((reading) =>
          verifyEcdsa(key, scheme.hashName, message, reading),
        )
      );
  }
}

export function isCertificateSignedBy(certificate: Certificate, issuerKey: PublicKey): boolean {
  const { signatureAlgorithm, signedBytes, signature } = certificate;
  return verifySignature(issuerKey, getSignatureScheme(signatureAlgorithm), signedBytes, signature);
}

/** DigestInfo with NULL parameters and without; RFC 4055 §2.1 has verifiers accept both. */
export function encodeDigestInfos(hashName: HashName, message: Uint8Array): Uint8Array[] {
  const oid = encodeOid(hashOids[hashName]);
  const digest = encodeTlv(asn1Tags.octetString, hashes[hashName](message));
  return [encodeSequence(oid, encodeTlv(asn1Tags.null)), encodeSequence(oid)].map((algorithm) =>
    encodeSequence(algorithm, digest),
  );
}

/** Chips send DER or r ‖ s whatever their algorithm identifier says, so both are read. */
function listEcdsaReadings({ curve }: EcPublicKey, signature: Uint8Array): EcdsaSignature[] {
  const derReading = parseIfWellFormed(() => readDerSignature(signature));
  const readings = derReading ? [derReading] : [];
  if (signature.length === 2 * curve.Fn.BYTES) {
    readings.push({
      r: bytesToNumberBE(signature.subarray(0, curve.Fn.BYTES)),
      s: bytesToNumberBE(signature.subarray(curve.Fn.BYTES)),
    });
  }
  return readings;
}

function readDerSignature(signature: Uint8Array): EcdsaSignature | undefined {
  const sequence = readTlv(signature);
  const [r, s, surplus] = readSequence(sequence);
  const hasSurplus = surplus !== undefined || sequence.encoded.length < signature.length;
  return hasSurplus ? undefined : { r: readInteger(r), s: readInteger(s) };
}
