import type { Clock } from '../../ports/clock';
import type { RandomBytes } from '../../ports/random';
import type { KeyValueStore, SecureStorage } from '../../ports/secureStorage';
import { openEncryptedStore, replaceEncryptedStore } from '../storage/encryptedStore';
import { StorageError } from '../storage/storageError';
import { generateLocator } from './locator';
import { CorruptIndexError } from './locatorIndex';
import { readPage } from './readPage';
import { generateUuid } from './uuid';
import {
  VALIDATION_SCHEMA_VERSION,
  validationSchema,
  type Validation,
  type ValidationDraft,
} from './validation';
import type { LogChange, ValidationLog } from './validationLog';
import {
  getIdIndexName,
  getRequestIndexName,
  hasCurrentIndexes,
  PENDING_INDEX_NAME,
  readEntry,
  readIndexedRows,
  rebuildIndexes,
  removeRow,
  writeRow,
} from './validationTable';

interface LogDependencies {
  secureStorage: SecureStorage;
  clock: Clock;
  randomBytes: RandomBytes;
}

const MAX_LOCATOR_ATTEMPT_COUNT = 16;

function generateUnusedLocator(store: KeyValueStore, randomBytes: RandomBytes): string {
  for (let attempt = 0; attempt < MAX_LOCATOR_ATTEMPT_COUNT; attempt += 1) {
    const locator = generateLocator(randomBytes);
    if (!readEntry(store, locator)) return locator;
  }
  throw new Error(`randomBytes gave a used locator ${MAX_LOCATOR_ATTEMPT_COUNT} times in a row`);
}

function findRow(store: KeyValueStore, id: string): Validation | undefined {
  return readIndexedRows(store, getIdIndexName(id))[0];
}

export function createValidationLog(dependencies: LogDependencies): ValidationLog {
  const { secureStorage, clock, randomBytes } = dependencies;
  const listeners = new Set<(change: LogChange) => void>();
  let storePromise: Promise<KeyValueStore> | undefined;

  /** Concurrent callers share one attempt, and the next call after a failure tries again. */
  function trackOpening(opening: Promise<KeyValueStore>): Promise<KeyValueStore> {
    storePromise = opening;
    opening.catch(() => {
      if (storePromise === opening) storePromise = undefined;
    });
    return opening;
  }

  function openStore(): Promise<KeyValueStore> {
    return storePromise ?? trackOpening(openEncryptedStore(secureStorage, randomBytes));
  }

  async function runWithStore<Result>(operate: (store: KeyValueStore) => Result): Promise<Result> {
    const store = await openStore();
    if (!hasCurrentIndexes(store)) rebuildIndexes(store);
    try {
      return operate(store);
    } catch (error) {
      if (!(error instanceof CorruptIndexError)) throw error;
      rebuildIndexes(store);
      return operate(store);
    }
  }

  function emitChange(change: LogChange): void {
    for (const listener of [...listeners]) listener(change);
  }

  function saveRow(store: KeyValueStore, fields: Validation, previousRow?: Validation): Validation {
    // Parsing drops unknown fields, so a caller cannot store more than the schema names.
    const validation = validationSchema.parse(fields);
    writeRow(store, validation, previousRow);
    emitChange({ kind: 'saved', validation });
    return validation;
  }

  function addRow(store: KeyValueStore, draft: ValidationDraft): Validation {
    return saveRow(store, {
      ...draft,
      schemaVersion: VALIDATION_SCHEMA_VERSION,
      id: generateUuid(randomBytes),
      locator: generateUnusedLocator(store, randomBytes),
      createdAt: clock.getNow().toISOString(),
    });
  }

  return {
    addValidation: (draft) => runWithStore((store) => addRow(store, draft)),
    updateValidation: (id, changes) =>
      runWithStore((store) => {
        const row = findRow(store, id);
        return row && saveRow(store, { ...row, ...changes }, row);
      }),
    getValidation: (id) => runWithStore((store) => findRow(store, id)),
    findByRequest: (callbackHost, requestId) =>
      runWithStore((store) => readIndexedRows(store, getRequestIndexName(callbackHost, requestId))),
    listPending: () =>
      runWithStore((store) =>
        readIndexedRows(store, PENDING_INDEX_NAME).filter((row) => row.status === 'pending'),
      ),
    listPage: (query) => runWithStore((store) => readPage(store, query)),
    async deleteValidation(id) {
      await runWithStore((store) => {
        const validation = findRow(store, id);
        if (!validation) return;
        removeRow(store, { kind: 'readable', locator: validation.locator, validation });
      });
      emitChange({ kind: 'deleted', id });
      await runWithStore((store) => store.eraseRemovedValues());
    },
    deleteUnreadableEntry: (locator) =>
      runWithStore((store) => {
        const entry = readEntry(store, locator);
        if (entry && entry.kind !== 'readable') removeRow(store, entry);
        store.eraseRemovedValues();
      }),
    async clearLog() {
      const store = await trackOpening(
        openStore().catch((error: unknown) => {
          if (!(error instanceof StorageError)) throw error;
          return replaceEncryptedStore(secureStorage, randomBytes);
        }),
      );
      store.removeAllValues();
      emitChange({ kind: 'cleared' });
      store.eraseRemovedValues();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
