import { constants, privateEncrypt } from 'node:crypto';

import { concatBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { createEcKeyPair } from '../../../dev/specimens/testKeys';
import {
  createEcdsaKey,
  createPkcs1Key,
  createPssKey,
  generateRsaKeyPair,
} from '../../../test/support/createNodeSigningKey';
import { flipByte, overwriteBytes } from '../../../test/support/mutateBytes';
import { getCurve } from '../../crypto/curves';
import { hashes } from '../../crypto/hashes';
import { encodeInteger, encodeOid, encodeSequence } from '../tlv/encodeTlv';
import { MalformedDataError } from '../tlv/malformedDataError';
import { readInteger, readSequence } from '../tlv/readAsn1';
import { readTlv } from '../tlv/readTlv';
import { readAlgorithmIdentifier } from './algorithmIdentifier';
import { readPublicKey } from './publicKey';
import { getSignatureScheme } from './signatureScheme';
import { UnsupportedAlgorithmError } from './unsupportedAlgorithmError';
import { encodeDigestInfos, verifySignature } from './verifySignature';

const MESSAGE = Uint8Array.of(1, 2, 3);
const rsaKeyPair = generateRsaKeyPair();

function verifyWithKey(
  key: ReturnType<typeof createPkcs1Key>,
  signature: Uint8Array,
  message = MESSAGE,
) {
  const scheme = getSignatureScheme(readAlgorithmIdentifier(readTlv(key.signatureAlgorithm)));
  return verifySignature(
    readPublicKey(readTlv(key.subjectPublicKeyInfo)),
    scheme,
    message,
    signature,
  );
}

describe.each([
  ['PKCS #1 with SHA-1', createPkcs1Key(rsaKeyPair, 'sha1')],
  ['PKCS #1 with SHA-224', createPkcs1Key(rsaKeyPair, 'sha224')],
  ['PKCS #1 with SHA-512 and exponent 3', createPkcs1Key(generateRsaKeyPair(1024, 3), 'sha512')],
  ['PSS with SHA-256', createPssKey(rsaKeyPair, 'sha256', 32)],
  ['PSS with a salt shorter than the digest', createPssKey(rsaKeyPair, 'sha384', 20)],
  ['PSS without a salt on a 1025-bit modulus', createPssKey(generateRsaKeyPair(1025), 'sha1', 0)],
  ['ECDSA on named P-256', createEcdsaKey('prime256v1', 'sha1', 'named')],
  ['ECDSA on explicit P-224 with a longer digest', createEcdsaKey('secp224r1', 'sha256')],
  ['ECDSA on explicit P-521', createEcdsaKey('secp521r1', 'sha512')],
  ['ECDSA on explicit brainpoolP384r1', createEcdsaKey('brainpoolP384r1', 'sha384')],
  [
    'ECDSA on an explicit curve outside the standard list',
    createEcdsaKey('brainpoolP256t1', 'sha256'),
  ],
])('%s', (_, key) => {
  const signature = key.sign(MESSAGE);

  it("accepts OpenSSL's signature", () => {
    expect(verifyWithKey(key, signature)).toBe(true);
  });

  it('rejects another message', () => {
    expect(verifyWithKey(key, signature, flipByte(MESSAGE, 0))).toBe(false);
  });

  it.each([0, -1])('rejects a change to signature byte %d', (index) => {
    expect(verifyWithKey(key, flipByte(signature, index))).toBe(false);
  });
});

describe('RSA', () => {
  const key = createPkcs1Key(rsaKeyPair, 'sha256');
  const [digestInfo, digestInfoWithoutNull] = encodeDigestInfos('sha256', MESSAGE);

  function signPadded(payload: Uint8Array) {
    const options = { key: rsaKeyPair.privateKey, padding: constants.RSA_PKCS1_PADDING };
    return Uint8Array.from(privateEncrypt(options, payload));
  }

  it('accepts a DigestInfo without NULL parameters', () => {
    expect(verifyWithKey(key, signPadded(digestInfoWithoutNull))).toBe(true);
  });

  it.each([
    ['bytes after the DigestInfo', concatBytes(digestInfo, new Uint8Array(40))],
    ['a bare digest', hashes.sha256(MESSAGE)],
  ])('rejects a block with %s', (_, payload) => {
    expect(verifyWithKey(key, signPadded(payload))).toBe(false);
  });

  it('accepts a signature that begins with a zero byte, with or without that byte', () => {
    let counter = 0;
    while (key.sign(numberToBytesBE(counter, 4))[0] !== 0) counter++;
    const message = numberToBytesBE(counter, 4);
    const signature = key.sign(message);
    expect(verifyWithKey(key, signature, message)).toBe(true);
    expect(verifyWithKey(key, signature.subarray(1), message)).toBe(true);
  });

  it('rejects a PSS signature whose salt length is not the declared one', () => {
    const signature = createPssKey(rsaKeyPair, 'sha256', 20).sign(MESSAGE);
    expect(verifyWithKey(createPssKey(rsaKeyPair, 'sha256', 32), signature)).toBe(false);
  });

  it('takes SHA-1 and a 20-byte salt for empty PSS parameters', () => {
    const signatureAlgorithm = encodeSequence(encodeOid('1.2.840.113549.1.1.10'), encodeSequence());
    const pssKey = { ...createPssKey(rsaKeyPair, 'sha1', 20), signatureAlgorithm };
    expect(verifyWithKey(pssKey, pssKey.sign(MESSAGE))).toBe(true);
  });

  it('does not support a 512-bit modulus', () => {
    const weakKey = createPkcs1Key(generateRsaKeyPair(512), 'sha1');
    expect(() => verifyWithKey(weakKey, weakKey.sign(MESSAGE))).toThrow(UnsupportedAlgorithmError);
  });
});

describe('ECDSA', () => {
  const curve = getCurve('P-256');
  const key = createEcdsaKey('prime256v1', 'sha256');
  const [r, s] = readSequence(readTlv(key.sign(MESSAGE))).map(readInteger);
  const encodeSignature = (...values: bigint[]) => encodeSequence(...values.map(encodeInteger));

  it('accepts both the low and the high value of s', () => {
    expect(verifyWithKey(key, encodeSignature(r, s))).toBe(true);
    expect(verifyWithKey(key, encodeSignature(r, curve.Fn.ORDER - s))).toBe(true);
  });

  it.each([
    ['zero values', encodeSignature(0n, 0n)],
    ['s beyond the order', encodeSignature(r, s + curve.Fn.ORDER)],
    ['a third value', encodeSignature(r, s, 1n)],
    ['no bytes', new Uint8Array()],
  ])('rejects a signature with %s', (_, signature) => {
    expect(verifyWithKey(key, signature)).toBe(false);
  });

  it('does not take a curve with another generator for the standard one', () => {
    const [generator, otherGenerator] = [curve.BASE, curve.BASE.double()].map((point) =>
      point.toBytes(false),
    );
    const subjectPublicKeyInfo = overwriteBytes(
      key.subjectPublicKeyInfo,
      generator,
      otherGenerator,
    );
    expect(verifyWithKey({ ...key, subjectPublicKeyInfo }, encodeSignature(r, s))).toBe(false);
  });

  it('reports a key that is not on its declared curve as malformed', () => {
    const { subjectPublicKeyInfo } = createEcKeyPair('off curve', 'brainpoolP256r1');
    expect(() => readPublicKey(readTlv(flipByte(subjectPublicKeyInfo, -1)))).toThrow(
      MalformedDataError,
    );
  });
});
