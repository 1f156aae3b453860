import { readFileSync } from 'node:fs';

import type { z } from 'zod';

/** Reads a file, with an error that names the path and the cause. */
export function readInputFile(filePath: string): Buffer {
  try {
    return readFileSync(filePath);
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${(error as NodeJS.ErrnoException).code}`);
  }
}

/** Reads JSON as editors and shells save it (UTF-8 or UTF-16, any byte order mark) and validates it. */
export function readJsonFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(parseJson(filePath, decodeText(readInputFile(filePath))));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error([filePath, path.join('.'), message].filter(Boolean).join(': '));
}

function decodeText(bytes: Buffer): string {
  const encodingByMark: Partial<Record<string, string>> = { fffe: 'utf-16le', feff: 'utf-16be' };
  return new TextDecoder(encodingByMark[bytes.toString('hex', 0, 2)] ?? 'utf-8').decode(bytes);
}

function parseJson(filePath: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as SyntaxError).message.replace(/\s+/g, ' ');
    throw new Error(`${filePath} is not valid JSON: ${cause}`);
  }
}
