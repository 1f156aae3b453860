/** The parts of the package's J2KDecoder.hpp that the app calls. It ships no types. */
declare module '@cornerstonejs/codec-openjpeg/decode' {
  interface J2KDecoder {
    /** Returns a view of the decoder's input buffer, resized to `byteCount`. */
    getEncodedBuffer(byteCount: number): Uint8Array;
    /** Halves each side `level` times; `layerCount` 0 means all. A failure leaves no output. */
    decodeSubResolution(level: number, layerCount: number): void;
    getDecodedBuffer(): Uint8ClampedArray;
  }

  export default function createOpenJpeg(options: {
    print(line: string): void;
    printErr(line: string): void;
  }): Promise<{ J2KDecoder: new () => J2KDecoder }>;
}
