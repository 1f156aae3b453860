import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ThemedText } from '../../components/common/ThemedText';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const topics = [
  { name: 'device', icon: 'cellphone-lock' },
  { name: 'face', icon: 'face-recognition' },
  { name: 'answer', icon: 'shield-check-outline' },
  { name: 'signature', icon: 'file-sign' },
  { name: 'log', icon: 'clipboard-text-clock-outline' },
  { name: 'files', icon: 'image-off-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      title={t('settings.privacy.title')}
      headerButton={{ kind: 'back', onPress: navigation.goBack }}
    >
      {topics.map(({ name, icon }) => (
        <Card key={name} className="gap-2.5 p-4">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} size={40} />
            <ThemedText role="heading" variant="rowTitle" className="flex-1">
              {t(`settings.privacy.topics.${name}.title`)}
            </ThemedText>
          </View>
          <ThemedText>{t(`settings.privacy.topics.${name}.body`)}</ThemedText>
        </Card>
      ))}
    </ScreenLayout>
  );
}
