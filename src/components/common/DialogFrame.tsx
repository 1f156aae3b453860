import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHostedDialog } from './DialogHost';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import type { Tone } from './tones';

export interface DialogFrameProps {
  isVisible: boolean;
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Called for Android Back and the iOS escape gesture. */
  onDismiss: () => void;
  /** Fields and stacked `PillButton`s. */
  children: ReactNode;
}

export function DialogFrame({
  isVisible,
  icon,
  tone = 'primary',
  title,
  message,
  onDismiss,
  children,
}: DialogFrameProps): null {
  const content = (
    <View className="w-full max-w-[360px] gap-1.5 self-center rounded-dialog bg-card p-5 pb-4">
      <View className="items-center gap-2 pb-3">
        <IconTile icon={icon} tone={tone} size={56} isRound />
        <ThemedText role="heading" variant="header" className="mt-1 max-w-full text-center">
          {title}
        </ThemedText>
        <ThemedText color="secondary" className="max-w-full text-center">
          {message}
        </ThemedText>
      </View>
      {children}
    </View>
  );
  useHostedDialog(isVisible ? { title, content, onDismiss } : undefined);
  return null;
}
