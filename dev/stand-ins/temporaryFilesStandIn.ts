import type { TemporaryFiles } from '../../src/ports/temporaryFiles';
import type { Host } from './standInContext';

/** File content by URI. */
export type FileMap = Map<string, Uint8Array>;

export const CACHE_DIRECTORY_URI = 'file:///cache/';
export const EXPORT_DIRECTORY_URI = `${CACHE_DIRECTORY_URI}exports/`;

const filesByDisk = new WeakMap<Host['disk'], FileMap>();

/** The files that belong to `disk`. They are too large for it, but outlive a restart with it. */
export function getFiles(disk: Host['disk']): FileMap {
  const files = filesByDisk.get(disk) ?? new Map();
  filesByDisk.set(disk, files);
  return files;
}

export function createTemporaryFilesStandIn(files: FileMap): TemporaryFiles {
  function deleteFiles(shouldDelete: (uri: string) => boolean): void {
    for (const uri of [...files.keys()].filter(shouldDelete)) files.delete(uri);
  }

  function isExport(uri: string): boolean {
    return uri.startsWith(EXPORT_DIRECTORY_URI);
  }

  return {
    wipeCache: async () => deleteFiles((uri) => !isExport(uri)),
    wipeExports: async () => deleteFiles(isExport),
    async writeExport(fileName, bytes) {
      deleteFiles(isExport);
      files.set(EXPORT_DIRECTORY_URI + fileName, bytes);
      return EXPORT_DIRECTORY_URI + fileName;
    },
  };
}
