import type { ScreenMap } from '../screenMap';

export type CoverParamList = {};

export const coverScreens: ScreenMap<CoverParamList> = {};
