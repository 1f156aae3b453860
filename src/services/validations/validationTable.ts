import { sha256 } from '@noble/hashes/sha2.js';
import { hex, utf8 } from '@scure/base';

import type { KeyValueStore } from '../../ports/secureStorage';
import { appendToIndex, INDEX_KEY_PREFIX, iterateIndex, removeFromIndex } from './locatorIndex';
import { parseLogEntry, type LogEntry } from './logEntry';
import {
  VALIDATION_SCHEMA_VERSION,
  validationTypes,
  type Validation,
  type ValidationType,
} from './validation';

/**
 * The stored layout: one `row/<locator>` value per row, and indexes derived from the rows.
 * A row is indexed before it is written and unindexed after it is removed, so an interrupted
 * change leaves only locators without a row, which readers skip.
 */
const ROW_KEY_PREFIX = 'row/';
/** Holds the schema version that built the indexes, so an upgrade or downgrade rebuilds them. */
const INDEX_VERSION_KEY = 'indexVersion';
export const PENDING_INDEX_NAME = 'pending';

export function getTypeIndexName(type?: ValidationType): string {
  return `type/${type ?? 'all'}`;
}

export function getIdIndexName(id: string): string {
  return `id/${id}`;
}

/** Hashed, so that the host is not left in a key when an unreadable row is deleted. */
export function getRequestIndexName(callbackHost: string, requestId: string): string {
  const digest = sha256(utf8.decode(JSON.stringify([callbackHost, requestId])));
  return `request/${hex.encode(digest.subarray(0, 16))}`;
}

function listIndexNames({ id, type, status, callbackHost, requestId }: Validation): string[] {
  const names = [getTypeIndexName(), getTypeIndexName(type), getIdIndexName(id)];
  if (status === 'pending') names.push(PENDING_INDEX_NAME);
  if (callbackHost !== undefined && requestId !== undefined) {
    names.push(getRequestIndexName(callbackHost, requestId));
  }
  return names;
}

export function readEntry(store: KeyValueStore, locator: string): LogEntry | undefined {
  const storedValue = store.getValue(ROW_KEY_PREFIX + locator);
  return storedValue === undefined ? undefined : parseLogEntry(locator, storedValue);
}

/** The readable rows of an index, newest first. A retried update may have indexed a row twice. */
export function readIndexedRows(store: KeyValueStore, indexName: string): Validation[] {
  return [...new Set(iterateIndex(store, indexName))].flatMap((locator) => {
    const entry = readEntry(store, locator);
    return entry?.kind === 'readable' ? [entry.validation] : [];
  });
}

export function writeRow(store: KeyValueStore, row: Validation, previousRow?: Validation): void {
  const names = listIndexNames(row);
  const previousNames = previousRow ? listIndexNames(previousRow) : [];
  for (const name of names) {
    if (!previousNames.includes(name)) appendToIndex(store, name, row.locator);
  }
  store.setValue(ROW_KEY_PREFIX + row.locator, JSON.stringify(row));
  for (const name of previousNames) {
    if (!names.includes(name)) removeFromIndex(store, name, row.locator);
  }
}

export function removeRow(store: KeyValueStore, entry: LogEntry): void {
  const names =
    entry.kind === 'readable'
      ? listIndexNames(entry.validation)
      : [undefined, ...validationTypes].map(getTypeIndexName);
  store.removeValue(ROW_KEY_PREFIX + entry.locator);
  for (const name of names) removeFromIndex(store, name, entry.locator);
}

function listRowLocators(store: KeyValueStore): string[] {
  const rowKeys = store.listKeys().filter((key) => key.startsWith(ROW_KEY_PREFIX));
  return rowKeys.map((key) => key.slice(ROW_KEY_PREFIX.length));
}

function getCreationTime(entry: LogEntry): number {
  return entry.kind === 'readable' ? Date.parse(entry.validation.createdAt) : 0;
}

export function rebuildIndexes(store: KeyValueStore): void {
  store.removeValue(INDEX_VERSION_KEY);
  const entries = listRowLocators(store)
    .flatMap((locator) => readEntry(store, locator) ?? [])
    .sort((first, second) => getCreationTime(first) - getCreationTime(second));
  for (const key of store.listKeys()) {
    if (key.startsWith(INDEX_KEY_PREFIX)) store.removeValue(key);
  }
  for (const entry of entries) {
    const names =
      entry.kind === 'readable' ? listIndexNames(entry.validation) : [getTypeIndexName()];
    for (const name of names) appendToIndex(store, name, entry.locator);
  }
  store.setValue(INDEX_VERSION_KEY, String(VALIDATION_SCHEMA_VERSION));
}

/** False for a new store, an interrupted rebuild, another version's indexes or a lost main index. */
export function hasCurrentIndexes(store: KeyValueStore): boolean {
  if (store.getValue(INDEX_VERSION_KEY) !== String(VALIDATION_SCHEMA_VERSION)) return false;
  const hasMainIndex = store.getValue(INDEX_KEY_PREFIX + getTypeIndexName()) !== undefined;
  return hasMainIndex || listRowLocators(store).length === 0;
}
