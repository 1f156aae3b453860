import { Directory, File, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '../ports/temporaryFiles';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-asset copies models and fonts here once per launch, and keeps using those paths. */
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

let activeTaskCount = 0;
let isWipeDeferred = false;

function isRetained({ name }: File | Directory): boolean {
  return name === EXPORT_DIRECTORY_NAME || name.startsWith(BUNDLED_ASSET_PREFIX);
}

function wipeCache(): void {
  isWipeDeferred = activeTaskCount > 0;
  if (isWipeDeferred) return;
  for (const entry of Paths.cache.list().filter((other) => !isRetained(other))) {
    try {
      entry.delete();
    } catch {
      // iOS keeps entries of its own here that the app may not delete.
    }
  }
}

/**
 * Runs a task in which a library writes a cache file that the app then reads. A wipe requested
 * meanwhile runs when the last such task ends.
 */
export async function deferCacheWipeDuring<Result>(task: () => Promise<Result>): Promise<Result> {
  activeTaskCount += 1;
  try {
    return await task();
  } finally {
    activeTaskCount -= 1;
    if (isWipeDeferred) wipeCache();
  }
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
}

function wipeExports(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export function createTemporaryFiles(): TemporaryFiles {
  return {
    wipeCache: async () => wipeCache(),
    wipeExports: async () => wipeExports(),
    async writeExport(fileName, bytes) {
      wipeExports();
      const directory = getExportDirectory();
      directory.create();
      const file = new File(directory, fileName);
      file.write(bytes);
      return file.uri;
    },
  };
}
