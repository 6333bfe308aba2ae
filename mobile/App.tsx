import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppFrame } from './components/AppFrame';
import { CrashBoundary } from './components/CrashBoundary';
import { SyncTriggers } from './components/SyncTriggers';
import { FONT_FILES } from './constants/fonts';
import { RootStack } from './navigation/RootStack';
import type { Phone } from './services/engine';
import { phone } from './services/phone';
import { createAppStore } from './store';
import { launch } from './store/launchSlice';

export function App({ engine = phone }: { engine?: Phone }): ReactElement {
  const [store] = useState(() => createAppStore(engine));
  const [fontsLoaded, fontsError] = useFonts(FONT_FILES);
  useEffect(() => void store.dispatch(launch()), [store]);
  // A browser swaps a font in when it arrives. A phone keeps the one that it first drew.
  const canDraw = Platform.OS === 'web' || fontsLoaded || fontsError !== null;

  return (
    <Provider store={store}>
      <SyncTriggers />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        {canDraw && (
          <AppFrame>
            <CrashBoundary>
              <RootStack />
            </CrashBoundary>
          </AppFrame>
        )}
      </SafeAreaProvider>
    </Provider>
  );
}
