/** Bytes that do not have the structure their format requires. The message holds no field values. */
export class MalformedDataError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'MalformedDataError';
  }
}
