import type { Clock } from '../../src/ports/clock';
import type { InferenceRuntime } from '../../src/ports/inference';
import type { RandomBytes } from '../../src/ports/random';
import type { SkiaApi } from '../../src/ports/skia';

/** What differs between the dev entry and Jest. Each passes its own to `createStandIns`. */
export interface Host {
  skia: SkiaApi;
  inference: InferenceRuntime;
  randomBytes: RandomBytes;
  /** Reads Inter SemiBold as a TrueType file. */
  loadFontBytes: () => Promise<Uint8Array>;
  /** Opens a file chooser; resolves to `undefined` when it is cancelled. */
  pickFile: () => Promise<Uint8Array | undefined>;
  /** Whether stand-ins take about as long as the hardware that they replace. */
  hasLatency: boolean;
  /** Backs the stand-in keystore and storage, and outlives a restart of the app. */
  disk: Pick<Storage, 'getItem' | 'setItem' | 'removeItem' | 'key' | 'length'>;
}

export interface StandInContext extends Host {
  clock: Clock;
}
