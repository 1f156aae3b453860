import { buildDocument } from '../../../dev/specimens/buildDocument';
import { standardDhGroups } from '../../crypto/dhParameters';
import { encodeInteger, encodeOid, encodeSequence, encodeTlv } from '../tlv/encodeTlv';
import { readPublicKey } from '../x509/publicKey';
import {
  listChipAuthenticationInfos,
  listChipAuthenticationKeys,
  listPaceInfos,
  parseDg14,
  parseSecurityInfos,
} from './securityInfos';

describe('security infos', () => {
  it('lists PACE suites and skips domain parameter and unknown entries', () => {
    const cardAccess = encodeTlv(
      0x31,
      encodeSequence(encodeOid('0.4.0.127.0.7.2.2.4.2'), encodeSequence()),
      encodeSequence(encodeOid('1.2.3'), encodeTlv(0x0c)),
      encodeSequence(encodeOid('0.4.0.127.0.7.2.2.4.2.2'), encodeInteger(2), encodeInteger(13)),
    );
    expect(listPaceInfos(parseSecurityInfos(cardAccess))).toEqual([
      { oid: '0.4.0.127.0.7.2.2.4.2.2', version: 2, parameterId: 13 },
    ]);
  });

  it('reads a Chip Authentication suite with its key identifier and DH key', () => {
    const oid = '0.4.0.127.0.7.2.2.3.1.2';
    const { dataGroups } = buildDocument({
      chipAuthentication: { domain: 'modp1024_160', oid, keyId: 7 },
    });
    const infos = parseDg14(dataGroups.get(14)!);
    const [key] = listChipAuthenticationKeys(infos);
    expect(listChipAuthenticationInfos(infos)).toEqual([{ oid, version: 1, keyId: 7 }]);
    expect({ keyId: key.keyId, ...readPublicKey(key.subjectPublicKeyInfo) }).toMatchObject({
      keyId: 7,
      kind: 'dh',
      parameters: standardDhGroups.modp1024_160,
    });
  });
});
