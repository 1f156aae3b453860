import { assertTrustListFresh } from './trustListAge';

const UPDATED_AT = '2026-01-01T00:00:00Z';

describe('assertTrustListFresh', () => {
  it('allows a production build on day 180', () => {
    expect(() =>
      assertTrustListFresh('production', UPDATED_AT, new Date('2026-06-30')),
    ).not.toThrow();
  });

  it('fails a production build on day 181 and names the remedy', () => {
    expect(() => assertTrustListFresh('production', UPDATED_AT, new Date('2026-07-01'))).toThrow(
      /181 days old.*trust:import/,
    );
  });

  it.each(['development', 'preview', undefined])(
    'allows an old list for the profile %s',
    (profile) => {
      expect(() => assertTrustListFresh(profile, UPDATED_AT, new Date('2030-01-01'))).not.toThrow();
    },
  );
});
