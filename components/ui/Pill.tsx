import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { lightTheme, type Tone } from '@/constants/theme';
import { OnHeroContext } from '@/context/ThemeContext';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Row } from './Flex';
import { InlineIcon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { colors, tones } = useAppTheme();
  const isOnHero = useContext(OnHeroContext);
  // The dark theme's tints are as dark as its gradients, and would disappear on a hero.
  const surfaceTones = isOnHero ? lightTheme.tones : tones;
  const { foreground, background } =
    isOnHero && tone === 'neutral'
      ? { foreground: colors.onHero, background: colors.heroOverlay }
      : surfaceTones[tone];

  // The outer row stops the pill from stretching across a column.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: background }]}>
        {icon && <InlineIcon name={icon} size={14} tint={foreground} />}
        <Text variant="chip" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero,
  },
  label: { flexShrink: 1 },
});
