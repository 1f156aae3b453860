import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import type { ActionOutcome } from '../../store/settings/settingsStore';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { lockIcons } from '../privacy/lockIcons';

/** Explains why a guarded action did not run. The holder's own cancellation needs no notice. */
export function ActionFailureNotice({ outcome }: { outcome?: ActionOutcome }): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useServices();
  const failure = outcome === 'succeeded' || outcome === 'cancelled' ? undefined : outcome;
  const title = failure && t(`settings.lock.${failure}.title`);
  useAnnouncement(title);
  if (!failure) return null;
  return (
    <Notice
      tone="warning"
      icon={lockIcons[failure]}
      title={title}
      message={t(`settings.lock.${failure}.body`)}
    >
      {failure === 'not_enrolled' && (
        <PillButton
          variant="outlined"
          label={t('common.openSettings')}
          onPress={() => device.openAppSettings()}
        />
      )}
    </Notice>
  );
}
