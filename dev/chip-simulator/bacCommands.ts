import {
  BAC_KEY_SHARE_LENGTH,
  BAC_NONCE_LENGTH,
  decryptBacCryptogram,
  deriveBacSession,
  encryptBacCryptogram,
} from '../../src/emrtd/bac/bacCryptogram';
import { deriveBacKeySeed } from '../../src/emrtd/bac/mrzKey';
import type { ResponseApdu } from '../../src/emrtd/iso7816/apdu';
import { statusWords } from '../../src/emrtd/iso7816/statusWords';
import { respondWithData, StatusError } from './apduCodec';
import type { ReceivedCommand } from './chipProfile';
import type { ChipState } from './chipState';

export function handleGetChallenge(state: ChipState): ResponseApdu {
  state.bacNonce = state.randomBytes(BAC_NONCE_LENGTH);
  return respondWithData(state.bacNonce);
}

export function handleExternalAuthenticate(
  state: ChipState,
  { data }: ReceivedCommand,
): ResponseApdu {
  const nonce = state.bacNonce;
  state.bacNonce = undefined;
  if (state.profile.refusesBac || state.directory !== 'application') {
    throw new StatusError(statusWords.referenceNotFound);
  }
  if (!nonce) throw new StatusError(statusWords.conditionsNotSatisfied);

  const keySeed = deriveBacKeySeed(state.contents.mrzKey);
  const terminal = decryptBacCryptogram(keySeed, data, nonce);
  if (!terminal) throw new StatusError(statusWords.authenticationFailed);

  const chip = { nonce, keyShare: state.randomBytes(BAC_KEY_SHARE_LENGTH) };
  state.nextSession = deriveBacSession(chip, terminal);
  return respondWithData(encryptBacCryptogram(keySeed, chip, terminal.nonce));
}
