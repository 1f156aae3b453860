import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ChipParamList } from './routes/chipRoutes';
import type { CoverParamList } from './routes/coverRoutes';
import type { LogParamList } from './routes/logRoutes';
import type { VerifyParamList } from './routes/verifyRoutes';

export type TabParamList = {
  Home: undefined;
  Validations: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & ChipParamList &
  CoverParamList &
  LogParamList &
  VerifyParamList;

export type RouteName = keyof RootParamList;

/** A route name with the parameters that it takes. */
export type RouteEntry = {
  [Name in RouteName]: undefined extends RootParamList[Name]
    ? { name: Name; params?: RootParamList[Name] }
    : { name: Name; params: RootParamList[Name] };
}[RouteName];
