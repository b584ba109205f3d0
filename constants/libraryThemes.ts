import {
  DefaultTheme as defaultNavigationTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme as defaultPaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import type { AppTheme } from './theme';
import { fontFamilies } from './typography';

// Each bundled file is a single weight. Any other fontWeight makes platforms synthesize bold.
const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/**
 * Both schemes extend Paper's light theme, because its Babel plugin cannot rewrite an import of
 * MD3DarkTheme and would bundle the whole library. Set every color that a component in use reads.
 */
export function createPaperTheme({ isDark, colors, tones }: AppTheme): MD3Theme {
  return {
    ...defaultPaperTheme,
    dark: isDark,
    fonts: paperFonts,
    colors: {
      ...defaultPaperTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: tones.info.background,
      onPrimaryContainer: tones.info.foreground,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.line,
      error: colors.danger,
      onError: colors.card,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: AppTheme): NavigationTheme {
  return {
    dark: isDark,
    fonts: defaultNavigationTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: colors.danger,
    },
  };
}
