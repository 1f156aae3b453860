import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from './components/common/DialogHost';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ThemeProvider } from './components/common/ThemeProvider';
import { ServicesContext } from './hooks/useServices';
import { StoresContext } from './hooks/useStores';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './ports/services';
import type { AppStores } from './store/appStores';

interface AppProps {
  services: Services;
  stores: AppStores;
}

export function App({ services, stores }: AppProps): ReactElement {
  const [i18n] = useState(() => createI18n(services.device.getInfo().languageTags));
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ThemeProvider>
                <StatusBar style="light" />
                <ErrorBoundary>
                  <DialogHost>
                    <RootNavigator />
                  </DialogHost>
                </ErrorBoundary>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}
