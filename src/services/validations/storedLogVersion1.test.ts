// The fixture is what schema version 1 left on disk. Never regenerate it: migrate instead.
import fixture from '../../../test/fixtures/storedLogVersion1.json';
import { createTestLog } from '../../../test/support/createTestLog';
import { createMemoryDisk } from '../../../test/support/memoryDisk';
import { readAppLockSetting } from '../settings/appLockSetting';
import { parseLogEntry } from './logEntry';

const expectedRows = fixture.expectedRows.map(({ schemaVersion, ...fields }) => fields);

function openFixture() {
  return createTestLog({ disk: createMemoryDisk(fixture.disk) });
}

test('every version 1 row is listed with all its fields', async () => {
  const { entries } = await openFixture().validationLog.listPage({ limit: 100 });
  expect(entries.map((entry) => entry.validation)).toMatchObject(expectedRows);
});

test('a version 1 row is found by id, by request and as pending', async () => {
  const { validationLog } = openFixture();
  const [row] = expectedRows;
  expect(await validationLog.getValidation(row.id)).toMatchObject(row);
  expect(await validationLog.findByRequest('bodega.example', 'r-7')).toMatchObject([row]);
  expect(await validationLog.listPending()).toMatchObject([row]);
});

test('a new row joins the version 1 rows', async () => {
  const { validationLog } = openFixture();
  await validationLog.addValidation({ type: 'cover', status: 'completed' });
  expect((await validationLog.listPage({ type: 'cover', limit: 100 })).entries).toHaveLength(2);
});

// These enumerations are shared with code outside the log, where a rename looks harmless.
test.each(
  Object.entries({
    status: ['pending', 'completed', 'refused', 'failed', 'expired'],
    deliveryPhase: ['queued', 'sending'],
    failureReason: [
      'tampered',
      'face_mismatch',
      'rejected',
      'redirected',
      'unreachable',
      'not_sent',
      'delivery_unknown',
    ],
    documentKind: ['national_id', 'passport', 'other'],
    passiveAuth: ['genuine', 'unknown_issuer', 'tampered'],
    chipAuthenticity: ['passed', 'not_supported', 'incomplete', 'failed'],
    evidenceSent: [['sod', 'dg1', 'dg15', 'active_auth_signature']],
    exportFormat: ['jpeg', 'pdf'],
  }),
)('every version 1 value of %s is readable', (fieldName, values) => {
  const [row] = fixture.expectedRows;
  const entries = values.map((value) =>
    parseLogEntry(row.locator, JSON.stringify({ ...row, [fieldName]: value })),
  );
  expect(entries.map((entry) => entry.validation?.[fieldName])).toEqual(values);
});

test('the version 1 app lock setting is kept', () => {
  expect(readAppLockSetting(openFixture().secureStorage)).toBe(true);
});
