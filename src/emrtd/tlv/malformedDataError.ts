/** Bytes that do not have the structure their format requires. The message holds no field values. */
export class MalformedDataError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'MalformedDataError';
  }
}

/** Returns the result of `parse`, or `undefined` if it throws a `MalformedDataError`. */
export function parseIfWellFormed<Result>(parse: () => Result): Result | undefined {
  try {
    return parse();
  } catch (error) {
    if (error instanceof MalformedDataError) return undefined;
    throw error;
  }
}
