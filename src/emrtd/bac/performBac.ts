import type { RandomBytes } from '../../ports/random';
import type { MrzKey } from '../chipRead';
import { instructions, requireKeyAccepted, requireSuccess, type Channel } from '../iso7816/apdu';
import { ChipError } from '../iso7816/chipError';
import type { SecureSession } from '../secure-messaging/secureSession';
import {
  BAC_CRYPTOGRAM_LENGTH,
  BAC_KEY_SHARE_LENGTH,
  BAC_NONCE_LENGTH,
  decryptBacCryptogram,
  deriveBacSession,
  encryptBacCryptogram,
} from './bacCryptogram';
import { deriveBacKeySeed } from './mrzKey';

/** Basic Access Control (Doc 9303-11 §4.3). The eMRTD application must be selected. */
export async function performBac(
  channel: Channel,
  key: MrzKey,
  randomBytes: RandomBytes,
): Promise<SecureSession> {
  const header = { cla: 0, p1: 0, p2: 0 };
  const chipNonce = requireSuccess(
    await channel.transmit({ ...header, ins: instructions.getChallenge, le: BAC_NONCE_LENGTH }),
    'GET CHALLENGE',
  );
  if (chipNonce.length !== BAC_NONCE_LENGTH) {
    throw new ChipError('malformed_data', `GET CHALLENGE returned ${chipNonce.length} bytes`);
  }

  const keySeed = deriveBacKeySeed(key);
  const terminal = {
    nonce: randomBytes(BAC_NONCE_LENGTH),
    keyShare: randomBytes(BAC_KEY_SHARE_LENGTH),
  };
  const response = await channel.transmit({
    ...header,
    ins: instructions.externalAuthenticate,
    data: encryptBacCryptogram(keySeed, terminal, chipNonce),
    le: BAC_CRYPTOGRAM_LENGTH,
  });
  const cryptogram = requireKeyAccepted(response, 'EXTERNAL AUTHENTICATE');
  const chip = decryptBacCryptogram(keySeed, cryptogram, terminal.nonce);
  if (!chip) throw new ChipError('secure_channel_error', "The chip's BAC cryptogram is invalid");
  return deriveBacSession(chip, terminal);
}
