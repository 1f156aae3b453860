import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleState } from '../ports/lifecycle';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const lifecycle: Lifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
