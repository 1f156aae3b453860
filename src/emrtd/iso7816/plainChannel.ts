import { concatBytes } from '@noble/hashes/utils.js';

import type { NfcTransport } from '../../ports/nfc';
import {
  decodeResponse,
  encodeCommand,
  instructions,
  MAX_SHORT_LE,
  type Channel,
  type CommandApdu,
  type ResponseApdu,
} from './apdu';
import { ChipError } from './chipError';
import { SW1_BYTES_REMAINING } from './statusWords';

/** Enough for the longest response that the reader requests, in chunks of 64 bytes. */
const MAX_GET_RESPONSE_COUNT = 80;

/** Sends APDUs unprotected, and joins a response that the chip splits with status 61xx. */
export function createPlainChannel(transport: NfcTransport): Channel {
  async function exchangeApdu(command: CommandApdu): Promise<ResponseApdu> {
    return decodeResponse(await transport.transceive(encodeCommand(command)));
  }

  return {
    async transmit(command) {
      let response = await exchangeApdu(command);
      const chunks = [response.data];
      while (response.status >> 8 === SW1_BYTES_REMAINING) {
        if (chunks.length > MAX_GET_RESPONSE_COUNT) {
          throw new ChipError(
            'malformed_data',
            `Response continues after ${MAX_GET_RESPONSE_COUNT} GET RESPONSE commands`,
          );
        }
        const le = response.status & 0xff || MAX_SHORT_LE;
        response = await exchangeApdu({ cla: 0, ins: instructions.getResponse, p1: 0, p2: 0, le });
        chunks.push(response.data);
      }
      return { data: concatBytes(...chunks), status: response.status };
    },
  };
}
