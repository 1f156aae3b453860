import { NativeModules } from 'react-native';

import { createNfc } from './nfc';

// The library's own JavaScript runs, over the callbacks of its Java module.
jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  NativeModules: { NfcManager: {} },
}));

const native = NativeModules.NfcManager;
let pendingRequest;
let isReaderModeOn;

function replyWith(...result) {
  return jest.fn((...parameters) => setTimeout(() => parameters.at(-1)(...result), 1));
}

function replyAfter(action) {
  return jest.fn((...parameters) => {
    const result = action();
    setTimeout(() => parameters.at(-1)(null, result), 1);
  });
}

async function settle(promise, durationMs = 50) {
  const result = promise.catch((error) => error);
  await jest.advanceTimersByTimeAsync(durationMs);
  return result;
}

function startConnecting(nfc = createNfc(), signal = new AbortController().signal) {
  return nfc.connect({ signal, sheetMessage: '', usesPacePolling: false });
}

function connect(nfc) {
  native.requestTechnology = replyWith(null, 'IsoDep');
  return settle(startConnecting(nfc));
}

beforeEach(() => {
  jest.useFakeTimers();
  pendingRequest = undefined;
  isReaderModeOn = false;
  Object.assign(native, {
    isEnabled: replyWith(null, true),
    isSupported: replyWith(null, true),
    goToNfcSetting: replyWith(null, true),
    hasTagEventRegistration: replyAfter(() => isReaderModeOn),
    registerTagEvent: replyAfter(() => void (isReaderModeOn = true)),
    unregisterTagEvent: replyAfter(() => void (isReaderModeOn = false)),
    requestTechnology: jest.fn((technologies, options, callback) => (pendingRequest = callback)),
    cancelTechnologyRequest: replyAfter(() => {
      pendingRequest?.('cancelled');
      pendingRequest = undefined;
    }),
    setTimeout: replyWith(),
    getMaxTransceiveLength: replyWith(null, 261),
  });
});

afterEach(() => jest.advanceTimersByTimeAsync(2000));

test.each([
  [true, true, 'ready'],
  [false, true, 'disabled'],
  [false, false, 'unsupported'],
])('enabled %s and supported %s is %s', async (isEnabled, isSupported, expected) => {
  native.isEnabled = replyWith(null, isEnabled);
  native.isSupported = replyWith(null, isSupported);
  expect(await settle(createNfc().getAvailability())).toBe(expected);
});

test('the NFC settings open', async () => {
  await settle(createNfc().openSettings());
  expect(native.goToNfcSetting).toHaveBeenCalled();
});

test('polling uses reader mode for types A and B without the NDEF check', async () => {
  await connect();
  expect(native.registerTagEvent.mock.calls[0][0]).toMatchObject({
    isReaderModeEnabled: true,
    readerModeFlags: 0x83,
  });
});

test('a command may take 10 s', async () => {
  await connect();
  expect(native.setTimeout).toHaveBeenCalledWith(10_000, expect.any(Function));
});

test("the connection reports the phone's APDU limit", async () => {
  expect((await connect()).maxTransceiveLength).toBe(261);
});

test('APDUs cross the bridge as plain arrays', async () => {
  native.transceive = replyWith(null, [0xff, 0x90, 0]);
  const response = await settle((await connect()).transceive(Uint8Array.of(0, 0xb0)));
  expect(native.transceive.mock.calls[0][0]).toEqual([0, 0xb0]);
  expect(response).toEqual(Uint8Array.of(0xff, 0x90, 0));
});

test('a failed exchange is a lost tag', async () => {
  native.transceive = replyWith('transceive fail');
  const error = await settle((await connect()).transceive(Uint8Array.of(0)));
  expect(error.failure).toBe('tag_lost');
});

test('connecting with NFC switched off fails without polling', async () => {
  native.isEnabled = replyWith(null, false);
  expect((await settle(startConnecting())).failure).toBe('nfc_disabled');
  expect(native.requestTechnology).not.toHaveBeenCalled();
});

test.each([
  [['android.nfc.tech.NfcA', 'android.nfc.tech.IsoDep'], 'tag_lost'],
  [['android.nfc.tech.NfcA', 'android.nfc.tech.MifareUltralight'], 'not_a_document'],
])('a failed connection to a tag with %j is %s', async (techTypes, expected) => {
  native.requestTechnology = replyWith(null, null);
  native.getTag = replyWith(null, { id: '08A1B2C3', techTypes });
  expect((await settle(startConnecting(), 1100)).failure).toBe(expected);
  expect(isReaderModeOn).toBe(false);
});

test('polling ends after a minute without a tag', async () => {
  expect((await settle(startConnecting(), 62_000)).failure).toBe('no_tag');
  expect(isReaderModeOn).toBe(false);
});

test.each([0, 1, 2, 3, 20])(
  'cancelling after %d ms leaves no request behind',
  async (elapsedMs) => {
    const controller = new AbortController();
    const result = startConnecting(createNfc(), controller.signal).catch((error) => error);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    controller.abort();
    expect((await settle(result, 1100)).failure).toBe('cancelled');
    expect({ pendingRequest, isReaderModeOn }).toEqual({
      pendingRequest: undefined,
      isReaderModeOn: false,
    });
  },
);

test('a connection right after closing stays in reader mode', async () => {
  const nfc = createNfc();
  await (await connect(nfc)).close();
  await settle(startConnecting(nfc), 2000);
  expect(isReaderModeOn).toBe(true);
});
