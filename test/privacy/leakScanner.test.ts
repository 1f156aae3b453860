import { base64, hex } from '@scure/base';

import { getSpecimenDocument } from '../../dev/specimens/specimenDocuments';
import { createTestLog } from '../support/createTestLog';
import { scanDisk, scanMemory } from './leakScanner';

const { sod, dataGroups } = getSpecimenDocument('idCard');
const jpegHeader = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16);

function scanLog({ disk, files }) {
  return scanDisk({ host: { disk }, log: { files } });
}

test.each([
  ['birth date', 'as YYMMDD', '900314'],
  ['birth date', 'as an ISO date', '1990-03-14T00:00:00Z'],
  ['document number', 'in a sentence', 'Card ABC123456 was read'],
  ['chip bytes', 'as base64', base64.encode(sod)],
  ['chip bytes', 'as base64 from an odd offset', base64.encode(sod.subarray(500, 800))],
  ['chip bytes', 'as hexadecimal', hex.encode(dataGroups.get(1))],
  ['chip bytes', 'as a number array', JSON.stringify([...dataGroups.get(2)])],
  ['image', 'as a data URI', `data:image/jpeg;base64,${base64.encode(jpegHeader)}`],
])('the scanner finds a stored %s %s', async (kind, _, businessName) => {
  const log = createTestLog();
  await log.validationLog.addValidation({ type: 'verify', status: 'refused', businessName });
  expect(scanLog(log)).toContainEqual(expect.stringContaining(`${kind} in store/`));
});

test('the scanner finds a photo in the cache and a number in an export’s name', async () => {
  const log = createTestLog();
  log.files.set('file:///cache/Camera/1.jpg', jpegHeader);
  await log.temporaryFiles.writeExport('ABC123456.jpg', jpegHeader);
  expect(scanLog(log)).toEqual([
    'image in file:///cache/Camera/1.jpg',
    'document number in the name file:///cache/exports/ABC123456.jpg',
  ]);
});

test('the scanner finds chip data nested in a store', () => {
  const stores = { chip: { getState: () => ({ read: { files: new Map([[1, sod]]) } }) } };
  expect(scanMemory({ stores })).toEqual(['chip bytes in chip.read.files.1']);
});

test('the scanner does not walk the WebAssembly heap behind a Skia object', () => {
  const typeface = { CanvasKit: { HEAPU8: sod } };
  expect(scanMemory({ stores: { cover: { getState: () => ({ typeface }) } } })).toEqual([]);
});

test('the last 4 characters of the number are not a leak', async () => {
  const log = createTestLog();
  await log.validationLog.addValidation({
    type: 'read',
    status: 'completed',
    docNumberLast4: '3456',
  });
  expect(scanLog(log)).toEqual([]);
});
