import type { NavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '../hooks/useServices';
import { useStores } from '../hooks/useStores';
import { getOpenFlows, type FlowName } from './flows';

/**
 * Returns the navigator's state listener. A flow ends when its last screen leaves the stack, so no
 * exit (Back, a swipe, a link, a crash) can leave document data in memory or in the cache.
 */
export function useFlowCleanup(): (state: NavigationState | undefined) => void {
  const stores = useStores();
  const { temporaryFiles } = useServices();
  const openFlows = useRef<FlowName[]>([]);

  const endClosedFlows = useCallback(
    (state: NavigationState | undefined) => {
      const remainingFlows = getOpenFlows(state);
      const closedFlows = openFlows.current.filter((flow) => !remainingFlows.includes(flow));
      openFlows.current = remainingFlows;
      for (const flow of closedFlows) void stores[flow].getState().endFlow();
      if (closedFlows.length > 0) void temporaryFiles.wipeCache();
    },
    [stores, temporaryFiles],
  );

  useEffect(() => () => endClosedFlows(undefined), [endClosedFlows]);
  return endClosedFlows;
}
