import type { CipherSuite } from '../../crypto/cipherSuites';
import type { KeyAgreementGroup } from '../../crypto/keyAgreementGroup';
import type { PaceInfo } from '../lds/securityInfos';
import { findProtocolCipher } from '../secure-messaging/protocolCipher';
import { findStandardGroup } from './domainParameters';

export type PaceMapping = 'generic' | 'integrated' | 'chip_authentication';

export interface PaceSuite {
  oid: string;
  parameterId: number;
  mapping: PaceMapping;
  cipher: CipherSuite;
  group: KeyAgreementGroup;
}

/**
 * By the arc after id-PACE, in order of preference: CAM includes a clone check at no extra command,
 * and ECDH is faster than DH.
 */
const protocols = [
  { arc: '6', kind: 'ecdh', mapping: 'chip_authentication' },
  { arc: '2', kind: 'ecdh', mapping: 'generic' },
  { arc: '4', kind: 'ecdh', mapping: 'integrated' },
  { arc: '1', kind: 'dh', mapping: 'generic' },
  { arc: '3', kind: 'dh', mapping: 'integrated' },
] as const;

function getProtocolIndex(oid: string): number {
  const [protocolArc] = oid.split('.').slice(-2);
  return protocols.findIndex(({ arc }) => arc === protocolArc);
}

/** Returns `undefined` for an unknown protocol, proprietary parameters or an undefined combination. */
export function resolvePaceSuite({
  oid,
  parameterId,
}: Omit<PaceInfo, 'version'>): PaceSuite | undefined {
  const protocolIndex = getProtocolIndex(oid);
  const cipher = findProtocolCipher(oid);
  if (protocolIndex < 0 || !cipher || parameterId === undefined) return undefined;

  const { kind, mapping } = protocols[protocolIndex];
  const group = findStandardGroup(parameterId);
  if (group?.kind !== kind) return undefined;
  // The point encoding needs p ≡ 3 (mod 4), which excludes P-224.
  if (kind === 'ecdh' && mapping === 'integrated' && group.prime % 4n !== 3n) return undefined;
  return { oid, parameterId, mapping, cipher, group };
}

/** The supported suites among `paceInfos`, the preferred first. */
export function listPaceSuites(paceInfos: readonly PaceInfo[]): PaceSuite[] {
  return paceInfos
    .flatMap((info) => resolvePaceSuite(info) ?? [])
    .sort((left, right) => getProtocolIndex(left.oid) - getProtocolIndex(right.oid));
}
