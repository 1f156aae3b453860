import { equalBytes } from '@noble/curves/utils.js';

import { verifyActiveAuthentication } from '../../emrtd/active-auth/verifyActiveAuthentication';
import type { ChipRead } from '../../emrtd/chipRead';
import { getSignerCertificate } from '../../emrtd/cms/signedData';
import { verifySignedData } from '../../emrtd/cms/verifySignedData';
import { dataGroupNumbers } from '../../emrtd/iso7816/chipFiles';
import { parseCardSecurity } from '../../emrtd/lds/cardSecurity';
import { listChipAuthenticationKeys, parseDg14 } from '../../emrtd/lds/securityInfos';
import { isCardAccessConsistent } from '../../emrtd/passive-auth/cardAccessConsistency';
import { isTrustedDocumentSigner } from '../../emrtd/passive-auth/trustAnchor';
import type { AuthenticatedFiles } from './authenticateFiles';
import type { ChipAuthenticity } from './inspectedDocument';

const keyFileNumbers = [dataGroupNumbers.securityInfos, dataGroupNumbers.activeAuthKey];

/** A proof counts only if the key behind it is signed, so an altered key file fails the check. */
export async function judgeCloneCheck(
  chipRead: ChipRead,
  files: AuthenticatedFiles,
): Promise<ChipAuthenticity> {
  const { cloneCheck, dataGroups } = chipRead;
  if (keyFileNumbers.some((number) => files.alteredDataGroups.includes(number))) return 'failed';

  const dg14 = dataGroups.get(dataGroupNumbers.securityInfos);
  const dg15 = dataGroups.get(dataGroupNumbers.activeAuthKey);
  switch (cloneCheck.method) {
    case 'none':
      return listsCloneCheck(files, dg14) || hasUnsignedPaceSuite(chipRead, dg14)
        ? 'incomplete'
        : 'not_supported';
    case 'incomplete':
      return 'incomplete';
    case 'active_authentication':
      if (!dg15) return 'incomplete';
      return verifyActiveAuthentication({ ...cloneCheck, dg14, dg15 }).isValid
        ? 'passed'
        : 'failed';
    case 'chip_authentication':
    case 'pace_cam':
      if (!cloneCheck.isProofValid) return 'failed';
      if (cloneCheck.method === 'pace_cam' && cloneCheck.cardSecurity)
        return judgeCardSecurity(cloneCheck.cardSecurity, files);
      return dg14 ? 'passed' : 'incomplete';
  }
}

/** A mismatch alters no signed byte and can be the issuer's mistake, so it is never `failed`. */
function hasUnsignedPaceSuite({ cardAccess }: ChipRead, dg14: Uint8Array | undefined): boolean {
  return !!cardAccess && !!dg14 && !isCardAccessConsistent(cardAccess, parseDg14(dg14));
}

/** A copy can hide DG14 or DG15, but it cannot take them out of the signed file list. */
function listsCloneCheck(files: AuthenticatedFiles, dg14: Uint8Array | undefined): boolean {
  const { dataGroupHashes } = files.securityObject;
  const mayHaveKeyInDg14 = dg14
    ? listChipAuthenticationKeys(parseDg14(dg14)).length > 0
    : dataGroupHashes.has(dataGroupNumbers.securityInfos);
  return mayHaveKeyInDg14 || dataGroupHashes.has(dataGroupNumbers.activeAuthKey);
}

/** Anyone can sign an EF.CardSecurity, so its signer must be the document's or a trusted one. */
async function judgeCardSecurity(
  file: Uint8Array,
  files: AuthenticatedFiles,
): Promise<ChipAuthenticity> {
  const { signedData } = parseCardSecurity(file);
  if (!verifySignedData(signedData)) return 'failed';

  const signer = getSignerCertificate(signedData);
  const documentSigner = getSignerCertificate(files.securityObject.signedData);
  const isSignerAccepted =
    equalBytes(signer.encoded, documentSigner.encoded) ||
    (await isTrustedDocumentSigner(signer, files.anchors));
  return isSignerAccepted ? 'passed' : 'incomplete';
}
