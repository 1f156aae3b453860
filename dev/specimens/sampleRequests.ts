import { hex } from '@scure/base';

import type { Services } from '../../src/ports/services';
import type { RequestedClaim } from '../../src/services/claims/claim';
import { buildRequestLink } from '../../src/services/request/buildRequestLink';
import type { LinkParameters } from '../../src/services/request/linkSchemas';

export interface SampleRequest extends Partial<Omit<LinkParameters, 'expiresAt' | 'needsSelfie'>> {
  /** Negative for a request that has expired. */
  lifetimeSeconds?: number;
}

export const sampleClaims = {
  age: { kind: 'age_over', param: 18 },
  name: { kind: 'name_match', param: 'Ana Ruiz' },
  holder: { kind: 'holder' },
} satisfies Record<string, RequestedClaim>;

const { age, name, holder } = sampleClaims;

export const sampleRequests = {
  'Age 18+': {},
  'Age and name': { claims: [age, name] },
  'Age, name and selfie': { claims: [age, name, holder] },
  'Another name': { claims: [age, { ...name, param: 'Eva Soler' }] },
  'Expires in 20 s': { lifetimeSeconds: 20 },
  Expired: { lifetimeSeconds: -60 },
  'Not HTTPS': { callbackUrl: 'http://checkin.mirador.example/answers' },
  'No nonce': { nonce: '' },
  'Two ages': { claims: [age, { ...age, param: 21 }] },
} satisfies Record<string, SampleRequest>;

/** Each call gives a new request, by default for age 18 or over. */
export function createSampleLink(
  { clock, randomBytes }: Pick<Services, 'clock' | 'randomBytes'>,
  { lifetimeSeconds = 15 * 60, ...parameters }: SampleRequest = {},
): string {
  return buildRequestLink({
    requestId: `r-${hex.encode(randomBytes(4))}`,
    businessName: 'Hotel Mirador',
    callbackUrl: 'https://checkin.mirador.example/answers',
    nonce: hex.encode(randomBytes(16)),
    claims: [age],
    expiresAt: new Date(clock.getNow().getTime() + lifetimeSeconds * 1000).toISOString(),
    ...parameters,
  });
}
