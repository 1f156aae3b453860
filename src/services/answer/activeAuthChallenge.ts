import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { VerificationRequest } from '../request/verificationRequest';

const CHALLENGE_LENGTH = 8;

/** Binds the chip's signature to one request, so that a business cannot replay it to another. */
export function deriveActiveAuthChallenge(request: VerificationRequest): Uint8Array {
  const callbackOrigin = `https://${request.callbackHost}`;
  const binding = JSON.stringify([callbackOrigin, request.requestId, request.nonce]);
  return sha256(utf8ToBytes(binding)).slice(0, CHALLENGE_LENGTH);
}
