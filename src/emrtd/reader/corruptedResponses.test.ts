import fc from 'fast-check';

import { createSeededRandom } from '../../../dev/chip-simulator/createSeededRandom';
import { createSimulatedChip } from '../../../dev/chip-simulator/createSimulatedChip';
import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import { buildDocument } from '../../../dev/specimens/buildDocument';
import {
  countInstruction,
  createPaceInfo,
  expectSameFiles,
} from '../../../test/support/chipProtocols';
import { instructions } from '../iso7816/apdu';

const bacDocument = buildDocument();
const paceDocument = buildDocument({ paceInfos: [createPaceInfo('ECDH-GM', 'AES-128', 8)] });

/** A read whose responses pass through `alter` between the chip and the phone. */
function createAlteredRead(document, alter) {
  const transport = createSimulatedChip(document, createSeededRandom(0)).powerUp();
  let index = 0;
  const transceive = async (command) =>
    alter(await transport.transceive(command), command, index++);
  return createSimulatedRead(document, {
    nfc: { getTag: () => ({ powerUp: () => ({ transceive }) }) },
  });
}

function isProtectedRead([cla, ins]) {
  return cla === 0x0c && ins === instructions.readBinary;
}

test.each([
  [
    'a wrong MAC',
    (response) => response.map((byte, index) => (index === response.length - 3 ? ~byte : byte)),
  ],
  [
    'a changed cryptogram',
    (response) => response.map((byte, index) => (index === 10 ? ~byte : byte)),
  ],
  ['no MAC', (response) => Uint8Array.of(...response.subarray(0, -12), 0x90, 0)],
  ['a bare 9000', () => Uint8Array.of(0x90, 0)],
])('a protected response with %s is a secure channel error', async (_, alter) => {
  const read = createAlteredRead(bacDocument, (response, command) =>
    isProtectedRead(command) ? alter(response) : response,
  );
  expect((await read.runAttempt()).failure).toBe('secure_channel_error');
});

test('a replayed protected response is a secure channel error', async () => {
  let firstResponse;
  const read = createAlteredRead(bacDocument, (response, command) =>
    isProtectedRead(command) ? (firstResponse ??= response) : response,
  );
  expect((await read.runAttempt()).failure).toBe('secure_channel_error');
});

test('long responses that are cut off lead to short reads', async () => {
  const read = createAlteredRead(paceDocument, (response) =>
    response.length > 258 ? Uint8Array.of(...response.subarray(0, 256), 0x90, 0) : response,
  );
  expectSameFiles(await read.readChip(), paceDocument);
});

test('a response without a status word is malformed', async () => {
  const read = createAlteredRead(bacDocument, () => Uint8Array.of(0x90));
  expect((await read.runAttempt()).failure).toBe('malformed_data');
});

test('endless 61xx responses are cut off', async () => {
  const read = createAlteredRead(bacDocument, () => Uint8Array.of(1, 2, 3, 0x61, 0x10));
  expect((await read.runAttempt()).failure).toBe('malformed_data');
  expect(countInstruction(read.commands, instructions.getResponse)).toBe(80);
});

test.each([
  ['BAC', bacDocument],
  ['PACE', paceDocument],
])('any one corrupted %s response gives the right files or a failure', async (_, document) => {
  const corruption = fc.oneof(
    fc.uint8Array({ maxLength: 40 }).map((bytes) => () => bytes),
    fc.nat().map((length) => (response) => response.subarray(0, length % response.length)),
    fc.tuple(fc.nat(), fc.integer({ min: 1, max: 255 })).map(
      ([offset, mask]) =>
        (response) =>
          response.map((byte, index) => (index === offset % response.length ? byte ^ mask : byte)),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(12), corruption, async (responseIndex, corrupt) => {
      const read = createAlteredRead(document, (response, _, index) =>
        index === responseIndex ? corrupt(response) : response,
      );
      const outcome = await read.runAttempt();
      if (outcome.status === 'read') expectSameFiles(outcome.chipRead, document);
      expect(read.commands.length).toBeLessThan(150);
    }),
    { seed: 9303, numRuns: 40 },
  );
});
