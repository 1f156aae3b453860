/** A constant tensor in row-major order. */
export interface Weights {
  values: Float32Array | Int32Array;
  shape: readonly number[];
}

export function getElementCount(shape: readonly number[]): number {
  return shape.reduce((product, length) => product * length, 1);
}

/** Copies `bytes`, since a typed array needs an aligned buffer. */
export function copyToArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

/** IEEE 754 binary16. Weights hold no infinity or NaN. */
export function decodeFloat16(bits: number): number {
  const sign = bits & 0x8000 ? -1 : 1;
  const exponent = (bits >> 10) & 0x1f;
  const fraction = (bits & 0x3ff) / 1024;
  return sign * (exponent === 0 ? fraction * 2 ** -14 : (1 + fraction) * 2 ** (exponent - 15));
}

/** Axis `i` of the result is axis `permutation[i]` of `weights`. */
export function transposeWeights(weights: Weights, permutation: readonly number[]): Weights {
  const shape = permutation.map((axis) => weights.shape[axis]);
  const sourceStrides = permutation.map((axis) => getElementCount(weights.shape.slice(axis + 1)));
  const values = weights.values.map((_, index) => {
    let remainder = index;
    let sourceIndex = 0;
    for (let axis = shape.length - 1; axis >= 0; axis -= 1) {
      sourceIndex += (remainder % shape[axis]) * sourceStrides[axis];
      remainder = Math.floor(remainder / shape[axis]);
    }
    return weights.values[sourceIndex];
  });
  return { values, shape };
}
