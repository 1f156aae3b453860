import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '../../config/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { SuccessMark } from './SuccessMark';
import { ThemedText } from './ThemedText';
import { toneColors, type Tone } from './tones';

interface MessagePanelProps {
  /** An icon for the cause, the drawn check mark, or a spinner. */
  icon: IconName | 'success-mark' | 'spinner';
  tone?: Tone;
  title: string;
  body?: string;
  /** Shown below the text at full width, such as a card of tips. */
  children?: ReactNode;
}

function PanelMark({ icon, tone }: { icon: MessagePanelProps['icon']; tone: Tone }): ReactElement {
  if (icon === 'success-mark') return <SuccessMark />;
  return (
    <View
      className="h-24 w-24 items-center justify-center rounded-full bg-card"
      style={{ boxShadow: CARD_SHADOW }}
    >
      {icon === 'spinner' ? (
        <Spinner size="large" />
      ) : (
        <Icon name={icon} size={46} color={toneColors[tone].foreground} />
      )}
    </View>
  );
}

/** The body of a success, failure, permission, loading or empty state. */
export function MessagePanel({
  icon,
  tone = 'primary',
  title,
  body,
  children,
}: MessagePanelProps): ReactElement {
  useAnnouncement(title);
  return (
    <View className="grow gap-3">
      <View className="max-h-8 grow" />
      <View className="items-center gap-2 px-3 pb-4">
        <View className="mb-3">
          <PanelMark icon={icon} tone={tone} />
        </View>
        <ThemedText role="heading" variant="title" className="max-w-full text-center">
          {title}
        </ThemedText>
        {body ? (
          <ThemedText color="secondary" className="max-w-full text-center">
            {body}
          </ThemedText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
