import { readSignedData, type SignedData } from '../cms/signedData';
import { readTlv } from '../tlv/readTlv';
import { parseSecurityInfos, type SecurityInfo } from './securityInfos';

/** id-SecurityObject of BSI TR-03110-3 §A.1.2.5. */
export const CARD_SECURITY_CONTENT_TYPE = '0.4.0.127.0.7.3.2.1';

/** EF.CardSecurity (Doc 9303-10 §3.11.4), not yet verified. */
export interface CardSecurity {
  signedData: SignedData;
  securityInfos: SecurityInfo[];
}

export function parseCardSecurity(file: Uint8Array): CardSecurity {
  const signedData = readSignedData(readTlv(file), [CARD_SECURITY_CONTENT_TYPE]);
  return { signedData, securityInfos: parseSecurityInfos(signedData.content) };
}
