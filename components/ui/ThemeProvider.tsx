import { ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createNavigationTheme, createPaperTheme } from '@/constants/libraryThemes';
import { darkTheme, lightTheme } from '@/constants/theme';
import { ThemeContext } from '@/context/ThemeContext';
import { usePreference } from '@/hooks/usePreference';
import { logError } from '@/lib/logError';

/** Feeds one theme to the app's components, react-native-paper and the navigator. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // Keyboards and native pickers follow this override. Browsers have no equivalent.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page).catch((error: unknown) =>
      logError('Setting the root background color', error),
    );
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        <NavigationThemeProvider value={navigationTheme}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          {children}
        </NavigationThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
