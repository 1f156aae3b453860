import { readOid, readSequence, readSet, readSmallInteger } from '../tlv/readAsn1';
import { readChildren, readTlv, type Tlv } from '../tlv/readTlv';
import { fileTags } from './fileTags';

/** id-PACE, id-CA and id-PK, each followed by the arcs of one suite (Doc 9303-11 §9.2). */
const PACE_INFO_OID = /^0\.4\.0\.127\.0\.7\.2\.2\.4\.\d+\.\d+$/;
const CHIP_AUTHENTICATION_INFO_OID = /^0\.4\.0\.127\.0\.7\.2\.2\.3\.\d+\.\d+$/;
const CHIP_AUTHENTICATION_KEY_OID = /^0\.4\.0\.127\.0\.7\.2\.2\.1\.[12]$/;
export const ACTIVE_AUTHENTICATION_INFO_OID = '2.23.136.1.1.5';

export interface SecurityInfo {
  oid: string;
  requiredData?: Tlv;
  optionalData?: Tlv;
}

export interface PaceInfo {
  oid: string;
  version: number;
  parameterId?: number;
}

export interface ChipAuthenticationInfo {
  oid: string;
  version: number;
  keyId?: number;
}

export interface ChipAuthenticationKeyInfo {
  oid: string;
  /** Left encoded, so that one unsupported key does not hide the others. See `readPublicKey`. */
  subjectPublicKeyInfo?: Tlv;
  keyId?: number;
}

/** Parses a SET OF SecurityInfo: EF.CardAccess, or the signed content of EF.CardSecurity. */
export function parseSecurityInfos(bytes: Uint8Array): SecurityInfo[] {
  return readSecurityInfos(readTlv(bytes));
}

export function parseDg14(file: Uint8Array): SecurityInfo[] {
  return readSecurityInfos(readChildren(readTlv(file), fileTags.dg14)[0]);
}

export function listPaceInfos(infos: readonly SecurityInfo[]): PaceInfo[] {
  return filterByOid(infos, PACE_INFO_OID).map(({ oid, requiredData, optionalData }) => ({
    oid,
    version: readSmallInteger(requiredData),
    parameterId: optionalData && readSmallInteger(optionalData),
  }));
}

export function listChipAuthenticationInfos(
  infos: readonly SecurityInfo[],
): ChipAuthenticationInfo[] {
  return filterByOid(infos, CHIP_AUTHENTICATION_INFO_OID).map((info) => ({
    oid: info.oid,
    version: readSmallInteger(info.requiredData),
    keyId: info.optionalData && readSmallInteger(info.optionalData),
  }));
}

export function listChipAuthenticationKeys(
  infos: readonly SecurityInfo[],
): ChipAuthenticationKeyInfo[] {
  return filterByOid(infos, CHIP_AUTHENTICATION_KEY_OID).map((info) => ({
    oid: info.oid,
    subjectPublicKeyInfo: info.requiredData,
    keyId: info.optionalData && readSmallInteger(info.optionalData),
  }));
}

/** The signature algorithm that ActiveAuthenticationInfo declares for an ECDSA key. */
export function findActiveAuthenticationOid(infos: readonly SecurityInfo[]): string | undefined {
  const algorithm = infos.find(({ oid }) => oid === ACTIVE_AUTHENTICATION_INFO_OID)?.optionalData;
  return algorithm && readOid(algorithm);
}

function readSecurityInfos(set: Tlv | undefined): SecurityInfo[] {
  return readSet(set).map((info) => {
    const [protocol, requiredData, optionalData] = readSequence(info);
    return { oid: readOid(protocol), requiredData, optionalData };
  });
}

function filterByOid(infos: readonly SecurityInfo[], pattern: RegExp): SecurityInfo[] {
  return infos.filter(({ oid }) => pattern.test(oid));
}
