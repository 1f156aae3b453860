import assert from 'node:assert/strict';

import { bytesToNumberBE, equalBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { hex } from '@scure/base';
import { z } from 'zod';

import { decodeCommand, encodeResponse } from '../../dev/chip-simulator/apduCodec';
import { cipherSuites, type CipherSuite } from '../../src/crypto/cipherSuites';
import type { ChipKey } from '../../src/emrtd/chipRead';
import type { Channel } from '../../src/emrtd/iso7816/apdu';
import { createPlainChannel } from '../../src/emrtd/iso7816/plainChannel';
import type { SecureSession } from '../../src/emrtd/secure-messaging/secureSession';
import type { RandomBytes } from '../../src/ports/random';
import { hexBytesSchema } from '../support/hexBytesSchema';
import { assertMatches } from './assertMatches';

export const mrzKeySchema = z
  .object({ documentNumber: z.string(), birthDate: z.string(), expiryDate: z.string() })
  .transform((fields) => ({ kind: 'mrz' as const, ...fields }));

export const chipKeySchema: z.ZodType<ChipKey> = z.union([
  mrzKeySchema,
  z.object({ can: z.string() }).transform(({ can }) => ({ kind: 'can' as const, can })),
]);

export const cipherSchema = z
  .enum(['3DES', 'AES-128', 'AES-192', 'AES-256'])
  .transform((name) => cipherSuites[name]);

export const sessionSchema = z
  .object({
    cipher: cipherSchema,
    ksEnc: hexBytesSchema,
    ksMac: hexBytesSchema,
    ssc: hexBytesSchema,
  })
  .transform(({ cipher, ksEnc, ksMac, ssc }): SecureSession => ({
    suite: cipher,
    encryptionKey: ksEnc,
    macKey: ksMac,
    sendSequenceCounter: bytesToNumberBE(ssc),
  }));

export const exchangesSchema = z
  .array(
    z.object({
      command: hexBytesSchema,
      alternativeCommand: hexBytesSchema.optional(),
      response: hexBytesSchema,
      plainCommand: hexBytesSchema.optional(),
      plainResponse: hexBytesSchema.optional(),
    }),
  )
  .min(1);

export interface Replay {
  /** Answers with the recorded responses, and throws if a command differs from the recording. */
  channel: Channel;
  /** Sends the plain commands that the protocol under test has left, and returns their data. */
  finish(channel: Channel): Promise<Uint8Array[]>;
}

export function createReplay(exchanges: z.output<typeof exchangesSchema>): Replay {
  let index = 0;
  return {
    channel: createPlainChannel({
      async transceive(actual) {
        assert(index < exchanges.length, `Unrecorded command ${hex.encode(actual)}`);
        const { command, alternativeCommand, response } = exchanges[index];
        if (!alternativeCommand || !equalBytes(actual, alternativeCommand)) {
          assertMatches(actual, hex.encode(command), `exchanges.${index}.command`);
        }
        index++;
        return response;
      },
    }),
    async finish(channel) {
      const responseData: Uint8Array[] = [];
      while (index < exchanges.length) {
        const path = `exchanges.${index}`;
        const { plainCommand, plainResponse } = exchanges[index];
        assert(plainCommand && plainResponse, `${path} was not sent and has no plain form`);
        const response = await channel.transmit(decodeCommand(plainCommand));
        assertMatches(encodeResponse(response), hex.encode(plainResponse), `${path}.plainResponse`);
        responseData.push(response.data);
      }
      return responseData;
    },
  };
}

/** Returns `values` in order, whatever length is requested. */
export function createRecordedRandom(...values: (Uint8Array | undefined)[]): RandomBytes {
  const remainingValues = values.filter((value) => value !== undefined);
  return () => {
    const value = remainingValues.shift();
    assert(value, 'The reader needs more random values than terminalRandom has');
    return value;
  };
}

/** The vectors print 3DES keys with odd parity, which the cipher ignores. */
export function formatKey(suite: CipherSuite, key: Uint8Array): Uint8Array {
  if (suite.name !== '3DES') return key;
  return key.map((byte) => {
    const oneBitCount = (byte >> 1).toString(2).replaceAll('0', '').length;
    return (byte & 0xfe) | (1 - (oneBitCount % 2));
  });
}

export function encodeSessionCounter({ suite, sendSequenceCounter }: SecureSession): Uint8Array {
  return numberToBytesBE(sendSequenceCounter, suite.blockSize);
}

export function describeSessionKeys({ suite, encryptionKey, macKey }: SecureSession): object {
  return { ksEnc: formatKey(suite, encryptionKey), ksMac: formatKey(suite, macKey) };
}
