import { dataGroupNumbers } from '../iso7816/chipFiles';
import type { FileDownload } from '../iso7816/fileDownload';
import type { ReadState } from './readState';

/** Typical sizes, which count until a file's header gives the real one. */
const TYPICAL_SOD_BYTE_COUNT = 2400;
const TYPICAL_PORTRAIT_BYTE_COUNT = 18_000;
const TYPICAL_SMALL_FILE_BYTE_COUNT = 250;
/** The clone check comes last. Counting it keeps the fraction below 1 while the chip is needed. */
const CLONE_CHECK_BYTE_COUNT = 300;

/** Returns bytes read over bytes expected, never less than the previous result for `state`. */
export function updateReadFraction(state: ReadState): number {
  let readByteCount = 0;
  let expectedByteCount = CLONE_CHECK_BYTE_COUNT;
  function countDownload(download: FileDownload, typicalByteCount: number): void {
    readByteCount += download.offset;
    expectedByteCount += download.totalLength ?? typicalByteCount;
  }

  countDownload(state.sod, TYPICAL_SOD_BYTE_COUNT);
  countDownload(state.cardSecurity, 0);
  for (const [dataGroupNumber, download] of state.dataGroups) {
    const isPortrait = dataGroupNumber === dataGroupNumbers.portrait;
    countDownload(
      download,
      isPortrait ? TYPICAL_PORTRAIT_BYTE_COUNT : TYPICAL_SMALL_FILE_BYTE_COUNT,
    );
  }
  state.reportedFraction = Math.max(state.reportedFraction, readByteCount / expectedByteCount);
  return state.reportedFraction;
}
