import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../../hooks/useStores';
import type { ActionOutcome } from '../../store/settings/settingsStore';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { SwitchRow } from '../common/SwitchRow';
import { ActionFailureNotice } from './ActionFailureNotice';

export function AppLockSetting(): ReactElement {
  const { t } = useTranslation();
  const { isAppLockEnabled, setAppLock } = useSettingsStore((state) => state);
  const [outcome, setOutcome] = useState<ActionOutcome>();

  async function handleChange(isEnabled: boolean): Promise<void> {
    const promptMessage = t(`settings.appLock.${isEnabled ? 'enablePrompt' : 'disablePrompt'}`);
    setOutcome(await setAppLock(isEnabled, promptMessage));
  }

  return (
    <>
      <Card>
        <SwitchRow
          leading={<IconTile icon="lock-outline" size={40} />}
          title={t('settings.appLock.title')}
          description={t('settings.appLock.description')}
          isOn={isAppLockEnabled}
          onChange={handleChange}
        />
      </Card>
      <ActionFailureNotice outcome={outcome} />
    </>
  );
}
