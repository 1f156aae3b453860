import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import {
  accessesFile,
  hasInstruction,
  interceptCommands,
  refuseCommands,
} from '../../../dev/chip-simulator/deviations';
import {
  buildDocument,
  cloneDocument,
  replaceDataGroup,
} from '../../../dev/specimens/buildDocument';
import { createTestTrustStore } from '../../../dev/specimens/testAuthority';
import {
  countInstruction,
  createPaceInfo,
  getChipAuthenticationOid,
  judgeClone,
} from '../../../test/support/chipProtocols';
import { NfcError } from '../../ports/nfc';
import { inspectDocument } from '../../services/document/inspectDocument';
import { instructions } from '../iso7816/apdu';
import { fileTags } from '../lds/fileTags';
import { encodeTlv } from '../tlv/encodeTlv';

const trustStore = createTestTrustStore();
const chipAuthentication = {
  domain: 'brainpoolP256r1',
  oid: getChipAuthenticationOid('ECDH', 'AES-128'),
};
const activeAuthentication = { kind: 'rsa', bitCount: 1024 };
const camInfos = [createPaceInfo('ECDH-CAM')];

const caDocument = buildDocument({ chipAuthentication });
const aaDocument = buildDocument({ activeAuthentication });
const camDocument = buildDocument({
  chipAuthentication,
  paceInfos: camInfos,
  hasCardSecurity: true,
});
/** The CAM key is only in EF.CardSecurity. */
const cardSecurityDocument = {
  ...buildDocument({ paceInfos: camInfos }),
  cardSecurity: camDocument.cardSecurity,
  chipAuthenticationPrivateKey: camDocument.chipAuthenticationPrivateKey,
};

function omitDataGroup(document, number) {
  return {
    ...document,
    dataGroups: new Map([...document.dataGroups].filter(([key]) => key !== number)),
  };
}

test('a chip without any method has no clone check', async () => {
  expect(await judgeClone(buildDocument({ paceInfos: [createPaceInfo()] }))).toBe(
    'none not_supported',
  );
});

describe('Chip Authentication Mapping', () => {
  test("passes with DG14's key and no further command", async () => {
    const read = createSimulatedRead(camDocument);
    expect((await read.readChip()).cloneCheck).toEqual({ method: 'pace_cam', isProofValid: true });
    expect(countInstruction(read.commands, instructions.manageSecurityEnvironment)).toBe(1);
  });

  test("passes with EF.CardSecurity's key", async () => {
    expect(await judgeClone(cardSecurityDocument)).toBe('pace_cam passed');
  });

  test.each([
    ['DG14', camDocument, 'chip_authentication failed'],
    ['EF.CardSecurity', cardSecurityDocument, 'pace_cam failed'],
  ])('fails for a copy whose key is in %s', async (_, document, expected) => {
    expect(await judgeClone(cloneDocument(document))).toBe(expected);
  });

  test("is not accepted from a copy that adds another chip's EF.CardSecurity", async () => {
    const { cardAccess, cardSecurity, chipAuthenticationPrivateKey } = camDocument;
    expect(
      await judgeClone({
        ...buildDocument(),
        cardAccess,
        cardSecurity,
        chipAuthenticationPrivateKey,
      }),
    ).toBe('none not_supported');
  });
});

describe('a copy is incomplete when it', () => {
  test.each([
    ['has no DG14', omitDataGroup(caDocument, 14)],
    ['has no DG15', omitDataGroup(aaDocument, 15)],
    ['has no EF.CardAccess, and so no CAM', { ...cardSecurityDocument, cardAccess: undefined }],
    [
      'has no EF.CardAccess although DG14 lists PACE',
      { ...buildDocument({ paceInfos: [createPaceInfo()] }), cardAccess: undefined },
    ],
    ['has no EF.CardSecurity', { ...cardSecurityDocument, cardSecurity: undefined }],
    ['omits the CAM proof', { ...cardSecurityDocument, chipAuthenticationPrivateKey: undefined }],
    ['refuses Chip Authentication', { ...caDocument, chipAuthenticationPrivateKey: undefined }],
    ['refuses Active Authentication', { ...aaDocument, signChallenge: undefined }],
    ['returns an empty signature', { ...aaDocument, signChallenge: () => new Uint8Array() }],
  ])('%s', async (_, document) => {
    expect(await judgeClone(document)).toBe('incomplete incomplete');
    expect(await judgeClone(document, { profile: { endsSessionOnError: true } })).toBe(
      'incomplete incomplete',
    );
  });

  test('withholds DG14 with 6982', async () => {
    expect(
      await judgeClone(caDocument, { profile: refuseCommands(accessesFile(14), 0x6982) }),
    ).toBe('incomplete incomplete');
  });

  test('drops the link at the challenge three times', async () => {
    const profile = interceptCommands(hasInstruction('internalAuthenticate'), () =>
      Promise.reject(new NfcError('tag_lost')),
    );
    const read = createSimulatedRead(aaDocument, { profile });
    for (let count = 0; count < 3; count++)
      expect((await read.runAttempt()).failure).toBe('tag_lost');
    expect((await read.readChip()).cloneCheck).toEqual({ method: 'incomplete' });
  });
});

test('a copy that empties DG14 is tampered', async () => {
  const document = replaceDataGroup(caDocument, 14, encodeTlv(fileTags.dg14, encodeTlv(0x31)));
  const chipRead = await createSimulatedRead(document).readChip();
  expect((await inspectDocument(chipRead, trustStore)).passiveAuth).toBe('tampered');
});

test('a DG14 that does not parse is returned for passive authentication to judge', async () => {
  const dg14 = encodeTlv(fileTags.dg14, Uint8Array.of(0xff));
  const chipRead = await createSimulatedRead(replaceDataGroup(caDocument, 14, dg14)).readChip();
  expect([chipRead.dataGroups.get(14), chipRead.cloneCheck]).toEqual([
    dg14,
    { method: 'incomplete' },
  ]);
});

test('a refusal is repeated once, in a new secure session', async () => {
  const read = createSimulatedRead({ ...aaDocument, signChallenge: undefined });
  await read.readChip();
  expect(countInstruction(read.commands, instructions.internalAuthenticate)).toBe(2);
  expect(countInstruction(read.commands, instructions.externalAuthenticate)).toBe(2);
});

test('a chip that refuses only the first challenge passes', async () => {
  let challengeCount = 0;
  const profile = refuseCommands(
    ({ ins }) => ins === instructions.internalAuthenticate && challengeCount++ === 0,
    0x6f00,
  );
  expect(await judgeClone(aaDocument, { profile })).toBe('active_authentication passed');
});
