/** Issuers add a signing key every few years, so a year-old list lacks some of them. */
const OUTDATED_AGE_MS = 365 * 24 * 60 * 60_000;

export function isTrustListOutdated(updatedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(updatedAt) > OUTDATED_AGE_MS;
}
