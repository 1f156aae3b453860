import type { HashName } from '../../src/crypto/hashes';
import { CARD_SECURITY_CONTENT_TYPE } from '../../src/emrtd/lds/cardSecurity';
import type { AdditionalDetails } from '../../src/emrtd/lds/dg11';
import { fileTags } from '../../src/emrtd/lds/fileTags';
import { parseMrz } from '../../src/emrtd/lds/parseMrz';
import { encodeInteger, encodeOid, encodeSequence, encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { asn1Tags } from '../../src/emrtd/tlv/tags';
import type { ChipContents } from '../chip-simulator/chipProfile';
import {
  createActiveAuthenticationKey,
  createChipAuthenticationKey,
  type ActiveAuthenticationOptions,
  type ChipAuthenticationOptions,
} from './chipKeys';
import { encodeDg1, encodeDg11, encodeDg2, encodeSod } from './encodeFiles';
import { encodeSignedData } from './encodeSignedData';
import { specimenPassport } from './identities';
import { getSpecimenPortrait } from './portraits';
import { getTestDocumentSigner } from './testAuthority';
import type { TestSigner } from './testCertificates';

const PACE_VERSION = 2;

export interface DocumentOptions {
  /** The specimen passport's by default. The test CSCA vouches only for issuing state ESP. */
  mrzLines?: readonly string[];
  can?: string;
  /** Listed in EF.CardAccess and DG14. A chip without any has only BAC. */
  paceInfos?: readonly { oid: string; parameterId: number }[];
  chipAuthentication?: ChipAuthenticationOptions;
  activeAuthentication?: ActiveAuthenticationOptions;
  /** Adds EF.CardSecurity with the same entries as DG14. */
  hasCardSecurity?: boolean;
  /** A JPEG or JPEG 2000 image; the drawn JPEG by default. */
  portrait?: Uint8Array;
  /** Adds DG11. */
  additionalDetails?: AdditionalDetails;
  /** Whole files by number, which are added or replace the generated ones before signing. */
  dataGroups?: Record<number, Uint8Array>;
  /** The digest of the data groups. */
  hashName?: HashName;
  signer?: TestSigner;
}

export type SpecimenDocument = ChipContents;

/** Builds and signs a document. The same options always give the same bytes. */
export function buildDocument(options: DocumentOptions = {}): SpecimenDocument {
  const { mrzLines = specimenPassport.mrzLines, signer = getTestDocumentSigner() } = options;
  const chipKey =
    options.chipAuthentication && createChipAuthenticationKey(options.chipAuthentication);
  const activeKey =
    options.activeAuthentication && createActiveAuthenticationKey(options.activeAuthentication);
  const paceInfos = (options.paceInfos ?? []).map(({ oid, parameterId }) =>
    encodeSequence(encodeOid(oid), encodeInteger(PACE_VERSION), encodeInteger(parameterId)),
  );
  const signedInfos = encodeSecurityInfos([
    ...paceInfos,
    ...(chipKey?.securityInfos ?? []),
    ...(activeKey?.securityInfos ?? []),
  ]);
  const dataGroups = collectFiles({
    1: encodeDg1(mrzLines),
    2: encodeDg2(options.portrait ?? getSpecimenPortrait('jpeg')),
    11: options.additionalDetails && encodeDg11(options.additionalDetails),
    14: signedInfos && encodeTlv(fileTags.dg14, signedInfos),
    15: activeKey && encodeTlv(fileTags.dg15, activeKey.subjectPublicKeyInfo),
    ...options.dataGroups,
  });
  const { documentNumber, birthDate, expiryDate } = parseMrz(mrzLines.join(''));
  return {
    sod: encodeSod(dataGroups, { signer, hashName: options.hashName }),
    dataGroups,
    cardAccess: encodeSecurityInfos(paceInfos),
    cardSecurity:
      options.hasCardSecurity && signedInfos
        ? encodeSignedData({
            contentType: CARD_SECURITY_CONTENT_TYPE,
            content: signedInfos,
            signer,
          })
        : undefined,
    mrzKey: { kind: 'mrz', documentNumber, birthDate, expiryDate },
    can: options.can,
    chipAuthenticationPrivateKey: chipKey?.privateKey,
    signChallenge: activeKey?.signChallenge,
  };
}

/** Replaces a data group after signing, as a forger would. */
export function replaceDataGroup(
  document: SpecimenDocument,
  dataGroupNumber: number,
  file: Uint8Array,
): SpecimenDocument {
  return { ...document, dataGroups: new Map([...document.dataGroups, [dataGroupNumber, file]]) };
}

/** A chip with copies of the files of `document` but without its private keys. */
export function cloneDocument(document: SpecimenDocument): SpecimenDocument {
  const { chipAuthenticationPrivateKey: privateKey, signChallenge } = document;
  return {
    ...document,
    chipAuthenticationPrivateKey: privateKey && privateKey + 1n,
    // The best that a copy can do is to replay the signature of another challenge.
    signChallenge: signChallenge && ((challenge) => signChallenge(challenge.map((byte) => ~byte))),
  };
}

function encodeSecurityInfos(infos: Uint8Array[]): Uint8Array | undefined {
  return infos.length > 0 ? encodeTlv(asn1Tags.set, ...infos) : undefined;
}

function collectFiles(files: Record<number, Uint8Array | undefined>): Map<number, Uint8Array> {
  return new Map(
    Object.entries(files).flatMap(([number, file]) => (file ? [[Number(number), file]] : [])),
  );
}
