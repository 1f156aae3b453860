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
