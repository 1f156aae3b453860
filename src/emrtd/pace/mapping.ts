import { bitLen, bytesToNumberBE } from '@noble/curves/utils.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';

import type { CipherSuite } from '../../crypto/cipherSuites';
import type { KeyAgreementGroup } from '../../crypto/keyAgreementGroup';

/** c0 and c1 of Doc 9303-11 §4.4.3.3.2, for outputs of 128 and of 256 bits. */
const shortConstants = {
  nextKey: hexToBytes('a668892a7c41e3ca739f40b057d85904'),
  output: hexToBytes('a4e136ac725f738b01c1f60217c188ad'),
};
const longConstants = {
  nextKey: hexToBytes('d463d65234124ef7897054986dca0a174e28df758cbaa03f240616414d5a1676'),
  output: hexToBytes('54bd7255f0aaf831bec3423fcf39d69b6cbf066677d0faae5aadd99df8e53517'),
};

const SURPLUS_BIT_COUNT = 64;

/** The pseudo-random function R_p(s, t): `chipNonce` is s and `terminalNonce` is t. */
export function computePseudoRandom(
  cipher: CipherSuite,
  prime: bigint,
  chipNonce: Uint8Array,
  terminalNonce: Uint8Array,
): bigint {
  const { nextKey, output } = cipher.keyLength > 16 ? longConstants : shortConstants;
  const blockCount = Math.ceil((bitLen(prime) + SURPLUS_BIT_COUNT) / (output.length * 8));
  const blocks: Uint8Array[] = [];
  let key = cipher.encrypt(terminalNonce, chipNonce).subarray(0, cipher.keyLength);
  while (blocks.length < blockCount) {
    blocks.push(cipher.encrypt(key, output));
    key = cipher.encrypt(key, nextKey).subarray(0, cipher.keyLength);
  }
  return bytesToNumberBE(concatBytes(...blocks)) % prime;
}

/** Integrated Mapping (§4.4.3.3.2): returns the session's generator. */
export function mapIntegrated(
  { cipher, group }: { cipher: CipherSuite; group: KeyAgreementGroup },
  chipNonce: Uint8Array,
  terminalNonce: Uint8Array,
): Promise<Uint8Array> {
  return group.mapFieldElement(computePseudoRandom(cipher, group.prime, chipNonce, terminalNonce));
}

/** Generic Mapping (§4.4.3.3.1): returns s·G + H, where H is the agreed element. */
export async function mapGeneric(
  group: KeyAgreementGroup,
  chipNonce: Uint8Array,
  privateKey: bigint,
  peerPublicKey: Uint8Array,
): Promise<Uint8Array> {
  const agreedElement = await group.multiply(peerPublicKey, privateKey);
  return group.add(
    await group.multiply(group.generator, bytesToNumberBE(chipNonce)),
    agreedElement,
  );
}
