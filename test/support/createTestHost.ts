import { getRandomValues } from 'node:crypto';

import type { Host } from '../../dev/stand-ins/standInContext';
import { readFontBytes } from '../../scripts/support/readFontBytes';
import { createMemoryDisk } from './memoryDisk';
import { createTestInference, loadTestSkia } from './runtimes';

export async function createTestHost(): Promise<Host> {
  return {
    skia: await loadTestSkia(),
    inference: createTestInference(),
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    loadFontBytes: async () => readFontBytes(),
    pickFile: async () => undefined,
    hasLatency: false,
    disk: createMemoryDisk(),
  };
}
