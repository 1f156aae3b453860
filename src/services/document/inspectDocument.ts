import { yieldToEventLoop } from '../../crypto/yieldToEventLoop';
import type { ChipRead } from '../../emrtd/chipRead';
import { dataGroupNumbers } from '../../emrtd/iso7816/chipFiles';
import { parseDg11, type AdditionalDetails } from '../../emrtd/lds/dg11';
import type { MrzFields } from '../../emrtd/lds/mrzFields';
import { parseMrz } from '../../emrtd/lds/parseMrz';
import { MalformedDataError, parseIfWellFormed } from '../../emrtd/tlv/malformedDataError';
import type { TrustStore } from '../trust/trustStore';
import { authenticateFiles, type AuthenticatedFiles } from './authenticateFiles';
import type { DocumentKind, InspectedDocument } from './inspectedDocument';
import { judgeCloneCheck } from './judgeCloneCheck';

const BLANK_TD3_MRZ = '<'.repeat(88);

/**
 * Verifies everything that was read from a chip. Rejects with `MalformedDataError` or
 * `UnsupportedAlgorithmError` when the document cannot be judged either way.
 */
export async function inspectDocument(
  chipRead: ChipRead,
  trustStore: TrustStore,
): Promise<InspectedDocument> {
  if (!chipRead.dataGroups.has(dataGroupNumbers.mrz)) {
    throw new MalformedDataError('The chip read has no DG1');
  }

  const files = await authenticateFiles(chipRead, trustStore);
  const mrz = files.mrz ?? parseMrz(BLANK_TD3_MRZ);
  // The clone check may verify another signature.
  await yieldToEventLoop();
  const chipAuthenticity = await judgeCloneCheck(chipRead, files);
  return {
    chipRead,
    mrz,
    additionalDetails: readAdditionalDetails(chipRead, files),
    kind: getDocumentKind(mrz),
    issuingCountry: files.issuingCountry,
    passiveAuth: chipAuthenticity === 'failed' ? 'tampered' : files.passiveAuth,
    checks: {
      isSignatureValid: files.isSignatureValid,
      isIssuerTrusted: files.isIssuerTrusted,
      areHashesValid: files.alteredDataGroups.length === 0,
    },
    chipAuthenticity,
  };
}

function readAdditionalDetails(chipRead: ChipRead, files: AuthenticatedFiles): AdditionalDetails {
  const dg11 = chipRead.dataGroups.get(dataGroupNumbers.personalDetails);
  if (!dg11 || files.alteredDataGroups.includes(dataGroupNumbers.personalDetails)) return {};
  return parseIfWellFormed(() => parseDg11(dg11)) ?? {};
}

/** Doc 9303-5 leaves a card's second letter to its issuer: IP is a passport card, IR a residence permit. */
function getDocumentKind({ documentCode }: MrzFields): DocumentKind {
  if (/^I?P/.test(documentCode)) return 'passport';
  return ['I', 'ID', 'C'].includes(documentCode) ? 'national_id' : 'other';
}
