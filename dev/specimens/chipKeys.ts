import { concatBytes } from '@noble/curves/utils.js';

import type { CurveName } from '../../src/crypto/curveParameters';
import { standardDhGroups } from '../../src/crypto/dhParameters';
import { hashes, type HashName } from '../../src/crypto/hashes';
import { iso9796Trailers, PARTIAL_RECOVERY_HEADER } from '../../src/crypto/iso9796';
import { ACTIVE_AUTHENTICATION_INFO_OID } from '../../src/emrtd/lds/securityInfos';
import { encodeInteger, encodeOid, encodeSequence } from '../../src/emrtd/tlv/encodeTlv';
import {
  createDhKeyPair,
  createEcKeyPair,
  createRsaKeyPair,
  type DhGroupName,
  type RsaBitCount,
} from './testKeys';

const CHIP_AUTHENTICATION_KEY_OIDS = { dh: '0.4.0.127.0.7.2.2.1.1', ecdh: '0.4.0.127.0.7.2.2.1.2' };
const PLAIN_ECDSA_OID = '0.4.0.127.0.7.1.1.4.1';
const plainEcdsaArcs: Record<HashName, number> = {
  sha1: 1,
  sha224: 2,
  sha256: 3,
  sha384: 4,
  sha512: 5,
};
const RSA_NONCE_BYTE = 0x5a;

export interface ChipAuthenticationOptions {
  domain: CurveName | DhGroupName;
  /** The suite for ChipAuthenticationInfo. Without one, DG14 holds only the public key. */
  oid?: string;
  /** Of ChipAuthenticationInfo; 1 by default. The simulated chip runs version 1 regardless. */
  version?: number;
  keyId?: number;
}

export type ActiveAuthenticationOptions =
  | { kind: 'rsa'; bitCount: RsaBitCount; hashName?: HashName }
  | {
      kind: 'ec';
      curve: CurveName;
      hashName?: HashName;
      format?: 'der' | 'compact';
      /** Whether DG14 names the digest; true by default. */
      isDigestDeclared?: boolean;
    };

export interface ChipAuthenticationKey {
  privateKey: bigint;
  securityInfos: Uint8Array[];
}

export interface ActiveAuthenticationKey {
  subjectPublicKeyInfo: Uint8Array;
  securityInfos: Uint8Array[];
  signChallenge(challenge: Uint8Array): Uint8Array;
}

export function createChipAuthenticationKey({
  domain,
  oid,
  version = 1,
  keyId,
}: ChipAuthenticationOptions): ChipAuthenticationKey {
  const label = 'chip authentication';
  const keyPair = isDhGroup(domain)
    ? createDhKeyPair(label, domain)
    : createEcKeyPair(label, domain);
  const keyOid = CHIP_AUTHENTICATION_KEY_OIDS[isDhGroup(domain) ? 'dh' : 'ecdh'];
  const keyIdField = keyId === undefined ? [] : [encodeInteger(keyId)];
  const securityInfos = [
    encodeSequence(encodeOid(keyOid), keyPair.subjectPublicKeyInfo, ...keyIdField),
  ];
  if (oid)
    securityInfos.push(encodeSequence(encodeOid(oid), encodeInteger(version), ...keyIdField));
  return { privateKey: keyPair.privateKey, securityInfos };
}

export function createActiveAuthenticationKey(
  options: ActiveAuthenticationOptions,
): ActiveAuthenticationKey {
  if (options.kind === 'rsa') return createRsaKey(options.bitCount, options.hashName ?? 'sha1');

  const { curve, hashName = 'sha256', format = 'compact', isDigestDeclared = true } = options;
  const keyPair = createEcKeyPair('active authentication', curve);
  const info = encodeSequence(
    encodeOid(ACTIVE_AUTHENTICATION_INFO_OID),
    encodeInteger(1),
    encodeOid(`${PLAIN_ECDSA_OID}.${plainEcdsaArcs[hashName]}`),
  );
  return {
    subjectPublicKeyInfo: keyPair.subjectPublicKeyInfo,
    securityInfos: isDigestDeclared ? [info] : [],
    signChallenge: (challenge) => keyPair.sign(challenge, hashName, format),
  };
}

function createRsaKey(bitCount: RsaBitCount, hashName: HashName): ActiveAuthenticationKey {
  const keyPair = createRsaKeyPair(bitCount);
  const hash = hashes[hashName];
  const [trailer] = iso9796Trailers.filter((candidate) => candidate.hashName === hashName);
  const nonceLength = bitCount / 8 - 1 - hash.outputLen - trailer.bytes.length;
  const nonce = new Uint8Array(nonceLength).fill(RSA_NONCE_BYTE);
  return {
    subjectPublicKeyInfo: keyPair.subjectPublicKeyInfo,
    securityInfos: [],
    signChallenge(challenge) {
      const digest = hash(concatBytes(nonce, challenge));
      return keyPair.signBlock(
        concatBytes(Uint8Array.of(PARTIAL_RECOVERY_HEADER), nonce, digest, trailer.bytes),
      );
    },
  };
}

function isDhGroup(domain: CurveName | DhGroupName): domain is DhGroupName {
  return domain in standardDhGroups;
}
