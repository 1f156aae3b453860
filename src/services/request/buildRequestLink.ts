import type { LinkParameters } from './linkSchemas';

/** Also escapes the characters at which messaging apps and Markdown end a link. */
function encodeValue(value: string): string {
  return encodeURIComponent(value).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Does not validate `parameters`; `parseRequestLink` does. */
export function buildRequestLink(parameters: Omit<LinkParameters, 'needsSelfie'>): string {
  const { requestId, businessName, callbackUrl, nonce, claims, expiresAt } = parameters;
  const query = Object.entries({
    requestId,
    businessName,
    callbackUrl,
    nonce,
    claims: JSON.stringify(claims),
    needsSelfie: String(claims.some((claim) => claim.kind === 'holder')),
    expiresAt,
  });
  return `sigilo://verify?${query.map(([name, value]) => `${name}=${encodeValue(value)}`).join('&')}`;
}
