import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

import type { RouteName, TabParamList } from '../../navigation/routeTypes';

/** Every other route, including any added later, counts as showing personal data. */
const impersonalRoutes: readonly string[] = [
  'Home',
  'Settings',
  'TrustList',
  'Privacy',
  'Licences',
  'LicenceText',
  // iOS reports `inactive` under its NFC sheet, and the read's progress has to stay visible.
  'ChipScan',
] satisfies (RouteName | keyof TabParamList)[];

export function useShowsPersonalData(): boolean {
  const container = use(NavigationContainerRefContext);
  if (!container) throw new Error('useShowsPersonalData was called outside NavigationContainer');
  const subscribe = useCallback(
    (listener: () => void) => container.addListener('state', listener),
    [container],
  );
  const routeName = useSyncExternalStore(subscribe, () => container.getCurrentRoute()?.name);
  return !impersonalRoutes.includes(routeName ?? '');
}
