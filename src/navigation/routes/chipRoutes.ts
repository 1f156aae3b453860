import type { ScreenMap } from '../screenMap';

export type ChipParamList = {
  ChipKey: undefined;
  MrzScan: undefined;
  ChipScan: undefined;
  ChipResult: undefined;
};

export const chipScreens = {} as ScreenMap<ChipParamList>;
