import { toASCII } from 'punycode/punycode';

import { LinkRejectionError } from './linkRejection';
import { linkParametersSchema, parseOrReject } from './linkSchemas';
import type { VerificationRequest } from './verificationRequest';

const ASCII_HOSTNAME = /^(?:[a-z0-9_-]+\.)*[a-z0-9_-]+\.?$|^\[[0-9a-f:]+\]$/;

function parseUrl(text: string): URL {
  try {
    return new URL(text);
  } catch {
    throw new LinkRejectionError('invalid_callback');
  }
}

function encodeHostname({ hostname }: URL): string {
  try {
    return toASCII(hostname.normalize('NFKC').toLowerCase());
  } catch {
    throw new LinkRejectionError('invalid_callback');
  }
}

/**
 * Expo's `URL` leaves an international host in Unicode and writes an IP address in `origin` as a
 * number. So the host is encoded here, and the URL is rebuilt from the host that the holder sees.
 */
export function parseCallbackUrl(
  text: string | undefined,
): Pick<VerificationRequest, 'callbackUrl' | 'callbackHost'> {
  const url = parseUrl(
    parseOrReject(linkParametersSchema.shape.callbackUrl, text, 'invalid_callback'),
  );
  if (url.protocol !== 'https:') throw new LinkRejectionError('insecure_callback');
  if (url.username || url.password) throw new LinkRejectionError('callback_credentials');

  const hostname = encodeHostname(url);
  if (!ASCII_HOSTNAME.test(hostname)) throw new LinkRejectionError('invalid_callback');

  const callbackHost = url.port ? `${hostname}:${url.port}` : hostname;
  return { callbackUrl: `https://${callbackHost}${url.pathname}${url.search}`, callbackHost };
}
