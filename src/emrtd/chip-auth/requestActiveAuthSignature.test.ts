import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import { deviations } from '../../../dev/chip-simulator/deviations';
import { buildDocument, cloneDocument } from '../../../dev/specimens/buildDocument';
import {
  countInstruction,
  createPaceInfo,
  getChipAuthenticationOid,
  judgeClone,
} from '../../../test/support/chipProtocols';
import { instructions } from '../iso7816/apdu';

const chipAuthentication = {
  domain: 'brainpoolP256r1',
  oid: getChipAuthenticationOid('ECDH', 'AES-128'),
};
const activeAuthentication = { kind: 'rsa', bitCount: 1024 };
const camInfos = [createPaceInfo('ECDH-CAM')];

const aaDocument = buildDocument({ activeAuthentication });

describe('Active Authentication', () => {
  const longKeyDocument = buildDocument({ activeAuthentication: { kind: 'rsa', bitCount: 2048 } });

  test.each([activeAuthentication, { kind: 'ec', curve: 'P-384' }])(
    'passes with an $kind key',
    async (options) => {
      expect(await judgeClone(buildDocument({ activeAuthentication: options }))).toBe(
        'active_authentication passed',
      );
    },
  );

  test('fails for a copy that replays a signature', async () => {
    expect(await judgeClone(cloneDocument(aaDocument))).toBe('active_authentication failed');
  });

  test('signs the given challenge even when the chip has CAM and Chip Authentication', async () => {
    const challenge = Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8);
    const document = buildDocument({
      activeAuthentication,
      chipAuthentication,
      paceInfos: camInfos,
    });
    const { cloneCheck } = await createSimulatedRead(document, {
      activeAuthChallenge: challenge,
    }).readChip();
    expect(cloneCheck).toEqual({
      method: 'active_authentication',
      challenge,
      signature: document.signChallenge(challenge),
    });
  });

  test('gives way to Chip Authentication when no signature is needed', async () => {
    expect(await judgeClone(buildDocument({ activeAuthentication, chipAuthentication }))).toBe(
      'chip_authentication passed',
    );
  });

  test('uses an extended Le for a long signature', async () => {
    expect(
      await judgeClone(longKeyDocument, { profile: deviations.truncatesShortSignature() }),
    ).toBe('active_authentication passed');
  });

  test('uses a short Le for a short signature', async () => {
    const read = createSimulatedRead(aaDocument, { profile: deviations.omitsExtendedSignature() });
    await read.readChip();
    expect(countInstruction(read.commands, instructions.internalAuthenticate)).toBe(1);
  });

  test('falls back to a short Le when the extended one returns nothing', async () => {
    expect(
      await judgeClone(longKeyDocument, { profile: deviations.omitsExtendedSignature() }),
    ).toBe('active_authentication passed');
  });

  test('is incomplete, not failed, when the signature is truncated', async () => {
    const options = {
      profile: deviations.truncatesShortSignature(),
      nfc: { maxTransceiveLength: 261 },
    };
    expect(await judgeClone(longKeyDocument, options)).toBe('incomplete incomplete');
  });
});
