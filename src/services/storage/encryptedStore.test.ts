import { eraseKeystore } from '../../../dev/stand-ins/secureStorageStandIn';
import { createTestLog, dumpDisk, editStoredValue } from '../../../test/support/createTestLog';
import { createMemoryDisk } from '../../../test/support/memoryDisk';

const draft = { type: 'cover', status: 'completed' };
const KEY_NAME = 'keystore/log-key';

async function createDiskWithRow() {
  const { validationLog, disk } = createTestLog();
  return { disk, row: await validationLog.addValidation(draft) };
}

test('the first use creates a 32-character key', async () => {
  const { disk } = await createDiskWithRow();
  expect(disk.getItem(KEY_NAME)).toMatch(/^[\w+/]{32}$/);
});

test('concurrent first uses share one key', async () => {
  const { validationLog, disk } = createTestLog();
  await Promise.all([validationLog.addValidation(draft), validationLog.addValidation(draft)]);
  const { entries } = await createTestLog({ disk }).validationLog.listPage({ limit: 10 });
  expect(entries).toHaveLength(2);
});

test('a keystore error writes nothing, and the next attempt opens the log', async () => {
  const { disk, row } = await createDiskWithRow();
  const contentBefore = dumpDisk(disk);
  const { validationLog, scenario } = createTestLog({ disk });
  scenario.setState({ isKeystoreFailing: true });
  await expect(validationLog.addValidation(draft)).rejects.toMatchObject({
    failure: 'keystore_unavailable',
  });
  expect(dumpDisk(disk)).toEqual(contentBefore);
  scenario.setState({ isKeystoreFailing: false });
  expect(await validationLog.getValidation(row.id)).toEqual(row);
});

test.each([
  ['lost', eraseKeystore],
  ['wrong', (disk) => editStoredValue(disk, KEY_NAME, () => 'x'.repeat(32))],
])('a %s key neither creates a key nor touches the log', async (_, damage) => {
  const { disk } = await createDiskWithRow();
  damage(disk);
  const contentBefore = dumpDisk(disk);
  await expect(createTestLog({ disk }).validationLog.addValidation(draft)).rejects.toMatchObject({
    failure: 'key_lost',
  });
  expect(dumpDisk(disk)).toEqual(contentBefore);
});

test('clearing a log whose key is lost deletes the old store and starts a new one', async () => {
  const { disk, row } = await createDiskWithRow();
  eraseKeystore(disk);
  await createTestLog({ disk }).validationLog.clearLog();
  expect(JSON.stringify(dumpDisk(disk))).not.toContain(row.locator);
  await expect(createTestLog({ disk }).validationLog.addValidation(draft)).resolves.toBeDefined();
});

test('clearing keeps the old store when no new key can be written', async () => {
  const { disk } = await createDiskWithRow();
  const contentBefore = dumpDisk(disk);
  const { validationLog, scenario } = createTestLog({ disk });
  scenario.setState({ isKeystoreFailing: true });
  await expect(validationLog.clearLog()).rejects.toMatchObject({ failure: 'keystore_unavailable' });
  expect(dumpDisk(disk)).toEqual(contentBefore);
});

test('a key that the keystore did not persist is never used', async () => {
  const { validationLog, secureStorage } = createTestLog();
  secureStorage.keystore.writeSecret = async () => {};
  await expect(validationLog.addValidation(draft)).rejects.toMatchObject({
    failure: 'keystore_unavailable',
  });
});

test('a keychain item that survived a reinstall is replaced', async () => {
  const previousKey = (await createDiskWithRow()).disk.getItem(KEY_NAME);
  const { validationLog, disk } = createTestLog({
    disk: createMemoryDisk({ [KEY_NAME]: previousKey }),
  });
  expect(await validationLog.listPage({ limit: 10 })).toEqual({ entries: [], hasMore: false });
  expect(disk.getItem(KEY_NAME)).not.toBe(previousKey);
});

test('the log opens after the preferences file is lost', async () => {
  const { disk, row } = await createDiskWithRow();
  disk.removeItem('store/preferences/logStoreId');
  expect(await createTestLog({ disk }).validationLog.getValidation(row.id)).toEqual(row);
});
