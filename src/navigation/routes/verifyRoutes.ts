import type { ScreenMap } from '../screenMap';

export type VerifyParamList = {};

export const verifyScreens: ScreenMap<VerifyParamList> = {};
