import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii, spacing } from '@/constants/layout';
import type { Hue } from '@/constants/theme';
import { OnHeroContext } from '@/context/ThemeContext';
import { useAppTheme } from '@/hooks/useAppTheme';

/** A 44 × 20 ft court at 6 px per foot: boundary, kitchen lines, net and center lines. */
const COURT_PATH = 'M0 0H264V120H0Z M90 0V120 M132 0V120 M174 0V120 M0 60H90 M174 60H264';

interface HeroProps {
  children: ReactNode;
  hue?: Hue;
  hasCourtLines?: boolean;
  /** Squares the corners, for the top of a card or a screen. */
  isBand?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Hero({
  children,
  hue = 'blue',
  hasCourtLines = true,
  isBand = false,
  style,
}: HeroProps) {
  const { colors, gradients } = useAppTheme();
  return (
    <LinearGradient
      colors={gradients[hue]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, !isBand && styles.rounded, style]}
    >
      {hasCourtLines && (
        <View aria-hidden style={styles.court}>
          <Svg width={250} height={160}>
            <Path
              d={COURT_PATH}
              transform="translate(6 26) rotate(-18)"
              fill="none"
              stroke={colors.courtLine}
              strokeWidth={3}
            />
          </Svg>
        </View>
      )}
      <OnHeroContext value>{children}</OnHeroContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.lg, gap: spacing.sm, overflow: 'hidden' },
  rounded: { borderRadius: radii.hero },
  court: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
