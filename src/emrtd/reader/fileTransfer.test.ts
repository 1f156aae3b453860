import { respondWithData } from '../../../dev/chip-simulator/apduCodec';
import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import {
  accessesFile,
  deviations,
  interceptCommands,
  refuseCommands,
} from '../../../dev/chip-simulator/deviations';
import { buildDocument, replaceDataGroup } from '../../../dev/specimens/buildDocument';
import { buildMrzLines } from '../../../dev/specimens/buildMrzLines';
import {
  countInstruction,
  createPaceInfo,
  expectSameFiles,
  withPortraitFile,
} from '../../../test/support/chipProtocols';
import { instructions } from '../iso7816/apdu';
import { encodeTlv } from '../tlv/encodeTlv';

const paceInfos = [createPaceInfo('ECDH-GM', 'AES-128', 8)];
const documents = { BAC: buildDocument(), PACE: buildDocument({ paceInfos }) };

describe.each(Object.entries(documents))('over %s', (_, document) => {
  test.each([
    ['refuses extended length', { refusesExtendedLength: true }],
    ['refuses short identifiers', { refusesShortIdentifiers: true }],
    ['answers 6282 with the last bytes', deviations.warnsAtEndOfFile()],
    ['sends surplus bytes with 6282', deviations.sendsSurplusBytes()],
    ['answers 6B00 past the end and ends the session', deviations.refusesReadsPastEnd(0x6b00)],
    ['answers 6282 without data past the end', deviations.refusesReadsPastEnd(0x6282)],
    ['answers 6700 past the end', deviations.refusesReadsPastEnd(0x6700)],
    ['answers 6C5D past the end', deviations.refusesReadsPastEnd(0x6c5d)],
    ['answers 6CE7 above 231 bytes', deviations.limitsReadLength(0xe7, 0x6ce7)],
    ['answers 6C40 above 64 bytes', deviations.limitsReadLength(0x40, 0x6c40)],
    ['refuses Le above 256', deviations.limitsReadLength(256, 0x6700)],
    ['refuses Le above 192', deviations.limitsReadLength(192, 0x6700)],
    [
      'ends the session on an extended read with 6700',
      deviations.refusesProtectedExtendedLength(0x6700),
    ],
    [
      'ends the session on an extended read with 6988',
      deviations.refusesProtectedExtendedLength(0x6988),
    ],
    ['splits responses with 61xx', { maxResponseLength: 100 }],
    [
      'needs every fallback and ends the session on each',
      {
        ...deviations.limitsReadLength(100, 0x6700),
        refusesShortIdentifiers: true,
        endsSessionOnError: true,
      },
    ],
  ])('a chip that %s is read', async (_, profile) => {
    expectSameFiles(await createSimulatedRead(document, { profile }).readChip(), document);
  });

  test.each([65_279, 261])(
    'a file past 32 KB is read with APDUs of up to %d bytes',
    async (maxTransceiveLength) => {
      const largeDocument = withPortraitFile(document, 66_000);
      const read = createSimulatedRead(largeDocument, { nfc: { maxTransceiveLength } });
      expectSameFiles(await read.readChip(), largeDocument);
      expect(countInstruction(read.commands, instructions.readBinaryOdd)).toBeGreaterThan(0);
    },
  );
});

test.each([32_763, 32_764, 32_765, 32_891, 32_892])(
  'a portrait of %d bytes, at the 32 KB boundary, is read',
  async (length) => {
    const document = withPortraitFile(documents.PACE, length);
    expectSameFiles(await createSimulatedRead(document).readChip(), document);
  },
);

test('a five-byte header is read in two steps when Le must stay within the file', async () => {
  const document = withPortraitFile(documents.PACE, 66_000);
  const profile = deviations.refusesReadsPastEnd(0x6b00);
  expectSameFiles(await createSimulatedRead(document, { profile }).readChip(), document);
});

test('a read length that worked is kept', async () => {
  const requestedLengths = [];
  const { intercept } = deviations.limitsReadLength(0xe7, 0x6ce7);
  const profile = {
    intercept: (command, respond) => (
      command.isProtected && requestedLengths.push(command.le),
      intercept(command, respond)
    ),
  };
  await createSimulatedRead(documents.PACE, { profile }).readChip();
  expect(requestedLengths.filter((length) => length > 0xe7)).toHaveLength(1);
});

test('a refusal of extended length costs one command and no second authentication', async () => {
  const shortPhone = createSimulatedRead(documents.PACE, { nfc: { maxTransceiveLength: 261 } });
  const shortChip = createSimulatedRead(documents.PACE, {
    profile: { refusesExtendedLength: true },
  });
  await Promise.all([shortPhone.readChip(), shortChip.readChip()]);
  expect(shortChip.commands).toHaveLength(shortPhone.commands.length + 1);
});

test('a read without the portrait takes one command for each file', async () => {
  const read = createSimulatedRead(documents.PACE, { needsPortrait: false });
  await read.readChip();
  expect(countInstruction(read.commands, instructions.readBinary)).toBe(4);
});

