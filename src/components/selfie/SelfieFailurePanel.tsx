import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SelfieFailure } from '../../hooks/selfie/useSelfieCheck';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { MessagePanel } from '../common/MessagePanel';
import { RowCard } from '../common/RowCard';

const iconByTip = {
  light: 'white-balance-sunny',
  uncover: 'glasses',
  wait: 'eye-outline',
  hold: 'vibrate',
  steady: 'cellphone',
} satisfies Record<string, IconName>;

/** A failure that used an attempt has `tips` for the next one. */
const viewByFailure: Record<SelfieFailure, { icon: IconName; tips?: (keyof typeof iconByTip)[] }> =
  {
    no_match: { icon: 'account-question-outline', tips: ['light', 'uncover'] },
    no_blink: { icon: 'eye-off-outline', tips: ['wait', 'hold'] },
    face_changed: { icon: 'account-switch-outline', tips: ['steady', 'light'] },
    unusable_portrait: { icon: 'image-broken-variant' },
    model_failure: { icon: 'alert-circle-outline' },
  };

interface SelfieFailurePanelProps {
  failure: SelfieFailure;
  remainingAttemptCount: number;
}

export function SelfieFailurePanel({
  failure,
  remainingAttemptCount,
}: SelfieFailurePanelProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tips } = viewByFailure[failure];
  return (
    <MessagePanel
      icon={icon}
      tone="warning"
      title={t(`selfie.failures.${failure}.title`)}
      body={t(`selfie.failures.${failure}.body`)}
    >
      {tips && (
        <>
          <View className="items-center pb-2">
            <Badge
              tone="warning"
              label={t('selfie.attemptsLeft', { count: remainingAttemptCount })}
            />
          </View>
          <RowCard>
            {tips.map((tip) => (
              <ListRow
                key={tip}
                leading={<IconTile icon={iconByTip[tip]} />}
                title={t(`selfie.tips.${tip}.title`)}
                description={t(`selfie.tips.${tip}.body`)}
              />
            ))}
          </RowCard>
        </>
      )}
    </MessagePanel>
  );
}
