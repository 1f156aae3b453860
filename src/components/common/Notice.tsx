import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { toneColors, type Tone } from './tones';

const defaultIcons: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
}

/** A tinted note among other content. */
export function Notice({
  tone,
  icon = defaultIcons[tone],
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className="gap-2 rounded-card border p-3.5"
      style={{ backgroundColor: palette[background], borderColor: `${palette[foreground]}33` }}
    >
      <View accessible className="flex-row gap-2.5">
        <Icon name={icon} size={20} color={foreground} />
        <View className="flex-1 justify-center gap-0.5">
          {title ? (
            <ThemedText variant="bodyStrong" color={foreground}>
              {title}
            </ThemedText>
          ) : null}
          <ThemedText variant="caption" color="body">
            {message}
          </ThemedText>
        </View>
      </View>
      {children}
    </View>
  );
}
