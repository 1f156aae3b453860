import { hex } from '@scure/base';

import { encodeCommand } from './apdu';

const header = { cla: 0, ins: 0xb0, p1: 1, p2: 2 };

test.each([
  [0, undefined, ''],
  [0, 256, '00'],
  [0, 257, '000101'],
  [0, 65_536, '000000'],
  [1, undefined, '01aa'],
  [255, 8, `ff${'aa'.repeat(255)}08`],
  [1, 257, '000001aa0101'],
  [256, 256, `000100${'aa'.repeat(256)}0100`],
])('%d data bytes with Le %s follow ISO 7816-4', (dataLength, le, expectedBody) => {
  const data = new Uint8Array(dataLength).fill(0xaa);
  expect(hex.encode(encodeCommand({ ...header, data, le }))).toBe(`00b00102${expectedBody}`);
});
