import type { CipherSuite } from '../../crypto/cipherSuites';
import {
  instructions,
  MAX_EXTENDED_LE,
  MAX_SHORT_LE,
  requireSuccess,
  type Channel,
} from '../iso7816/apdu';
import { ChipError } from '../iso7816/chipError';
import { statusWords } from '../iso7816/statusWords';
import { SHORT_CHUNK_LENGTH, type TransferSettings } from '../iso7816/transferSettings';

export const ACTIVE_AUTH_CHALLENGE_LENGTH = 8;

const MAX_SHORT_TRIPLE_DES_RESPONSE_LENGTH = 231;
/** Some chips drop the leading zero bytes of an RSA signature. */
const MAX_OMITTED_BYTE_COUNT = 3;

export interface ActiveAuthRequest {
  channel: Channel;
  settings: TransferSettings;
  cipher: CipherSuite;
  challenge: Uint8Array;
  /** The length of an RSA key's modulus. Every ECDSA signature fits a short response. */
  modulusByteCount?: number;
}

/**
 * INTERNAL AUTHENTICATE (Doc 9303-11 §6.1). Le is extended only when the signature needs it: some
 * chips truncate under a short Le, and others return nothing under an extended one.
 */
export async function requestActiveAuthSignature(request: ActiveAuthRequest): Promise<Uint8Array> {
  const { channel, settings, cipher, challenge, modulusByteCount = 0 } = request;
  const maxShortLength =
    cipher.name === '3DES' ? MAX_SHORT_TRIPLE_DES_RESPONSE_LENGTH : SHORT_CHUNK_LENGTH;
  const isExtended = settings.usesExtendedLength && modulusByteCount > maxShortLength;
  const response = await channel.transmit({
    cla: 0,
    ins: instructions.internalAuthenticate,
    p1: 0,
    p2: 0,
    data: challenge,
    le: isExtended ? MAX_EXTENDED_LE : MAX_SHORT_LE,
  });
  if (isExtended) {
    settings.usesExtendedLength =
      response.status === statusWords.success && response.data.length > 0;
  }

  const signature = requireSuccess(response, 'INTERNAL AUTHENTICATE');
  // A truncated signature is a transport fault. Verifying it would call a genuine chip a copy.
  if (signature.length < Math.max(modulusByteCount - MAX_OMITTED_BYTE_COUNT, 1)) {
    throw new ChipError('malformed_data', `Signature is truncated to ${signature.length} bytes`);
  }
  return signature;
}
