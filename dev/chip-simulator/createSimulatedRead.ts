import type { ChipRead } from '../../src/emrtd/chipRead';
import { createChipReader } from '../../src/emrtd/reader/createChipReader';
import type {
  ChipReadAttemptOptions,
  ChipReadOptions,
  ChipReadOutcome,
  ChipReadProgress,
} from '../../src/ports/chipReader';
import type { RandomBytes } from '../../src/ports/random';
import type { ChipContents, ChipProfile } from './chipProfile';
import { createSeededRandom } from './createSeededRandom';
import { createSimulatedChip } from './createSimulatedChip';
import { createSimulatedNfc, type SimulatedNfcOptions } from './createSimulatedNfc';

export interface SimulatedReadOptions extends Partial<ChipReadOptions> {
  profile?: ChipProfile;
  nfc?: Partial<SimulatedNfcOptions>;
  readerRandomBytes?: RandomBytes;
}

/** One read session of the real reader over a simulated chip, for tests and scripts. */
export interface SimulatedRead {
  /** The command APDUs of all attempts, as sent. */
  commands: Uint8Array[];
  progress: ChipReadProgress[];
  runAttempt(options?: Partial<ChipReadAttemptOptions>): Promise<ChipReadOutcome>;
  /** Runs one attempt, and throws if it fails. */
  readChip(): Promise<ChipRead>;
}

/** By default the read uses the chip's MRZ key and includes the portrait. */
export function createSimulatedRead(
  contents: ChipContents,
  {
    profile,
    nfc: nfcOptions,
    readerRandomBytes = createSeededRandom(1),
    ...readOptions
  }: SimulatedReadOptions = {},
): SimulatedRead {
  const chip = createSimulatedChip(contents, createSeededRandom(0), profile);
  const commands: Uint8Array[] = [];
  const progress: ChipReadProgress[] = [];
  const nfc = createSimulatedNfc({
    getTag: () => chip,
    onExchange: (command) => commands.push(command),
    ...nfcOptions,
  });
  const session = createChipReader(nfc, readerRandomBytes).createSession({
    key: contents.mrzKey,
    needsPortrait: true,
    ...readOptions,
  });

  const runAttempt: SimulatedRead['runAttempt'] = (options) =>
    session.runAttempt({
      signal: new AbortController().signal,
      onProgress: (update) => progress.push(update),
      getSheetMessage: ({ stage }) => stage,
      usesPacePolling: false,
      ...options,
    });

  async function readChip(): Promise<ChipRead> {
    const outcome = await runAttempt();
    if (outcome.status === 'failed') throw new Error(`The read failed with ${outcome.failure}`);
    return outcome.chipRead;
  }

  return { commands, progress, runAttempt, readChip };
}
