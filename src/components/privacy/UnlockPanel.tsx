import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnlockPrompt } from '../../hooks/privacy/useUnlockPrompt';
import { useServices } from '../../hooks/useServices';
import { MessagePanel } from '../common/MessagePanel';
import { PillButton } from '../common/PillButton';
import { lockIcons } from './lockIcons';

export function UnlockPanel(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { failure, isAuthenticating, showPrompt } = useUnlockPrompt();
  const state = failure ?? 'locked';
  return (
    <>
      <MessagePanel
        icon={lockIcons[state]}
        tone={state === 'locked' || state === 'cancelled' ? 'primary' : 'warning'}
        title={t(`settings.lock.${state}.title`)}
        body={t(`settings.lock.${state}.body`)}
      />
      {state === 'not_enrolled' && (
        <PillButton label={t('common.openSettings')} onPress={() => device.openAppSettings()} />
      )}
      <PillButton
        variant={state === 'not_enrolled' ? 'outlined' : 'solid'}
        icon="lock-open-outline"
        label={t('settings.lock.action')}
        isBusy={isAuthenticating}
        onPress={showPrompt}
      />
    </>
  );
}
