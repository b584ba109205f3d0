import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list whose items together look like a single Card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.card, borderColor: colors.line },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: 14,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
