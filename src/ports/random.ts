/** Returns `length` bytes from a cryptographically secure generator. */
export type RandomBytes = (length: number) => Uint8Array;
