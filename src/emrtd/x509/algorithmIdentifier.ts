import { findHashNameByOid, type HashName } from '../../crypto/hashes';
import { readOid, readSequence } from '../tlv/readAsn1';
import type { Tlv } from '../tlv/readTlv';
import { UnsupportedAlgorithmError } from './unsupportedAlgorithmError';

export interface AlgorithmIdentifier {
  oid: string;
  parameters?: Tlv;
}

export function readAlgorithmIdentifier(tlv: Tlv | undefined): AlgorithmIdentifier {
  const [algorithm, parameters] = readSequence(tlv);
  return { oid: readOid(algorithm), parameters };
}

export function getHashName({ oid }: AlgorithmIdentifier): HashName {
  const hashName = findHashNameByOid(oid);
  if (!hashName) throw new UnsupportedAlgorithmError(`digest algorithm ${oid}`);
  return hashName;
}
