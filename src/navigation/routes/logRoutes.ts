import { LicencesScreen } from '../../screens/settings/LicencesScreen';
import { LicenceTextScreen } from '../../screens/settings/LicenceTextScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { TrustListScreen } from '../../screens/settings/TrustListScreen';
import { ValidationDetailScreen } from '../../screens/validations/ValidationDetailScreen';
import type { ScreenMap } from '../screenMap';

export type LogParamList = {
  ValidationDetail: { id: string };
  TrustList: undefined;
  Privacy: undefined;
  Licences: undefined;
  LicenceText: { name: string };
};

export const logScreens: ScreenMap<LogParamList> = {
  ValidationDetail: ValidationDetailScreen,
  TrustList: TrustListScreen,
  Privacy: PrivacyScreen,
  Licences: LicencesScreen,
  LicenceText: LicenceTextScreen,
};
