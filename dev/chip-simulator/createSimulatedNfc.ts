import { dataGroupNumbers } from '../../src/emrtd/iso7816/chipFiles';
import {
  NfcError,
  type Nfc,
  type NfcAvailability,
  type NfcConnection,
  type NfcConnectOptions,
} from '../../src/ports/nfc';
import type { ChipContents } from './chipProfile';
import type { SimulatedTag } from './createSimulatedChip';

const POLLING_INTERVAL_MS = 100;
const DEFAULT_POLLING_TIMEOUT_MS = 60_000;
const DEFAULT_MAX_TRANSCEIVE_LENGTH = 65_279;
const DETECTION_LATENCY_MS = 900;
const COMMAND_LATENCY_MS = 40;
const BYTE_LATENCY_MS = 0.15;

/** When the tag leaves the field, counted from the start of a connection. */
export type TagLoss = { commandIndex: number } | { responseByteCount: number };

export interface SimulatedNfcOptions {
  /** What lies on the reader, if anything. Asked repeatedly while polling. */
  getTag: () => SimulatedTag | undefined;
  getAvailability?: () => NfcAvailability;
  onOpenSettings?: () => void;
  /** Asked once for each connection. */
  takeTagLoss?: () => TagLoss | undefined;
  /** Whether detection and exchanges take about as long as on a phone. */
  hasLatency?: boolean;
  maxTransceiveLength?: number;
  pollingTimeoutMs?: number;
  onExchange?: (command: Uint8Array, response: Uint8Array) => void;
  onSheetMessage?: (message: string) => void;
  onClose?: (failureMessage?: string) => void;
}

/** The loss that happens after about `fraction` of a read's bytes. */
export function getTagLossAtFraction(
  { sod, dataGroups }: ChipContents,
  fraction: number,
  needsPortrait: boolean,
): TagLoss {
  const portraitByteCount = needsPortrait
    ? (dataGroups.get(dataGroupNumbers.portrait)?.length ?? 0)
    : 0;
  return { responseByteCount: (sod.length + portraitByteCount) * fraction };
}

/** The `Nfc` port over a simulated tag. */
export function createSimulatedNfc(options: SimulatedNfcOptions): Nfc {
  const { getAvailability = () => 'ready', onOpenSettings } = options;
  return {
    getAvailability: async () => getAvailability(),
    openSettings: async () => onOpenSettings?.(),
    async connect(connectOptions) {
      if (getAvailability() !== 'ready') throw new NfcError('nfc_disabled');
      options.onSheetMessage?.(connectOptions.sheetMessage);
      return createConnection(await pollForTag(options, connectOptions), options);
    },
  };
}

function delay(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function pollForTag(
  { getTag, hasLatency, pollingTimeoutMs = DEFAULT_POLLING_TIMEOUT_MS }: SimulatedNfcOptions,
  { signal, usesPacePolling }: NfcConnectOptions,
): Promise<SimulatedTag> {
  const otherPolling = usesPacePolling ? 'standard' : 'pace';
  for (let elapsedMs = 0; !signal.aborted; elapsedMs += POLLING_INTERVAL_MS) {
    const tag = hasLatency && elapsedMs < DETECTION_LATENCY_MS ? undefined : getTag();
    if (tag && tag.requiredPolling !== otherPolling) return tag;
    if (elapsedMs >= pollingTimeoutMs) throw new NfcError('no_tag');
    await delay(POLLING_INTERVAL_MS);
  }
  throw new NfcError('cancelled');
}

function createConnection(tag: SimulatedTag, options: SimulatedNfcOptions): NfcConnection {
  const { maxTransceiveLength = DEFAULT_MAX_TRANSCEIVE_LENGTH } = options;
  const transport = tag.powerUp();
  const limits = {
    commandIndex: Infinity,
    responseByteCount: Infinity,
    ...options.takeTagLoss?.(),
  };
  let commandCount = 0;
  let responseByteCount = 0;
  let isConnected = true;

  return {
    maxTransceiveLength,
    async transceive(command) {
      isConnected &&=
        commandCount++ < limits.commandIndex &&
        responseByteCount < limits.responseByteCount &&
        command.length <= maxTransceiveLength;
      if (!isConnected) throw new NfcError('tag_lost');

      const response = await transport.transceive(command);
      responseByteCount += response.length;
      options.onExchange?.(command, response);
      if (options.hasLatency) await delay(COMMAND_LATENCY_MS + response.length * BYTE_LATENCY_MS);
      return response;
    },
    setSheetMessage: (message) => options.onSheetMessage?.(message),
    async close(failureMessage) {
      isConnected = false;
      options.onClose?.(failureMessage);
    },
  };
}
