import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { addPadding } from '../../crypto/padding';
import {
  CLA_SECURE_MESSAGING,
  decodeResponse,
  encodeLength,
  MAX_EXTENDED_LE,
  MAX_SHORT_LE,
  needsExtendedLength,
  type Channel,
  type CommandApdu,
  type ResponseApdu,
} from '../iso7816/apdu';
import { ChipError, SessionEndedError } from '../iso7816/chipError';
import { statusWords } from '../iso7816/statusWords';
import { encodeTlv } from '../tlv/encodeTlv';
import { parseIfWellFormed } from '../tlv/malformedDataError';
import { findTlv, readTlvList } from '../tlv/readTlv';
import {
  computeSessionMac,
  decryptCryptogram,
  encodeCryptogram,
  secureMessagingTags,
  type SecureSession,
} from './secureSession';

export class InvalidMacError extends ChipError {
  constructor() {
    super('secure_channel_error', 'Response MAC is missing or wrong');
    this.name = 'InvalidMacError';
  }
}

function protectCommand(session: SecureSession, command: CommandApdu): CommandApdu {
  const { ins, p1, p2, data, le } = command;
  const cla = command.cla | CLA_SECURE_MESSAGING;
  const dataObjects: Uint8Array[] = [];
  if (data?.length) dataObjects.push(encodeCryptogram(session, ins, data));
  if (le !== undefined) {
    dataObjects.push(encodeTlv(secureMessagingTags.le, encodeLength(le, le > MAX_SHORT_LE)));
  }
  const header = addPadding(Uint8Array.of(cla, ins, p1, p2), session.suite.blockSize);
  const mac = encodeTlv(
    secureMessagingTags.mac,
    computeSessionMac(session, header, ...dataObjects),
  );
  const protectedCommand = { cla, ins, p1, p2, data: concatBytes(...dataObjects, mac), le };
  return {
    ...protectedCommand,
    le: needsExtendedLength(protectedCommand) ? MAX_EXTENDED_LE : MAX_SHORT_LE,
  };
}

function unprotectResponse(session: SecureSession, response: ResponseApdu): ResponseApdu {
  const dataObjects = parseIfWellFormed(() => readTlvList(response.data)) ?? [];
  const mac = dataObjects.pop();
  const expectedMac = computeSessionMac(session, ...dataObjects.map(({ encoded }) => encoded));
  if (mac?.tag !== secureMessagingTags.mac || !equalBytes(mac.value, expectedMac)) {
    throw new InvalidMacError();
  }
  const data = decryptCryptogram(session, dataObjects);
  if (!data) throw new ChipError('secure_channel_error', 'Response cryptogram has invalid padding');
  const statusObject = findTlv(dataObjects, secureMessagingTags.status);
  return {
    data,
    status: statusObject ? decodeResponse(statusObject.value).status : response.status,
  };
}

/** Protects every command and verifies every response (Doc 9303-11 §9.8). */
export class SecureChannel implements Channel {
  /** False once the two counters may differ. Every later command throws `SessionEndedError`. */
  isOpen = true;

  constructor(
    private readonly plainChannel: Channel,
    /** Chip Authentication replaces it. */
    public session: SecureSession,
  ) {}

  /** An unprotected error status is returned, so that the caller can adapt, but ends the session. */
  async transmit(command: CommandApdu): Promise<ResponseApdu> {
    if (!this.isOpen) throw new SessionEndedError();
    this.isOpen = false;

    this.session.sendSequenceCounter++;
    const response = await this.plainChannel.transmit(protectCommand(this.session, command));
    if (response.data.length === 0 && response.status !== statusWords.success) return response;

    this.session.sendSequenceCounter++;
    const plainResponse = unprotectResponse(this.session, response);
    this.isOpen = true;
    return plainResponse;
  }
}
