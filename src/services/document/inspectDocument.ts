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
import { judgeCloneCheck, matchesSignedSecurityInfos } from './judgeChip';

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
  const areHashesValid =
    files.alteredDataGroups.length === 0 && matchesSignedSecurityInfos(chipRead);
  return {
    chipRead,
    mrz,
    additionalDetails: readAdditionalDetails(chipRead, files),
    kind: getDocumentKind(mrz),
    issuingCountry: files.issuingCountry,
    passiveAuth: areHashesValid && chipAuthenticity !== 'failed' ? files.passiveAuth : 'tampered',
    checks: {
      isSignatureValid: files.isSignatureValid,
      isIssuerTrusted: files.isIssuerTrusted,
      areHashesValid,
    },
    chipAuthenticity,
  };
}

function readAdditionalDetails(chipRead: ChipRead, files: AuthenticatedFiles): AdditionalDetails {
  const dg11 = chipRead.dataGroups.get(dataGroupNumbers.personalDetails);
  if (!dg11 || files.alteredDataGroups.includes(dataGroupNumbers.personalDetails)) return {};
  return parseIfWellFormed(() => parseDg11(dg11)) ?? {};
}

/** Residence permits and crew certificates have other second letters, such as IR and AC. */
function getDocumentKind({ documentCode }: MrzFields): DocumentKind {
  if (/^I?P/.test(documentCode)) return 'passport';
  return /^(I|ID|C|CA|CI)$/.test(documentCode) ? 'national_id' : 'other';
}
