import type { KeyValueStore } from '../../ports/secureStorage';
import { normaliseLocator } from './locator';
import { iterateIndex } from './locatorIndex';
import type { LogEntry } from './logEntry';
import type { LogPage, PageQuery } from './validationLog';
import { getTypeIndexName, readEntry } from './validationTable';

/** Searches the index alone, and parses only the rows that it returns. */
export function readPage(store: KeyValueStore, query: PageQuery): LogPage {
  const fragment = normaliseLocator(query.searchText ?? '');
  const entries: LogEntry[] = [];
  let isPastCursor = query.afterLocator === undefined;
  for (const locator of iterateIndex(store, getTypeIndexName(query.type))) {
    if (!isPastCursor) {
      isPastCursor = locator === query.afterLocator;
      continue;
    }
    const entry = locator.includes(fragment) ? readEntry(store, locator) : undefined;
    if (!entry) continue;
    if (entries.length === query.limit) return { entries, hasMore: true };
    entries.push(entry);
  }
  return { entries, hasMore: false };
}
