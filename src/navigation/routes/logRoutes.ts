import { ValidationDetailScreen } from '../../screens/validations/ValidationDetailScreen';
import type { ScreenMap } from '../screenMap';

export type LogParamList = {
  ValidationDetail: { id: string };
};

export const logScreens: ScreenMap<LogParamList> = {
  ValidationDetail: ValidationDetailScreen,
};
