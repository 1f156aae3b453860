import { bytesToNumberBE, concatBytes, numberToBytesBE } from '@noble/curves/utils.js';
import fc from 'fast-check';

import { buildDocument } from '../../../dev/specimens/buildDocument';
import type { ActiveAuthenticationOptions } from '../../../dev/specimens/chipKeys';
import { testRsaPrimes } from '../../../dev/specimens/rsaPrimes';
import { createRsaKeyPair } from '../../../dev/specimens/testKeys';
import { arbitraryMutation, flipByte } from '../../../test/support/mutateBytes';
import { hashes } from '../../crypto/hashes';
import { verifyActiveAuthentication } from './verifyActiveAuthentication';

const challenge = Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8);

function createProof(activeAuthentication: ActiveAuthenticationOptions) {
  const { dataGroups, signChallenge } = buildDocument({ activeAuthentication });
  return {
    dg15: dataGroups.get(15)!,
    dg14: dataGroups.get(14),
    challenge,
    signature: signChallenge!(challenge),
  };
}

describe('with an RSA key', () => {
  const proof = createProof({ kind: 'rsa', bitCount: 1024 });

  it.each(['sha1', 'sha224', 'sha256', 'sha384', 'sha512'] as const)(
    'takes %s from the trailer',
    (hashName) => {
      const result = verifyActiveAuthentication(
        createProof({ kind: 'rsa', bitCount: 1024, hashName }),
      );
      expect(result).toEqual({ isValid: true, hashName });
    },
  );

  it('skips a leading zero before the header', () => {
    const nonce = new Uint8Array(105).fill(9);
    const digest = hashes.sha1(concatBytes(nonce, challenge));
    const block = concatBytes(Uint8Array.of(0, 0x6a), nonce, digest, Uint8Array.of(0xbc));
    const signature = createRsaKeyPair(1024).signBlock(block);
    expect(verifyActiveAuthentication({ ...proof, signature }).isValid).toBe(true);
  });

  it('accepts the complement of the signature', () => {
    const { p, q } = testRsaPrimes[1024];
    const signature = numberToBytesBE(p * q - bytesToNumberBE(proof.signature), 128);
    expect(verifyActiveAuthentication({ ...proof, signature }).isValid).toBe(true);
  });

  it('rejects the signature of another challenge', () => {
    expect(
      verifyActiveAuthentication({ ...proof, challenge: flipByte(challenge, 0) }).isValid,
    ).toBe(false);
  });

  it('rejects every changed signature', () => {
    fc.assert(
      fc.property(
        arbitraryMutation(proof.signature),
        (signature) => !verifyActiveAuthentication({ ...proof, signature }).isValid,
      ),
      { seed: 1 },
    );
  });

  it.each([0, 1])('rejects a signature of %d zero bytes', (length) => {
    expect(
      verifyActiveAuthentication({ ...proof, signature: new Uint8Array(length) }).isValid,
    ).toBe(false);
  });
});

describe('with an EC key', () => {
  const proof = createProof({ kind: 'ec', curve: 'P-256', hashName: 'sha224' });

  it('verifies r ‖ s with the digest that DG14 declares', () => {
    expect(verifyActiveAuthentication(proof)).toEqual({ isValid: true, hashName: 'sha224' });
  });

  it('finds the digest without DG14, as a business must', () => {
    expect(verifyActiveAuthentication({ ...proof, dg14: undefined }).isValid).toBe(true);
  });

  it('accepts DER with SHA-256 on P-384 and no declared digest', () => {
    const derProof = createProof({
      kind: 'ec',
      curve: 'P-384',
      format: 'der',
      isDigestDeclared: false,
    });
    expect(verifyActiveAuthentication(derProof)).toEqual({ isValid: true, hashName: 'sha256' });
  });

  it('accepts a digest other than the declared one, as a business does', () => {
    const { signature } = createProof({ kind: 'ec', curve: 'P-256', hashName: 'sha1' });
    expect(verifyActiveAuthentication({ ...proof, signature })).toEqual({
      isValid: true,
      hashName: 'sha1',
    });
  });

  it('rejects the signature of another challenge', () => {
    expect(
      verifyActiveAuthentication({ ...proof, challenge: flipByte(challenge, 0) }).isValid,
    ).toBe(false);
  });
});
