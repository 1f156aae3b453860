import { concatBytes } from '@noble/hashes/utils.js';

import { encodeTlv } from '../tlv/encodeTlv';
import {
  CLA_CHAINING,
  instructions,
  MAX_EXTENDED_LE,
  MAX_SHORT_LE,
  type Channel,
  type CommandApdu,
  type ResponseApdu,
} from './apdu';
import { statusWords } from './statusWords';
import { SHORT_CHUNK_LENGTH, type TransferSettings } from './transferSettings';

export const DYNAMIC_AUTHENTICATION_TAG = 0x7c;

/** P1-P2 of MANAGE SECURITY ENVIRONMENT. */
export const securityTemplates = { pace: 0xc1a4, chipAuthentication: 0x41a4, keyAgreement: 0x41a6 };

/** Data objects of MANAGE SECURITY ENVIRONMENT. */
export const securityTemplateTags = {
  protocol: 0x80,
  passwordType: 0x83,
  /** The domain parameters for PACE; the private key for Chip Authentication. */
  reference: 0x84,
  ephemeralPublicKey: 0x91,
} as const;

/**
 * Sends a command whose data may not fit a short APDU: with extended length where that is in use,
 * else as a chain. A refused extended command switches `settings` to chains for the next try.
 */
async function transmitLongCommand(
  channel: Channel,
  settings: TransferSettings,
  command: CommandApdu & { data: Uint8Array },
): Promise<ResponseApdu> {
  let { data } = command;
  if (data.length > SHORT_CHUNK_LENGTH && settings.usesExtendedLength) {
    const response = await channel.transmit({ ...command, le: command.le && MAX_EXTENDED_LE });
    settings.usesExtendedLength = response.status === statusWords.success;
    return response;
  }
  for (; data.length > SHORT_CHUNK_LENGTH; data = data.subarray(SHORT_CHUNK_LENGTH)) {
    const chunk = data.subarray(0, SHORT_CHUNK_LENGTH);
    const response = await channel.transmit({
      ...command,
      cla: CLA_CHAINING,
      data: chunk,
      le: undefined,
    });
    if (response.status !== statusWords.success) return response;
  }
  return channel.transmit({ ...command, data });
}

export function setSecurityEnvironment(
  channel: Channel,
  settings: TransferSettings,
  template: keyof typeof securityTemplates,
  dataObjects: Uint8Array[],
): Promise<ResponseApdu> {
  return transmitLongCommand(channel, settings, {
    cla: 0,
    ins: instructions.manageSecurityEnvironment,
    p1: securityTemplates[template] >> 8,
    p2: securityTemplates[template] & 0xff,
    data: concatBytes(...dataObjects),
  });
}

/** Le is short unless the command itself is extended: French ID cards refuse an extended one. */
export function sendGeneralAuthenticate(
  channel: Channel,
  settings: TransferSettings,
  { dataObjects, isLastStep }: { dataObjects: Uint8Array[]; isLastStep: boolean },
): Promise<ResponseApdu> {
  return transmitLongCommand(channel, settings, {
    cla: isLastStep ? 0 : CLA_CHAINING,
    ins: instructions.generalAuthenticate,
    p1: 0,
    p2: 0,
    data: encodeTlv(DYNAMIC_AUTHENTICATION_TAG, ...dataObjects),
    le: MAX_SHORT_LE,
  });
}
