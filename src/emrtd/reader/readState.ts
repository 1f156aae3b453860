import type { ChipReadOptions } from '../../ports/chipReader';
import type { RandomBytes } from '../../ports/random';
import type { CamProof } from '../chip-auth/camProof';
import type { CloneCheck } from '../chipRead';
import { chipFiles, dataGroupNumbers, getDataGroupFile } from '../iso7816/chipFiles';
import { downloadFile } from '../iso7816/downloadFile';
import { FileDownload } from '../iso7816/fileDownload';
import { createTransferSettings, type TransferSettings } from '../iso7816/transferSettings';
import type { SecureChannel } from '../secure-messaging/secureChannel';

/** How the chip was opened, so that a later session does not search again. */
export interface ChipAccess {
  protocol: 'pace' | 'bac';
  cardAccess?: Uint8Array;
}

/** Everything about one document that outlives a connection. */
export interface ReadState {
  settings: TransferSettings;
  /** Set by the first successful authentication. */
  access?: ChipAccess;
  sod: FileDownload;
  cardSecurity: FileDownload;
  /** The data groups that have been read, or are expected to be. */
  dataGroups: Map<number, FileDownload>;
  isPersonalDetailsRefused: boolean;
  /** The first clone check's result, when it was inconclusive and is being repeated. */
  firstCloneCheck?: CloneCheck;
  cloneCheckLossCount: number;
  reportedFraction: number;
}

/** What the steps of a read share during one secure session. */
export interface ReadContext {
  options: ChipReadOptions;
  state: ReadState;
  randomBytes: RandomBytes;
  channel: SecureChannel;
  camProof?: CamProof;
  onChunk: () => void;
}

export function createReadState({ needsPortrait }: ChipReadOptions): ReadState {
  const { mrz, portrait, securityInfos } = dataGroupNumbers;
  const expectedNumbers = [mrz, securityInfos, ...(needsPortrait ? [portrait] : [])];
  return {
    settings: createTransferSettings(),
    sod: new FileDownload(chipFiles.sod),
    cardSecurity: new FileDownload(chipFiles.cardSecurity),
    dataGroups: new Map(
      expectedNumbers.map((number) => [number, new FileDownload(getDataGroupFile(number))]),
    ),
    isPersonalDetailsRefused: false,
    cloneCheckLossCount: 0,
    reportedFraction: 0,
  };
}

/** Sends no command if `download` is already complete. */
export async function finishDownload(
  { channel, state, onChunk }: ReadContext,
  download: FileDownload,
): Promise<Uint8Array> {
  await downloadFile(channel, state.settings, download, { onChunk });
  return download.getBytes();
}

export function readDataGroup(context: ReadContext, dataGroupNumber: number): Promise<Uint8Array> {
  const { dataGroups } = context.state;
  const download =
    dataGroups.get(dataGroupNumber) ?? new FileDownload(getDataGroupFile(dataGroupNumber));
  dataGroups.set(dataGroupNumber, download);
  return finishDownload(context, download);
}
