import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { toneColors, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: palette[background] }}
    >
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <ThemedText variant="badge" color={foreground} className="shrink">
        {label}
      </ThemedText>
    </View>
  );
}
