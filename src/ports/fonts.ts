export interface Fonts {
  /** Reads Inter SemiBold as a TrueType file. */
  loadWatermarkFont(): Promise<Uint8Array>;
}
