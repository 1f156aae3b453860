import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatLocator } from '../../services/validations/locator';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

interface LogCardProps {
  icon: IconName;
  tone: 'primary' | 'warning';
  title: string;
  description: string;
  badges?: ReactNode;
  locator: string;
  onPress: () => void;
}

export function LogCard(props: LogCardProps): ReactElement {
  const { icon, tone, title, description, badges, locator, onPress } = props;
  const { t } = useTranslation();
  return (
    <Card
      className={`mb-3 border-l-[5px] ${tone === 'primary' ? 'border-primary' : 'border-warning'}`}
    >
      <Touchable onPress={onPress} className="gap-2.5 p-3.5">
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} size={42} isRound />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="shrink grow basis-[116px]">
              <ThemedText variant="rowTitle" numberOfLines={2}>
                {title}
              </ThemedText>
              <ThemedText variant="caption">{description}</ThemedText>
            </View>
            <View className="max-w-full items-end gap-1">{badges}</View>
          </View>
        </View>
        <View
          role="group"
          aria-label={t('common.locator.spelled', { characters: [...locator].join(' ') })}
          className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-lg bg-inset px-3 py-1.5"
        >
          <ThemedText variant="caption">{t('validations.locator')}</ThemedText>
          <ThemedText variant="bodyStrong" color="body" style={{ letterSpacing: 1 }}>
            {formatLocator(locator)}
          </ThemedText>
        </View>
      </Touchable>
    </Card>
  );
}
