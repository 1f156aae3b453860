import type { AnswerReport, AnswerWarning } from './checkAnswer';
import { formatClaim, type ClaimBasis, type ClaimFinding } from './checkClaims';
import type { VerifiedEvidence } from './checkEvidence';

const basisTexts: Record<ClaimBasis, string> = {
  proved: 'proved by the issuer',
  proved_truncated: "proved by the issuer up to the name field's length",
  asserted_without_dg1: 'device-asserted (the holder chose Answers only)',
  asserted_holder: 'device-asserted (the face never leaves the phone)',
  asserted_from_dg11: 'device-asserted (it needs DG11, which is never sent)',
  asserted_by_time_zone: 'device-asserted (it holds only in another time zone today)',
};

const warningTexts: Record<AnswerWarning, string> = {
  replayable:
    'no chip signature binds this answer to the link, so anyone who has seen these files could have sent them',
  document_expired: 'the document has expired',
  chip_check_incomplete: 'the device reports that the chip did not complete its clone check',
  link_expired: 'the link has expired; accept the answer only if it arrived before expiresAt',
};

function formatFinding({ claim, result, basis }: ClaimFinding): string {
  const verdict = basis
    ? `${result ? 'yes' : 'no'}, ${basisTexts[basis]}`
    : 'declined by the holder';
  return `${formatClaim(claim)}: ${verdict}`;
}

function formatEvidence({ issuingCountry, mrz, isBoundToRequest }: VerifiedEvidence): string[] {
  const absentSignature = mrz ? 'none (the document has no DG15)' : 'none sent';
  return [
    `Issuer signature: valid (${issuingCountry})`,
    `Data group hashes: ${mrz ? 'match' : 'none sent'}`,
    `Chip signature: ${isBoundToRequest ? 'valid for this request' : absentSignature}`,
  ];
}

/** Prints no value of the document except its issuing country. */
export function formatReport({ evidence, findings, warnings, isProved }: AnswerReport): string {
  if (!evidence) return 'Request: nonce and requestId match\nResult: the holder refused';
  return [
    'Request: nonce and requestId match',
    ...formatEvidence(evidence),
    ...findings.map(formatFinding),
    ...warnings.map((warning) => `Warning: ${warningTexts[warning]}`),
    isProved
      ? 'Result: the issuer proves every claim'
      : 'Result: consistent, but not every claim is a yes that the issuer proves',
  ].join('\n');
}
