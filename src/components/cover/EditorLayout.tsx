import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Size } from '../../services/imaging/geometry';

const MIN_SIDE_BY_SIDE_WIDTH = 640;
const SIDE_PANEL_WIDTH = 390;
/** The toolbar and the status bar, and the margins beside the page. */
const PANE_INSETS = { width: 32, height: 116 };
const MAX_PANE_HEIGHT_RATIO = 0.58;
/** With less height than this, as above a phone's keyboard, typing leaves no room for the page. */
const MIN_TYPING_HEIGHT = 460;

interface EditorLayoutProps {
  pageSize: Size;
  /** Whether the field at the end of `children` has the focus. */
  isTyping: boolean;
  pagePane: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps the page in view above the scrolling controls, or beside them where there is the width. */
export function EditorLayout({
  pageSize,
  isTyping,
  pagePane,
  footer,
  children,
}: EditorLayoutProps): ReactElement {
  const [area, onLayout] = useMeasuredSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const isSideBySide = area.width >= MIN_SIDE_BY_SIDE_WIDTH && area.width > area.height;
  const pageHeight = ((area.width - PANE_INSETS.width) * pageSize.height) / pageSize.width;
  const paneHeight = Math.min(pageHeight + PANE_INSETS.height, area.height * MAX_PANE_HEIGHT_RATIO);
  const isPageVisible = !isTyping || area.height >= MIN_TYPING_HEIGHT;
  const stackedStyle = { height: isPageVisible ? paneHeight : 0 };

  function revealField(): void {
    if (isTyping) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <View className={`flex-1 ${isSideBySide ? 'flex-row' : ''}`} onLayout={onLayout}>
      <View
        className="overflow-hidden bg-backdrop"
        style={isSideBySide ? { flex: 1 } : stackedStyle}
      >
        {pagePane}
      </View>
      <View style={isSideBySide ? { width: SIDE_PANEL_WIDTH } : { flex: 1 }}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealField}
          onContentSizeChange={revealField}
        >
          <View className="w-full max-w-content gap-3 self-center p-4">{children}</View>
        </ScrollView>
        <View className="w-full max-w-content self-center px-4 pb-3 pt-2">{footer}</View>
      </View>
    </View>
  );
}
