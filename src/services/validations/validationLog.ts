import type { Unsubscribe } from '../../ports/subscription';
import type { Validation, ValidationDraft } from './validation';

export type LogChange =
  { kind: 'saved'; validation: Validation } | { kind: 'deleted'; id: string } | { kind: 'cleared' };

/** Every method opens the storage on first use, and rejects when it cannot be read or written. */
export interface ValidationLog {
  addValidation(draft: ValidationDraft): Promise<Validation>;
  /** Resolves to `undefined`, and writes nothing, when the row was deleted. */
  updateValidation(id: string, changes: Partial<ValidationDraft>): Promise<Validation | undefined>;
  getValidation(id: string): Promise<Validation | undefined>;
  /** The rows of one request, newest first. */
  findByRequest(callbackHost: string, requestId: string): Promise<Validation[]>;
  listPending(): Promise<Validation[]>;
  deleteValidation(id: string): Promise<void>;
  subscribe(listener: (change: LogChange) => void): Unsubscribe;
}
