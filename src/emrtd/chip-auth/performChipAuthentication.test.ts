import { refuseCommands } from '../../../dev/chip-simulator/deviations';
import { buildDocument, cloneDocument } from '../../../dev/specimens/buildDocument';
import {
  CIPHER_NAMES,
  createPaceInfo,
  getChipAuthenticationOid,
  judgeClone,
} from '../../../test/support/chipProtocols';
import { instructions } from '../iso7816/apdu';

const chipAuthentication = {
  domain: 'brainpoolP256r1',
  oid: getChipAuthenticationOid('ECDH', 'AES-128'),
};
const caDocument = buildDocument({ chipAuthentication });

describe('Chip Authentication', () => {
  test.each(
    CIPHER_NAMES.flatMap((cipher) => [
      ['ECDH', cipher, 'P-256'],
      ['DH', cipher, 'modp1024_160'],
    ]),
  )('passes over %s with %s', async (keyAgreement, cipher, domain) => {
    const oid = getChipAuthenticationOid(keyAgreement, cipher);
    expect(await judgeClone(buildDocument({ chipAuthentication: { domain, oid } }))).toBe(
      'chip_authentication passed',
    );
  });

  test.each(
    ['3DES', 'AES-128'].flatMap((cipher) => [
      [cipher, false],
      [cipher, true],
    ]),
  )(
    'sends a 2048-bit DH key with %s when refusesExtendedLength is %s',
    async (cipher, refusesExtendedLength) => {
      const document = buildDocument({
        chipAuthentication: { domain: 'modp2048_256', oid: getChipAuthenticationOid('DH', cipher) },
      });
      expect(await judgeClone(document, { profile: { refusesExtendedLength } })).toBe(
        'chip_authentication passed',
      );
    },
  );

  test("names DG14's key identifier", async () => {
    const document = buildDocument({ chipAuthentication: { ...chipAuthentication, keyId: 65 } });
    expect(await judgeClone(document)).toBe('chip_authentication passed');
  });

  test('uses 3DES when DG14 names no cipher, even after PACE with AES', async () => {
    const document = buildDocument({
      chipAuthentication: { domain: 'P-256' },
      paceInfos: [createPaceInfo()],
    });
    expect(await judgeClone(document)).toBe('chip_authentication passed');
  });

  test('uses GENERAL AUTHENTICATE when a 3DES chip refuses MSE:Set KAT', async () => {
    const document = buildDocument({
      chipAuthentication: { domain: 'P-256', oid: getChipAuthenticationOid('ECDH', '3DES') },
    });
    const profile = refuseCommands(
      ({ ins, p2 }) => ins === instructions.manageSecurityEnvironment && p2 === 0xa6,
      0x6a86,
    );
    expect(await judgeClone(document, { profile })).toBe('chip_authentication passed');
  });

  test('fails for a copy with another private key', async () => {
    expect(await judgeClone(cloneDocument(caDocument))).toBe('chip_authentication failed');
  });
});

describe('session keys that differ', () => {
  test.each([
    ['names no cipher', { domain: 'P-256' }],
    ['names version 2, which derives keys differently', { ...chipAuthentication, version: 2 }],
  ])('give incomplete when DG14 %s', async (_, options) => {
    const document = cloneDocument(buildDocument({ chipAuthentication: options }));
    expect(await judgeClone(document)).toBe('incomplete incomplete');
  });

  test('give incomplete when they are seen in only one session', async () => {
    let commandCount = 0;
    const profile = refuseCommands(
      ({ ins }) => ins === instructions.manageSecurityEnvironment && commandCount++ === 0,
      0x6f00,
    );
    expect(await judgeClone(cloneDocument(caDocument), { profile })).toBe('incomplete incomplete');
  });

  test('do not count against a chip that then passes Active Authentication', async () => {
    const activeAuthentication = { kind: 'rsa', bitCount: 1024 };
    const document = {
      ...buildDocument({ chipAuthentication, activeAuthentication }),
      chipAuthenticationPrivateKey: 2n,
    };
    expect(await judgeClone(document)).toBe('active_authentication passed');
  });
});
