import { listCountryKeys, type CountryKey, type MergeResult } from './mergeCertificates';

/** The lines that tell what a merge changed. */
export function describeMerge({ trustList, added, removed, skipped }: MergeResult): string[] {
  const keyCount = listCountryKeys(trustList).length;
  const countryCount = Object.keys(trustList.keysByCountry).length;
  return [
    ...added.map((entry) => `Added ${describeKey(entry)}`),
    ...removed.map((entry) => `Removed ${describeKey(entry)}`),
    ...skipped.map((line) => `Skipped ${line}`),
    `${added.length} keys added, ${removed.length} removed, ${skipped.length} certificates skipped`,
    `Version ${trustList.version}: ${keyCount} keys under ${countryCount} country codes`,
  ];
}

function describeKey({ country, key }: CountryKey): string {
  return `${country} ${key.keyId || '(no key identifier)'}`;
}
