import type { RequestedClaim } from '../claims/claim';

export interface VerificationRequest {
  requestId: string;
  /** Unverified text from the link. Always shown beside `callbackHost`. */
  businessName: string;
  /** Normalised, with an ASCII host. */
  callbackUrl: string;
  /** The ASCII host of `callbackUrl`, with its port unless that is 443. */
  callbackHost: string;
  nonce: string;
  /** At most one per kind. A link's `needsSelfie=true` appears here as a `holder` claim. */
  claims: RequestedClaim[];
  /** ISO 8601 with a time zone. */
  expiresAt: string;
}

/** Negative once the request has expired. */
export function getRemainingMs(request: VerificationRequest, now: Date): number {
  return Date.parse(request.expiresAt) - now.getTime();
}

export function isRequestExpired(request: VerificationRequest, now: Date): boolean {
  return getRemainingMs(request, now) <= 0;
}

/** Identifies a request across links: `requestId` is unique only within one business. */
export function getRequestKey({ callbackHost, requestId }: VerificationRequest): string {
  return `${callbackHost}/${requestId}`;
}
