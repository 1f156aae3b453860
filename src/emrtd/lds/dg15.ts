import { readChildren, readTlv } from '../tlv/readTlv';
import { readPublicKey, type PublicKey } from '../x509/publicKey';
import { fileTags } from './fileTags';

/** Returns the Active Authentication public key (Doc 9303-10 §4.7.15). */
export function parseDg15(file: Uint8Array): PublicKey {
  return readPublicKey(readChildren(readTlv(file), fileTags.dg15)[0]);
}
