import type { HashName } from '../../crypto/hashes';
import { readSignedData, type SignedData } from '../cms/signedData';
import { MalformedDataError } from '../tlv/malformedDataError';
import { readOctetString, readSequence, readSmallInteger } from '../tlv/readAsn1';
import { readChildren, readTlv } from '../tlv/readTlv';
import { getHashName, readAlgorithmIdentifier } from '../x509/algorithmIdentifier';
import { fileTags } from './fileTags';

/** id-icao-mrtd-security-ldsSecurityObject, then what Belgium and France, the Netherlands and China use. */
export const securityObjectContentTypes = [
  '2.23.136.1.1.1',
  '1.3.27.1.1.1',
  '1.2.528.1.1006.1.20.1',
  '1.2.840.113549.1.7.1',
] as const;

/** EF.SOD (Doc 9303-10 §4.6.2), not yet verified. */
export interface SecurityObject {
  signedData: SignedData;
  version: number;
  /** The digest of the data groups, which can differ from that of the signature. */
  hashName: HashName;
  /** By data group number. Its keys are the chip's file list. */
  dataGroupHashes: ReadonlyMap<number, Uint8Array>;
}

/** `file` includes the outer tag 77. */
export function parseSod(file: Uint8Array): SecurityObject {
  return readSecurityObject(parseSodEnvelope(file));
}

/** The CMS structure of EF.SOD, with its content left encoded. */
export function parseSodEnvelope(file: Uint8Array): SignedData {
  return readSignedData(readChildren(readTlv(file), fileTags.sod)[0], securityObjectContentTypes);
}

export function readSecurityObject(signedData: SignedData): SecurityObject {
  const [version, hashAlgorithm, hashList] = readSequence(readTlv(signedData.content));

  const dataGroupHashes = new Map<number, Uint8Array>();
  for (const [numberTlv, hashTlv] of readSequence(hashList).map(readSequence)) {
    const dataGroupNumber = readSmallInteger(numberTlv);
    if (dataGroupHashes.has(dataGroupNumber)) {
      throw new MalformedDataError(`Security object lists data group ${dataGroupNumber} twice`);
    }
    dataGroupHashes.set(dataGroupNumber, readOctetString(hashTlv));
  }
  return {
    signedData,
    version: readSmallInteger(version),
    hashName: getHashName(readAlgorithmIdentifier(hashAlgorithm)),
    dataGroupHashes,
  };
}
