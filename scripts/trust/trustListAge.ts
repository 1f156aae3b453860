const MAX_AGE_DAY_COUNT = 180;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Throws for a production build with an old list, which would call new documents' issuers unknown. */
export function assertTrustListFresh(
  buildProfile: string | undefined,
  updatedAt: string,
  now: Date,
): void {
  const ageMs = now.getTime() - Date.parse(updatedAt);
  if (buildProfile === 'production' && ageMs > MAX_AGE_DAY_COUNT * DAY_MS) {
    throw new Error(
      `The trust list of ${updatedAt.slice(0, 10)} is ${Math.ceil(ageMs / DAY_MS)} days old; a production ` +
        `build allows ${MAX_AGE_DAY_COUNT}. Run npm run trust:import with current master lists (docs/trust.md).`,
    );
  }
}
