export interface PhotoPicker {
  /**
   * Resolves to the chosen photo in a format that Skia decodes, or to `undefined` when the picker is
   * dismissed. Rejects with `PhotoError` for an unusable file. No file remains on disk.
   */
  pickPhoto(): Promise<Uint8Array | undefined>;
}
