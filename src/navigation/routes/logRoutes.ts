import type { ScreenMap } from '../screenMap';

export type LogParamList = {};

export const logScreens: ScreenMap<LogParamList> = {};
