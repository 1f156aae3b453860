import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

/** What is never sent, beside the way to see what is. */
export function PayloadLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="min-h-9 max-w-full flex-row items-center gap-1.5 px-1">
        <Icon name="image-off-outline" size={18} color="secondary" />
        <ThemedText variant="caption" className="shrink">
          {t('verify.consent.photoNote')}
        </ThemedText>
      </View>
      <Touchable
        onPress={onPress}
        style={{ borderRadius: 12 }}
        className="min-h-12 justify-center px-1"
      >
        <ThemedText variant="label" color="primary">
          {t('verify.consent.seeEverything')}
        </ThemedText>
      </Touchable>
    </View>
  );
}
