import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** `index` counts from 0. */
export interface StepProgress {
  index: number;
  count: number;
}

export interface HeaderButton {
  kind: 'back' | 'close';
  onPress: () => void;
}

interface ScreenHeaderProps {
  title: string;
  button?: HeaderButton;
  steps?: StepProgress;
}

function StepSegments({ index, count }: StepProgress): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', { number: index + 1, total: count })}
      className="flex-row gap-1.5 px-4 pb-3"
    >
      {Array.from({ length: count }, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          className="h-1 flex-1 rounded-full bg-on-backdrop"
          style={{ opacity: segmentIndex <= index ? 1 : 0.25 }}
        />
      ))}
    </View>
  );
}

export function ScreenHeader({ title, button, steps }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="bg-header"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="flex-row items-center px-2.5 py-1.5">
        <View className="h-12 w-12">
          {button && (
            <Touchable
              aria-label={t(`common.${button.kind}`)}
              onPress={button.onPress}
              style={{ borderRadius: 24 }}
              className="p-1.5"
            >
              <View className="h-9 w-9 items-center justify-center rounded-full border border-on-backdrop-muted">
                <Icon
                  name={button.kind === 'back' ? 'chevron-left' : 'close'}
                  size={22}
                  color="onBackdrop"
                />
              </View>
            </Touchable>
          )}
        </View>
        <ThemedText
          role="heading"
          variant="header"
          color="onBackdrop"
          className="flex-1 text-center"
        >
          {title}
        </ThemedText>
        <View className="w-12" />
      </View>
      {steps && <StepSegments {...steps} />}
    </View>
  );
}
