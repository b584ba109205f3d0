import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { WatchSync } from '@/components/watch/WatchSync';
import { fontAssets } from '@/constants/fontAssets';
import { usePushTokenSync } from '@/hooks/usePush';
import { logError } from '@/lib/logError';

SplashScreen.preventAutoHideAsync().catch((error: unknown) =>
  logError('Holding the splash screen', error),
);

export function RootLayout() {
  usePushTokenSync();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // If the fonts fail to load, the app starts with the system's.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (fontError) logError('Loading fonts', fontError);
    if (isReady) SplashScreen.hide();
  }, [isReady, fontError]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <Stack
          screenOptions={{ headerShown: false, animation: 'fade', orientation: 'portrait_up' }}
        />
      </ThemeProvider>
      <WatchSync />
    </GestureHandlerRootView>
  );
}
