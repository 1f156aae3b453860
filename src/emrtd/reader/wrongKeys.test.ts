import {
  createBankCard,
  createSimulatedChip,
} from '../../../dev/chip-simulator/createSimulatedChip';
import { createSeededRandom } from '../../../dev/chip-simulator/createSeededRandom';
import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import {
  deviations,
  hasInstruction,
  interceptCommands,
  refuseCommands,
} from '../../../dev/chip-simulator/deviations';
import { buildDocument } from '../../../dev/specimens/buildDocument';
import { buildMrzLines } from '../../../dev/specimens/buildMrzLines';
import {
  countInstruction,
  createPaceInfo,
  expectSameFiles,
  getFailure,
} from '../../../test/support/chipProtocols';
import { instructions } from '../iso7816/apdu';

const CAN_KEY = { kind: 'can', can: '123456' };
const bacDocument = buildDocument();
const paceDocument = buildPaceDocument(createPaceInfo());
const wrongMrzKey = { ...bacDocument.mrzKey, birthDate: '900315' };

function buildPaceDocument(...paceInfos) {
  return buildDocument({ paceInfos, can: CAN_KEY.can });
}

describe('keys', () => {
  test('the simulated chip releases no file without access control', async () => {
    const chip = createSimulatedChip(bacDocument, createSeededRandom(0), {
      startsInApplication: true,
    });
    const response = await chip.powerUp().transceive(Uint8Array.of(0, 0xb0, 0x81, 0, 0));
    expect([...response]).toEqual([0x69, 0x82]);
  });

  test.each(['6300', '63C2', '63CF', '6982', '6985'])(
    'status %s at the proof is a wrong key',
    async (status) => {
      const profile = deviations.reportsWrongKeyAs(parseInt(status, 16));
      expect(await getFailure(bacDocument, { key: wrongMrzKey, profile })).toBe('wrong_key');
      expect(await getFailure(paceDocument, { key: { kind: 'can', can: '654321' }, profile })).toBe(
        'wrong_key',
      );
    },
  );

  test('status 6985 before the proof is not a wrong key', async () => {
    const profile = refuseCommands(hasInstruction('generalAuthenticate'), 0x6985);
    expect(await getFailure(paceDocument, { key: CAN_KEY, profile })).toBe('unsupported_document');
  });

  test('a wrong key is tried once with PACE and once with BAC', async () => {
    const document = buildPaceDocument(createPaceInfo(), createPaceInfo('ECDH-CAM'));
    const read = createSimulatedRead(document, { key: wrongMrzKey });
    expect(await read.runAttempt()).toEqual({ status: 'failed', failure: 'wrong_key' });
    expect(countInstruction(read.commands, instructions.manageSecurityEnvironment)).toBe(1);
    expect(countInstruction(read.commands, instructions.externalAuthenticate)).toBe(1);
  });

  test('a wrong key stays a wrong key on a PACE-only chip', async () => {
    expect(
      await getFailure(paceDocument, { key: wrongMrzKey, profile: { refusesBac: true } }),
    ).toBe('wrong_key');
  });

  test('a refusal of BAC itself is not a wrong key', async () => {
    expect(await getFailure(bacDocument, { profile: { refusesBac: true } })).toBe(
      'unsupported_document',
    );
  });

  test('BAC follows when PACE refuses a correct key', async () => {
    const read = createSimulatedRead(paceDocument, { profile: deviations.refusesPaceToken() });
    expectSameFiles(await read.readChip(), paceDocument);
  });

  test.each([
    ['without PACE', bacDocument],
    ['with PACE but no such number', { ...paceDocument, can: undefined }],
  ])('a card access number is not supported by a chip %s', async (_, document) => {
    expect(await getFailure(document, { key: CAN_KEY })).toBe('can_not_supported');
  });

  test('a document number shorter than nine characters is padded', async () => {
    const document = buildDocument({
      mrzLines: buildMrzLines('TD3', { documentNumber: 'E123456' }),
    });
    const chip = { ...document, mrzKey: { ...document.mrzKey, documentNumber: 'E123456<<' } };
    expectSameFiles(await createSimulatedRead(chip, { key: document.mrzKey }).readChip(), document);
  });

  test('a document number longer than nine characters is used whole', async () => {
    const mrzKey = { ...bacDocument.mrzKey, documentNumber: 'D23145890734' };
    const document = { ...bacDocument, mrzKey };
    expect(await getFailure(document, {})).toBeUndefined();
    expect(await getFailure(document, { key: { ...mrzKey, documentNumber: 'D23145890' } })).toBe(
      'wrong_key',
    );
  });

  test.each([bacDocument.mrzKey, CAN_KEY])(
    'a bank card is not a document, with a $kind key',
    async (key) => {
      expect(await getFailure(bacDocument, { key, nfc: { getTag: createBankCard } })).toBe(
        'not_a_document',
      );
    },
  );
});

describe('a chip that cannot prove the key', () => {
  function alterLastByte(matches) {
    return interceptCommands(matches, async (command, respond) => {
      const { data, status } = await respond(command);
      return {
        data: data.map((byte, index) => (index === data.length - 1 ? byte ^ 1 : byte)),
        status,
      };
    });
  }

  test('is refused for its BAC cryptogram', async () => {
    const profile = alterLastByte(hasInstruction('externalAuthenticate'));
    expect(await getFailure(bacDocument, { profile })).toBe('secure_channel_error');
  });

  test.each([
    ['mapping key', 0x81],
    ['ephemeral key', 0x83],
    ['token', 0x85],
  ])('is refused for its PACE %s', async (_, tag) => {
    const profile = alterLastByte(
      ({ ins, data }) => ins === instructions.generalAuthenticate && data[2] === tag,
    );
    expect(await getFailure(paceDocument, { key: CAN_KEY, profile })).toBe('secure_channel_error');
  });

  test("is refused when it reflects the terminal's key", async () => {
    const profile = interceptCommands(
      ({ ins, data }) => ins === instructions.generalAuthenticate && data[2] === 0x83,
      ({ data }) => ({
        data: data.map((byte, index) => (index === 2 ? 0x84 : byte)),
        status: 0x9000,
      }),
    );
    const read = createSimulatedRead(paceDocument, { key: CAN_KEY, profile });
    expect((await read.runAttempt()).failure).toBe('secure_channel_error');
    expect(countInstruction(read.commands, instructions.generalAuthenticate)).toBe(3);
  });
});
