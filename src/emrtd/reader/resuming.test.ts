import fc from 'fast-check';

import { createSeededRandom } from '../../../dev/chip-simulator/createSeededRandom';
import {
  createBankCard,
  createSimulatedChip,
} from '../../../dev/chip-simulator/createSimulatedChip';
import { getTagLossAtFraction } from '../../../dev/chip-simulator/createSimulatedNfc';
import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import { deviations, interceptCommands } from '../../../dev/chip-simulator/deviations';
import { buildDocument } from '../../../dev/specimens/buildDocument';
import { buildMrzLines } from '../../../dev/specimens/buildMrzLines';
import {
  countInstruction,
  createPaceInfo,
  expectSameFiles,
  getChipAuthenticationOid,
  withPortraitFile,
} from '../../../test/support/chipProtocols';
import { NfcError } from '../../ports/nfc';
import { instructions } from '../iso7816/apdu';

const paceOptions = {
  paceInfos: [createPaceInfo('ECDH-GM', 'AES-128', 8)],
  chipAuthentication: { domain: 'P-192', oid: getChipAuthenticationOid('ECDH', 'AES-128') },
};
const paceDocument = buildDocument(paceOptions);
const bacDocument = buildDocument({ activeAuthentication: { kind: 'rsa', bitCount: 1024 } });
const SHORT_PHONE = { maxTransceiveLength: 261 };
const activeAuthChallenge = new Uint8Array(8);

function createInterruptedRead(document, losses, nfc = {}) {
  const remainingLosses = [...losses];
  return createSimulatedRead(document, {
    activeAuthChallenge,
    nfc: { takeTagLoss: () => remainingLosses.shift(), ...nfc },
  });
}

async function readUntilDone(read) {
  let outcome = await read.runAttempt();
  while (outcome.failure === 'tag_lost') outcome = await read.runAttempt();
  return outcome;
}

