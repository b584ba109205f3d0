import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Text } from './Text';

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  const { tones } = useAppTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tones.danger.background }]}>
      <Text variant="chip" color="danger" align="center" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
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
