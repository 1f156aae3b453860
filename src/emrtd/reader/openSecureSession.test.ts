import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import {
  accessesFile,
  deviations,
  interceptCommands,
  refuseCommands,
} from '../../../dev/chip-simulator/deviations';
import { buildDocument } from '../../../dev/specimens/buildDocument';
import {
  CIPHER_NAMES,
  countInstruction,
  createPaceInfo,
  expectSameFiles,
} from '../../../test/support/chipProtocols';
import { instructions } from '../iso7816/apdu';

const CAN_KEY = { kind: 'can', can: '123456' };
const bacDocument = buildDocument();
const paceDocument = buildPaceDocument(createPaceInfo());
function buildPaceDocument(...paceInfos) {
  return buildDocument({ paceInfos, can: CAN_KEY.can });
}

/** The chip refuses BAC, so a successful read has used PACE. */
async function expectReadOverPace(document, { profile, ...options } = {}) {
  const read = createSimulatedRead(document, {
    profile: { refusesBac: true, ...profile },
    ...options,
  });
  expectSameFiles(await read.readChip(), document);
  return read;
}

describe('suites', () => {
  const protocols = [
    ['ECDH-GM', 8],
    ['ECDH-IM', 8],
    ['ECDH-CAM', 8],
    ['DH-GM', 0],
    ['DH-IM', 0],
  ];

  test.each(
    protocols
      .flatMap(([protocol, parameterId]) =>
        CIPHER_NAMES.map((cipher) => [protocol, cipher, parameterId]),
      )
      .filter(([protocol, cipher]) => protocol !== 'ECDH-CAM' || cipher !== '3DES'),
  )('PACE %s with %s reads the chip', async (protocol, cipher, parameterId) => {
    await expectReadOverPace(buildPaceDocument(createPaceInfo(protocol, cipher, parameterId)));
  });

  test.each([1, 2, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18])(
    'domain parameters %d read the chip',
    async (parameterId) => {
      const protocol = parameterId < 8 ? 'DH-GM' : 'ECDH-GM';
      await expectReadOverPace(buildPaceDocument(createPaceInfo(protocol, 'AES-128', parameterId)));
    },
  );

  test('BAC reads a chip without EF.CardAccess', async () => {
    expectSameFiles(await createSimulatedRead(bacDocument).readChip(), bacDocument);
  });

  test('the card access number reads the chip', async () => {
    await expectReadOverPace(paceDocument, { key: CAN_KEY });
  });

  test('a chip with only Integrated Mapping on P-521 is read', async () => {
    await expectReadOverPace(buildPaceDocument(createPaceInfo('ECDH-IM', 'AES-256', 18)));
  });

  test('a chip with several parameter sets is told which to use', async () => {
    await expectReadOverPace(
      buildPaceDocument(createPaceInfo(), createPaceInfo('ECDH-GM', 'AES-128', 12)),
    );
  });

  test('a chip with one parameter set is told its identifier too', async () => {
    await expectReadOverPace(paceDocument, { profile: deviations.requiresParameterId() });
  });

  test('unsupported suites are passed over', async () => {
    const proprietary = createPaceInfo('ECDH-GM', 'AES-128', 40);
    const undefinedMapping = createPaceInfo('ECDH-IM', 'AES-128', 10);
    await expectReadOverPace(
      buildPaceDocument(proprietary, undefinedMapping, createPaceInfo('DH-GM', '3DES', 0)),
    );
  });

  test('a listed suite that the chip refuses gives way to the next', async () => {
    const isCamSelection = ({ ins, data }) =>
      ins === instructions.manageSecurityEnvironment && data[10] === 6;
    await expectReadOverPace(buildPaceDocument(createPaceInfo(), createPaceInfo('ECDH-CAM')), {
      profile: refuseCommands(isCamSelection, 0x6a80),
    });
  });

  test.each([
    ['extended length', {}],
    ['chaining, on a chip without extended length', { profile: { refusesExtendedLength: true } }],
    ['chaining, on a phone without extended length', { nfc: { maxTransceiveLength: 261 } }],
    [
      'chaining, after an extended step is refused',
      { profile: deviations.refusesExtendedAuthentication() },
    ],
  ])('a 2048-bit DH key is sent with %s', async (_, options) => {
    await expectReadOverPace(buildPaceDocument(createPaceInfo('DH-GM', '3DES', 2)), options);
  });

  test('ECDH steps never use an extended Le', async () => {
    const read = await expectReadOverPace(paceDocument, {
      profile: deviations.refusesExtendedAuthentication(),
    });
    expect(countInstruction(read.commands, instructions.generalAuthenticate)).toBe(4);
  });
});

describe('EF.CardAccess', () => {
  test.each(['6982', '6A81', '6A86', '6A87', '6D00'])(
    'is read although SELECT MF returns %s',
    async (status) => {
      await expectReadOverPace(paceDocument, {
        profile: deviations.refusesMasterFileSelection(parseInt(status, 16)),
      });
    },
  );

  test('is selected directly when SELECT MF and short identifiers are refused', async () => {
    const profile = {
      ...deviations.refusesMasterFileSelection(0x6d00),
      refusesShortIdentifiers: true,
    };
    await expectReadOverPace(paceDocument, { profile });
  });

  test('is found when iOS has selected the application', async () => {
    await expectReadOverPace(paceDocument, { profile: { startsInApplication: true } });
  });

  test('is found when an empty SELECT MF has no effect', async () => {
    await expectReadOverPace(paceDocument, {
      profile: deviations.ignoresEmptyMasterFileSelection(),
    });
  });

  test.each(['6A82', '6985', '6A86', '6283'])('refused with %s leads to BAC', async (status) => {
    const profile = deviations.refusesCardAccess(parseInt(status, 16));
    expectSameFiles(await createSimulatedRead(paceDocument, { profile }).readChip(), paceDocument);
  });

  test('that does not parse leads to BAC', async () => {
    const document = { ...bacDocument, cardAccess: Uint8Array.of(0x31, 3, 0x30, 5, 0) };
    expectSameFiles(await createSimulatedRead(document).readChip(), document);
  });

  test.each([bacDocument, paceDocument])(
    'is the only file touched before access control',
    async (document) => {
      const otherCommands = [];
      const profile = interceptCommands(
        (command) =>
          !command.isProtected &&
          (command.ins === instructions.readBinary ||
            (command.ins === instructions.select && command.p1 === 2)) &&
          !accessesFile(0x1c)(command),
        (command, respond) => (otherCommands.push(command), respond(command)),
      );
      await createSimulatedRead(document, { profile }).readChip();
      expect(otherCommands).toEqual([]);
    },
  );
});
