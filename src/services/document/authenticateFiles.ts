import type { ChipRead } from '../../emrtd/chipRead';
import { getSignerCertificate } from '../../emrtd/cms/signedData';
import { verifySignedData } from '../../emrtd/cms/verifySignedData';
import { dataGroupNumbers } from '../../emrtd/iso7816/chipFiles';
import { parseDg1 } from '../../emrtd/lds/dg1';
import type { MrzFields } from '../../emrtd/lds/mrzFields';
import { parseSodEnvelope, readSecurityObject, type SecurityObject } from '../../emrtd/lds/sod';
import type { TrustAnchor } from '../../emrtd/passive-auth/trustAnchor';
import {
  matchesListedHash,
  verifySecurityObject,
  type SecurityObjectFindings,
} from '../../emrtd/passive-auth/verifySecurityObject';
import { parseIfWellFormed } from '../../emrtd/tlv/malformedDataError';
import { findCountry } from '../../emrtd/x509/certificate';
import type { TrustStore } from '../trust/trustStore';
import { convertToAlpha3, findIssuingState } from './countryCodes';
import type { PassiveAuthVerdict } from './inspectedDocument';

export interface DocumentFiles extends Pick<ChipRead, 'sod' | 'dataGroups'> {
  /** The issuing state that the caller expects. A DG1 that names another has no trusted issuer. */
  expectedIssuingState?: string;
}

export interface AuthenticatedFiles extends SecurityObjectFindings {
  passiveAuth: PassiveAuthVerdict;
  securityObject: SecurityObject;
  /** Absent without DG1, or if DG1 was altered beyond parsing. */
  mrz?: MrzFields;
  /** Alpha-3, from DG1, or else as expected, or else from the signer's certificate; may be empty. */
  issuingCountry: string;
  /** False if DG1 contradicts `expectedIssuingState`. */
  isCountryExpected: boolean;
  /** The trust list's keys for `issuingCountry`. */
  anchors: TrustAnchor[];
}

/**
 * Passive authentication of a security object and any of its data groups, with no chip at hand.
 * Rejects with `MalformedDataError` or `UnsupportedAlgorithmError` when it cannot judge them.
 */
export async function authenticateFiles(
  { sod, dataGroups, expectedIssuingState }: DocumentFiles,
  trustStore: TrustStore,
): Promise<AuthenticatedFiles> {
  const securityObject = readSignedObject(sod);
  const mrz = readMrz(securityObject, dataGroups.get(dataGroupNumbers.mrz));
  const issuingCountry = convertToAlpha3(
    mrz?.issuingState ?? expectedIssuingState ?? findSignerState(securityObject) ?? '',
  );
  const isCountryExpected =
    issuingCountry === convertToAlpha3(expectedIssuingState ?? issuingCountry);
  const anchors = isCountryExpected ? await trustStore.findAnchors(issuingCountry) : [];
  const findings = await verifySecurityObject(securityObject, dataGroups, anchors);
  const passiveAuth = getVerdict(findings);
  return {
    ...findings,
    passiveAuth,
    securityObject,
    mrz,
    issuingCountry,
    isCountryExpected,
    anchors,
  };
}

/** Content that was altered beyond parsing is evidence of tampering; it then lists no data group. */
function readSignedObject(sod: Uint8Array): SecurityObject {
  const signedData = parseSodEnvelope(sod);
  try {
    return readSecurityObject(signedData);
  } catch (error) {
    if (verifySignedData(signedData)) throw error;
    return { signedData, version: 0, hashName: 'sha256', dataGroupHashes: new Map() };
  }
}

/** A DG1 that was signed as it is must parse; an altered one is evidence, not an error. */
function readMrz(
  securityObject: SecurityObject,
  dg1: Uint8Array | undefined,
): MrzFields | undefined {
  if (!dg1) return undefined;
  return matchesListedHash(securityObject, dataGroupNumbers.mrz, dg1)
    ? parseDg1(dg1)
    : parseIfWellFormed(() => parseDg1(dg1));
}

function findSignerState({ signedData }: SecurityObject): string | undefined {
  const country = findCountry(getSignerCertificate(signedData).issuer);
  return country && findIssuingState(country);
}

function getVerdict(findings: SecurityObjectFindings): PassiveAuthVerdict {
  if (!findings.isSignatureValid || findings.alteredDataGroups.length > 0) return 'tampered';
  return findings.isIssuerTrusted ? 'genuine' : 'unknown_issuer';
}
