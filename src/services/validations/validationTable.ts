import { sha256 } from '@noble/hashes/sha2.js';
import { hex, utf8 } from '@scure/base';

import type { KeyValueStore } from '../../ports/secureStorage';
import { appendToIndex, INDEX_KEY_PREFIX, iterateIndex, removeFromIndex } from './locatorIndex';
import { parseLogEntry, type LogEntry } from './logEntry';
import { validationTypes, type Validation, type ValidationType } from './validation';

/**
 * The stored layout: one `row/<locator>` value per row, and indexes derived from the rows.
 * A row is indexed before it is written and unindexed after it is removed, so an interrupted
 * change leaves only locators without a row, which readers skip.
 */
const ROW_KEY_PREFIX = 'row/';
const INDEXED_MARKER_KEY = 'indexed';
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

/** The readable rows of an index, newest first. */
export function readIndexedRows(store: KeyValueStore, indexName: string): Validation[] {
  return Array.from(iterateIndex(store, indexName)).flatMap((locator) => {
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

function getCreationTime(entry: LogEntry): number {
  return entry.kind === 'readable' ? Date.parse(entry.validation.createdAt) : 0;
}

export function rebuildIndexes(store: KeyValueStore): void {
  store.removeValue(INDEXED_MARKER_KEY);
  const keys = store.listKeys();
  const entries = keys
    .filter((key) => key.startsWith(ROW_KEY_PREFIX))
    .flatMap((key) => readEntry(store, key.slice(ROW_KEY_PREFIX.length)) ?? [])
    .sort((first, second) => getCreationTime(first) - getCreationTime(second));
  for (const key of keys) {
    if (key.startsWith(INDEX_KEY_PREFIX)) store.removeValue(key);
  }
  for (const entry of entries) {
    const names =
      entry.kind === 'readable' ? listIndexNames(entry.validation) : [getTypeIndexName()];
    for (const name of names) appendToIndex(store, name, entry.locator);
  }
  store.setValue(INDEXED_MARKER_KEY, 'true');
}

/** False for a new store, and for one whose indexes were lost or only partly rebuilt. */
export function hasIndexes(store: KeyValueStore): boolean {
  return store.getValue(INDEXED_MARKER_KEY) !== undefined;
}
