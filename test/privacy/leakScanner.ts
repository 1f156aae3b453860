import { specimenHolder, specimenIdCard, specimenPassport } from '../../dev/specimens/identities';
import { getSpecimenDocument } from '../../dev/specimens/specimenDocuments';
import { EXPORT_DIRECTORY_URI } from '../../dev/stand-ins/temporaryFilesStandIn';
import { dumpDisk } from '../support/createTestLog';

const WINDOW_LENGTH = 24;
const WINDOW_STRIDE = 96;

/** The forms in which code usually stores bytes: raw, hexadecimal, base64 and a number array. */
function listEncodings(bytes: Uint8Array): string[] {
  const buffer = Buffer.from(bytes);
  const hex = buffer.toString('hex');
  // Base64 depends on the offset modulo 3, and its last group on the bytes that follow.
  const base64Forms = [0, 1, 2].map((offset) =>
    buffer.subarray(offset).toString('base64').slice(0, -4),
  );
  return [buffer.toString('latin1'), hex, hex.toUpperCase(), [...bytes].join(), ...base64Forms];
}

/** Short windows, so that a part of a file is found as well as the whole. */
function listWindows(bytes: Uint8Array): Uint8Array[] {
  const windowCount = Math.floor((bytes.length - WINDOW_LENGTH) / WINDOW_STRIDE) + 1;
  return Array.from({ length: windowCount }, (_, index) =>
    bytes.subarray(index * WINDOW_STRIDE, index * WINDOW_STRIDE + WINDOW_LENGTH),
  );
}

/** The tables before a JPEG's start-of-scan marker are standard, and occur in any JPEG. */
function skipJpegTables(file: Uint8Array): Uint8Array {
  const buffer = Buffer.from(file);
  const jpegOffset = buffer.indexOf('ffd8ff', 0, 'hex');
  return jpegOffset < 0 ? file : file.subarray(buffer.indexOf('ffda', jpegOffset, 'hex'));
}

const chipFiles = ['idCard', 'passport', 'alteredDg1']
  .map(getSpecimenDocument)
  .flatMap(({ sod, dataGroups }) => [
    sod,
    ...[...dataGroups].map(([number, file]) => (number === 2 ? skipJpegTables(file) : file)),
  ]);

const patternsByKind = {
  'birth date': [
    specimenHolder.birthDate,
    '1990-03-14',
    '14/03/1990',
    '14 03 1990',
    '14 March 1990',
  ],
  'document number': [
    specimenIdCard.documentNumber,
    specimenPassport.documentNumber,
    specimenHolder.personalNumber,
    specimenIdCard.can,
  ],
  'chip bytes': [...new Set(chipFiles.flatMap(listWindows).flatMap(listEncodings))],
  // Any JPEG, PNG or JPEG 2000: a portrait, a selfie or a source photo, in whatever size.
  image: ['\xff\xd8\xff', '\x89PNG', 'jP  \r\n', '/9j/4', '/9j/2', 'iVBORw0KGgo', 'ffd8ffe0'],
};

export function findLeaks(location: string, content: string | Uint8Array): string[] {
  const text = typeof content === 'string' ? content : Buffer.from(content).toString('latin1');
  return Object.entries(patternsByKind)
    .filter(([, patterns]) => patterns.some((pattern) => text.includes(pattern)))
    .map(([kind]) => `${kind} in ${location}`);
}

/** Scans every stored key and value and every file. The covered export may be an image. */
export function scanDisk({ host, log }): string[] {
  const valueLeaks = Object.entries(dumpDisk(host.disk)).flatMap(([key, value]) =>
    findLeaks(key, `${key}\n${value}`),
  );
  const fileLeaks = [...log.files].flatMap(([uri, bytes]) => [
    ...findLeaks(`the name ${uri}`, uri),
    ...findLeaks(uri, bytes),
  ]);
  return [...valueLeaks, ...fileLeaks].filter(
    (leak) => !leak.startsWith(`image in ${EXPORT_DIRECTORY_URI}`),
  );
}

function scanValue(location: string, value: unknown, visited: Set<unknown>): string[] {
  if (typeof value === 'string' || value instanceof Uint8Array) return findLeaks(location, value);
  if (typeof value !== 'object' || value === null || visited.has(value)) return [];
  visited.add(value);
  if ('readPixels' in value) return [`image in ${location}`];
  // Other Skia objects, such as a typeface, refer to the whole WebAssembly heap.
  if ('CanvasKit' in value || ArrayBuffer.isView(value)) return [];
  const entries = value instanceof Map ? [...value] : Object.entries(value);
  return entries.flatMap(([key, child]) => scanValue(`${location}.${key}`, child, visited));
}

/** Scans the state of every store, including any Skia image that it holds. */
export function scanMemory({ stores }): string[] {
  return Object.entries(stores).flatMap(([name, store]) =>
    scanValue(name, store.getState(), new Set()),
  );
}
