import type { HashName } from '../../crypto/hashes';
import type { PssParameters } from '../../crypto/rsa';
import { readSequence, readSmallInteger } from '../tlv/readAsn1';
import { findTlv, readChildren, type Tlv } from '../tlv/readTlv';
import {
  getHashName,
  readAlgorithmIdentifier,
  type AlgorithmIdentifier,
} from './algorithmIdentifier';
import { keyOids } from './publicKey';
import { UnsupportedAlgorithmError } from './unsupportedAlgorithmError';

const MGF1_OID = '1.2.840.113549.1.1.8';
const pssTags = { hash: 0xa0, maskGeneration: 0xa1, saltLength: 0xa2 } as const;
const DEFAULT_PSS_SALT_LENGTH = 20;

export type SignatureScheme =
  | { name: 'RSASSA-PKCS1-v1_5' | 'ECDSA'; hashName: HashName }
  | ({ name: 'RSASSA-PSS' } & PssParameters);

const schemesByOid: Partial<Record<string, SignatureScheme>> = {
  '1.2.840.113549.1.1.5': { name: 'RSASSA-PKCS1-v1_5', hashName: 'sha1' },
  '1.3.14.3.2.29': { name: 'RSASSA-PKCS1-v1_5', hashName: 'sha1' },
  '1.2.840.113549.1.1.14': { name: 'RSASSA-PKCS1-v1_5', hashName: 'sha224' },
  '1.2.840.113549.1.1.11': { name: 'RSASSA-PKCS1-v1_5', hashName: 'sha256' },
  '1.2.840.113549.1.1.12': { name: 'RSASSA-PKCS1-v1_5', hashName: 'sha384' },
  '1.2.840.113549.1.1.13': { name: 'RSASSA-PKCS1-v1_5', hashName: 'sha512' },
  '1.2.840.10045.4.1': { name: 'ECDSA', hashName: 'sha1' },
  '1.2.840.10045.4.3.1': { name: 'ECDSA', hashName: 'sha224' },
  '1.2.840.10045.4.3.2': { name: 'ECDSA', hashName: 'sha256' },
  '1.2.840.10045.4.3.3': { name: 'ECDSA', hashName: 'sha384' },
  '1.2.840.10045.4.3.4': { name: 'ECDSA', hashName: 'sha512' },
  // ecdsa-plain-signatures of BSI TR-03111 §5.2.1.1.
  '0.4.0.127.0.7.1.1.4.1.1': { name: 'ECDSA', hashName: 'sha1' },
  '0.4.0.127.0.7.1.1.4.1.2': { name: 'ECDSA', hashName: 'sha224' },
  '0.4.0.127.0.7.1.1.4.1.3': { name: 'ECDSA', hashName: 'sha256' },
  '0.4.0.127.0.7.1.1.4.1.4': { name: 'ECDSA', hashName: 'sha384' },
  '0.4.0.127.0.7.1.1.4.1.5': { name: 'ECDSA', hashName: 'sha512' },
};

/** The scheme that `oid` names without parameters. */
export function findSignatureScheme(oid: string): SignatureScheme | undefined {
  return schemesByOid[oid];
}

/** A CMS signer may name only its key type; `signerHashName`, its digest, completes the scheme. */
export function getSignatureScheme(
  { oid, parameters }: AlgorithmIdentifier,
  signerHashName?: HashName,
): SignatureScheme {
  if (oid === keyOids.rsaPss) return { name: 'RSASSA-PSS', ...readPssParameters(parameters) };
  if (signerHashName && (oid === keyOids.rsa || oid === keyOids.ec)) {
    return { name: oid === keyOids.rsa ? 'RSASSA-PKCS1-v1_5' : 'ECDSA', hashName: signerHashName };
  }
  const scheme = findSignatureScheme(oid);
  if (!scheme) throw new UnsupportedAlgorithmError(`signature algorithm ${oid}`);
  return scheme;
}

/** RSASSA-PSS-params (RFC 4055 §3.1), whose fields default to SHA-1 and a 20-byte salt. */
function readPssParameters(parameters: Tlv | undefined): PssParameters {
  const fields = readSequence(parameters);
  const hash = findExplicitField(fields, pssTags.hash);
  const maskGeneration = findExplicitField(fields, pssTags.maskGeneration);
  const saltLength = findExplicitField(fields, pssTags.saltLength);
  return {
    hashName: hash ? getHashName(readAlgorithmIdentifier(hash)) : 'sha1',
    maskHashName: maskGeneration ? readMaskHashName(maskGeneration) : 'sha1',
    saltLength: saltLength ? readSmallInteger(saltLength) : DEFAULT_PSS_SALT_LENGTH,
  };
}

function findExplicitField(fields: readonly Tlv[], tag: number): Tlv | undefined {
  const field = findTlv(fields, tag);
  return field && readChildren(field, tag)[0];
}

function readMaskHashName(maskGeneration: Tlv): HashName {
  const { oid, parameters } = readAlgorithmIdentifier(maskGeneration);
  if (oid !== MGF1_OID) throw new UnsupportedAlgorithmError(`mask generation function ${oid}`);
  return getHashName(readAlgorithmIdentifier(parameters));
}
