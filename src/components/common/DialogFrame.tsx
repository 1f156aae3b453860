import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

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
}: DialogFrameProps): ReactElement | null {
  const animationType = useReducedMotion() ? 'none' : 'fade';
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animationType}
      onRequestClose={onDismiss}
    >
      <View className="flex-1 bg-scrim" onAccessibilityEscape={onDismiss}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 20 }}
          >
            <View className="w-full max-w-[360px] gap-1.5 self-center rounded-dialog bg-card p-5 pb-3">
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
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
