import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/feedback/toast';
import { AppThemeProvider } from './src/components/system/AppThemeProvider';
import { ReducedMotionProvider } from './src/components/system/reducedMotion';
import { i18n } from './src/i18n/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RenderErrorBoundary } from './src/screens/startup/RenderErrorBoundary';
import type { Services } from './src/services/Services';
import { AppStoresContext, createAppStores, startAppStores } from './src/store/appStores';
import { ServicesContext } from './src/store/ServicesContext';

// The navigator hides the splash screen once it can show the first screen.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createAppStores(services));
  useEffect(() => startAppStores(services, stores), [services, stores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <AppStoresContext value={stores}>
            <I18nextProvider i18n={i18n}>
              <AppThemeProvider>
                <ReducedMotionProvider>
                  <RenderErrorBoundary>
                    <RootNavigator />
                  </RenderErrorBoundary>
                  <ToastHost />
                </ReducedMotionProvider>
              </AppThemeProvider>
            </I18nextProvider>
          </AppStoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
