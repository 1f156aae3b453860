import type { Unsubscribe } from '../../ports/subscription';
import type { LogEntry } from './logEntry';
import type { Validation, ValidationDraft, ValidationType } from './validation';

export type LogChange =
  { kind: 'saved'; validation: Validation } | { kind: 'deleted'; id: string } | { kind: 'cleared' };

export interface PageQuery {
  type?: ValidationType;
  /** Any part of a locator, as typed. */
  searchText?: string;
  /** The last locator of the previous page. */
  afterLocator?: string;
  limit: number;
}

export interface LogPage {
  /** Newest first. */
  entries: LogEntry[];
  hasMore: boolean;
}

/** Every method opens the storage on first use, and rejects when it cannot be read or written. */
export interface ValidationLog {
  addValidation(draft: ValidationDraft): Promise<Validation>;
  /** Resolves to `undefined`, and writes nothing, when the row was deleted. */
  updateValidation(id: string, changes: Partial<ValidationDraft>): Promise<Validation | undefined>;
  getValidation(id: string): Promise<Validation | undefined>;
  /** The rows of one request, newest first. */
  findByRequest(callbackHost: string, requestId: string): Promise<Validation[]>;
  listPending(): Promise<Validation[]>;
  listPage(query: PageQuery): Promise<LogPage>;
  deleteValidation(id: string): Promise<void>;
  deleteUnreadableEntry(locator: string): Promise<void>;
  /** Deletes every row. A store that cannot be opened is replaced, together with its key. */
  clearLog(): Promise<void>;
  subscribe(listener: (change: LogChange) => void): Unsubscribe;
}
