import { createTestLog, dumpDisk } from '../../../test/support/createTestLog';
import { createMemoryDisk } from '../../../test/support/memoryDisk';

const verifyDraft = {
  type: 'verify',
  status: 'refused',
  callbackHost: 'mirador.example',
  requestId: 'r-1',
};
/** Fills the head of an index, so that the next row also writes a chunk. */
const OLDER_ROW_COUNT = 63;

async function createStoredLog() {
  let time = 0;
  const { validationLog, disk } = createTestLog({ clock: { getNow: () => new Date(++time) } });
  for (let index = 0; index < OLDER_ROW_COUNT; index += 1) {
    await validationLog.addValidation({ type: 'cover', status: 'completed' });
  }
  const row = await validationLog.addValidation(verifyDraft);
  return { values: dumpDisk(disk), row };
}

function openLog(values) {
  return createTestLog({ disk: createMemoryDisk(values) }).validationLog;
}

/** The disk's content after each single write of `change`: every state that a crash can leave. */
async function listCrashStates(values, change) {
  const disk = createMemoryDisk(values);
  const states = [];
  for (const methodName of ['setItem', 'removeItem']) {
    const write = disk[methodName];
    disk[methodName] = (...parameters) => {
      write(...parameters);
      states.push(dumpDisk(disk));
    };
  }
  await change(createTestLog({ disk }).validationLog);
  return states;
}

function listStoredRows(values) {
  return Object.entries(values)
    .filter(([key]) => key.includes('/row/'))
    .map(([, value]) => JSON.parse(value))
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

async function expectIndexesToMatchRows(log, rows) {
  const { entries } = await log.listPage({ limit: 100 });
  expect(entries.map((entry) => entry.validation)).toEqual(rows);
  expect(await log.getValidation(rows[0].id)).toEqual(rows[0]);
  expect(await log.listPending()).toEqual(rows.filter((row) => row.status === 'pending'));
  expect(await log.findByRequest('mirador.example', 'r-1')).toEqual(
    rows.filter((row) => row.requestId === 'r-1'),
  );
}

function markPending(log, row) {
  return log.updateValidation(row.id, { status: 'pending' });
}

test.each([
  ['an addition', (log) => log.addValidation({ ...verifyDraft, status: 'pending' })],
  ['an update', markPending],
  ['a deletion', (log, row) => log.deleteValidation(row.id)],
])('a crash after any write of %s leaves every stored row listed once', async (_, change) => {
  const { values, row } = await createStoredLog();
  const states = await listCrashStates(values, (log) => change(log, row));
  expect(states.length).toBeGreaterThan(1);
  for (const state of states) await expectIndexesToMatchRows(openLog(state), listStoredRows(state));
});

test('an update that is repeated after a crash lists its row once', async () => {
  const { values, row } = await createStoredLog();
  for (const state of await listCrashStates(values, (log) => markPending(log, row))) {
    const log = openLog(state);
    await markPending(log, row);
    expect(await log.listPending()).toHaveLength(1);
  }
});

test('a lost main index is rebuilt', async () => {
  const { values } = await createStoredLog();
  const entries = Object.entries(values).filter(([key]) => !key.endsWith('/index/type/all'));
  await expectIndexesToMatchRows(openLog(Object.fromEntries(entries)), listStoredRows(values));
});

test('the indexes of another schema version are rebuilt', async () => {
  const { values } = await createStoredLog();
  const entries = Object.entries(values).map(([key, value]) => {
    if (key.endsWith('/indexVersion')) return [key, '2'];
    return [key.replace('/index/id/', '/index/uuid/'), value];
  });
  await expectIndexesToMatchRows(openLog(Object.fromEntries(entries)), listStoredRows(values));
});
