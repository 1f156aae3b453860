export interface TemporaryFiles {
  /**
   * Deletes everything in the cache directory, library caches included, except exports and the
   * copies of bundled assets. An entry that cannot be deleted is left for the next call.
   */
  wipeCache(): Promise<void>;
  /** Replaces the content of the export directory with one file and returns its URI. */
  writeExport(fileName: string, bytes: Uint8Array): Promise<string>;
  wipeExports(): Promise<void>;
}
