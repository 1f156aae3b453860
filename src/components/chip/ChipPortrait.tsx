import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

const portraitSize = { width: 108, height: 144 };

/** `uri` is absent when the chip's portrait could not be decoded. */
export function ChipPortrait({ uri }: { uri: string | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!uri) {
    return (
      <View
        className="items-center justify-center gap-1.5 self-start rounded-lg bg-inset p-2"
        style={{ width: portraitSize.width, minHeight: portraitSize.height }}
      >
        <Icon name="image-off-outline" size={30} color="secondary" />
        <ThemedText variant="caption" className="text-center">
          {t('chip.result.noPortrait')}
        </ThemedText>
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityIgnoresInvertColors
      accessibilityLabel={t('chip.result.portrait')}
      source={{ uri }}
      resizeMode="cover"
      style={{ ...portraitSize, borderRadius: 8 }}
    />
  );
}
