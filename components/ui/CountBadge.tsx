import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Text } from './Text';

const MAX_COUNT = 99;

export function formatBadgeCount(count: number, maxCount = MAX_COUNT): string {
  return count > maxCount ? `${maxCount}+` : String(count);
}

export function CountBadge({ count, maxCount }: { count: number; maxCount?: number }) {
  const { tones } = useAppTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tones.danger.background }]}>
      <Text variant="chip" color="danger" align="center" maxFontSizeMultiplier={1.3}>
        {formatBadgeCount(count, maxCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.full,
  },
});
