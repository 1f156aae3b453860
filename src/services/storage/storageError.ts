export type StorageFailure =
  /** The keystore could not be read or written; a later attempt may succeed. */
  | 'keystore_unavailable'
  /** The log exists, and the keystore no longer holds its key. */
  | 'key_lost';

export class StorageError extends Error {
  constructor(
    readonly failure: StorageFailure,
    options?: ErrorOptions,
  ) {
    super(`The encrypted store cannot be opened: ${failure}`, options);
    this.name = 'StorageError';
  }
}

/** `file_error` is any failure to read or write the store's file. */
export type LogFailure = StorageFailure | 'file_error';

export function getLogFailure(error: unknown): LogFailure {
  return error instanceof StorageError ? error.failure : 'file_error';
}
