import { hex } from '@scure/base';

/**
 * Compares each field that `expected` has, recursively. Arrays must have equal lengths, and bytes
 * equal hexadecimal text in either case. The message names the first path that differs.
 */
export function assertMatches(actual: unknown, expected: unknown, path = 'expected'): void {
  if (expected === undefined) return;
  if (actual instanceof Uint8Array && typeof expected === 'string') {
    assertMatches(hex.encode(actual), expected.toLowerCase(), path);
  } else if (isObject(actual) && isObject(expected)) {
    if (Array.isArray(expected)) assertMatches(actual.length, expected.length, `${path}.length`);
    for (const [key, value] of Object.entries(expected)) {
      assertMatches(actual[key], value, `${path}.${key}`);
    }
  } else if (actual !== expected) {
    throw new Error(`${path} is ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`);
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
