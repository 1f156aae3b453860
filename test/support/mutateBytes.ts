import fc from 'fast-check';

/** A copy of `bytes` with the byte at `index` XORed with `mask`; a negative index counts from the end. */
export function flipByte(bytes: Uint8Array, index: number, mask = 1): Uint8Array {
  const copy = Uint8Array.from(bytes);
  copy[index < 0 ? bytes.length + index : index] ^= mask;
  return copy;
}

/** Copies of `bytes` with one changed byte inside `part`, which is a view of `bytes`. */
export function arbitraryMutation(bytes: Uint8Array, part = bytes) {
  const offset = part.byteOffset - bytes.byteOffset;
  return fc
    .noBias(fc.tuple(fc.nat(part.length - 1), fc.integer({ min: 1, max: 255 })))
    .map(([index, mask]) => flipByte(bytes, offset + index, mask));
}

/** Copies of `bytes` that are cut short or have one changed byte. */
export function arbitraryCorruption(bytes: Uint8Array, part = bytes) {
  return fc.oneof(
    { weight: 5, arbitrary: arbitraryMutation(bytes, part) },
    { weight: 1, arbitrary: fc.nat(bytes.length - 1).map((length) => bytes.slice(0, length)) },
  );
}

/** A copy of `bytes` with the first occurrence of `original` overwritten by `replacement`. */
export function overwriteBytes(bytes: Uint8Array, original: Uint8Array, replacement: Uint8Array) {
  const copy = Uint8Array.from(bytes);
  copy.set(replacement, Buffer.from(bytes).indexOf(original));
  return copy;
}
