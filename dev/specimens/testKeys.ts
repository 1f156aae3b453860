import { invert, mod, pow } from '@noble/curves/abstract/modular.js';
import { ecdsa } from '@noble/curves/abstract/weierstrass.js';
import { bytesToNumberBE, concatBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { utf8 } from '@scure/base';

import { standardCurves, type CurveName } from '../../src/crypto/curveParameters';
import { getCurve } from '../../src/crypto/curves';
import { standardDhGroups } from '../../src/crypto/dhParameters';
import { hashes, type HashName } from '../../src/crypto/hashes';
import { encodeInteger, encodeOid, encodeSequence, encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { asn1Tags } from '../../src/emrtd/tlv/tags';
import { keyOids } from '../../src/emrtd/x509/publicKey';
import { testRsaPrimes } from './rsaPrimes';

const RSA_EXPONENT = 65537n;

export type DhGroupName = keyof typeof standardDhGroups;
export type RsaBitCount = keyof typeof testRsaPrimes;

export interface TestKeyPair {
  privateKey: bigint;
  subjectPublicKeyInfo: Uint8Array;
}

export interface EcTestKeyPair extends TestKeyPair {
  /** Deterministic (RFC 6979), so that specimens have the same bytes on every run. */
  sign(message: Uint8Array, hashName: HashName, format: 'der' | 'compact'): Uint8Array;
}

export interface RsaTestKeyPair {
  subjectPublicKeyInfo: Uint8Array;
  /** The private operation on a block as long as the modulus. */
  signBlock(block: Uint8Array): Uint8Array;
}

/** The key is derived from `label`, and its curve is explicit, as Doc 9303-12 requires. */
export function createEcKeyPair(label: string, curveName: CurveName): EcTestKeyPair {
  const curve = getCurve(curveName);
  const privateKey = derivePrivateKey(label, curve.Fn.ORDER);
  const point = curve.BASE.multiplyUnsafe(privateKey).toBytes(false);
  return {
    privateKey,
    subjectPublicKeyInfo: encodeKeyInfo(keyOids.ec, encodeCurveParameters(curveName), point),
    sign: (message, hashName, format) =>
      ecdsa(curve, hashes[hashName]).sign(message, curve.Fn.toBytes(privateKey), {
        format,
        lowS: false,
        extraEntropy: false,
      }),
  };
}

export function createDhKeyPair(label: string, groupName: DhGroupName): TestKeyPair {
  const { p, g, q } = standardDhGroups[groupName];
  const privateKey = derivePrivateKey(label, q);
  const parameters = encodeSequence(...[p, g, q].map(encodeInteger));
  const publicValue = encodeInteger(pow(g, privateKey, p));
  return {
    privateKey,
    subjectPublicKeyInfo: encodeKeyInfo(keyOids.dhX942, parameters, publicValue),
  };
}

export function createRsaKeyPair(bitCount: RsaBitCount): RsaTestKeyPair {
  const { p, q } = testRsaPrimes[bitCount];
  const publicKey = encodeSequence(encodeInteger(p * q), encodeInteger(RSA_EXPONENT));
  return {
    subjectPublicKeyInfo: encodeKeyInfo(keyOids.rsa, encodeTlv(asn1Tags.null), publicKey),
    signBlock(block) {
      const value = bytesToNumberBE(block);
      const [rootP, rootQ] = [p, q].map((prime) =>
        pow(value % prime, invert(RSA_EXPONENT, prime - 1n), prime),
      );
      return numberToBytesBE(rootQ + q * mod((rootP - rootQ) * invert(q, p), p), bitCount / 8);
    },
  };
}

export function encodeBitString(bytes: Uint8Array): Uint8Array {
  return encodeTlv(asn1Tags.bitString, Uint8Array.of(0), bytes);
}

function derivePrivateKey(label: string, order: bigint): bigint {
  const seed = hashes.sha512(utf8.decode(`Sigilo test key: ${label}`));
  return (bytesToNumberBE(seed) % (order - 1n)) + 1n;
}

function encodeKeyInfo(oid: string, parameters: Uint8Array, key: Uint8Array): Uint8Array {
  return encodeSequence(encodeSequence(encodeOid(oid), parameters), encodeBitString(key));
}

function encodeCurveParameters(curveName: CurveName): Uint8Array {
  const { p, a, b, Gx, Gy, n, h } = standardCurves[curveName];
  const { Fp } = getCurve(curveName);
  return encodeSequence(
    encodeInteger(1),
    encodeSequence(encodeOid(keyOids.primeField), encodeInteger(p)),
    encodeSequence(...[a, b].map((value) => encodeTlv(asn1Tags.octetString, Fp.toBytes(value)))),
    encodeTlv(asn1Tags.octetString, concatBytes(Uint8Array.of(4), Fp.toBytes(Gx), Fp.toBytes(Gy))),
    encodeInteger(n),
    encodeInteger(h),
  );
}
