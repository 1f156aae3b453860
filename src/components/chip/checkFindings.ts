import type { InspectedDocument } from '../../services/document/inspectedDocument';
import type { Tone } from '../common/tones';

export const findingTones = {
  signature_trusted: 'success',
  signature_untrusted: 'warning',
  signature_invalid: 'danger',
  hashes_valid: 'success',
  hashes_invalid: 'danger',
  hashes_unproven: 'neutral',
  clone_active_authentication: 'success',
  clone_chip_authentication: 'success',
  clone_pace_cam: 'success',
  clone_unproven: 'neutral',
  clone_not_supported: 'neutral',
  clone_incomplete: 'warning',
  clone_failed: 'danger',
} as const satisfies Record<string, Tone>;

type Finding = keyof typeof findingTones;

function getSignatureFinding({ checks }: InspectedDocument): Finding {
  if (!checks.isSignatureValid) return 'signature_invalid';
  return checks.isIssuerTrusted ? 'signature_trusted' : 'signature_untrusted';
}

/** A forger can sign altered data again, so matching hashes count only under a trusted signer. */
function getHashFinding({ checks }: InspectedDocument): Finding {
  if (!checks.areHashesValid) return 'hashes_invalid';
  return checks.isIssuerTrusted ? 'hashes_valid' : 'hashes_unproven';
}

/** A forger can put a key of their own in a chip, so a proof counts only on a genuine document. */
function getCloneFinding({ chipAuthenticity, chipRead, passiveAuth }: InspectedDocument): Finding {
  if (chipAuthenticity !== 'passed') return `clone_${chipAuthenticity}`;
  const { method } = chipRead.cloneCheck;
  return passiveAuth === 'genuine' && method !== 'none' && method !== 'incomplete'
    ? `clone_${method}`
    : 'clone_unproven';
}

/** What the signature, the hashes and the clone check each showed, with failures first. */
export function listFindings(document: InspectedDocument): Finding[] {
  const findings = [
    getSignatureFinding(document),
    getHashFinding(document),
    getCloneFinding(document),
  ];
  const failures = findings.filter((finding) => findingTones[finding] === 'danger');
  return [...new Set([...failures, ...findings])];
}
