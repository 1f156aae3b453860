import { sha256 } from '@noble/hashes/sha2.js';
import { base64, hex, utf8 } from '@scure/base';

import { MalformedDataError } from '../../src/emrtd/tlv/malformedDataError';
import { readTlv } from '../../src/emrtd/tlv/readTlv';
import { canIssueCertificates, type Certificate } from '../../src/emrtd/x509/certificate';
import { readPublicKey } from '../../src/emrtd/x509/publicKey';
import { UnsupportedAlgorithmError } from '../../src/emrtd/x509/unsupportedAlgorithmError';
import {
  createTrustListEntry,
  type TrustList,
  type TrustListKey,
} from '../../src/services/trust/trustList';
import { getFingerprint, type TrustPolicy } from './trustPolicy';

const VERSION_DIGEST_LENGTH = 8;

export interface CertificateSource {
  /** ISO date and time up to which the source is current. */
  date: string;
  certificates: Certificate[];
}

export interface CountryKey {
  country: string;
  key: TrustListKey;
}

export interface MergeResult {
  trustList: TrustList;
  added: CountryKey[];
  removed: CountryKey[];
  /** One line for each certificate that was left out, with the reason. */
  skipped: string[];
}

interface IdentifiedKey extends CountryKey {
  /** Equal for equal keys, whether the curve is named or explicit. */
  identity: string;
}

/** Adds the keys of `sources` to `current`, once per country, and drops every denied key. */
export function mergeCertificates(
  current: TrustList | undefined,
  sources: readonly CertificateSource[],
  policy: TrustPolicy,
): MergeResult {
  const { candidates, deniedIdentities, skipped } = screenCertificates(sources, policy);
  const currentKeys = listCountryKeys(current).map(identifyKey);
  const keysById = new Map<string, IdentifiedKey>();
  for (const entry of [...currentKeys, ...candidates]) {
    const id = `${entry.country} ${entry.identity}`;
    if (!keysById.has(id) && !deniedIdentities.has(entry.identity)) keysById.set(id, entry);
  }

  const merged = new Set(keysById.values());
  const dates = [current?.updatedAt ?? '', ...sources.map(({ date }) => date)].sort();
  return {
    trustList: createTrustList([...merged], dates[dates.length - 1]),
    added: candidates.filter((entry) => merged.has(entry)),
    removed: currentKeys.filter((entry) => !merged.has(entry)),
    skipped,
  };
}

export function listCountryKeys(trustList: TrustList | undefined): CountryKey[] {
  return Object.entries(trustList?.keysByCountry ?? {}).flatMap(([country, keys = []]) =>
    keys.map((key) => ({ country, key })),
  );
}

function screenCertificates(
  sources: readonly CertificateSource[],
  policy: TrustPolicy,
): { candidates: IdentifiedKey[]; deniedIdentities: Set<string>; skipped: string[] } {
  const candidates: IdentifiedKey[] = [];
  const deniedIdentities = new Set<string>();
  const skipped = new Set<string>();
  for (const certificate of sources.flatMap((source) => source.certificates)) {
    const fingerprint = getFingerprint(certificate);
    try {
      const entry = identifyCertificate(certificate);
      const deniedName = policy.deniedCertificates.get(fingerprint);
      if (deniedName) {
        deniedIdentities.add(entry.identity);
        skipped.add(`${fingerprint}: ${deniedName} is on the denylist`);
      }
      candidates.push(entry);
    } catch (error) {
      if (!(error instanceof MalformedDataError || error instanceof UnsupportedAlgorithmError)) {
        throw error;
      }
      skipped.add(`${fingerprint}: ${error.message}`);
    }
  }
  return { candidates, deniedIdentities, skipped: [...skipped] };
}

function identifyCertificate(certificate: Certificate): IdentifiedKey {
  const { country, key } = createTrustListEntry(certificate);
  if (!country) throw new MalformedDataError('Certificate subject has no country');
  if (!canIssueCertificates(certificate)) {
    throw new MalformedDataError('Certificate is not that of a certification authority');
  }
  return identifyKey({ country, key });
}

function identifyKey(entry: CountryKey): IdentifiedKey {
  const key = readPublicKey(readTlv(base64.decode(entry.key.publicKey)));
  if (key.kind === 'rsa') return { ...entry, identity: `${key.modulus} ${key.exponent}` };
  if (key.kind === 'ec') return { ...entry, identity: key.point.toHex() };
  throw new UnsupportedAlgorithmError(`${key.kind} key in a CSCA certificate`);
}

/** Sorted, so that the same keys always give the same file and version. */
function createTrustList(entries: readonly CountryKey[], updatedAt: string): TrustList {
  const getSortKey = ({ country, key }: CountryKey): string => country + key.keyId + key.publicKey;
  const sortedEntries = [...entries].sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
  const keysByCountry: TrustList['keysByCountry'] = {};
  for (const { country, key } of sortedEntries) (keysByCountry[country] ??= []).push(key);

  const digest = hex.encode(sha256(utf8.decode(JSON.stringify(keysByCountry))));
  const date = updatedAt.slice(0, 10).replaceAll('-', '.');
  return { version: `${date}-${digest.slice(0, VERSION_DIGEST_LENGTH)}`, updatedAt, keysByCountry };
}
