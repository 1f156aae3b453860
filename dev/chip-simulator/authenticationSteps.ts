import type { KeyAgreementGroup } from '../../src/crypto/keyAgreementGroup';
import type { ResponseApdu } from '../../src/emrtd/iso7816/apdu';
import { DYNAMIC_AUTHENTICATION_TAG } from '../../src/emrtd/iso7816/authenticationCommands';
import { statusWords } from '../../src/emrtd/iso7816/statusWords';
import { encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { requireTlv, type Tlv } from '../../src/emrtd/tlv/readTlv';
import { respondWithData, StatusError } from './apduCodec';

export function respondWithStep(...dataObjects: Uint8Array[]): ResponseApdu {
  return respondWithData(encodeTlv(DYNAMIC_AUTHENTICATION_TAG, ...dataObjects));
}

export async function requirePublicKey(
  group: KeyAgreementGroup,
  dataObjects: Tlv[],
  tag: number,
): Promise<Uint8Array> {
  const publicKey = await group.validatePublicKey(requireTlv(dataObjects, tag).value);
  if (!publicKey) throw new StatusError(statusWords.wrongData);
  return publicKey;
}
