import type { TrustAnchor } from '../../emrtd/passive-auth/trustAnchor';
import { parseCertificate } from '../../emrtd/x509/certificate';
import { findIssuingState, listCertificateCountries } from '../document/countryCodes';
import { createTrustListEntry, decodeTrustAnchor, type TrustList } from './trustList';

export interface TrustListSummary {
  version: string;
  /** ISO date and time of the list's newest source. */
  updatedAt: string;
  /** Sorted alpha-3 codes of the countries and organisations that have a key. */
  issuingStates: string[];
}

/** The country signing keys that decide between `genuine` and `unknown_issuer`. */
export interface TrustStore {
  /** `issuingState` is the code in the machine-readable zone. */
  findAnchors(issuingState: string): Promise<TrustAnchor[]>;
  getSummary(): Promise<TrustListSummary>;
}

export function createTrustStore(loadTrustList: () => Promise<TrustList>): TrustStore {
  return {
    async findAnchors(issuingState) {
      const { keysByCountry } = await loadTrustList();
      return listCertificateCountries(issuingState)
        .flatMap((country) => keysByCountry[country] ?? [])
        .map(decodeTrustAnchor);
    },
    async getSummary() {
      const { version, updatedAt, keysByCountry } = await loadTrustList();
      const issuingStates = Object.keys(keysByCountry).flatMap(
        (country) => findIssuingState(country) ?? [],
      );
      return { version, updatedAt, issuingStates: [...new Set(issuingStates)].sort() };
    },
  };
}

/** The list that ships with the app. It is evaluated on first use, not at launch. */
export function createBundledTrustStore(): TrustStore {
  return createTrustStore(
    async () => (await import('../../../assets/trust/trustList.json')).default,
  );
}

/** Also trusts the DER-encoded CSCA `certificates`, each for the country of its subject. */
export function extendTrustStore(
  store: TrustStore,
  certificates: readonly Uint8Array[],
): TrustStore {
  const entries = certificates.map(parseCertificate).map(createTrustListEntry);
  return {
    async findAnchors(issuingState) {
      const addedAnchors = listCertificateCountries(issuingState)
        .flatMap((country) => entries.filter((entry) => entry.country === country))
        .map(({ key }) => decodeTrustAnchor(key));
      return [...addedAnchors, ...(await store.findAnchors(issuingState))];
    },
    getSummary: () => store.getSummary(),
  };
}
