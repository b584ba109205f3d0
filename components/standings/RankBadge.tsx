import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

export const RANK_BADGE_SIZE = 28;

/** Ranks 1 to 3 are drawn as medals. A null rank is a dash. */
export function RankBadge({ rank, hasMedal = true }: { rank: number | null; hasMedal?: boolean }) {
  const { medals } = useAppTheme();
  const medal = rank !== null && hasMedal ? medals[rank - 1] : undefined;
  return (
    <View style={[styles.badge, medal && { backgroundColor: medal.background }]}>
      <Text
        variant="label"
        color={rank === null ? 'muted' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={medal && { color: medal.foreground }}
      >
        {rank ?? '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: RANK_BADGE_SIZE,
    height: RANK_BADGE_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
