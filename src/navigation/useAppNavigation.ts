import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParamList, RouteName } from './routeTypes';

export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}

export function useRouteParams<Name extends RouteName>(): RootParamList[Name] {
  return useRoute().params as RootParamList[Name];
}
