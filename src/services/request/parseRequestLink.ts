import { LinkRejectionError } from './linkRejection';
import { linkParametersSchema, parseOrReject } from './linkSchemas';
import { parseCallbackUrl } from './parseCallbackUrl';
import { parseClaims } from './parseClaims';
import { readLinkParameters } from './readLinkParameters';
import type { VerificationRequest } from './verificationRequest';

const schemas = linkParametersSchema.shape;

/** Rewrites other ISO 8601 spellings as RFC 3339. An unescaped `+` has been decoded as a space. */
function normalizeDateTime(text = ''): string {
  const match = /^(\S{10})[T ](\d\d:\d\d)(:[\d.]+)?(?:Z|([ +-])(\d\d):?(\d\d)?)$/i.exec(text);
  if (!match) return text;
  const [, date, time, seconds = ':00', sign, offsetHours, offsetMinutes = '00'] = match;
  const zone = sign ? `${sign === '-' ? '-' : '+'}${offsetHours}:${offsetMinutes}` : 'Z';
  return `${date}T${time}${seconds}${zone}`;
}

function parseNonce(text: string | undefined): string {
  if (!text) throw new LinkRejectionError('missing_nonce');
  return parseOrReject(schemas.nonce, text, 'invalid_nonce');
}

/**
 * Parses the first request link in `text`, which may be a whole message. Expiry is not checked.
 * @throws LinkRejectionError
 */
export function parseRequestLink(text: string): VerificationRequest {
  const texts = readLinkParameters(text);
  return {
    requestId: parseOrReject(schemas.requestId, texts.requestId, 'invalid_request_id'),
    businessName: parseOrReject(schemas.businessName, texts.businessName, 'invalid_business_name'),
    ...parseCallbackUrl(texts.callbackUrl),
    nonce: parseNonce(texts.nonce),
    claims: parseClaims(texts.claims, texts.needsSelfie),
    expiresAt: parseOrReject(
      schemas.expiresAt,
      normalizeDateTime(texts.expiresAt),
      'invalid_expiry',
    ),
  };
}

/** Whether the link in `text` gives `request`, however either link was encoded or passed on. */
export function isLinkOfRequest(text: string, request: VerificationRequest): boolean {
  try {
    return JSON.stringify(parseRequestLink(text)) === JSON.stringify(request);
  } catch (error) {
    if (error instanceof LinkRejectionError) return false;
    throw error;
  }
}
