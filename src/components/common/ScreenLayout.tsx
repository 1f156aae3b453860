import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { ScreenHeader, type HeaderButton, type StepProgress } from './ScreenHeader';

interface ScreenLayoutProps {
  title: string;
  headerButton?: HeaderButton;
  steps?: StepProgress;
  /** Actions, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Gives the children the whole area, without scrolling, padding or a maximum width. */
  isFullBleed?: boolean;
  /** Uses the dark backdrop of the camera and editor screens. */
  isOnBackdrop?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  title,
  headerButton,
  steps,
  footer,
  isFullBleed = false,
  isOnBackdrop = false,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef } = useFocusedInputScroll();
  const [viewport, onViewportLayout] = useMeasuredSize();
  const [content, onContentLayout] = useMeasuredSize();
  const isOverflowing = !isFullBleed && content.height > viewport.height + 1;
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View className={`flex-1 ${isOnBackdrop ? 'bg-backdrop' : 'bg-page'}`}>
      <ScreenHeader title={title} button={headerButton} steps={steps} />
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {isFullBleed ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            ref={scrollViewRef}
            onLayout={onViewportLayout}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View
              ref={contentRef}
              onLayout={onContentLayout}
              className="w-full max-w-content grow gap-3 self-center p-4"
            >
              {children}
            </View>
          </ScrollView>
        )}
        {footer ? (
          <View
            className={`border-t ${isOverflowing && !isOnBackdrop ? 'border-track' : 'border-transparent'}`}
          >
            <View className="w-full max-w-content gap-1.5 self-center px-4 pb-3 pt-2.5">
              {footer}
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
      <View style={{ height: bottomInset }} />
    </View>
  );
}
