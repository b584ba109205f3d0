import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

// Paper's ProgressBar animates every change, which replays whenever a list recycles the row.
export function ProgressBar({ progress, label, tone = 'info' }: ProgressBarProps) {
  const { colors, tones } = useAppTheme();
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
});
