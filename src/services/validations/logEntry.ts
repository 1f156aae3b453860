import { z } from 'zod';

import { VALIDATION_SCHEMA_VERSION, validationSchema, type Validation } from './validation';

export interface ReadableEntry {
  kind: 'readable';
  locator: string;
  validation: Validation;
}

/** A row that stays in storage, untouched, until the holder deletes it. */
export interface UnreadableEntry {
  kind: 'corrupt' | 'newer_version';
  locator: string;
}

export type LogEntry = ReadableEntry | UnreadableEntry;

const newerRowSchema = z.object({ schemaVersion: z.int().gt(VALIDATION_SCHEMA_VERSION) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseLogEntry(locator: string, storedValue: string): LogEntry {
  const row = parseJson(storedValue);
  const { data: validation } = validationSchema.safeParse(row);
  if (validation?.locator === locator) return { kind: 'readable', locator, validation };
  return { kind: newerRowSchema.safeParse(row).success ? 'newer_version' : 'corrupt', locator };
}
