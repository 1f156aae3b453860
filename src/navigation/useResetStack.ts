import {
  NavigationContainerRefContext,
  type NavigationState,
  type PartialRoute,
  type Route,
} from '@react-navigation/native';
import { use, useCallback } from 'react';

import type { RouteEntry, TabParamList } from './routeTypes';

export type ResetStack = (routes: RouteEntry[], tab?: keyof TabParamList) => void;

/**
 * Returns a function that replaces every screen above the tabs with `routes`, so that Back cannot
 * return into a finished flow. With `tab` it also selects that tab. It works outside screens too.
 */
export function useResetStack(): ResetStack {
  const container = use(NavigationContainerRefContext);
  return useCallback(
    (routes, tab) => {
      if (!container) throw new Error('useResetStack was called outside NavigationContainer');
      // Reusing the route with its state keeps the tabs mounted, with their scroll positions.
      const [tabsRoute] = (container.getRootState() as NavigationState).routes;
      const tabs = { ...tabsRoute, params: tab && { screen: tab } } as PartialRoute<Route<string>>;
      container.resetRoot({ index: routes.length, routes: [tabs, ...routes] });
    },
    [container],
  );
}
