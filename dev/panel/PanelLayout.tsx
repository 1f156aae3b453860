import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { ThemedText } from '../../src/components/common/ThemedText';

const SIDE_BY_SIDE_MIN_WIDTH = 900;
const PHONE_WIDTH = 390;

interface PanelLayoutProps {
  isTablet: boolean;
  panel: ReactNode;
  children: ReactNode;
}

/** Puts the panel beside the app, or in a drawer below it. It never overlaps the app. */
export function PanelLayout({ isTablet, panel, children }: PanelLayoutProps): ReactElement {
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const appStyle = isSideBySide && !isTablet ? { width: PHONE_WIDTH } : { flex: 2 };

  return (
    <View className={`flex-1 bg-backdrop ${isSideBySide ? 'flex-row' : 'flex-col'}`}>
      <View role="main" style={appStyle}>
        {children}
      </View>
      {!isSideBySide && (
        <Pressable role="button" onPress={() => setIsDrawerOpen(!isDrawerOpen)} className="p-2">
          <ThemedText variant="label" color="onBackdrop" className="text-center">
            {isDrawerOpen ? 'Hide scenarios' : 'Scenarios: sample requests, documents, keys'}
          </ThemedText>
        </Pressable>
      )}
      {(isSideBySide || isDrawerOpen) && <View className="flex-1">{panel}</View>}
      {!isSideBySide && <View style={{ height: initialWindowMetrics?.insets.bottom }} />}
    </View>
  );
}
