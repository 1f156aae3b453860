import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import '../../global.css';
import { fontFamilies } from '../config/typography';

const fontSources = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Registers `app` as the root, keeping the splash screen up until the bundled fonts have loaded. */
export function registerApp(app: ReactElement): void {
  function Root(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(fontSources);
    // Without its fonts the app is still usable in the system typeface.
    const isReady = areFontsLoaded || fontError !== null;
    useEffect(() => {
      if (isReady) hide();
    }, [isReady]);
    return isReady ? app : null;
  }

  void preventAutoHideAsync();
  registerRootComponent(Root);
}
