import { getRandomValues } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Host } from '../../dev/stand-ins/standInContext';
import { createMemoryDisk } from './memoryDisk';
import { createTestInference, loadTestSkia } from './runtimes';

const FONT_PATH = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

export async function createTestHost(): Promise<Host> {
  return {
    skia: await loadTestSkia(),
    inference: createTestInference(),
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    loadFontBytes: async () => new Uint8Array(await readFile(FONT_PATH)),
    pickFile: async () => undefined,
    hasLatency: false,
    disk: createMemoryDisk(),
  };
}
