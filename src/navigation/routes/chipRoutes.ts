import type { ScreenMap } from '../screenMap';

export type ChipParamList = {};

export const chipScreens: ScreenMap<ChipParamList> = {};
