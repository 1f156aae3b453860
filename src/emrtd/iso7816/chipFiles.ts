import { chipLimits } from '../../config/limits';

/** An elementary file of Doc 9303-10 §3.6.3. */
export interface ChipFile {
  fileId: number;
  shortId: number;
  maxByteCount: number;
}

export const EMRTD_APPLICATION_ID = Uint8Array.of(0xa0, 0x00, 0x00, 0x02, 0x47, 0x10, 0x01);
export const MASTER_FILE_ID = Uint8Array.of(0x3f, 0x00);

export const dataGroupNumbers = {
  mrz: 1,
  portrait: 2,
  personalDetails: 11,
  securityInfos: 14,
  activeAuthKey: 15,
} as const;

function describeFile(shortId: number, maxByteCount = chipLimits.maxFileByteCount): ChipFile {
  return { fileId: 0x0100 | shortId, shortId, maxByteCount };
}

/** EF.CardAccess and EF.CardSecurity are in the master file, the others in the application. */
export const chipFiles = {
  cardAccess: describeFile(0x1c),
  cardSecurity: describeFile(0x1d),
  sod: describeFile(0x1d),
  com: describeFile(0x1e),
};

export function getDataGroupFile(dataGroupNumber: number): ChipFile {
  return dataGroupNumber === dataGroupNumbers.portrait
    ? describeFile(dataGroupNumber, chipLimits.maxPortraitFileByteCount)
    : describeFile(dataGroupNumber);
}
