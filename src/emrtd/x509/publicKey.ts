import type { CurveParameters } from '../../crypto/curveParameters';
import { findCurveByOid, resolveExplicitCurve, type Curve } from '../../crypto/curves';
import type { DhParameters } from '../../crypto/dhParameters';
import type { EcPublicKey } from '../../crypto/ecdsa';
import type { RsaPublicKey } from '../../crypto/rsa';
import { MalformedDataError } from '../tlv/malformedDataError';
import {
  readBitString,
  readInteger,
  readOctetString,
  readOid,
  readSequence,
  readSmallInteger,
  readUnsigned,
} from '../tlv/readAsn1';
import { readTlv, type Tlv } from '../tlv/readTlv';
import { asn1Tags } from '../tlv/tags';
import { readAlgorithmIdentifier } from './algorithmIdentifier';
import { UnsupportedAlgorithmError } from './unsupportedAlgorithmError';

export const keyOids = {
  rsa: '1.2.840.113549.1.1.1',
  rsaPss: '1.2.840.113549.1.1.10',
  ec: '1.2.840.10045.2.1',
  primeField: '1.2.840.10045.1.1',
  dhX942: '1.2.840.10046.2.1',
  dhPkcs3: '1.2.840.113549.1.3.1',
  standardizedParameters: '0.4.0.127.0.7.1.2',
} as const;

/** Bounds on the work that a chip can demand of a signature check. */
const MIN_RSA_MODULUS_BIT_COUNT = 1000;
const MAX_RSA_MODULUS_BIT_COUNT = 8192;
const MAX_RSA_EXPONENT_BIT_COUNT = 256;

export type PublicKey =
  | ({ kind: 'rsa' } & RsaPublicKey)
  | ({ kind: 'ec' } & EcPublicKey)
  | { kind: 'dh'; parameters: DhParameters; publicValue: bigint }
  /** Domain parameters named by their identifier in Doc 9303-11 §9.5.1, as in EF.CardSecurity. */
  | { kind: 'standardized'; parameterId: number; encodedKey: Uint8Array };

/** Reads a SubjectPublicKeyInfo (RFC 5280 §4.1.2.7). */
export function readPublicKey(subjectPublicKeyInfo: Tlv | undefined): PublicKey {
  const [algorithm, subjectPublicKey] = readSequence(subjectPublicKeyInfo);
  const { oid, parameters } = readAlgorithmIdentifier(algorithm);
  const encodedKey = readBitString(subjectPublicKey);
  switch (oid) {
    case keyOids.rsa:
    case keyOids.rsaPss:
      return readRsaKey(encodedKey);
    case keyOids.ec:
      return readEcKey(readCurve(parameters), encodedKey);
    case keyOids.dhX942:
    case keyOids.dhPkcs3:
      return readDhKey(oid, parameters, encodedKey);
    case keyOids.standardizedParameters:
      return { kind: 'standardized', parameterId: readSmallInteger(parameters), encodedKey };
    default:
      throw new UnsupportedAlgorithmError(`public key algorithm ${oid}`);
  }
}

function readRsaKey(encodedKey: Uint8Array): PublicKey {
  const [modulusTlv, exponentTlv] = readSequence(readTlv(encodedKey));
  const modulus = readInteger(modulusTlv);
  const exponent = readInteger(exponentTlv);
  const isSupported =
    modulus >> BigInt(MIN_RSA_MODULUS_BIT_COUNT - 1) > 0n &&
    modulus >> BigInt(MAX_RSA_MODULUS_BIT_COUNT) === 0n &&
    exponent > 1n &&
    exponent >> BigInt(MAX_RSA_EXPONENT_BIT_COUNT) === 0n;
  if (!isSupported) throw new UnsupportedAlgorithmError('RSA modulus or exponent size');
  return { kind: 'rsa', modulus, exponent };
}

function readEcKey(curve: Curve, encodedKey: Uint8Array): PublicKey {
  try {
    return { kind: 'ec', curve, point: curve.fromBytes(encodedKey) };
  } catch {
    throw new MalformedDataError(`EC public key is not a point of its ${curve.Fp.BITS}-bit curve`);
  }
}

function readCurve(parameters: Tlv | undefined): Curve {
  const curve =
    parameters?.tag === asn1Tags.oid
      ? findCurveByOid(readOid(parameters))
      : resolveExplicitCurve(readCurveParameters(parameters));
  if (!curve) throw new UnsupportedAlgorithmError('elliptic curve');
  return curve;
}

/** Reads ECParameters (RFC 3279 §2.3.5), the form that Doc 9303-12 §4.1.6.3 requires. */
function readCurveParameters(tlv: Tlv | undefined): CurveParameters {
  const [, fieldId, coefficients, base, order, cofactor] = readSequence(tlv);
  const [fieldType, prime] = readSequence(fieldId);
  const [a, b] = readSequence(coefficients);
  const generator = readOctetString(base);
  if (readOid(fieldType) !== keyOids.primeField || generator[0] !== 0x04) {
    throw new UnsupportedAlgorithmError('binary field or compressed generator');
  }
  const yOffset = Math.ceil(generator.length / 2);
  return {
    p: readInteger(prime),
    a: readUnsigned(readOctetString(a)),
    b: readUnsigned(readOctetString(b)),
    Gx: readUnsigned(generator.subarray(1, yOffset)),
    Gy: readUnsigned(generator.subarray(yOffset)),
    n: readInteger(order),
    h: cofactor ? readInteger(cofactor) : 1n,
  };
}

/** The third parameter is the subgroup order in X9.42, but a private value length in PKCS #3. */
function readDhKey(oid: string, parameters: Tlv | undefined, encodedKey: Uint8Array): PublicKey {
  const [p, g, q] = readSequence(parameters);
  return {
    kind: 'dh',
    parameters: {
      p: readInteger(p),
      g: readInteger(g),
      q: oid === keyOids.dhX942 ? readInteger(q) : undefined,
    },
    publicValue: readInteger(readTlv(encodedKey)),
  };
}
