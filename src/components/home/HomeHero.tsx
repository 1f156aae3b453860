import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { HeroGradient } from '../common/HeroGradient';
import { ThemedText } from '../common/ThemedText';
import { IdCardIllustration } from '../illustrations/IdCardIllustration';

const MAX_CARD_WIDTH = 250;

export function HomeHero(): ReactElement {
  const { t } = useTranslation();
  const [{ width }, onLayout] = useMeasuredSize();
  const cardWidth = Math.min(width * 0.54, MAX_CARD_WIDTH);
  return (
    <View className="min-h-[196px] gap-2 overflow-hidden rounded-dialog p-5" onLayout={onLayout}>
      <HeroGradient />
      {cardWidth > 0 && (
        <View
          className="absolute -bottom-4 -right-12"
          style={{ transform: [{ rotate: '-12deg' }] }}
        >
          <IdCardIllustration width={cardWidth} isCovered />
        </View>
      )}
      <ThemedText role="heading" variant="display" color="onBackdrop">
        {t('home.heroTitle')}
      </ThemedText>
      <ThemedText color="onBackdropMuted" className="w-[58%]">
        {t('home.heroBody')}
      </ThemedText>
    </View>
  );
}
