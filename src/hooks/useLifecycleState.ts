import { useSyncExternalStore } from 'react';

import type { LifecycleState } from '../ports/lifecycle';
import { useServices } from './useServices';

export function useLifecycleState(): LifecycleState {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
}
