import { addSampleRows } from '../../../dev/specimens/sampleValidations';
import { createTestLog } from '../../../test/support/createTestLog';
import { createValidationsStore, PAGE_LENGTH } from './validationsStore';

function flushPromises() {
  return new Promise(setImmediate);
}

async function createLoadedStore(rowCount) {
  const log = createTestLog();
  await addSampleRows(log.validationLog, rowCount);
  const { getState } = createValidationsStore(log);
  await getState().loadFirstPage();
  return { ...log, getState, getRows: () => getState().list.entries.map((e) => e.validation) };
}

test('two requests for the next page add it once', async () => {
  const { getState, getRows } = await createLoadedStore(100);
  await Promise.all([getState().loadNextPage(), getState().loadNextPage()]);
  expect(new Set(getRows().map((row) => row.id)).size).toBe(2 * PAGE_LENGTH);
  expect(getRows()).toHaveLength(2 * PAGE_LENGTH);
});

test('a request for the next page does not mix rows into a new filter', async () => {
  const { getState, getRows } = await createLoadedStore(100);
  getState().setFilter({ type: 'cover' });
  await getState().loadNextPage();
  await flushPromises();
  expect(new Set(getRows().map((row) => row.type))).toEqual(new Set(['cover']));
});

test('a new row appears first', async () => {
  const { validationLog, getRows } = await createLoadedStore(3);
  const row = await validationLog.addValidation({ type: 'read', status: 'completed' });
  await flushPromises();
  expect(getRows()[0]).toEqual(row);
});

test('an update and a deletion keep the loaded pages', async () => {
  const { validationLog, getState, getRows } = await createLoadedStore(100);
  await getState().loadNextPage();
  await validationLog.updateValidation(getRows()[40].id, { status: 'pending' });
  await validationLog.deleteValidation(getRows()[50].id);
  expect(getRows()).toHaveLength(2 * PAGE_LENGTH - 1);
  expect(getRows()[40].status).toBe('pending');
});

test('clearing the log also clears the filter', async () => {
  const { validationLog, getState } = await createLoadedStore(3);
  getState().setFilter({ type: 'verify', searchText: 'A' });
  await validationLog.clearLog();
  await flushPromises();
  expect(getState().list).toMatchObject({ entries: [], filter: { searchText: '' } });
});
