import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import './src/i18n';
import { ToastHost } from './src/components';
import { persistOptions } from './src/config/cachePersistence';
import { queryClient } from './src/config/queryClient';
import { AdaptersContext } from './src/contexts/AdaptersContext';
import { SessionProvider } from './src/contexts/SessionContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { FONT_FILES } from './src/theme';

SplashScreen.preventAutoHideAsync();

export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
            </PersistQueryClientProvider>
          </AdaptersContext>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
