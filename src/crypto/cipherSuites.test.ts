import { createCipheriv } from 'node:crypto';

import { hex } from '@scure/base';
import fc from 'fast-check';

import { cipherSuites } from './cipherSuites';
import { addPadding, removePadding } from './padding';

test.each([
  ['3DES', 'des-ede-cbc'],
  ['AES-128', 'aes-128-cbc'],
  ['AES-192', 'aes-192-cbc'],
  ['AES-256', 'aes-256-cbc'],
])('%s agrees with OpenSSL, and decryption and unpadding restore the data', (name, opensslName) => {
  const suite = cipherSuites[name];
  const bytesOfLength = (length) => fc.uint8Array({ minLength: length, maxLength: length });
  fc.assert(
    fc.property(
      bytesOfLength(suite.keyLength),
      bytesOfLength(suite.blockSize),
      fc.uint8Array({ maxLength: 70, size: 'max' }),
      (key, iv, data) => {
        const padded = addPadding(data, suite.blockSize);
        const ciphertext = suite.encrypt(key, padded, iv);
        const expected = createCipheriv(opensslName, key, iv).setAutoPadding(false).update(padded);
        expect(hex.encode(ciphertext)).toBe(expected.toString('hex'));
        expect(removePadding(suite.decrypt(key, ciphertext, iv))).toEqual(data);
      },
    ),
    { seed: 9303, numRuns: 30 },
  );
});

test.each([[[]], [[0, 0]], [[0x80, 1]]])('%j has no padding to remove', (bytes) => {
  expect(removePadding(Uint8Array.from(bytes))).toBeUndefined();
});