describe('choice of files', () => {
  const additionalDetails = { fullName: 'RUIZ<<ANA', fullBirthDate: '19900314' };
  const fullNameLines = buildMrzLines('TD1', { name: 'FERNANDEZ<DE<CORDOBA<<MARIA<JOSEFA' });

  async function listReadNumbers(document, options) {
    const { dataGroups } = await createSimulatedRead(document, {
      needsPortrait: false,
      ...options,
    }).readChip();
    return [...dataGroups.keys()].sort((left, right) => left - right);
  }

  test('DG2 is read only when the portrait is needed', async () => {
    expect(await listReadNumbers(documents.BAC)).toEqual([1]);
    expect(await listReadNumbers(documents.BAC, { needsPortrait: true })).toEqual([1, 2]);
  });

  test('fingerprints, irises and other listed files are not read', async () => {
    const dataGroups = { 3: encodeTlv(0x63), 4: encodeTlv(0x76), 7: encodeTlv(0x67) };
    expect(await listReadNumbers(buildDocument({ dataGroups, additionalDetails }))).toEqual([1]);
  });

  test.each([
    ['a full name field', fullNameLines],
    ['a year that fits a child or a centenarian', buildMrzLines('TD1', { birthDate: '240314' })],
    [
      'a document that never expires',
      buildMrzLines('TD1', { birthDate: '250314', expiryDate: '990101' }),
    ],
  ])('DG11 is read for %s', async (_, mrzLines) => {
    expect(await listReadNumbers(buildDocument({ mrzLines, additionalDetails }))).toEqual([1, 11]);
  });

  test('DG11 is not requested unless the security object lists it', async () => {
    const profile = interceptCommands(accessesFile(11), () =>
      Promise.reject(new Error('DG11 was requested')),
    );
    expect(await listReadNumbers(buildDocument({ mrzLines: fullNameLines }), { profile })).toEqual([
      1,
    ]);
  });

  test('a listed DG11 that the chip refuses does not fail the read', async () => {
    const profile = { ...refuseCommands(accessesFile(11), 0x6a82), endsSessionOnError: true };
    const document = buildDocument({ mrzLines: fullNameLines, additionalDetails });
    expect(await listReadNumbers(document, { profile })).toEqual([1]);
  });

  test('a DG1 that does not parse is returned for passive authentication to judge', async () => {
    const document = replaceDataGroup(
      buildDocument({ additionalDetails }),
      1,
      encodeTlv(0x61, Uint8Array.of(0xff)),
    );
    expect(await listReadNumbers(document)).toEqual([1]);
  });
});

describe('bad replies', () => {
  const document = documents.PACE;

  async function runFailingRead(contents, options) {
    const read = createSimulatedRead(contents, options);
    const { failure } = await read.runAttempt();
    return { failure, commandCount: read.commands.length };
  }

  test.each([
    ['a portrait over 256 KB', 2, [0x75, 0x83, 0x04, 0x00, 0x00]],
    ['another file over 64 KB', 1, [0x61, 0x83, 0x01, 0x00, 0x00]],
    ['a file of 4 GB', 2, [0x75, 0x84, 0xff, 0xff, 0xff, 0xff]],
  ])('%s is refused at its header', async (_, number, header) => {
    const result = await runFailingRead(
      replaceDataGroup(document, number, Uint8Array.from(header)),
    );
    expect(result.failure).toBe('file_too_large');
    expect(result.commandCount).toBeLessThan(12);
  });

  test.each([
    ['ends before its declared length', document.dataGroups.get(2).subarray(0, 500)],
    ['ends inside its header', Uint8Array.of(0x75, 0x82)],
    ['has an indefinite length', Uint8Array.of(0x75, 0x80, 0, 0)],
  ])('a file that %s is malformed', async (_, file) => {
    expect((await runFailingRead(replaceDataGroup(document, 2, file))).failure).toBe(
      'malformed_data',
    );
  });

  test('a security object nested a thousand levels deep is malformed', async () => {
    const sod = encodeTlv(
      0x77,
      Uint8Array.from({ length: 4000 }, (_, index) => (index < 2000 ? [0x30, 0x80][index % 2] : 0)),
    );
    expect((await runFailingRead({ ...document, sod })).failure).toBe('malformed_data');
  });

  test('a chip that sends one byte at a time is refused at once', async () => {
    const profile = interceptCommands(
      ({ ins, isProtected }) => ins === instructions.readBinary && isProtected,
      (command, respond) => respond({ ...command, le: 1 }),
    );
    expect(await runFailingRead(document, { profile })).toEqual({
      failure: 'malformed_data',
      commandCount: 9,
    });
  });

  test('a portrait that the chip withholds makes the document unsupported', async () => {
    const profile = refuseCommands(accessesFile(2), 0x6982);
    expect((await runFailingRead(document, { profile })).failure).toBe('unsupported_document');
  });

  test('a chip that ends every session is given up on', async () => {
    const profile = { ...refuseCommands(accessesFile(1), 0x6988), endsSessionOnError: true };
    expect((await runFailingRead(document, { profile })).failure).toBe('secure_channel_error');
  });

  test('a chip that answers every read with no data is given up on', async () => {
    const profile = interceptCommands(
      ({ ins, isProtected }) => ins === instructions.readBinary && isProtected,
      () => respondWithData(),
    );
    expect((await runFailingRead(document, { profile })).failure).toBe('unsupported_document');
  });
});
