import { constants, generateKeyPairSync, sign } from 'node:crypto';

import { encodeHashAlgorithm } from '../../dev/specimens/encodeSignedData';
import type { SigningKey } from '../../dev/specimens/testCertificates';
import type { HashName } from '../../src/crypto/hashes';
import { encodeInteger, encodeOid, encodeSequence, encodeTlv } from '../../src/emrtd/tlv/encodeTlv';

// Keys that sign with OpenSSL, so that the verifiers are checked against another implementation.

const pkcs1Arcs = { sha1: 5, sha224: 14, sha256: 11, sha384: 12, sha512: 13 };
const ecdsaArcs = { sha1: '1', sha224: '3.1', sha256: '3.2', sha384: '3.3', sha512: '3.4' };

export function generateRsaKeyPair(modulusLength = 1024, publicExponent = 65537) {
  return generateKeyPairSync('rsa', { modulusLength, publicExponent });
}

type KeyPair = ReturnType<typeof generateRsaKeyPair>;

export function createPkcs1Key(keyPair: KeyPair, hashName: HashName): SigningKey {
  const algorithm = encodeSequence(encodeOid(`1.2.840.113549.1.1.${pkcs1Arcs[hashName]}`));
  return createKey(keyPair, hashName, algorithm);
}

export function createPssKey(keyPair: KeyPair, hashName: HashName, saltLength: number): SigningKey {
  const hashAlgorithm = encodeHashAlgorithm(hashName);
  const parameters = encodeSequence(
    encodeTlv(0xa0, hashAlgorithm),
    encodeTlv(0xa1, encodeSequence(encodeOid('1.2.840.113549.1.1.8'), hashAlgorithm)),
    encodeTlv(0xa2, encodeInteger(saltLength)),
  );
  const algorithm = encodeSequence(encodeOid('1.2.840.113549.1.1.10'), parameters);
  return createKey(keyPair, hashName, algorithm, {
    padding: constants.RSA_PKCS1_PSS_PADDING,
    saltLength,
  });
}

export function createEcdsaKey(
  namedCurve: string,
  hashName: HashName,
  paramEncoding: 'named' | 'explicit' = 'explicit',
): SigningKey {
  const algorithm = encodeSequence(encodeOid(`1.2.840.10045.4.${ecdsaArcs[hashName]}`));
  return createKey(generateKeyPairSync('ec', { namedCurve, paramEncoding }), hashName, algorithm);
}

function createKey(
  { publicKey, privateKey }: KeyPair,
  hashName: HashName,
  signatureAlgorithm: Uint8Array,
  options = {},
): SigningKey {
  return {
    subjectPublicKeyInfo: Uint8Array.from(publicKey.export({ type: 'spki', format: 'der' })),
    signatureAlgorithm,
    hashName,
    sign: (message) => Uint8Array.from(sign(hashName, message, { key: privateKey, ...options })),
  };
}