describe('resuming', () => {
  describe.each([
    ['BAC', bacDocument],
    ['PACE', paceDocument],
  ])('over %s', (_, document) => {
    test('tag loss at each command gives the same final bytes', async () => {
      const uninterrupted = createInterruptedRead(document, []);
      const expected = await uninterrupted.readChip();
      for (const commandIndex of uninterrupted.commands.keys()) {
        const read = createInterruptedRead(document, [{ commandIndex }]);
        expect((await read.runAttempt()).failure).toBe('tag_lost');
        expect(await read.readChip()).toEqual(expected);
      }
    });

    test('repeated tag loss at any commands gives the same final bytes', async () => {
      await fc.assert(
        fc.asyncProperty(
          fc.array(fc.record({ commandIndex: fc.nat(30) }), { maxLength: 4 }),
          fc.boolean(),
          async (losses, isShort) => {
            const { chipRead } = await readUntilDone(
              createInterruptedRead(document, losses, isShort ? SHORT_PHONE : {}),
            );
            expectSameFiles(chipRead, document);
          },
        ),
        { seed: 9303, numRuns: 15 },
      );
    });
  });

  test('continues at the byte offset, repeating only EF.CardAccess and the start of EF.SOD', async () => {
    const uninterrupted = createInterruptedRead(paceDocument, [], SHORT_PHONE);
    const read = createInterruptedRead(
      paceDocument,
      [getTagLossAtFraction(paceDocument, 0.6, true)],
      SHORT_PHONE,
    );
    await Promise.all([uninterrupted.readChip(), readUntilDone(read)]);
    expect(countInstruction(read.commands, instructions.readBinary)).toBe(
      countInstruction(uninterrupted.commands, instructions.readBinary) + 2,
    );
  });

  test('selects the master file again on a chip that ignores the empty SELECT MF', async () => {
    const read = createSimulatedRead(paceDocument, {
      profile: { ...deviations.ignoresEmptyMasterFileSelection(), refusesBac: true },
      nfc: { takeTagLoss: () => ({ responseByteCount: 3000 }) },
    });
    expectSameFiles((await readUntilDone(read)).chipRead, paceDocument);
  });

  test('runs PACE again on a chip that cannot leave the application', async () => {
    const copy = { ...paceDocument, chipAuthenticationPrivateKey: undefined };
    const profile = { ...deviations.refusesMasterFileSelection(0x6a86), refusesBac: true };
    const { cloneCheck } = await createSimulatedRead(copy, { profile }).readChip();
    expect(cloneCheck.method).toBe('incomplete');
  });

  test('finishes a file past 32 KB when every session is cut short, as on iOS', async () => {
    const document = withPortraitFile(paceDocument, 45_000);
    const read = createSimulatedRead(document, {
      nfc: { takeTagLoss: () => ({ responseByteCount: 12_000 }) },
    });
    expectSameFiles((await readUntilDone(read)).chipRead, document);
  });

  test('uses short reads after two extended ones in a row have lost the link', async () => {
    const profile = interceptCommands(
      ({ isExtended }) => isExtended,
      () => Promise.reject(new NfcError('tag_lost')),
    );
    const read = createSimulatedRead(paceDocument, { profile });
    await read.runAttempt();
    await read.runAttempt();
    expectSameFiles(await read.readChip(), paceDocument);
  });

  describe('with another tag', () => {
    const sameKeyDocument = buildDocument({
      ...paceOptions,
      mrzLines: buildMrzLines('TD3', { name: 'RUIZ<<EVA' }),
    });
    const otherKeyDocument = buildDocument({
      ...paceOptions,
      mrzLines: buildMrzLines('TD3', { documentNumber: 'X1' }),
    });

    async function interruptAndSwap(...nextTags) {
      const tags = [toTag(paceDocument), ...nextTags];
      const read = createInterruptedRead(paceDocument, [{ commandIndex: 11 }], {
        getTag: () => tags.shift(),
      });
      await read.runAttempt();
      return read;
    }

    function toTag(document) {
      return createSimulatedChip(document, createSeededRandom(3));
    }

    test.each([
      ['the same key', sameKeyDocument],
      ['another key', otherKeyDocument],
      ['another protocol and key', { ...otherKeyDocument, cardAccess: undefined }],
    ])('a document with %s is a different document', async (_, document) => {
      const read = await interruptAndSwap(toTag(document));
      expect((await read.runAttempt()).failure).toBe('different_document');
    });

    test('no bytes of the first document remain afterwards', async () => {
      const read = await interruptAndSwap(toTag(sameKeyDocument), toTag(sameKeyDocument));
      await read.runAttempt();
      expectSameFiles(await read.readChip(), sameKeyDocument);
    });

    test('a bank card does not discard the partial read', async () => {
      const read = await interruptAndSwap(createBankCard(), toTag(paceDocument));
      expect((await read.runAttempt()).failure).toBe('not_a_document');
      read.progress.length = 0;
      await read.readChip();
      expect(read.progress[0].fraction).toBeGreaterThan(0);
    });
  });
});

describe('progress', () => {
  test('goes through the stages in order', async () => {
    const read = createSimulatedRead(paceDocument);
    await read.readChip();
    expect([...new Set(read.progress.map(({ stage }) => stage))]).toEqual([
      'connecting',
      'authenticating',
      'reading',
    ]);
  });

  test('never decreases across a resume, and reaches 1 only at the end', async () => {
    const read = createInterruptedRead(paceDocument, [{ commandIndex: 20 }], SHORT_PHONE);
    await readUntilDone(read);
    const fractions = read.progress.map(({ fraction }) => fraction);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.indexOf(1)).toBe(fractions.length - 1);
  });

  test('follows the bytes', async () => {
    const read = createInterruptedRead(
      paceDocument,
      [getTagLossAtFraction(paceDocument, 0.7, true)],
      SHORT_PHONE,
    );
    await read.runAttempt();
    expect(Math.abs(read.progress.at(-1).fraction - 0.6)).toBeLessThan(0.1);
  });

  test('updates the sheet only when its text changes', async () => {
    const messages = [];
    await createSimulatedRead(paceDocument, {
      nfc: { onSheetMessage: (message) => messages.push(message) },
    }).readChip();
    expect(messages).toEqual(['connecting', 'authenticating', 'reading']);
  });
});
