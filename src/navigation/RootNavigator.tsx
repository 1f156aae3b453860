import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PrivacyGuard } from '../components/privacy/PrivacyGuard';
import { usePalette } from '../hooks/usePalette';
import { BackgroundTimeout } from './BackgroundTimeout';
import { IncomingLinkHandler } from './IncomingLinkHandler';
import { chipScreens } from './routes/chipRoutes';
import { coverScreens } from './routes/coverRoutes';
import { logScreens } from './routes/logRoutes';
import { verifyScreens } from './routes/verifyRoutes';
import type { RootParamList, RouteName } from './routeTypes';
import type { ScreenMap } from './screenMap';
import { TabNavigator } from './TabNavigator';
import { useFlowCleanup } from './useFlowCleanup';

const Stack = createNativeStackNavigator<RootParamList>();

const screens: ScreenMap<RootParamList> = {
  Tabs: TabNavigator,
  ...verifyScreens,
  ...chipScreens,
  ...coverScreens,
  ...logScreens,
};

export function RootNavigator(): ReactElement {
  const palette = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  const endClosedFlows = useFlowCleanup();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={endClosedFlows}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name as RouteName} component={component} />
        ))}
      </Stack.Navigator>
      {isReady && <BackgroundTimeout />}
      {isReady && <IncomingLinkHandler />}
      <PrivacyGuard />
    </NavigationContainer>
  );
}
