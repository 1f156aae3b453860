import { concatBytes } from '@noble/hashes/utils.js';

import { ChipError } from './chipError';
import { formatStatus, isWrongKeyStatus, statusWords } from './statusWords';

const MAX_SHORT_LC = 255;
export const MAX_SHORT_LE = 256;
export const MAX_EXTENDED_LE = 65_536;

export const CLA_CHAINING = 0x10;
export const CLA_SECURE_MESSAGING = 0x0c;

export const instructions = {
  manageSecurityEnvironment: 0x22,
  externalAuthenticate: 0x82,
  getChallenge: 0x84,
  generalAuthenticate: 0x86,
  internalAuthenticate: 0x88,
  select: 0xa4,
  readBinary: 0xb0,
  readBinaryOdd: 0xb1,
  getResponse: 0xc0,
} as const;

export interface CommandApdu {
  cla: number;
  ins: number;
  p1: number;
  p2: number;
  data?: Uint8Array;
  /** The most response bytes expected, 1 to 65,536. */
  le?: number;
}

export interface ResponseApdu {
  data: Uint8Array;
  status: number;
}

export interface Channel {
  transmit(command: CommandApdu): Promise<ResponseApdu>;
}

export function needsExtendedLength({ data, le = 0 }: CommandApdu): boolean {
  return (data?.length ?? 0) > MAX_SHORT_LC || le > MAX_SHORT_LE;
}

/** One byte, or two if `isExtended`. The largest Le of each form wraps to zero. */
export function encodeLength(length: number, isExtended: boolean): Uint8Array {
  return isExtended ? Uint8Array.of(length >> 8, length) : Uint8Array.of(length);
}

/** ISO 7816-4 §5.1; the extended form is used only when a length needs it. */
export function encodeCommand(command: CommandApdu): Uint8Array {
  const { cla, ins, p1, p2, data, le } = command;
  const isExtended = needsExtendedLength(command);
  const parts: Uint8Array[] = [Uint8Array.of(cla, ins, p1, p2)];
  if (isExtended) parts.push(Uint8Array.of(0));
  if (data?.length) parts.push(encodeLength(data.length, isExtended), data);
  if (le !== undefined) parts.push(encodeLength(le, isExtended));
  return concatBytes(...parts);
}

export function decodeResponse(bytes: Uint8Array): ResponseApdu {
  if (bytes.length < 2) {
    throw new ChipError('malformed_data', `Response of ${bytes.length} bytes has no status word`);
  }
  const [sw1, sw2] = bytes.subarray(-2);
  return { data: bytes.subarray(0, -2), status: (sw1 << 8) | sw2 };
}

/** Returns the response data, or throws `unsupported_document` unless the status is 9000. */
export function requireSuccess(response: ResponseApdu, commandName: string): Uint8Array {
  if (response.status !== statusWords.success) {
    throw new ChipError(
      'unsupported_document',
      `${commandName} returned status ${formatStatus(response.status)}`,
    );
  }
  return response.data;
}

/** `requireSuccess` for the step that proves the key, where a refusal can mean `wrong_key`. */
export function requireKeyAccepted(response: ResponseApdu, commandName: string): Uint8Array {
  if (isWrongKeyStatus(response.status)) {
    throw new ChipError(
      'wrong_key',
      `${commandName} returned status ${formatStatus(response.status)}`,
    );
  }
  return requireSuccess(response, commandName);
}
