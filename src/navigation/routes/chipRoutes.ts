import { ChipKeyScreen } from '../../screens/chip/ChipKeyScreen';
import { ChipResultScreen } from '../../screens/chip/ChipResultScreen';
import { ChipScanScreen } from '../../screens/chip/ChipScanScreen';
import { MrzScanScreen } from '../../screens/chip/MrzScanScreen';
import type { KeyDocumentType } from '../../services/chip-key/documentNumber';
import type { ScreenMap } from '../screenMap';

export type ChipParamList = {
  ChipKey: undefined;
  MrzScan: { documentType: KeyDocumentType };
  ChipScan: undefined;
  ChipResult: undefined;
};

export const chipScreens: ScreenMap<ChipParamList> = {
  ChipKey: ChipKeyScreen,
  MrzScan: MrzScanScreen,
  ChipScan: ChipScanScreen,
  ChipResult: ChipResultScreen,
};
