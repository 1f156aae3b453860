import { randomBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { addSampleRows } from '../../../dev/specimens/sampleValidations';
import { createTestLog, dumpDisk, editStoredValue } from '../../../test/support/createTestLog';
import { formatLocator } from './locator';

const coverDraft = { type: 'cover', status: 'completed' };
const verifyDraft = {
  type: 'verify',
  status: 'pending',
  deliveryPhase: 'queued',
  businessName: 'Hotel Mirador',
  callbackHost: 'mirador.example',
  requestId: 'r-1',
};

async function listLocators(validationLog, query = {}) {
  const { entries } = await validationLog.listPage({ limit: 1000, ...query });
  return entries.map((entry) => entry.locator);
}

describe('writing', () => {
  test('a row is read back after a restart', async () => {
    const { validationLog, disk } = createTestLog();
    const row = await validationLog.addValidation(verifyDraft);
    expect(row).toMatchObject({ schemaVersion: 1, createdAt: '2027-01-10T17:42:00.000Z' });
    expect(await createTestLog({ disk }).validationLog.getValidation(row.id)).toEqual(row);
  });

  test('a field outside the schema is not stored', async () => {
    const { validationLog, disk } = createTestLog();
    await validationLog.addValidation({ ...coverDraft, birthDate: '1990-03-15' });
    expect(JSON.stringify(dumpDisk(disk))).not.toContain('1990-03-15');
  });

  test('a locator in use is drawn again', async () => {
    const locatorBytes = [0, 0, 1];
    const { validationLog } = createTestLog({
      randomBytes: (length) =>
        length === 10 ? new Uint8Array(10).fill(locatorBytes.shift()) : randomBytes(length),
    });
    await validationLog.addValidation(coverDraft);
    await validationLog.addValidation(coverDraft);
    expect(await listLocators(validationLog)).toEqual(['3333333333', '2222222222']);
  });

  test('a failed write rejects, emits nothing and leaves the other rows', async () => {
    const { validationLog, scenario } = createTestLog();
    const { locator } = await validationLog.addValidation(coverDraft);
    const listener = jest.fn();
    validationLog.subscribe(listener);
    scenario.setState({ areWritesFailing: true });
    await expect(validationLog.addValidation(coverDraft)).rejects.toThrow('write failure');
    expect(listener).not.toHaveBeenCalled();
    expect(await listLocators(validationLog)).toEqual([locator]);
  });

  test('a row leaves the pending list when its status changes', async () => {
    const { validationLog } = createTestLog();
    const row = await validationLog.addValidation(verifyDraft);
    expect(await validationLog.listPending()).toEqual([row]);
    await validationLog.updateValidation(row.id, { status: 'completed', deliveryPhase: undefined });
    expect(await validationLog.listPending()).toEqual([]);
    expect(await validationLog.getValidation(row.id)).not.toHaveProperty('deliveryPhase');
  });

  test('an update does not bring a deleted row back', async () => {
    const { validationLog } = createTestLog();
    const { id } = await validationLog.addValidation(verifyDraft);
    await validationLog.deleteValidation(id);
    expect(await validationLog.updateValidation(id, { status: 'completed' })).toBeUndefined();
    expect(await listLocators(validationLog)).toEqual([]);
  });

  test('deleting a row leaves no key or value that refers to it', async () => {
    const { validationLog, disk } = createTestLog();
    await validationLog.addValidation(coverDraft);
    const contentBefore = dumpDisk(disk);
    await validationLog.deleteValidation((await validationLog.addValidation(verifyDraft)).id);
    expect(dumpDisk(disk)).toEqual(contentBefore);
  });

  test('listeners hear every change until they unsubscribe', async () => {
    const { validationLog } = createTestLog();
    const kinds = [];
    const unsubscribe = validationLog.subscribe((change) => kinds.push(change.kind));
    await validationLog.deleteValidation((await validationLog.addValidation(coverDraft)).id);
    await validationLog.clearLog();
    unsubscribe();
    await validationLog.addValidation(coverDraft);
    expect(kinds).toEqual(['saved', 'deleted', 'cleared']);
  });
});

describe('reading', () => {
  test('a request is found by host and id together, newest row first', async () => {
    const { validationLog } = createTestLog();
    const first = await validationLog.addValidation(verifyDraft);
    await validationLog.addValidation({ ...verifyDraft, callbackHost: 'other.example' });
    const second = await validationLog.addValidation(verifyDraft);
    expect(await validationLog.findByRequest('mirador.example', 'r-1')).toEqual([second, first]);
  });

  test('search takes any part of a locator, in any case, with or without the hyphen', async () => {
    const { validationLog } = createTestLog();
    const { locator } = await validationLog.addValidation(coverDraft);
    await addSampleRows(validationLog, 100);
    for (const searchText of [formatLocator(locator).toLowerCase(), locator.slice(2)]) {
      expect(await listLocators(validationLog, { searchText })).toEqual([locator]);
    }
  });

  test('pages list the rows of a type newest first after any additions and deletions', async () => {
    const typeArbitrary = fc.constantFrom('verify', 'read', 'cover');
    const rowsArbitrary = fc.array(fc.tuple(typeArbitrary, fc.boolean()), {
      maxLength: 300,
      size: 'max',
    });
    const filterArbitrary = fc.option(typeArbitrary, { nil: undefined, freq: 2 });
    await fc.assert(
      fc.asyncProperty(rowsArbitrary, filterArbitrary, async (rows, type) => {
        const { validationLog } = createTestLog();
        const expected = [];
        const deletedIds = [];
        for (const [rowType, isDeleted] of rows) {
          const row = await validationLog.addValidation({ type: rowType, status: 'completed' });
          if (isDeleted) deletedIds.push(row.id);
          else if (!type || type === rowType) expected.unshift(row.locator);
        }
        for (const id of deletedIds) await validationLog.deleteValidation(id);

        const actual = [];
        for (let hasMore = true; hasMore;) {
          const page = await validationLog.listPage({
            type,
            limit: 7,
            afterLocator: actual.at(-1),
          });
          actual.push(...page.entries.map((entry) => entry.locator));
          hasMore = page.hasMore;
        }
        expect(actual).toEqual(expected);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('damaged storage', () => {
  async function restartWithEditedRow(edit) {
    const { validationLog, disk } = createTestLog();
    await addSampleRows(validationLog, 3);
    const [, locator] = await listLocators(validationLog);
    editStoredValue(disk, `row/${locator}`, edit);
    return { ...createTestLog({ disk }), locator };
  }

  async function listKinds(validationLog) {
    return (await validationLog.listPage({ limit: 10 })).entries.map((entry) => entry.kind);
  }

  test.each([
    ['truncated', (value) => value.slice(0, 40)],
    ['null', () => 'null'],
    ['of an unknown type', (value) => value.replace('"verify"', '"other"')],
  ])('a row that is %s is reported and hides no other row', async (_, edit) => {
    const { validationLog } = await restartWithEditedRow(edit);
    expect(await listKinds(validationLog)).toEqual(['readable', 'corrupt', 'readable']);
  });

  test('a row of a newer version is kept unchanged', async () => {
    const newerRow = '{"schemaVersion":2,"future":true}';
    const { validationLog, disk } = await restartWithEditedRow(() => newerRow);
    await validationLog.addValidation(coverDraft);
    expect(await listKinds(validationLog)).toContain('newer_version');
    expect(Object.values(dumpDisk(disk))).toContain(newerRow);
  });

  test('an unreadable row can be deleted', async () => {
    const { validationLog, locator } = await restartWithEditedRow(() => '{');
    await validationLog.deleteUnreadableEntry(locator);
    expect(await listKinds(validationLog)).toEqual(['readable', 'readable']);
  });

  test.each(['index/type/all', 'index/type/all/0'])('a corrupt %s is rebuilt', async (key) => {
    let time = 0;
    const { validationLog, disk } = createTestLog({ clock: { getNow: () => new Date(++time) } });
    await addSampleRows(validationLog, 70);
    const expected = await listLocators(validationLog);
    editStoredValue(disk, key, () => '\u0000garbage');
    expect(await listLocators(createTestLog({ disk }).validationLog)).toEqual(expected);
  });
});
