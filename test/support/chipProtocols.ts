import { createSimulatedRead } from '../../dev/chip-simulator/createSimulatedRead';
import { replaceDataGroup } from '../../dev/specimens/buildDocument';
import { createTestTrustStore } from '../../dev/specimens/testAuthority';
import { encodeTlv } from '../../src/emrtd/tlv/encodeTlv';
import { inspectDocument } from '../../src/services/document/inspectDocument';

const paceArcs = { 'DH-GM': 1, 'ECDH-GM': 2, 'DH-IM': 3, 'ECDH-IM': 4, 'ECDH-CAM': 6 };
const cipherArcs = { '3DES': 1, 'AES-128': 2, 'AES-192': 3, 'AES-256': 4 };

export const CIPHER_NAMES = Object.keys(cipherArcs);

/** A PACEInfo for `buildDocument`; brainpoolP256r1 by default. */
export function createPaceInfo(protocol = 'ECDH-GM', cipher = 'AES-128', parameterId = 13) {
  return { oid: `0.4.0.127.0.7.2.2.4.${paceArcs[protocol]}.${cipherArcs[cipher]}`, parameterId };
}

export function getChipAuthenticationOid(keyAgreement: 'DH' | 'ECDH', cipher: string) {
  return `0.4.0.127.0.7.2.2.3.${keyAgreement === 'DH' ? 1 : 2}.${cipherArcs[cipher]}`;
}

export function countInstruction(commands: Uint8Array[], instruction: number) {
  return commands.filter((command) => command[1] === instruction).length;
}

/** Asserts that `chipRead` holds the security object, DG1 and DG2 of `document`. */
export function expectSameFiles(chipRead, document) {
  const listFiles = ({ sod, dataGroups }) =>
    [sod, dataGroups.get(1), dataGroups.get(2)].map((file) => Buffer.from(file).toString('hex'));
  expect(listFiles(chipRead)).toEqual(listFiles(document));
}

/** Replaces DG2 with a file whose period is prime, so that a chunk at a wrong offset shows. */
export function withPortraitFile(document, valueLength: number) {
  const value = Uint8Array.from({ length: valueLength }, (_, index) => index % 251);
  return replaceDataGroup(document, 2, encodeTlv(0x75, value));
}

export async function getFailure(document, options) {
  return (await createSimulatedRead(document, options).runAttempt()).failure;
}

/** Reads and inspects `document`; returns the clone check's method and verdict. */
export async function judgeClone(document, options) {
  const chipRead = await createSimulatedRead(document, {
    needsPortrait: false,
    ...options,
  }).readChip();
  const { chipAuthenticity } = await inspectDocument(chipRead, createTestTrustStore());
  return `${chipRead.cloneCheck.method} ${chipAuthenticity}`;
}
