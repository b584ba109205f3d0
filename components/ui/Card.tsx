import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { OnHeroContext } from '@/context/ThemeContext';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so `children` must hold no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  isPadded?: boolean;
  /** Draws a status rail on the leading edge. */
  railTone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isPadded = true,
  railTone,
  style,
}: CardProps) {
  const { colors, tones, shadows } = useAppTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.line, boxShadow: shadows.card },
    isPadded && styles.padded,
    railTone && styles.withRail,
    railTone && isPadded && styles.compact,
    style,
  ];
  const content = (
    <OnHeroContext value={false}>
      {children}
      {railTone && <View style={[styles.rail, { backgroundColor: tones[railTone].accent }]} />}
    </OnHeroContext>
  );

  if (onPress) {
    return (
      <Touchable label={accessibilityLabel} onPress={onPress} style={cardStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: 14, gap: spacing.sm },
  withRail: { borderRadius: radii.row },
  compact: { paddingVertical: 10 },
  rail: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
