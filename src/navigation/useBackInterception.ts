import { usePreventRemove } from '@react-navigation/native';

import { useAppNavigation } from './useAppNavigation';

const backActionTypes = ['GO_BACK', 'POP'];

/**
 * While `isEnabled`, the header button, Android Back and the iOS swipe call `onBack` instead of
 * leaving the screen. `onBack` receives the function that leaves. Resets and `popTo` pass through.
 */
export function useBackInterception(isEnabled: boolean, onBack: (leave: () => void) => void): void {
  const navigation = useAppNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    const leave = (): void => navigation.dispatch(action);
    if (backActionTypes.includes(action.type)) onBack(leave);
    else leave();
  });
}
