const PADDING_MARKER = 0x80;

/** ISO 9797-1 padding method 2. */
export function addPadding(data: Uint8Array, blockSize: number): Uint8Array {
  const padded = new Uint8Array(data.length + blockSize - (data.length % blockSize));
  padded.set(data);
  padded[data.length] = PADDING_MARKER;
  return padded;
}

/** Returns `undefined` if `padded` does not end with method 2 padding. */
export function removePadding(padded: Uint8Array): Uint8Array | undefined {
  let index = padded.length - 1;
  while (padded[index] === 0) index--;
  return padded[index] === PADDING_MARKER ? padded.subarray(0, index) : undefined;
}
