import { useContext } from 'react';

import type { AppTheme, ColorName } from '@/constants/theme';
import { OnHeroContext, ThemeContext } from '@/context/ThemeContext';

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}

/** Resolves `colorName` for the surface that the calling component is drawn on. */
export function useContentColor(colorName: ColorName): string {
  const { colors } = useAppTheme();
  const isOnHero = useContext(OnHeroContext);
  if (isOnHero && colorName === 'text') return colors.onHero;
  if (isOnHero && colorName === 'muted') return colors.onHeroMuted;
  if (isOnHero && colorName === 'primary') return colors.ball;
  return colors[colorName];
}
