import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../ports/services';
import { getLogFailure, type LogFailure } from '../../services/storage/storageError';
import type { LogEntry } from '../../services/validations/logEntry';
import type { ValidationType } from '../../services/validations/validation';
import type { LogChange } from '../../services/validations/validationLog';

export const PAGE_LENGTH = 30;

export interface LogFilter {
  type?: ValidationType;
  searchText: string;
}

export type LogList =
  | { status: 'loading' }
  | { status: 'failed'; failure: LogFailure }
  /** `filter` is the one that produced `entries`. */
  | { status: 'ready'; filter: LogFilter; entries: LogEntry[]; hasMore: boolean };

export interface ValidationsState {
  filter: LogFilter;
  list: LogList;
  setFilter(changes: Partial<LogFilter>): void;
  loadFirstPage(): Promise<void>;
  loadNextPage(): Promise<void>;
}

export type ValidationsStore = StoreApi<ValidationsState>;

const NO_FILTER: LogFilter = { type: undefined, searchText: '' };

/** True when the log has no rows at all, as opposed to none that match a filter. */
export function isLogEmpty(list: LogList): boolean {
  return (
    list.status === 'ready' &&
    list.entries.length === 0 &&
    list.filter.type === undefined &&
    list.filter.searchText === ''
  );
}

export function createValidationsStore({
  validationLog,
}: Pick<Services, 'validationLog'>): ValidationsStore {
  let latestLoadId = 0;

  async function loadPageAfter(previousEntries: LogEntry[]): Promise<void> {
    const loadId = ++latestLoadId;
    const { filter } = store.getState();
    const afterLocator = previousEntries.at(-1)?.locator;
    const list = await validationLog.listPage({ ...filter, afterLocator, limit: PAGE_LENGTH }).then(
      ({ entries, hasMore }): LogList => {
        return { status: 'ready', filter, entries: [...previousEntries, ...entries], hasMore };
      },
      (error: unknown): LogList => ({ status: 'failed', failure: getLogFailure(error) }),
    );
    if (loadId === latestLoadId) store.setState({ list });
  }

  const store = createStore<ValidationsState>((set, get) => ({
    filter: NO_FILTER,
    list: { status: 'loading' },
    setFilter(changes) {
      set({ filter: { ...get().filter, ...changes } });
      void loadPageAfter([]);
    },
    loadFirstPage: () => loadPageAfter([]),
    async loadNextPage() {
      const { list, filter } = get();
      const canLoad = list.status === 'ready' && list.hasMore && list.filter === filter;
      if (canLoad) await loadPageAfter(list.entries);
    },
  }));

  /** Keeps the loaded pages, and so the scroll position, when a listed row changes. */
  function applyChange(change: LogChange): void {
    const { list, setFilter, loadFirstPage } = store.getState();
    if (list.status === 'loading') return;
    if (change.kind === 'cleared') return setFilter(NO_FILTER);
    const id = change.kind === 'saved' ? change.validation.id : change.id;
    const isChanged = (entry: LogEntry): boolean =>
      entry.kind === 'readable' && entry.validation.id === id;
    if (list.status === 'failed' || !list.entries.some(isChanged)) return void loadFirstPage();

    const entries =
      change.kind === 'saved'
        ? list.entries.map((entry) =>
            isChanged(entry) ? { ...entry, validation: change.validation } : entry,
          )
        : list.entries.filter((entry) => !isChanged(entry));
    store.setState({ list: { ...list, entries } });
    if (entries.length === 0) void loadFirstPage();
  }

  validationLog.subscribe(applyChange);
  return store;
}
