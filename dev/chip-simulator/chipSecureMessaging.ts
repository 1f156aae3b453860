import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { addPadding } from '../../src/crypto/padding';
import { CLA_SECURE_MESSAGING, type ResponseApdu } from '../../src/emrtd/iso7816/apdu';
import { statusWords } from '../../src/emrtd/iso7816/statusWords';
import {
  computeSessionMac,
  decryptCryptogram,
  encodeCryptogram,
  secureMessagingTags,
  type SecureSession,
} from '../../src/emrtd/secure-messaging/secureSession';
import { encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { findTlv, readTlvList } from '../../src/emrtd/tlv/readTlv';
import { decodeLe, StatusError } from './apduCodec';
import type { ReceivedCommand } from './chipProfile';

export function unprotectCommand(
  session: SecureSession | undefined,
  command: ReceivedCommand,
): ReceivedCommand {
  if (!session) throw new StatusError(statusWords.secureMessagingIncorrect);
  session.sendSequenceCounter++;
  const { cla, ins, p1, p2 } = command;
  const dataObjects = readTlvList(command.data);
  const mac = dataObjects.pop();
  if (mac?.tag !== secureMessagingTags.mac)
    throw new StatusError(statusWords.secureMessagingMissing);

  const header = addPadding(Uint8Array.of(cla, ins, p1, p2), session.suite.blockSize);
  const expectedMac = computeSessionMac(
    session,
    header,
    ...dataObjects.map(({ encoded }) => encoded),
  );
  const data = equalBytes(mac.value, expectedMac) && decryptCryptogram(session, dataObjects);
  if (!data) throw new StatusError(statusWords.secureMessagingIncorrect);

  const leObject = findTlv(dataObjects, secureMessagingTags.le);
  const le = leObject && decodeLe(leObject.value);
  return { ...command, cla: cla & ~CLA_SECURE_MESSAGING, data, le, isProtected: true };
}

export function protectResponse(
  session: SecureSession,
  instruction: number,
  { data, status }: ResponseApdu,
): ResponseApdu {
  session.sendSequenceCounter++;
  const dataObjects = [
    ...(data.length > 0 ? [encodeCryptogram(session, instruction, data)] : []),
    encodeTlv(secureMessagingTags.status, Uint8Array.of(status >> 8, status)),
  ];
  const mac = encodeTlv(secureMessagingTags.mac, computeSessionMac(session, ...dataObjects));
  return { data: concatBytes(...dataObjects, mac), status };
}
