import { createBankCard } from '../../../dev/chip-simulator/createSimulatedChip';
import { createSimulatedRead } from '../../../dev/chip-simulator/createSimulatedRead';
import { hasInstruction, interceptCommands } from '../../../dev/chip-simulator/deviations';
import { buildDocument } from '../../../dev/specimens/buildDocument';
import { createPaceInfo, getChipAuthenticationOid } from '../../../test/support/chipProtocols';

const paceOptions = {
  paceInfos: [createPaceInfo('ECDH-GM', 'AES-128', 8)],
  chipAuthentication: { domain: 'P-192', oid: getChipAuthenticationOid('ECDH', 'AES-128') },
};
const paceDocument = buildDocument(paceOptions);
const bacDocument = buildDocument({ activeAuthentication: { kind: 'rsa', bitCount: 1024 } });

describe('the NFC session', () => {
  test('is closed without a message after a read', async () => {
    const onClose = jest.fn();
    await createSimulatedRead(bacDocument, { nfc: { onClose } }).runAttempt({
      getSheetFailureMessage: String,
    });
    expect(onClose.mock.calls).toEqual([[undefined]]);
  });

  test("is closed with the failure's message", async () => {
    const onClose = jest.fn();
    const read = createSimulatedRead(bacDocument, { nfc: { onClose, getTag: createBankCard } });
    await read.runAttempt({ getSheetFailureMessage: (failure) => `Text of ${failure}` });
    expect(onClose.mock.calls).toEqual([['Text of not_a_document']]);
  });

  test('does not open while NFC is switched off', async () => {
    const read = createSimulatedRead(bacDocument, { nfc: { getAvailability: () => 'disabled' } });
    expect((await read.runAttempt()).failure).toBe('nfc_disabled');
  });

  test.each([
    ['pace', true],
    ['standard', false],
  ])(
    'finds a chip that needs %s polling only in such an attempt',
    async (requiredPolling, usesPacePolling) => {
      const read = createSimulatedRead(bacDocument, {
        profile: { requiredPolling },
        nfc: { pollingTimeoutMs: 0 },
      });
      expect((await read.runAttempt({ usesPacePolling: !usesPacePolling })).failure).toBe('no_tag');
      expect((await read.runAttempt({ usesPacePolling })).status).toBe('read');
    },
  );

  test('waits for a chip that computes for seven seconds in each PACE step', async () => {
    jest.useFakeTimers();
    const profile = interceptCommands(
      hasInstruction('generalAuthenticate'),
      async (command, respond) => {
        await new Promise((resolve) => setTimeout(resolve, 7000));
        return respond(command);
      },
    );
    const outcome = createSimulatedRead(paceDocument, { profile }).runAttempt();
    await jest.runAllTimersAsync();
    jest.useRealTimers();
    expect((await outcome).status).toBe('read');
  });
});

describe('cancelling', () => {
  test('while polling ends the attempt', async () => {
    const controller = new AbortController();
    const outcome = createSimulatedRead(bacDocument, {
      nfc: { getTag: () => undefined },
    }).runAttempt({ signal: controller.signal });
    controller.abort();
    expect((await outcome).failure).toBe('cancelled');
  });

  test('at any command sends no further one and closes the session', async () => {
    const uninterrupted = createSimulatedRead(paceDocument);
    await uninterrupted.readChip();
    for (const cancelledIndex of uninterrupted.commands.keys()) {
      const controller = new AbortController();
      const onClose = jest.fn();
      let commandCount = 0;
      const onExchange = () => commandCount++ === cancelledIndex && controller.abort();
      const read = createSimulatedRead(paceDocument, { nfc: { onExchange, onClose } });
      const { failure } = await read.runAttempt({ signal: controller.signal });
      expect([failure, commandCount, onClose.mock.calls.length]).toEqual([
        'cancelled',
        cancelledIndex + 1,
        1,
      ]);
    }
  });

  test('does not wait for a chip that never answers', async () => {
    const controller = new AbortController();
    const profile = { intercept: () => new Promise(() => controller.abort()) };
    const { failure } = await createSimulatedRead(bacDocument, { profile }).runAttempt({
      signal: controller.signal,
    });
    expect(failure).toBe('cancelled');
  });
});
