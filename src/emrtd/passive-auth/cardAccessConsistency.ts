import { listPaceInfos, parseSecurityInfos, type SecurityInfo } from '../lds/securityInfos';
import { parseIfWellFormed } from '../tlv/malformedDataError';

/**
 * EF.CardAccess is unsigned, so every PACE suite that it offers must also be in the signed copy
 * (Doc 9303-11 §4.2). There is nothing to compare if `signedInfos` lists no PACE suite.
 */
export function isCardAccessConsistent(
  cardAccess: Uint8Array,
  signedInfos: readonly SecurityInfo[],
): boolean {
  const signedSuites = listPaceInfos(signedInfos);
  const offeredSuites =
    parseIfWellFormed(() => listPaceInfos(parseSecurityInfos(cardAccess))) ?? [];
  return (
    signedSuites.length === 0 ||
    offeredSuites.every((offered) =>
      signedSuites.some(
        (signed) => signed.oid === offered.oid && signed.parameterId === offered.parameterId,
      ),
    )
  );
}
