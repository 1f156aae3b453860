import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthenticationFailure } from '../../ports/deviceAuthenticator';
import { useLifecycleState } from '../useLifecycleState';
import { useSettingsStore } from '../useStores';

interface UnlockPrompt {
  failure?: AuthenticationFailure;
  isAuthenticating: boolean;
  showPrompt: () => Promise<void>;
}

/** Shows the system prompt when the screen comes into view, and after a failure only on request. */
export function useUnlockPrompt(): UnlockPrompt {
  const { t } = useTranslation();
  const { unlock, unlockFailure, isAuthenticating } = useSettingsStore((state) => state);
  const isFocused = useIsFocused();
  const isActive = useLifecycleState() === 'active';
  const showPrompt = useCallback(() => unlock(t('settings.lock.prompt')), [unlock, t]);
  const shouldPrompt = isFocused && isActive && !isAuthenticating && !unlockFailure;

  useEffect(() => {
    if (shouldPrompt) void showPrompt();
  }, [shouldPrompt, showPrompt]);

  return { failure: unlockFailure, isAuthenticating, showPrompt };
}
