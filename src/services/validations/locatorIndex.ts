import type { KeyValueStore } from '../../ports/secureStorage';

/**
 * An index is a named list of locators in insertion order. Its head holds the number of full
 * chunks and the newest locators (`2,7KQ4MX92HD,…`), so an append and a read of the newest
 * locators touch a constant number of values.
 */
export const INDEX_KEY_PREFIX = 'index/';
const CHUNK_LENGTH = 64;
const CHUNK_PATTERN = /^\d+(,[0-9A-Z]{10})*$/;

export class CorruptIndexError extends Error {
  constructor() {
    super('An index chunk is missing or malformed');
    this.name = 'CorruptIndexError';
  }
}

interface Chunk {
  key: string;
  /** The number of older chunks. */
  chunkIndex: number;
  locators: string[];
}

function parseChunk(key: string, value: string | undefined): Chunk {
  if (value === undefined || !CHUNK_PATTERN.test(value)) throw new CorruptIndexError();
  const [chunkIndex, ...locators] = value.split(',');
  return { key, chunkIndex: Number(chunkIndex), locators };
}

function readHead(store: KeyValueStore, indexName: string): Chunk {
  const key = INDEX_KEY_PREFIX + indexName;
  return parseChunk(key, store.getValue(key) ?? '0');
}

function writeChunk(store: KeyValueStore, { key, chunkIndex, locators }: Chunk): void {
  store.setValue(key, [chunkIndex, ...locators].join(','));
}

function* iterateChunks(store: KeyValueStore, indexName: string): Generator<Chunk> {
  const head = readHead(store, indexName);
  yield head;
  for (let chunkIndex = head.chunkIndex - 1; chunkIndex >= 0; chunkIndex -= 1) {
    const key = `${head.key}/${chunkIndex}`;
    yield parseChunk(key, store.getValue(key));
  }
}

/** Yields the newest locator first. */
export function* iterateIndex(store: KeyValueStore, indexName: string): Generator<string> {
  for (const { locators } of iterateChunks(store, indexName)) yield* locators.reverse();
}

export function appendToIndex(store: KeyValueStore, indexName: string, locator: string): void {
  const head = readHead(store, indexName);
  if (head.locators.length < CHUNK_LENGTH) {
    writeChunk(store, { ...head, locators: [...head.locators, locator] });
    return;
  }
  writeChunk(store, { ...head, key: `${head.key}/${head.chunkIndex}` });
  writeChunk(store, { key: head.key, chunkIndex: head.chunkIndex + 1, locators: [locator] });
}

export function removeFromIndex(store: KeyValueStore, indexName: string, locator: string): void {
  for (const chunk of iterateChunks(store, indexName)) {
    if (!chunk.locators.includes(locator)) continue;
    const locators = chunk.locators.filter((other) => other !== locator);
    const isEmptyIndex =
      chunk.key === INDEX_KEY_PREFIX + indexName && chunk.chunkIndex === 0 && locators.length === 0;
    if (isEmptyIndex) store.removeValue(chunk.key);
    else writeChunk(store, { ...chunk, locators });
    return;
  }
}
