import { linkLimits } from '../../config/limits';

const { maxNameLength, minAge, maxAge, minNonceLength, maxNonceLength } = linkLimits;

/** The cause of each rejection for a developer. The holder's wording is in `i18n`. */
const linkRejectionMessages = {
  not_a_request: 'no sigilo://verify link was found',
  too_long: `the link exceeds ${linkLimits.maxByteCount} bytes`,
  malformed_encoding: 'a parameter is not percent-encoded UTF-8',
  repeated_parameter: 'a parameter is repeated',
  invalid_request_id: `requestId must have 1 to ${linkLimits.maxRequestIdLength} characters and no control characters`,
  invalid_business_name: `businessName must have 1 to ${maxNameLength} characters and no control characters`,
  invalid_callback: `callbackUrl must be an absolute URL of at most ${linkLimits.maxCallbackUrlLength} characters`,
  insecure_callback: 'callbackUrl must use https',
  callback_credentials: 'callbackUrl must not contain a user name or password',
  missing_nonce: 'nonce is missing',
  invalid_nonce: `nonce must have ${minNonceLength} to ${maxNonceLength} characters and no control characters`,
  no_claims: 'at least one claim is required',
  malformed_claims: 'claims must be a JSON array of objects, and needsSelfie true or false',
  unknown_claim: 'a claim kind must be age_over, name_match or holder',
  repeated_claim: 'claims must have at most one claim per kind',
  invalid_age: `the age_over param must be an integer from ${minAge} to ${maxAge}`,
  invalid_name: `the name_match param must have 1 to ${maxNameLength} characters and no control characters`,
  invalid_expiry: 'expiresAt must be an ISO 8601 date and time with a time zone',
} as const;

export type LinkRejection = keyof typeof linkRejectionMessages;

export class LinkRejectionError extends Error {
  readonly rejection: LinkRejection;

  constructor(rejection: LinkRejection) {
    super(`Invalid request link: ${linkRejectionMessages[rejection]}`);
    this.rejection = rejection;
  }
}
