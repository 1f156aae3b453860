import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import {
  accessesFile,
  deviations,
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
  CIPHER_NAMES,
  countInstruction,
  createPaceInfo,
  getChipAuthenticationOid,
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

async function judge(document, options) {
  const chipRead = await createSimulatedRead(document, {
    needsPortrait: false,
    ...options,
  }).readChip();
  const { chipAuthenticity } = await inspectDocument(chipRead, trustStore);
  return `${chipRead.cloneCheck.method} ${chipAuthenticity}`;
}

function omitDataGroup(document, number) {
  return {
    ...document,
    dataGroups: new Map([...document.dataGroups].filter(([key]) => key !== number)),
  };
}

test('a chip without any method has no clone check', async () => {
  expect(await judge(buildDocument({ paceInfos: [createPaceInfo()] }))).toBe('none not_supported');
});

describe('Chip Authentication', () => {
  test.each(
    CIPHER_NAMES.flatMap((cipher) => [
      ['ECDH', cipher, 'P-256'],
      ['DH', cipher, 'modp1024_160'],
    ]),
  )('passes over %s with %s', async (keyAgreement, cipher, domain) => {
    const oid = getChipAuthenticationOid(keyAgreement, cipher);
    expect(await judge(buildDocument({ chipAuthentication: { domain, oid } }))).toBe(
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
      expect(await judge(document, { profile: { refusesExtendedLength } })).toBe(
        'chip_authentication passed',
      );
    },
  );

  test("names DG14's key identifier", async () => {
    const document = buildDocument({ chipAuthentication: { ...chipAuthentication, keyId: 65 } });
    expect(await judge(document)).toBe('chip_authentication passed');
  });

  test('uses 3DES when DG14 names no cipher, even after PACE with AES', async () => {
    const document = buildDocument({
      chipAuthentication: { domain: 'P-256' },
      paceInfos: [createPaceInfo()],
    });
    expect(await judge(document)).toBe('chip_authentication passed');
  });

  test('uses GENERAL AUTHENTICATE when a 3DES chip refuses MSE:Set KAT', async () => {
    const document = buildDocument({
      chipAuthentication: { domain: 'P-256', oid: getChipAuthenticationOid('ECDH', '3DES') },
    });
    const profile = refuseCommands(
      ({ ins, p2 }) => ins === instructions.manageSecurityEnvironment && p2 === 0xa6,
      0x6a86,
    );
    expect(await judge(document, { profile })).toBe('chip_authentication passed');
  });

  test('fails for a copy with another private key', async () => {
    expect(await judge(cloneDocument(caDocument))).toBe('chip_authentication failed');
  });

  test('is incomplete, not failed, when the keys differ under an assumed cipher', async () => {
    const document = cloneDocument(buildDocument({ chipAuthentication: { domain: 'P-256' } }));
    expect(await judge(document)).toBe('incomplete incomplete');
  });
});

describe('Active Authentication', () => {
  const longKeyDocument = buildDocument({ activeAuthentication: { kind: 'rsa', bitCount: 2048 } });

  test.each([activeAuthentication, { kind: 'ec', curve: 'P-384' }])(
    'passes with an $kind key',
    async (options) => {
      expect(await judge(buildDocument({ activeAuthentication: options }))).toBe(
        'active_authentication passed',
      );
    },
  );

  test('fails for a copy that replays a signature', async () => {
    expect(await judge(cloneDocument(aaDocument))).toBe('active_authentication failed');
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
    expect(await judge(buildDocument({ activeAuthentication, chipAuthentication }))).toBe(
      'chip_authentication passed',
    );
  });

  test('uses an extended Le for a long signature', async () => {
    expect(await judge(longKeyDocument, { profile: deviations.truncatesShortSignature() })).toBe(
      'active_authentication passed',
    );
  });

  test('uses a short Le for a short signature', async () => {
    const read = createSimulatedRead(aaDocument, { profile: deviations.omitsExtendedSignature() });
    await read.readChip();
    expect(countInstruction(read.commands, instructions.internalAuthenticate)).toBe(1);
  });

  test('falls back to a short Le when the extended one returns nothing', async () => {
    expect(await judge(longKeyDocument, { profile: deviations.omitsExtendedSignature() })).toBe(
      'active_authentication passed',
    );
  });

  test('is incomplete, not failed, when the signature is truncated', async () => {
    const options = {
      profile: deviations.truncatesShortSignature(),
      nfc: { maxTransceiveLength: 261 },
    };
    expect(await judge(longKeyDocument, options)).toBe('incomplete incomplete');
  });
});

describe('Chip Authentication Mapping', () => {
  test("passes with DG14's key and no further command", async () => {
    const read = createSimulatedRead(camDocument);
    expect((await read.readChip()).cloneCheck).toEqual({ method: 'pace_cam', isProofValid: true });
    expect(countInstruction(read.commands, instructions.manageSecurityEnvironment)).toBe(1);
  });

  test("passes with EF.CardSecurity's key", async () => {
    expect(await judge(cardSecurityDocument)).toBe('pace_cam passed');
  });

  test.each([
    ['DG14', camDocument, 'chip_authentication failed'],
    ['EF.CardSecurity', cardSecurityDocument, 'pace_cam failed'],
  ])('fails for a copy whose key is in %s', async (_, document, expected) => {
    expect(await judge(cloneDocument(document))).toBe(expected);
  });

  test("is not accepted from a copy that adds another chip's EF.CardSecurity", async () => {
    const { cardAccess, cardSecurity, chipAuthenticationPrivateKey } = camDocument;
    expect(
      await judge({ ...buildDocument(), cardAccess, cardSecurity, chipAuthenticationPrivateKey }),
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
    expect(await judge(document)).toBe('incomplete incomplete');
    expect(await judge(document, { profile: { endsSessionOnError: true } })).toBe(
      'incomplete incomplete',
    );
  });

  test('withholds DG14 with 6982', async () => {
    expect(await judge(caDocument, { profile: refuseCommands(accessesFile(14), 0x6982) })).toBe(
      'incomplete incomplete',
    );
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
  expect(await judge(aaDocument, { profile })).toBe('active_authentication passed');
});
